import { buildTar } from '@crosslane/dev/archives/build-archives.ts';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { writeArchiveFile } from '../../support/archives/archive-files.ts';
import { receiveArchive, setUpChromiumPageHost } from '../../support/archives/test-archive.ts';

const pageHost = setUpChromiumPageHost();

test.each(['page.js', 'worker.js'])('blocks a request from %s to another origin', async (scriptName) => {
  const handleRequest = vi.fn((_, response) => response.end());
  await using otherServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(otherServer, 'listening');
  const request = `fetch('http://127.0.0.1:${otherServer.address().port}/', { mode: 'no-cors' })`;
  onTestFinished(() => pageHost.getBrowserContext().unrouteAll());
  await pageHost.getBrowserContext().route(`**/${scriptName}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: `${request}.catch(() => {}).then(() => {${await response.text()}})` });
  });
  const archivePath = writeArchiveFile('a.tar', await buildTar([{ path: 'a.txt' }]));

  await (await receiveArchive(pageHost, [archivePath])).listArchive();

  expect(handleRequest).not.toHaveBeenCalled();
});

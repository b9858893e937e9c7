import { PHONE_PEER } from '@crosslane/dev/sample-peers/profiles.ts';
import { expect, test } from 'vitest';
import { waitForPeerTransfer, waitUntilAppIsReachable } from './support/peer-actions.ts';
import { getAppUrl, startTestHost } from './support/test-app.ts';
import { hashFile, hashFiles, writeRandomFile } from './support/test-files.ts';
import { openTestPage } from './support/test-page.ts';
import { choosePath } from './support/user-actions.ts';

test('in a wide window, a dev control makes a peer send a chosen file to the framed app', async () => {
  const host = await startTestHost();
  const peer = await host.startPeer(PHONE_PEER);
  const page = await openTestPage({ viewport: { width: 1280, height: 900 } });
  const appFrame = page.frameLocator('iframe');
  const filePath = writeRandomFile('notes.pdf', 3_000_000);
  await page.goto(getAppUrl(host));
  await appFrame.getByRole('button', { name: 'Continue' }).click();
  await waitUntilAppIsReachable({ page, host, peer });

  await choosePath(page, 'Choose a file', filePath);
  await appFrame.getByRole('button', { name: 'Accept' }).click();

  await waitForPeerTransfer(peer, 'completed');
  expect(hashFiles(host.device.inboxDirectory)).toEqual({ 'notes.pdf': hashFile(filePath) });
});

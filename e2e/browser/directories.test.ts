import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import path from 'node:path';
import { expect, test } from 'vitest';
import { sendDirectory } from './support/app-actions.ts';
import { receiveFiles } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { hashFiles, listFiles, writeRandomFile } from './support/test-files.ts';
import { pressControls, waitForText } from './support/user-actions.ts';

function writeProjectDirectory() {
  const directory = path.join(createTemporaryDirectory(), 'Cabin');
  writeRandomFile('Permit.pdf', 1_000, directory);
  writeRandomFile('Drawings/Roof.pdf', 1_000, directory);
  return directory;
}

test('a directory arrives with its structure', async () => {
  const app = await openApp();
  const directory = writeProjectDirectory();
  await app.peer.engine.settings.updateSettings({ downloadLayout: 'single' });

  await sendDirectory(app, directory);

  await waitForText(app.page, 'All 2 files verified');
  expect(listFiles(app.peer.inboxDirectory)).toEqual(['Cabin/Drawings/Roof.pdf', 'Cabin/Permit.pdf']);
  expect(hashFiles(app.peer.inboxDirectory)).toEqual(hashFiles(directory));
});

test('the Inbox browses a received directory', async () => {
  const app = await openApp();
  await receiveFiles(app, [writeProjectDirectory()]);

  await pressControls(app.page, 'Cabin, ', 'Drawings, ');

  await waitForText(app.page, 'Roof.pdf');
});

test('receiving a directory again adds the new file and no duplicate', async () => {
  const app = await openApp();
  const directory = writeProjectDirectory();
  await receiveFiles(app, [directory]);
  writeRandomFile('Drawings/Porch.pdf', 1_000, directory);

  await receiveFiles(app, [directory]);

  expect(listFiles(app.host.device.inboxDirectory)).toHaveLength(3);
  expect(hashFiles(app.host.device.inboxDirectory)).toEqual(hashFiles(directory));
});

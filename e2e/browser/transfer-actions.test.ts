import { expect, test } from 'vitest';
import { sendFile } from './support/app-actions.ts';
import { waitForAssertion, waitForPeerTransfer } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { hashFile, hashFiles, listFiles, writeRandomFile } from './support/test-files.ts';
import { pressControl, pressControls, waitForText } from './support/user-actions.ts';

/** Takes 15 s in the slow network mode. */
const SLOW_FILE_SIZE = 30_000_000;

async function startSlowTransfer() {
  const app = await openApp();
  const filePath = writeRandomFile('backup.img', SLOW_FILE_SIZE);
  await app.host.controls.setNetworkMode('slow');
  await sendFile(app, filePath);
  await waitForPeerTransfer(app.peer, 'active');
  return { ...app, expectedHashes: { 'backup.img': hashFile(filePath) } };
}

test('a paused transfer completes after Resume', async () => {
  const { page, host, peer, expectedHashes } = await startSlowTransfer();
  await pressControl(page, 'Pause');
  await waitForPeerTransfer(peer, 'paused');
  await host.controls.setNetworkMode('fast');

  await pressControl(page, 'Resume');

  await waitForText(page, '1 file verified');
  expect(hashFiles(peer.inboxDirectory)).toEqual(expectedHashes);
});

test('Cancel ends the transfer on both devices and leaves no file', async () => {
  const { page, peer } = await startSlowTransfer();

  await pressControls(page, 'Cancel', 'Cancel transfer');

  await waitForText(page, 'You canceled this transfer');
  expect(await waitForPeerTransfer(peer, 'canceled')).toMatchObject({ error: 'canceled_by_peer' });
  expect(listFiles(peer.inboxDirectory)).toEqual([]);
});

test('a transfer resumes by itself when Wi-Fi returns', async () => {
  const { page, host, peer, expectedHashes } = await startSlowTransfer();
  await host.controls.setNetworkMode('offline');
  await waitForText(page, 'Connection lost');

  await host.controls.setNetworkMode('fast');

  await waitForText(page, '1 file verified');
  expect(hashFiles(peer.inboxDirectory)).toEqual(expectedHashes);
});

test('a transfer resumes by itself after a restart of the app', async () => {
  const { page, host, peer, expectedHashes } = await startSlowTransfer();

  await page.reload();
  await host.controls.setNetworkMode('fast');

  await waitForPeerTransfer(peer, 'completed');
  expect(hashFiles(peer.inboxDirectory)).toEqual(expectedHashes);
});

test('Retry offers a declined transfer again', async () => {
  const app = await openApp();
  const { transfers } = app.peer.engine;
  app.peer.isAutoAcceptEnabled = false;
  await sendFile(app, writeRandomFile('notes.pdf'));
  await waitForAssertion(() => expect(transfers.listPrompts()).toHaveLength(1));
  transfers.declinePrompt(transfers.listPrompts()[0]!.transferId);
  await waitForText(app.page, 'Pixel 9 declined this transfer');
  app.peer.isAutoAcceptEnabled = true;

  await pressControl(app.page, 'Retry');

  await waitForText(app.page, '1 file verified');
});

import { expect, test } from 'vitest';
import { trustPeer } from './support/app-actions.ts';
import { offerFiles, receiveFiles, waitForPeerTransfer } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { hashFile, hashFiles, listFiles, writeRandomFile } from './support/test-files.ts';
import { pressControl, pressControls, waitForText, waitForTextRemoval } from './support/user-actions.ts';

test('an accepted file appears in the Inbox with the same hash', async () => {
  const app = await openApp();
  const filePath = writeRandomFile('Itinerary.pdf', 9_000_000);

  await receiveFiles(app, [filePath]);

  await waitForText(app.page, 'Itinerary.pdf');
  expect(hashFiles(app.host.device.inboxDirectory)).toEqual({ 'Itinerary.pdf': hashFile(filePath) });
});

test('Acceptance check 3, Decline: the transfer of the sender is declined and nothing is written', async () => {
  const app = await openApp();
  await offerFiles(app, [writeRandomFile('notes.pdf')]);

  await pressControl(app.page, 'Decline');

  expect(await waitForPeerTransfer(app.peer, 'declined')).toMatchObject({ error: null, doneBytes: 0 });
  expect(listFiles(app.host.device.inboxDirectory)).toEqual([]);
});

test('a prompt that times out closes and counts as a decline', async () => {
  const app = await openApp({ timing: { promptTimeoutMs: 5_000 } });

  await offerFiles(app, [writeRandomFile('notes.pdf')]);

  await waitForText(app.page, 'Declines automatically');
  await waitForTextRemoval(app.page, 'Declines automatically');
  expect(await waitForPeerTransfer(app.peer, 'declined')).toMatchObject({ error: 'prompt_timeout' });
});

test('an offer from a device that was trusted in the prompt is accepted automatically', async () => {
  const app = await openApp();
  await offerFiles(app, [writeRandomFile('first.pdf')]);
  await pressControls(app.page, 'Trust this device', 'Accept');
  await waitForPeerTransfer(app.peer, 'completed');

  await offerFiles(app, [writeRandomFile('second.pdf')]);

  await waitForPeerTransfer(app.peer, 'completed');
  expect(hashFiles(app.host.device.inboxDirectory)).toHaveProperty(['second.pdf']);
});

test('an offer raises the prompt again after Remove in Trusted devices', async () => {
  const app = await openApp();
  await trustPeer(app);
  await pressControls(app.page, 'Settings', 'Remove Pixel 9', 'Remove');
  await waitForText(app.page, 'No trusted devices');

  await offerFiles(app, [writeRandomFile('notes.pdf')]);

  await waitForText(app.page, 'wants to send');
  expect(listFiles(app.host.device.inboxDirectory)).toEqual([]);
});

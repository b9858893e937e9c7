import { SAMPLE_PHOTOS } from '@crosslane/dev/sample-media/manifest.ts';
import { getSampleMediaPath } from '@crosslane/dev/sample-media/paths.ts';
import { LAPTOP_PEER } from '@crosslane/dev/sample-peers/profiles.ts';
import { expect, test } from 'vitest';
import { openPicker, sendFile, trustPeer } from './support/app-actions.ts';
import { waitForAssertion } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { hashFile, hashFiles, listFiles, writeRandomFile } from './support/test-files.ts';
import {
  choosePath,
  findControl,
  getText,
  holdControl,
  pressControl,
  pressControls,
  waitForText,
} from './support/user-actions.ts';

test('a file chosen in the Picker arrives on the disk of the peer with the same hash', async () => {
  const app = await openApp();
  const filePath = writeRandomFile('Résumé 履歴書 #1.pdf', 9_000_000);

  await sendFile(app, filePath);

  await waitForText(app.page, '1 file verified');
  expect(hashFiles(app.peer.inboxDirectory)).toEqual({ 'Résumé 履歴書 #1.pdf': hashFile(filePath) });
});

test('Acceptance check 5, Multi-device send: 5 photos reach two of three peers under one batch', async () => {
  const { page, host, peer: phone } = await openApp();
  const laptop = await host.startPeer(LAPTOP_PEER);
  const unselectedPeer = await host.startPeer({ ...LAPTOP_PEER, name: 'Workshop laptop' });
  const photos = SAMPLE_PHOTOS.slice(0, 5);
  await waitForText(page, '3 online');

  await openPicker(page, phone.name, laptop.name);
  await pressControls(page, ...photos.map(({ name }) => name), 'Send', 'Back', 'Transfers');

  await waitForAssertion(async () => expect(await getText(page, /^Completed$/).count()).toBe(2));
  await waitForText(page, 'To 2 devices');
  const expectedHashes = Object.fromEntries(photos.map((photo) => [photo.name, hashFile(getSampleMediaPath(photo))]));
  expect(hashFiles(phone.inboxDirectory)).toEqual(expectedHashes);
  expect(hashFiles(laptop.inboxDirectory)).toEqual(expectedHashes);
  expect(listFiles(unselectedPeer.inboxDirectory)).toEqual([]);
});

test('Select all sends every original of the camera roll', async () => {
  const { page, host, peer } = await openApp();
  const assets = await host.device.gallery.listAssets();

  await openPicker(page, peer.name);
  await pressControls(page, 'Select all', 'Send');

  await waitForText(page, `All ${assets.length} files verified`);
  const expectedHashes = assets.flatMap(({ files }) => files).map(({ name, uri }) => [name, hashFile(uri)]);
  expect(hashFiles(peer.inboxDirectory)).toEqual(Object.fromEntries(expectedHashes));
});

test('Select all in an album sends only that album', async () => {
  const { page, peer } = await openApp();

  await openPicker(page, peer.name);
  await pressControls(page, 'All photos', 'Videos', 'Select all', 'Send');

  await waitForText(page, 'All 2 files verified');
  expect(Object.keys(hashFiles(peer.inboxDirectory))).toEqual(['Harbor sunset.mp4', 'Low tide.mp4']);
});

test('a drag across the photo grid selects the range', async () => {
  const { page, peer } = await openApp();
  await openPicker(page, peer.name);
  const lastTile = (await (await findControl(page, SAMPLE_PHOTOS[4]!.name)).boundingBox())!;

  await holdControl(page, SAMPLE_PHOTOS[2]!.name);
  await page.mouse.move(lastTile.x + lastTile.width / 2, lastTile.y + lastTile.height / 2, { steps: 20 });
  await page.mouse.up();

  await waitForText(page, '3 selected');
});

test('the Files tile of the device sheet opens the file chooser at once', async () => {
  const { page, peer } = await openApp();
  await pressControl(page, peer.name);

  await choosePath(page, 'Files, Any type', writeRandomFile('notes.pdf'));

  await waitForText(page, 'notes.pdf');
});

test('Recent lists a photo that was sent before', async () => {
  const { page, peer } = await openApp();
  await openPicker(page, peer.name);
  await pressControls(page, 'Pine ridge.jpg', 'Send');
  await waitForText(page, '1 file verified');

  await pressControls(page, 'Back', peer.name, 'Photos, From gallery', 'Recent');

  await findControl(page, 'Pine ridge.jpg, Sent');
});

test('files shared from another app go to the chosen device', async () => {
  const { page, host, peer } = await openApp();

  await host.controls.sharePhotos();
  await waitForText(page, 'Choose devices');
  await pressControls(page, `Select ${peer.name}`, 'Send to 1 device');

  await waitForText(page, 'All 6 files verified');
  expect(listFiles(peer.inboxDirectory)).toHaveLength(6);
});

test('a transfer to an offline device starts when the device appears', async () => {
  const app = await openApp({ timing: { probeIntervalMs: 500, peerExpiryMs: 3_000 } });
  await trustPeer(app);
  await app.peer.setOnline(false);
  await waitForText(app.page, 'Sends when they’re back');
  await sendFile(app, writeRandomFile('notes.pdf'));
  await waitForText(app.page, 'Pixel 9 is offline');

  await app.peer.setOnline(true);

  await waitForText(app.page, '1 file verified');
});

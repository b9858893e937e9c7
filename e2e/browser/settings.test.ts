import { getFingerprintWords } from '@crosslane/core';
import { describeSample } from '@crosslane/dev/host/source-files.ts';
import { SAMPLE_PHOTOS } from '@crosslane/dev/sample-media/manifest.ts';
import path from 'node:path';
import { expect, test } from 'vitest';
import { receiveFiles, waitForAssertion, waitUntilAppIsReachable } from './support/peer-actions.ts';
import { openApp, type TestApp } from './support/test-app.ts';
import { hashFile, listFiles, writeRandomFile } from './support/test-files.ts';
import { findControl, pressControl, pressControls, typeText, waitForText } from './support/user-actions.ts';

const PHOTO = describeSample(SAMPLE_PHOTOS[0]!);

async function renameDevice({ page }: TestApp, name: string) {
  await pressControls(page, 'Settings', 'Device name');
  await typeText(page, 'Device name', name);
  await pressControl(page, 'Save');
}

async function waitUntilPhotoIsInGallery({ host }: TestApp) {
  await waitForAssertion(async () => {
    const savedAssets = (await host.device.gallery.listAssets()).filter(({ albumTitle }) => albumTitle === 'Saved');
    expect(savedAssets.map(({ files }) => hashFile(files[0].uri))).toEqual([hashFile(PHOTO.uri)]);
  });
}

test('a peer sees a new device name within 5 s', async () => {
  const app = await openApp();

  await renameDevice(app, ' 真夜のスマホ 📱 ');

  await expect
    .poll(() => app.peer.engine.peers.listPeers(), { timeout: 5_000 })
    .toMatchObject([{ name: '真夜のスマホ 📱' }]);
});

test.each([
  ['One per transfer', [expect.stringContaining('Pixel 9'), expect.stringContaining('Pixel 9')]],
  ['One per sender', ['Pixel 9']],
  ['Single folder', ['.']],
])('the download layout "%s" determines the directories of two transfers', async (layout, expectedDirectories) => {
  const app = await openApp();
  await pressControls(app.page, 'Settings', 'Download folder', layout, 'Back');

  await receiveFiles(app, [writeRandomFile('first.pdf')]);
  await receiveFiles(app, [writeRandomFile('second.pdf')]);

  const directories = new Set(listFiles(app.host.device.inboxDirectory).map((file) => path.dirname(file)));
  expect([...directories]).toEqual(expectedDirectories);
});

test('on Android, files arrive in the directory that the user picked', async () => {
  const app = await openApp({ platform: 'android' });
  await pressControls(app.page, 'Settings', 'Download folder', 'Single folder', 'Choose a folder');
  await waitForText(app.page, 'Other apps can see these files');
  await pressControl(app.page, 'Back');

  await receiveFiles(app, [writeRandomFile('notes.pdf')]);

  expect(listFiles(app.host.device.storageDirectory)).toEqual(['Download/notes.pdf']);
});

test('auto-save copies a received photo to the gallery', async () => {
  const app = await openApp();
  await pressControls(app.page, 'Settings', 'Auto-save media to gallery');
  await findControl(app.page, 'Remove Inbox copy');

  await receiveFiles(app, { files: [PHOTO] });

  await waitUntilPhotoIsInGallery(app);
  expect(listFiles(app.host.device.inboxDirectory)).toHaveLength(1);
});

test('"Remove Inbox copy" leaves an auto-saved photo only in the gallery', async () => {
  const app = await openApp();
  await pressControls(app.page, 'Settings', 'Auto-save media to gallery', 'Remove Inbox copy');

  await receiveFiles(app, { files: [PHOTO] });

  await waitUntilPhotoIsInGallery(app);
  await waitForAssertion(() => expect(listFiles(app.host.device.inboxDirectory)).toEqual([]));
});

test('"Trusted devices only" hides the app from a device that it does not trust', async () => {
  const app = await openApp({ timing: { probeIntervalMs: 500, peerExpiryMs: 3_000 } });
  await waitUntilAppIsReachable(app);

  await pressControls(app.page, 'Settings', 'Visible to', 'Trusted devices only');

  await waitForAssertion(() => expect(app.peer.engine.peers.listPeers()).toEqual([]));
});

test('Settings shows the fingerprint words that a peer sees', async () => {
  const app = await openApp();
  await waitUntilAppIsReachable(app);
  const expectedWords = getFingerprintWords(app.peer.engine.peers.listPeers()[0]!.fingerprint);

  await pressControl(app.page, 'Settings');

  for (const word of expectedWords) await waitForText(app.page, new RegExp(`^${word}$`));
});

test('settings survive a restart', async () => {
  const app = await openApp();
  const { page } = app;
  await renameDevice(app, 'Travel phone');
  await pressControls(page, 'Auto-save media to gallery', 'Download folder', 'One per sender', 'Back');
  await pressControls(page, 'Visible to', 'Trusted devices only', 'Back');
  await waitForText(page, 'Trusted devices only');

  await page.reload();

  await pressControl(page, 'Settings');
  for (const text of ['Travel phone', 'Remove Inbox copy', 'One per sender', 'Trusted devices only'])
    await waitForText(page, text);
});

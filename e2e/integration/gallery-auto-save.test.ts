import { describe, expect, test, vi } from 'vitest';
import { MOTION_PHOTO, PHOTO, STILL, VIDEO, createGalleryDevices, offerAsPair } from '../support/gallery-devices.ts';
import { waitUntil } from '../support/test-device.ts';

const settings = { autoSaveToGallery: true };
const LIVE_PHOTO_ASSET = 'IMG_1.JPG + IMG_1.MOV';
const REJECTED_FILES = ['film.mkv', 'logo.svg'].map((name) => ({ name, bytes: new TextEncoder().encode(name) }));

/** Resolves once auto-save has seen the still: it saves in offer order, and the photo follows the still. */
async function receiveAllButVideo([still, video], options = {}) {
  const devices = await createGalleryDevices({ settings, heldFileName: video.name, ...options });
  devices.gallery.hasReadAccess = false;
  const transferId = await devices.sendFiles([still, PHOTO, video]);
  await waitUntil(async () => (await devices.listEntries()).some(({ name }) => name === still.name));
  await waitUntil(() => devices.gallery.assets.length > 0);
  return { devices, transferId };
}

describe.each([
  ['an offered pair', offerAsPair(STILL, VIDEO)],
  ['a pair from a computer', [STILL, VIDEO]],
])('%s', (_, pair) => {
  test('is saved once, when both halves have arrived', async () => {
    const { devices } = await receiveAllButVideo(pair);

    devices.releaseHeldFile();
    await devices.waitForAutoSave();

    expect(devices.gallery.listAssetNames()).toEqual([LIVE_PHOTO_ASSET, PHOTO.name]);
  });

  test('is saved once when the receiver restarts between its halves', async () => {
    const { devices } = await receiveAllButVideo(pair);

    await devices.restartReceiver();
    devices.releaseHeldFile();
    await devices.waitForAutoSave();

    expect(devices.gallery.listAssetNames()).toEqual([LIVE_PHOTO_ASSET, PHOTO.name]);
  });

  test('has its still saved and kept when the transfer ends without the video', async () => {
    const { devices, transferId } = await receiveAllButVideo(pair, {
      settings: { ...settings, deleteAfterAutoSave: true },
    });

    await devices.sender.engine.transfers.cancelTransfer(transferId);
    await devices.waitForAutoSave();

    expect(devices.gallery.listAssetNames()).toEqual([STILL.name, PHOTO.name]);
    expect(devices.receiver.listReceivedPaths()).toEqual([STILL.name]);
  });
});

test('leaves types that the gallery rejects in the Inbox, and the transfer completes', async () => {
  const devices = await createGalleryDevices({ settings: { ...settings, deleteAfterAutoSave: true } });

  await devices.transferFiles([...REJECTED_FILES, PHOTO]);

  expect(await devices.waitForAutoSave()).toEqual({ rejected: 2, saved: 1 });
  expect(devices.receiver.listReceivedPaths()).toEqual(['film.mkv', 'logo.svg']);
  expect(await devices.receiver.waitUntilFinished()).toMatchObject({ state: 'completed' });
});

test('does not save what arrived before the setting was turned on', async () => {
  const devices = await createGalleryDevices();
  await devices.transferFiles([MOTION_PHOTO]);
  await devices.receiver.waitUntilFinished();
  await devices.receiver.engine.settings.updateSettings(settings);
  await devices.restartReceiver();

  await devices.transferFiles([PHOTO]);
  await devices.waitForAutoSave();

  expect(devices.gallery.listAssetNames()).toEqual([PHOTO.name]);
});

describe('with gallery access denied', () => {
  async function receiveWithoutAccess() {
    const devices = await createGalleryDevices({ settings });
    devices.gallery.hasWriteAccess = false;
    const requestWriteAccess = vi.spyOn(devices.gallery, 'requestWriteAccess');
    await devices.transferFiles([PHOTO, STILL, VIDEO]);
    await waitUntil(() => devices.service.isAccessDenied());
    return { devices, requestWriteAccess };
  }

  test('prompts once', async () => {
    const { devices, requestWriteAccess } = await receiveWithoutAccess();

    await devices.transferFiles([MOTION_PHOTO]);
    await devices.stopService();

    expect(requestWriteAccess).toHaveBeenCalledOnce();
  });

  test('continues when access is granted', async () => {
    const { devices } = await receiveWithoutAccess();

    devices.gallery.hasWriteAccess = true;
    await devices.service.requestAccess();

    expect(await devices.waitForAutoSave()).toEqual({ saved: 2 });
  });

  test('continues a finished transfer after a restart', async () => {
    const { devices } = await receiveWithoutAccess();

    devices.gallery.hasWriteAccess = true;
    await devices.restartReceiver();

    expect(await devices.waitForAutoSave()).toEqual({ saved: 2 });
  });
});

test.each([
  ['motion_photo', ['notes.txt']],
  ['live_photo', [MOTION_PHOTO.name, 'notes.txt']],
])('deleteAfterAutoSave keeps only what a %s gallery does not hold in full', async (motionFormat, expectedPaths) => {
  const devices = await createGalleryDevices({ motionFormat, settings: { ...settings, deleteAfterAutoSave: true } });

  await devices.transferFiles([PHOTO, MOTION_PHOTO, STILL, VIDEO, { ...PHOTO, name: 'notes.txt' }]);
  await devices.waitForAutoSave();

  expect(devices.gallery.assets).toHaveLength(3);
  expect(devices.receiver.listReceivedPaths()).toEqual(expectedPaths);
});

test('deleteAfterAutoSave can empty the directory of a running transfer', async () => {
  const devices = await createGalleryDevices({
    settings: { ...settings, deleteAfterAutoSave: true, downloadLayout: 'per_transfer' },
    heldFileName: VIDEO.name,
  });
  await devices.sendFiles([PHOTO, VIDEO]);
  await waitUntil(async () => devices.gallery.assets.length === 1 && (await devices.listEntries()).length === 0);

  await devices.restartReceiver();
  devices.releaseHeldFile();
  await devices.waitForAutoSave();

  expect(devices.gallery.listAssetNames()).toEqual([VIDEO.name, PHOTO.name]);
});

import { FileError, PRIVATE_ROOT } from '@crosslane/core';
import {
  createMemorySource,
  inspectPhoto,
  readStillImageTimeUs,
  sliceEmbeddedVideo,
} from '@crosslane/core/motion-photo';
import { createMp4, readAllBytes } from '@crosslane/core/motion-photo/testing';
import { readFileSync, rmSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { MOTION_PHOTO, PHOTO, STILL, VIDEO, createGalleryDevices, offerAsPair } from '../support/gallery-devices.ts';

function listDerivedFiles({ receiver }) {
  return receiver.adapters.fileSystem.listDirectory({ root: PRIVATE_ROOT, path: 'derived' });
}

test('Acceptance check 6, Live Photo: the gallery receives both originals as one Live Photo', async () => {
  const devices = await createGalleryDevices();
  const [stillEntry] = await devices.transferFiles(offerAsPair(STILL, VIDEO));

  await devices.service.saveEntries([stillEntry]);

  expect(devices.gallery.assets).toMatchObject([{ files: [STILL, VIDEO] }]);
});

test('Acceptance check 7, Motion photo: it is saved as a Live Photo', async () => {
  const devices = await createGalleryDevices();

  await devices.service.saveEntries(await devices.transferFiles([MOTION_PHOTO]));

  expect(devices.gallery.listAssetNames()).toEqual(['PXL_1.jpg + PXL_1.mov']);
  const [still, video] = devices.gallery.assets[0].files.map(({ bytes }) => createMemorySource(bytes));
  expect(await inspectPhoto(still)).toEqual({ embeddedVideo: null, contentIdentifier: expect.any(String) });
  expect(await readStillImageTimeUs(video)).toBe(1_250_000);
});

test('Acceptance check 7, Motion photo: the viewer gets its video', async () => {
  const devices = await createGalleryDevices();
  const [entry] = await devices.transferFiles([MOTION_PHOTO]);

  const video = await devices.service.extractVideo(entry);

  expect(new Uint8Array(readFileSync(video!.uri))).toEqual(createMp4());
});

test('saves a Live Photo as one motion photo on Android', async () => {
  const devices = await createGalleryDevices({ motionFormat: 'motion_photo' });

  await devices.service.saveEntries(await devices.transferFiles(offerAsPair(STILL, VIDEO)));

  expect(devices.gallery.listAssetNames()).toEqual(['IMG_1.MP.jpg']);
  const { video } = await sliceEmbeddedVideo(createMemorySource(devices.gallery.assets[0].files[0].bytes));
  expect(await readAllBytes(video)).toEqual(VIDEO.bytes);
});

test('saves a motion photo unchanged on Android', async () => {
  const devices = await createGalleryDevices({ motionFormat: 'motion_photo' });

  await devices.service.saveEntries(await devices.transferFiles([MOTION_PHOTO]));

  expect(devices.gallery.assets).toMatchObject([{ files: [MOTION_PHOTO] }]);
});

test('writes the missing identifiers of an offered pair', async () => {
  const devices = await createGalleryDevices();

  await devices.service.saveEntries(await devices.transferFiles(offerAsPair(PHOTO, { ...VIDEO, bytes: createMp4() })));

  expect(devices.gallery.listAssetNames()).toEqual(['photo.jpg + photo.mov']);
});

test.each([
  ['a Live Photo', null, offerAsPair(STILL, VIDEO), [STILL.name, VIDEO.name]],
  ['a motion photo', null, [MOTION_PHOTO], [MOTION_PHOTO.name, 'PXL_1.mp4']],
  [
    'a pair that cannot be converted',
    'motion_photo',
    offerAsPair({ name: 'A.png', bytes: new Uint8Array(9) }, VIDEO),
    ['A.png', VIDEO.name],
  ],
])('saves %s as two files when motionFormat is %s', async (_, motionFormat, files, expectedNames) => {
  const devices = await createGalleryDevices({ motionFormat });

  const summary = await devices.service.saveEntries(await devices.transferFiles(files));

  expect(summary).toEqual({ saved_as_two_files: 1 });
  expect(devices.gallery.listAssetNames()).toEqual(expectedNames);
});

test('fails the transfer on both sides when one half of a Live Photo cannot be read', async () => {
  const devices = await createGalleryDevices();

  await devices.sendFiles(offerAsPair(STILL, { ...VIDEO, bytes: null }));

  const expectedResult = { state: 'failed', error: 'items_failed', failedFileCount: 1, doneFileCount: 0 };
  expect(await devices.sender.waitUntilFinished()).toMatchObject(expectedResult);
  expect(await devices.receiver.waitUntilFinished()).toMatchObject(expectedResult);
});

test('reports a still whose video did not arrive', async () => {
  const devices = await createGalleryDevices();
  const entries = await devices.transferFiles(offerAsPair(STILL, { ...VIDEO, bytes: null }));

  expect(await devices.service.saveEntries(entries)).toEqual({ saved_without_pair: 1 });
});

test('leaves the received file unchanged and no derived file behind', async () => {
  const devices = await createGalleryDevices();
  const entries = await devices.transferFiles([MOTION_PHOTO]);

  await devices.service.saveEntries(entries);

  expect(new Uint8Array(readFileSync(entries[0].uri))).toEqual(MOTION_PHOTO.bytes);
  expect(await listDerivedFiles(devices)).toEqual([]);
});

test('deletes the derived files of a killed process at startup', async () => {
  const devices = await createGalleryDevices();
  const [entry] = await devices.transferFiles([MOTION_PHOTO]);
  await devices.service.extractVideo(entry);

  await devices.restartReceiver();

  await expect.poll(() => listDerivedFiles(devices), { timeout: 30_000 }).toEqual([]);
});

test('does not fall back to a still when the disk is too full to convert', async () => {
  const devices = await createGalleryDevices();
  const entries = await devices.transferFiles([MOTION_PHOTO]);
  vi.spyOn(devices.receiver.adapters.fileSystem, 'openWriter').mockRejectedValue(
    new FileError('not_enough_space', 'ENOSPC'),
  );

  expect(await devices.service.saveEntries(entries)).toEqual({ not_enough_space: 1 });
  expect(devices.gallery.assets).toEqual([]);
});

test('saves the other items when one file is missing', async () => {
  const devices = await createGalleryDevices();
  const entries = await devices.transferFiles([PHOTO, MOTION_PHOTO, { ...PHOTO, name: 'notes.txt' }]);
  rmSync(entries[0].uri);

  expect(await devices.service.saveEntries(entries)).toEqual({ missing: 1, saved: 1 });
});

test('does not import content again that the gallery still has', async () => {
  const devices = await createGalleryDevices();
  const files = [PHOTO, MOTION_PHOTO, STILL, VIDEO];
  const entries = await devices.transferFiles(files);
  await devices.service.saveEntries(entries);
  await devices.receiver.engine.inbox.deleteGroup(entries[0].groupId);

  const summary = await devices.service.saveEntries(await devices.transferFiles(files));

  expect(summary).toEqual({ already_saved: 3 });
  expect(devices.gallery.assets).toHaveLength(3);
});

test('imports again what was deleted from the gallery', async () => {
  const devices = await createGalleryDevices();
  await devices.service.saveEntries(await devices.transferFiles([PHOTO]));
  devices.gallery.assets = [];

  expect(await devices.service.saveEntries(await devices.listEntries())).toEqual({ saved: 1 });
});

test('imports once when two saves overlap, even with add-only access', async () => {
  const devices = await createGalleryDevices();
  devices.gallery.hasReadAccess = false;
  const entries = await devices.transferFiles([PHOTO]);

  await Promise.all([devices.service.saveEntries(entries), devices.service.saveEntries(entries)]);

  expect(devices.gallery.assets).toHaveLength(1);
});

test('keeps the file in the Inbox when gallery access is denied', async () => {
  const devices = await createGalleryDevices();
  devices.gallery.hasWriteAccess = false;

  const summary = await devices.service.saveEntries(await devices.transferFiles([PHOTO]));

  expect(summary).toBeNull();
  expect(await devices.listEntries()).toMatchObject([{ savedToGallery: false }]);
});

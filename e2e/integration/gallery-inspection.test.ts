import { VIDEO_DURATION_MS, createLivePhotoFixture, createMp4 } from '@crosslane/core/motion-photo/testing';
import { expect, test } from 'vitest';
import { MOTION_PHOTO, PHOTO, STILL, VIDEO, createGalleryDevices } from '../support/gallery-devices.ts';
import { groupLivePhotoPairs } from '@crosslane/core/motion-photo';

async function inspectFiles(files) {
  const devices = await createGalleryDevices();
  await devices.transferFiles(files);
  return devices.waitForInspectedEntries(files.length);
}

function listPairedNames(entries) {
  return groupLivePhotoPairs(entries).map(({ file, pairedVideo }) => [file.name, pairedVideo?.name]);
}

test('detects a motion photo that was offered as a file', async () => {
  expect(await inspectFiles([MOTION_PHOTO])).toMatchObject([{ kind: 'motion_photo' }]);
});

test('corrects a still that was offered as a motion photo', async () => {
  expect(await inspectFiles([{ ...PHOTO, kind: 'motion_photo' }])).toMatchObject([{ kind: 'file' }]);
});

test('records the duration of a video', async () => {
  expect(await inspectFiles([{ name: 'clip.mp4', bytes: createMp4() }])).toMatchObject([
    { durationMs: VIDEO_DURATION_MS },
  ]);
});

test('pairs a still and a video by their identifier, whatever their names', async () => {
  const entries = await inspectFiles([STILL, { ...VIDEO, name: 'renamed.mov' }]);

  expect(listPairedNames(entries)).toEqual([[STILL.name, 'renamed.mov']]);
});

test('does not pair equal names with different identifiers', async () => {
  const { video } = await createLivePhotoFixture('ANOTHER-IDENTIFIER');

  expect(await inspectFiles([STILL, { ...VIDEO, bytes: video }])).toMatchObject([{ pairKey: null }, { pairKey: null }]);
});

test('pairs a video that arrives after its still was inspected', async () => {
  const devices = await createGalleryDevices({ heldFileName: VIDEO.name });
  await devices.sendFiles([STILL, VIDEO]);
  await devices.waitForInspectedEntries(1);

  devices.releaseHeldFile();

  expect(listPairedNames(await devices.waitForInspectedEntries(2))).toEqual([[STILL.name, VIDEO.name]]);
});

test('pairs a video that arrives after a restart', async () => {
  const devices = await createGalleryDevices({ heldFileName: VIDEO.name });
  await devices.sendFiles([STILL, VIDEO]);
  await devices.waitForInspectedEntries(1);

  await devices.restartReceiver();
  devices.releaseHeldFile();

  expect(listPairedNames(await devices.waitForInspectedEntries(2))).toEqual([[STILL.name, VIDEO.name]]);
});

test('counts 120 pairs from a computer as 120 items', async () => {
  const devices = await createGalleryDevices();
  const pairs = await Promise.all(Array.from({ length: 120 }, () => createLivePhotoFixture(crypto.randomUUID())));
  const stills = pairs.map(({ still }, index) => ({ name: `${index}.jpg`, bytes: still }));
  const videos = pairs.map(({ video }, index) => ({ name: `${index}.mov`, bytes: video }));

  await devices.transferFiles([...stills, ...videos]);
  await devices.waitForInspectedEntries(240);

  expect(await devices.receiver.engine.inbox.listGroups()).toMatchObject([{ fileCount: 120 }]);
});

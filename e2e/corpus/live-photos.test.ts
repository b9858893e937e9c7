import {
  createLivePhoto,
  createMotionPhoto,
  inspectPhoto,
  inspectVideo,
  splitMotionPhoto,
} from '@crosslane/core/motion-photo';
import { CONTENT_IDENTIFIER } from '@crosslane/core/motion-photo/testing';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readManifest } from './manifest.ts';
import {
  hashBytes,
  hashImageData,
  listPackets,
  readBinaryTag,
  readContentIdentifier,
  readSource,
  readStillMetadata,
  readTags,
  readVideoMetadata,
  writeSource,
} from './media-tools.ts';

const { directory, files: pairs } = readManifest('live-photos', 'pairs');
const outputDirectory = mkdtempSync(join(tmpdir(), 'crosslane-live-photos-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(pairs)('$name', ({ name, still, video, expected }) => {
  const stillPath = join(directory, still.file);
  const videoPath = join(directory, video.file);
  const motionPhotoPath = join(outputDirectory, `${name}.MP${extname(still.file)}`);
  const roundTripStillPath = join(outputDirectory, still.file);
  const roundTripVideoPath = join(outputDirectory, video.file);
  let originalImageHashes;

  beforeAll(async () => {
    const { file } = await createMotionPhoto({ still: readSource(stillPath), video: readSource(videoPath) });
    await writeSource(file, motionPhotoPath);
    const pair = await createLivePhoto(await splitMotionPhoto(readSource(motionPhotoPath)), CONTENT_IDENTIFIER);
    await writeSource(pair.still, roundTripStillPath);
    await writeSource(pair.video, roundTripVideoPath);
    originalImageHashes = hashImageData(stillPath);
  });

  test('the still has the expected identifier', async () => {
    expect(await inspectPhoto(readSource(stillPath))).toEqual({
      embeddedVideo: null,
      contentIdentifier: expected.stillContentIdentifier,
    });
  });

  test('the video has the expected identifier and duration', async () => {
    expect(await inspectVideo(readSource(videoPath))).toEqual({
      contentIdentifier: expected.videoContentIdentifier,
      durationMs: Math.round(expected.video.durationSeconds * 1000),
    });
  });

  test('the motion photo declares Motion Photo 1.0 with the still image time', () => {
    expect(readTags(motionPhotoPath, '-XMP-GCamera:all')).toEqual({
      MotionPhoto: 1,
      MotionPhotoVersion: 1,
      MotionPhotoPresentationTimestampUs: Math.round(expected.stillImageTimeSeconds * 1e6),
    });
  });

  test('the container directory of the motion photo leads to the unchanged video', () => {
    // ExifTool 12 and 13 give the structure different names.
    const [items] = Object.values(readTags(motionPhotoPath, '-struct', '-XMP:*Directory'));

    const bytes = readFileSync(motionPhotoPath).subarray(-items.at(-1).Item.Length);

    expect(hashBytes(bytes.subarray(0, video.size))).toBe(video.sha256);
  });

  describe.each([
    ['the motion photo', motionPhotoPath],
    ['the still after a round trip', roundTripStillPath],
  ])('%s', (_, convertedPath) => {
    test('has identical image data', () => {
      expect(hashImageData(convertedPath)).toEqual(originalImageHashes);
    });

    test('keeps the date, orientation, GPS and colour profile', () => {
      expect(readStillMetadata(convertedPath)).toEqual(readStillMetadata(stillPath));
    });

    test('keeps the Apple MakerNote and the metadata of auxiliary images', () => {
      const options = ['-a', '-G4', '-Apple:all', '-AuxiliaryImageType', '-HDRGainMap*'];

      expect(readTags(convertedPath, ...options)).toEqual(readTags(stillPath, ...options));
    });
  });

  test('a round trip keeps the identifier in both files', () => {
    expect([roundTripStillPath, roundTripVideoPath].map(readContentIdentifier)).toEqual([
      expected.stillContentIdentifier,
      expected.videoContentIdentifier,
    ]);
  });

  test.each(['v', 'a'])('a round trip keeps the packets of stream type %s identical', (streamType) => {
    expect(listPackets(roundTripVideoPath, streamType)).toEqual(listPackets(videoPath, streamType));
  });

  test('a round trip keeps the date, rotation and GPS of the video', () => {
    expect(readVideoMetadata(roundTripVideoPath)).toEqual(readVideoMetadata(videoPath));
  });
});

// ExifTool 12 does not read a Samsung trailer inside the `mpvd` box of a HEIC.
test.each(pairs.filter(({ still }) => /\.jpe?g$/i.test(still.file)))(
  '$name as a motion photo has the unchanged video in its Samsung trailer',
  async ({ name, still, video }) => {
    const outputPath = join(outputDirectory, `${name}.samsung.jpg`);

    const { file } = await createMotionPhoto({
      still: readSource(join(directory, still.file)),
      video: readSource(join(directory, video.file)),
    });
    await writeSource(file, outputPath);

    expect(hashBytes(readBinaryTag(outputPath, 'EmbeddedVideoFile'))).toBe(video.sha256);
  },
);

import { createLivePhoto, inspectPhoto, splitMotionPhoto } from '@crosslane/core/motion-photo';
import { CONTENT_IDENTIFIER, readAllBytes } from '@crosslane/core/motion-photo/testing';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readManifest } from './manifest.ts';
import {
  hashBytes,
  hashImageData,
  listPackets,
  listStreams,
  readBinaryTag,
  readContentIdentifier,
  readSource,
  readStillMetadata,
  readTags,
  readVideoMetadata,
  writeSource,
} from './media-tools.ts';

const { directory, files } = readManifest('motion-photos');
const stills = files.filter(({ expected }) => !expected.isMotion);
const motionPhotos = files.filter(({ expected }) => expected.isMotion);
// A shortened file lacks most of its image and video data, so only its detection is checked.
const completeMotionPhotos = motionPhotos.filter(({ origin }) => origin !== 'shortened');
const outputDirectory = mkdtempSync(join(tmpdir(), 'crosslane-motion-photos-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(stills)('$file is an ordinary still', async ({ file }) => {
  expect(await inspectPhoto(readSource(join(directory, file)))).toMatchObject({ embeddedVideo: null });
});

test.each(motionPhotos)('$file has the expected video range', async ({ file, expected }) => {
  const { layout, video, presentationTimestampUs } = expected;

  const { embeddedVideo } = await inspectPhoto(readSource(join(directory, file)));

  expect(embeddedVideo).toMatchObject({
    layout,
    offset: video.offset,
    length: video.length,
    presentationTimestampUs: presentationTimestampUs === -1 ? null : presentationTimestampUs,
  });
});

describe.each(completeMotionPhotos)('$file as a Live Photo', ({ file, expected }) => {
  const originalPath = join(directory, file);
  const stillPath = join(outputDirectory, `${file}.still${extname(file)}`);
  const videoPath = join(outputDirectory, `${file}.mov`);
  const embeddedPath = join(outputDirectory, `${file}.mp4`);

  beforeAll(async () => {
    const parts = await splitMotionPhoto(readSource(originalPath));
    const { still, video } = await createLivePhoto(parts, CONTENT_IDENTIFIER);
    await writeSource(parts.video, embeddedPath);
    await writeSource(still, stillPath);
    await writeSource(video, videoPath);
  });

  test('starts from the expected video bytes', async () => {
    expect(hashBytes(await readAllBytes(readSource(embeddedPath)))).toBe(expected.video.sha256);
  });

  test('has the identifier in both files', () => {
    expect([stillPath, videoPath].map(readContentIdentifier)).toEqual([CONTENT_IDENTIFIER, CONTENT_IDENTIFIER]);
  });

  test('is a QuickTime movie with a still-image-time sample', () => {
    expect(readTags(videoPath, '-ee', '-FileType', '-StillImageTime')).toEqual({ FileType: 'MOV', StillImageTime: -1 });
  });

  test('has every original track and the metadata track', () => {
    const tracks = listStreams(videoPath).map((stream) => `${stream.codec_type}:${stream.codec_tag_string}`);

    expect(tracks).toEqual([...expected.video.tracks, 'data:mebx']);
  });

  test('starts the metadata track at the time of the still', () => {
    const timestampUs = expected.presentationTimestampUs ?? -1;
    const { durationSeconds } = expected.video;
    const expectedSeconds = timestampUs === -1 ? durationSeconds / 2 : Math.min(timestampUs / 1e6, durationSeconds);

    expect(Number(listStreams(videoPath).at(-1)!.start_time)).toBeCloseTo(expectedSeconds, 2);
  });

  test('has identical video packets', () => {
    expect(listPackets(videoPath, 'v')).not.toEqual([]);
    expect(listPackets(videoPath, 'v')).toEqual(listPackets(embeddedPath, 'v'));
  });

  test('has identical audio packets', () => {
    expect(listPackets(videoPath, 'a')).toEqual(listPackets(embeddedPath, 'a'));
  });

  test('keeps the date, rotation and GPS of the video', () => {
    expect(readVideoMetadata(videoPath)).toEqual(readVideoMetadata(embeddedPath));
  });

  test('keeps the date, orientation, GPS and colour profile of the still', () => {
    // Conversion corrects a malformed Exif header, after which ExifTool can read more tags than before.
    expect(readStillMetadata(stillPath)).toMatchObject(readStillMetadata(originalPath));
  });

  test('has identical image data', () => {
    expect(hashImageData(stillPath)).toEqual(hashImageData(originalPath));
  });

  test(expected.hasGainMap ? 'keeps the gain map' : 'has no gain map', () => {
    const gainMap = readBinaryTag(stillPath, 'MPImage2');

    expect(gainMap.length > 0).toBe(expected.hasGainMap);
    expect(hashBytes(gainMap)).toBe(hashBytes(readBinaryTag(originalPath, 'MPImage2')));
  });
});

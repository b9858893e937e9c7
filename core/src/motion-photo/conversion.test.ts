import { describe, expect, test } from 'vitest';
import { createMemorySource } from './binary/byte-source.ts';
import { MediaFormatError } from './binary/bytes.ts';
import { createLivePhoto, createMotionPhoto, splitMotionPhoto } from './conversion.ts';
import { inspectPhoto } from './inspect-photo.ts';
import { inspectVideo, readStillImageTimeUs } from './movie/movie-info.ts';
import { findSamsungVideo } from './samsung-trailer.ts';
import { parseMotionClaims } from './still/motion-xmp.ts';
import { openStill } from './still/open-still.ts';
import {
  CONTENT_IDENTIFIER,
  createHeic,
  createJpeg,
  createLivePhotoFixture,
  createMotionJpeg,
  createMotionPhotoFixtures,
  readAllBytes,
} from './testing/index.ts';

async function convertToLivePhoto(bytes, identifier = CONTENT_IDENTIFIER) {
  return createLivePhoto(await splitMotionPhoto(createMemorySource(bytes)), identifier);
}

test.each(createMotionPhotoFixtures())('converts to a pair with one identifier: $name', async ({ bytes }) => {
  const { still, video } = await convertToLivePhoto(bytes);

  expect(await inspectPhoto(still)).toEqual({ embeddedVideo: null, contentIdentifier: CONTENT_IDENTIFIER });
  expect(await inspectVideo(video)).toMatchObject({ contentIdentifier: CONTENT_IDENTIFIER });
});

test('turns the presentation timestamp into the still image time', async () => {
  const { video } = await convertToLivePhoto(createMotionJpeg());

  expect(await readStillImageTimeUs(video)).toBe(1_250_000);
});

test('refuses to split an ordinary still', async () => {
  await expect(convertToLivePhoto(createJpeg())).rejects.toThrow(MediaFormatError);
});

describe.each([
  ['JPEG', createJpeg()],
  ['JPEG with a gain map', createJpeg({ mpfPosition: 'last' })],
  ['HEIC', createHeic()],
])('a motion photo made from a %s Live Photo', async (_, image) => {
  const { still, video } = await createLivePhotoFixture(CONTENT_IDENTIFIER, image);
  const { file } = await createMotionPhoto({ still: createMemorySource(still), video: createMemorySource(video) });
  const claims = parseMotionClaims(await (await openStill(file)).readBlock('xmp'));

  test('declares the video in its XMP', async () => {
    expect(await file.read(file.size - claims.containerVideoLength!, video.length)).toEqual(video);
  });

  test('declares the still image time in its XMP', () => {
    expect(claims.presentationTimestampUs).toBe(1_500_000);
  });

  test('declares the video in a Samsung trailer', async () => {
    const range = await findSamsungVideo(file);

    expect(await file.read(range!.offset, range!.length)).toEqual(video);
  });

  test('converts back to the original video, identifier included', async () => {
    const pair = await convertToLivePhoto(await readAllBytes(file), 'UNUSED-IDENTIFIER');

    expect(await readAllBytes(pair.video)).toEqual(video);
  });
});

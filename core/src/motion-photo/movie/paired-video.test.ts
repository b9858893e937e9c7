import { expect, test } from 'vitest';
import { createBox, encodeBox, findDescendant, parseChildren } from '../binary/boxes.ts';
import { createMemorySource } from '../binary/byte-source.ts';
import { MediaFormatError, concatBytes, encodeUint32s, hasSignature, readUint } from '../binary/bytes.ts';
import { CONTENT_IDENTIFIER, VIDEO_DURATION_MS, VIDEO_SAMPLES, createMp4, readAllBytes } from '../testing/index.ts';
import { inspectVideo, readStillImageTimeUs } from './movie-info.ts';
import { createPairedVideo } from './paired-video.ts';
import { SAMPLE_TABLE_PATH } from './tracks.ts';

async function convertVideo(bytes, { identifier = CONTENT_IDENTIFIER, timestampUs = null } = {}) {
  return readAllBytes(await createPairedVideo(createMemorySource(bytes), identifier, timestampUs));
}

function listTracks(payload) {
  return parseChildren(findDescendant({ type: 'file', payload }, ['moov'])!).filter(({ type }) => type === 'trak');
}

test.each([{}, { isMoovFirst: true }, { hasLargeOffsets: true }])(
  'moves the chunk offsets with the samples: %o',
  async (options) => {
    const movie = await convertVideo(createMp4(options));

    const { payload } = findDescendant(listTracks(movie)[0], SAMPLE_TABLE_PATH)!;
    expect(hasSignature(movie, VIDEO_SAMPLES, readUint(payload, payload.length - 4, 4))).toBe(true);
  },
);

test.each([
  [0, 0],
  [null, 1_500_000],
  [9_000_000, 2_998_000],
])('turns timestampUs %s into still image time %d', async (timestampUs, expectedTimeUs) => {
  const movie = await convertVideo(createMp4(), { timestampUs });

  expect(await readStillImageTimeUs(createMemorySource(movie))).toBe(expectedTimeUs);
});

test('keeps a second video track, disabled', async () => {
  const tracks = listTracks(await convertVideo(createMp4({ videoTrackCount: 2 })));

  expect(tracks.map((track) => findDescendant(track, ['tkhd'])!.payload[3] & 1)).toEqual([1, 0, 1]);
});

test('replaces an existing identifier', async () => {
  const movie = await convertVideo(await convertVideo(createMp4(), { identifier: 'PREVIOUS' }));

  expect(await inspectVideo(createMemorySource(movie))).toEqual({
    contentIdentifier: CONTENT_IDENTIFIER,
    durationMs: VIDEO_DURATION_MS,
  });
});

test('keeps the location of the video', async () => {
  const udta = createBox('udta', [createBox('©xyz', [encodeUint32s(0), '+52.37+004.89/'])]);

  const movie = await convertVideo(createMp4({ extraMoovBoxes: [udta] }));

  expect(Buffer.from(movie).includes(encodeBox(udta))).toBe(true);
});

test('refuses a fragmented movie', async () => {
  await expect(convertVideo(concatBytes([createMp4(), encodeBox(createBox('moof', []))]))).rejects.toThrow(
    MediaFormatError,
  );
});

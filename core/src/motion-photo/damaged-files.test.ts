import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchFormatError } from './binary/bytes.ts';
import { createLivePhoto, createMotionPhoto, splitMotionPhoto } from './conversion.ts';
import { inspectPhoto } from './inspect-photo.ts';
import { inspectVideo } from './movie/movie-info.ts';
import {
  CONTENT_IDENTIFIER,
  createHeic,
  createJpeg,
  createLivePhotoFixture,
  createMotionPhotoFixtures,
  readAllBytes,
} from './testing/index.ts';

const PARAMETERS = { seed: 7, numRuns: 2000 };
const MAX_READ_COUNT = 500;
const MAX_HEADER_BYTES = 64;
const MAX_OUTPUT_BYTES = 16_384;

/** Fails the test on a read that a file adapter would refuse, that allocates beyond the file, or that never ends. */
function createGuardedSource(bytes) {
  let readCount = 0;
  return {
    size: bytes.length,
    async read(offset, length) {
      const isValid = offset >= 0 && offset <= bytes.length && length >= 0 && length <= bytes.length + MAX_HEADER_BYTES;
      if (!isValid || ++readCount > MAX_READ_COUNT)
        throw new Error(`read ${readCount} at offset ${offset} has length ${length}`);
      return bytes.subarray(offset, offset + length);
    },
  };
}

/** Overwrites fields with random and extreme values, and sometimes truncates the file. */
function createDamagedFiles(files) {
  const field = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 2 }),
    fc.constantFrom([0, 0, 0, 0], [0, 0, 0, 1], [127, 255, 255, 255], [255, 255, 255, 255]),
  );
  return fc.constantFrom(...files).chain((file) => {
    const offset = fc.noBias(fc.nat(file.length - 4));
    const edits = fc.array(fc.tuple(field, offset), { maxLength: 3 });
    return fc.tuple(edits, fc.option(offset, { freq: 2, nil: undefined })).map(([fields, length]) => {
      const bytes = file.slice();
      for (const [value, fieldOffset] of fields) bytes.set(value, fieldOffset);
      return bytes.subarray(0, length);
    });
  });
}

const pairs = [
  await createLivePhotoFixture(CONTENT_IDENTIFIER, createJpeg({ mpfPosition: 'first' })),
  await createLivePhotoFixture(CONTENT_IDENTIFIER, createHeic()),
];
const motionPhotos = createDamagedFiles(createMotionPhotoFixtures().map(({ bytes }) => bytes));
const stills = createDamagedFiles(pairs.map(({ still }) => still));
const videos = createDamagedFiles(pairs.map(({ video }) => video));

test('inspecting a damaged photo yields no video or one inside the file', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(motionPhotos, stills), async (bytes) => {
      const { embeddedVideo } = await inspectPhoto(createGuardedSource(bytes));

      expect(embeddedVideo ? embeddedVideo.offset + embeddedVideo.length : 0).toBeLessThanOrEqual(bytes.length);
    }),
    PARAMETERS,
  ));

test('inspecting a damaged video yields no duration or a safe integer', () =>
  fc.assert(
    fc.asyncProperty(videos, async (bytes) => {
      const { durationMs } = await inspectVideo(createGuardedSource(bytes));

      expect(Number.isSafeInteger(durationMs ?? 0)).toBe(true);
    }),
    PARAMETERS,
  ));

test('a damaged motion photo is refused or becomes a pair with matching identifiers', () =>
  fc.assert(
    fc.asyncProperty(motionPhotos, async (bytes) => {
      const pair = await catchFormatError(async () =>
        createLivePhoto(await splitMotionPhoto(createGuardedSource(bytes)), CONTENT_IDENTIFIER),
      );

      const inspections = pair ? [await inspectPhoto(pair.still), await inspectVideo(pair.video)] : [];
      expect(inspections.filter(({ contentIdentifier }) => contentIdentifier !== CONTENT_IDENTIFIER)).toEqual([]);
    }),
    PARAMETERS,
  ));

test.each([
  ['motion photo', async (parts) => (await createMotionPhoto(parts)).file],
  ['Live Photo', async (parts) => (await createLivePhoto(parts, CONTENT_IDENTIFIER)).still],
])('a damaged pair is refused or becomes a %s of bounded size', (_, convertPair) =>
  fc.assert(
    fc.asyncProperty(stills, videos, async (still, video) => {
      const parts = { still: createGuardedSource(still), video: createGuardedSource(video) };

      const output = await catchFormatError(async () => readAllBytes(await convertPair(parts)));

      expect(output?.length ?? 0).toBeLessThan(MAX_OUTPUT_BYTES);
    }),
    PARAMETERS,
  ),
);

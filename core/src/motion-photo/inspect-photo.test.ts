import { expect, test } from 'vitest';
import { createMemorySource } from './binary/byte-source.ts';
import { concatBytes } from './binary/bytes.ts';
import { inspectPhoto } from './inspect-photo.ts';
import {
  createContainerXmp,
  createHeic,
  createJpeg,
  createMotionJpeg,
  createMotionPhotoFixtures,
  createMp4,
} from './testing/index.ts';

const mp4 = createMp4();

test.each(createMotionPhotoFixtures())('locates the video: $name', async ({ bytes, layout, video }) => {
  const { embeddedVideo } = await inspectPhoto(createMemorySource(bytes));

  expect(embeddedVideo).toMatchObject({ layout, offset: Buffer.from(bytes).indexOf(video), length: video.length });
});

test.each([
  ['a plain JPEG', createJpeg()],
  ['a plain HEIC', createHeic()],
  ['a JPEG with only a gain map', createJpeg({ mpfPosition: 'last' })],
  ['a file whose video was stripped', createJpeg({ xmp: createContainerXmp(mp4.length) })],
  ['a file whose video length exceeds its size', createJpeg({ xmp: createContainerXmp(2 ** 40) })],
  ['a file whose video has no moov', createMotionJpeg(mp4.subarray(0, -20))],
  [
    'a file with MotionPhoto="0"',
    concatBytes([createJpeg({ xmp: createContainerXmp(mp4.length, { motionFlag: 0 }) }), mp4]),
  ],
  ['a file with malformed XMP', createJpeg({ xmp: '<a b="' })],
  ['a file with deeply nested XMP', createJpeg({ xmp: '<a>'.repeat(20_000) })],
  ['a PNG', concatBytes(['\x89PNG\r\n\x1a\n'])],
  ['an empty file', new Uint8Array()],
])('treats %s as an ordinary still', async (_, bytes) => {
  expect(await inspectPhoto(createMemorySource(bytes))).toEqual({ embeddedVideo: null, contentIdentifier: null });
});

test('reads neither the image data nor the video samples', async () => {
  const video = createMp4({ samples: 'v'.repeat(1_000_000) });
  const still = createJpeg({ xmp: createContainerXmp(video.length), imageData: 'i'.repeat(1_000_000) });
  const { size, read } = createMemorySource(concatBytes([still, video]));
  let readByteCount = 0;

  await inspectPhoto({
    size,
    read(offset, length) {
      readByteCount += length;
      return read(offset, length);
    },
  });

  expect(readByteCount).toBeLessThan(2000);
});

test('reports a read failure instead of calling the file a still', async () => {
  const error = new Error('I/O error');

  await expect(inspectPhoto({ size: 100, read: () => Promise.reject(error) })).rejects.toBe(error);
});

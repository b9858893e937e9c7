import { expect, test } from 'vitest';
import { encodeBoxHeader, listBoxes, parseChildren, readBox, requireBox } from '../binary/boxes.ts';
import { concatSources, createMemorySource } from '../binary/byte-source.ts';
import { MediaFormatError, encodeLatin1 } from '../binary/bytes.ts';
import { IMAGE_DATA, createHeic } from '../testing/index.ts';
import { parseItemLocations } from './heic-locations.ts';
import { openHeic } from './heic.ts';

test.each([false, true])('keeps the image item reachable with isMetaLast %s', async (isMetaLast) => {
  const still = await openHeic(createMemorySource(createHeic({ isMetaLast })));

  const { source } = await still.replaceBlock('exif', new Uint8Array(100));

  const meta = await readBox(source, requireBox(await listBoxes(source), 'meta'));
  const [{ offset, length }] = parseItemLocations(requireBox(parseChildren(meta, 4), 'iloc'))[0].extents;
  expect(await source.read(offset, length)).toEqual(encodeLatin1(IMAGE_DATA));
});

test('replaces one block and keeps the other', async () => {
  let still = await openHeic(createMemorySource(createHeic()));
  still = await still.replaceBlock('xmp', encodeLatin1('old'));
  still = await still.replaceBlock('exif', encodeLatin1('tiff'));

  still = await still.replaceBlock('xmp', encodeLatin1('replacement'));

  expect([await still.readBlock('exif'), await still.readBlock('xmp')]).toEqual(
    ['tiff', 'replacement'].map(encodeLatin1),
  );
});

test('refuses a 2 GB meta box without reading it', async () => {
  const payload = {
    size: 2 ** 31,
    read: async (_, length) => (length <= 16 ? new Uint8Array(length) : expect.unreachable()),
  };

  await expect(openHeic(concatSources([encodeBoxHeader('meta', payload.size), payload]))).rejects.toThrow(
    MediaFormatError,
  );
});

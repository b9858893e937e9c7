import { expect, test } from 'vitest';
import { createMemorySource } from '../binary/byte-source.ts';
import { MediaFormatError } from '../binary/bytes.ts';
import { GAIN_MAP, createJpeg, readAllBytes } from '../testing/index.ts';
import { openJpeg } from './jpeg.ts';

async function replaceXmp(jpeg, length) {
  const still = await openJpeg(createMemorySource(jpeg));
  return Buffer.from(await readAllBytes((await still.replaceBlock('xmp', new Uint8Array(length))).source));
}

test.each(['first', 'last'])('keeps the gain map reachable when the MPF segment is %s', async (mpfPosition) => {
  const bytes = await replaceXmp(createJpeg({ xmp: '<a/>', mpfPosition }), 500);

  const indexOffset = bytes.indexOf('MPF\0') + 4;
  const gainMapOffset = bytes.indexOf(GAIN_MAP, 'latin1');
  expect({
    primaryLength: bytes.readUInt32BE(indexOffset + 30),
    gainMapOffset: indexOffset + bytes.readUInt32BE(indexOffset + 50),
  }).toEqual({ primaryLength: gainMapOffset, gainMapOffset });
});

test('leaves the bytes of its source unchanged', async () => {
  const jpeg = createJpeg({ mpfPosition: 'last' });

  await replaceXmp(jpeg, 500);

  expect(jpeg).toEqual(createJpeg({ mpfPosition: 'last' }));
});

test('refuses a block that exceeds one segment', async () => {
  await expect(replaceXmp(createJpeg(), 65_536)).rejects.toThrow(MediaFormatError);
});

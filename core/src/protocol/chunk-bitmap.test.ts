import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ChunkBitmap } from './chunk-bitmap.ts';
import { ProtocolError } from './errors.ts';

const CHUNK_SIZE = 10;

function createBitmap(itemSize: number, indexes: number[]) {
  const bitmap = new ChunkBitmap(itemSize, CHUNK_SIZE);
  for (const index of indexes) bitmap.addChunk(index);
  return bitmap;
}

test('chunk i is bit i % 8 of byte i >> 3, least significant first', () => {
  expect(createBitmap(100, [0, 9]).toBase64()).toBe(btoa('\x01\x02'));
});

test('decoding an encoded bitmap yields exactly the added chunks', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 100 }), (flags) => {
      const itemSize = flags.length * CHUNK_SIZE - 1;
      const encoded = createBitmap(
        itemSize,
        flags.flatMap((isHeld, index) => (isHeld ? index : [])),
      ).toBase64();
      const decoded = ChunkBitmap.fromBase64(encoded, itemSize, CHUNK_SIZE);
      expect(flags.map((_, index) => decoded.hasChunk(index))).toEqual(flags);
    }),
    { seed: 1 },
  );
});

test('all chunks add up to the item size', () => {
  fc.assert(
    fc.property(fc.nat(1_000), (itemSize) => {
      const bitmap = createBitmap(itemSize, [...Array(Math.ceil(itemSize / CHUNK_SIZE)).keys()]);
      expect(bitmap.heldBytes).toBe(itemSize);
    }),
    { seed: 1 },
  );
});

test('a chunk that is added twice counts once', () => {
  expect(createBitmap(100, [3, 3]).heldBytes).toBe(CHUNK_SIZE);
});

test.each([2 ** 31, 2 ** 32])('the chunk that starts at offset %d has its exact range', (offset) => {
  const bitmap = new ChunkBitmap(offset + 1, 2 ** 22);

  expect(bitmap.getChunkRange(bitmap.chunkCount - 1)).toEqual({ offset, length: 1 });
});

test.each(['AAAA', 'not base64'])('the bitmap %j is refused for 10 chunks', (text) => {
  expect(() => ChunkBitmap.fromBase64(text, 100, CHUNK_SIZE)).toThrow(ProtocolError);
});

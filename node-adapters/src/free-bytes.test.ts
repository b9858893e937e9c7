import { expect, test } from 'vitest';
import { freeBytes } from './free-bytes.ts';

test('a whole buffer is freed', () => {
  const bytes = new Uint8Array(8);

  freeBytes(bytes);

  expect(bytes.buffer.detached).toBe(true);
});

test('a view leaves the buffer that it shares intact', () => {
  const bytes = new Uint8Array(8);

  freeBytes(bytes.subarray(1));

  expect(bytes).toHaveLength(8);
});

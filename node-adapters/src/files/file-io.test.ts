import { expect, test } from 'vitest';
import { writeSlices } from './file-io.ts';

test('writeSlices continues after a short write', async () => {
  const file = Buffer.from('-------');
  const writeTwoBytes = async (slices: readonly Uint8Array[], position: number) => ({
    bytesWritten: Buffer.concat(slices).copy(file, position, 0, 2),
  });

  await writeSlices(writeTwoBytes, 1, [Buffer.from('abc'), Buffer.from('de')]);

  expect(file.toString()).toBe('-abcde-');
});

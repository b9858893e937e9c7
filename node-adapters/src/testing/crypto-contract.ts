import type { CryptoAdapter } from '@crosslane/core';
import { encodeText } from './bytes.ts';
import type { SubjectFactory, TestApi } from './test-api.ts';

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const SHA256_OF_EMPTY_INPUT = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

export function testCryptoContract({ test, expect }: TestApi, createAdapter: SubjectFactory<CryptoAdapter>): void {
  async function hashSlices(slices: Uint8Array[]): Promise<string> {
    const hash = (await createAdapter()).createSha256();
    for (const slice of slices) hash.update(slice);
    return hash.digest();
  }

  test('hashes the concatenation of the updates', async () => {
    expect(await hashSlices([encodeText('a'), encodeText('bc')])).toBe(SHA256_OF_ABC);
  });

  test('hashes only the bytes of a view', async () => {
    expect(await hashSlices([encodeText('-abc-').subarray(1, 4)])).toBe(SHA256_OF_ABC);
  });

  test('hashes empty input', async () => {
    expect(await hashSlices([])).toBe(SHA256_OF_EMPTY_INPUT);
  });

  test('creates distinct lowercase version 4 UUIDs', async () => {
    const adapter = await createAdapter();

    expect(adapter.createUuid()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
    expect(adapter.createUuid()).not.toBe(adapter.createUuid());
  });
}

import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createFileStore } from './file-store.ts';
import { testKeyValueStoreContract } from './testing/index.ts';
import { createTemporaryDirectory } from './testing/temporary-directory.ts';

testKeyValueStoreContract({ test, expect }, () => createFileStore(createTemporaryDirectory()));

test('keeps a value in one file that only the owner can read', async () => {
  const directory = createTemporaryDirectory();

  await createFileStore(directory).setItem('token', 'secret');

  expect(readdirSync(directory).map((name) => statSync(join(directory, name)).mode & 0o777)).toEqual([0o600]);
});

test('reads a value that another store of the directory has replaced', async () => {
  const directory = createTemporaryDirectory();
  const store = createFileStore(directory);
  await store.setItem('key', 'old');

  await createFileStore(directory).setItem('key', 'new');

  expect(await store.getItem('key')).toBe('new');
});

test('applies overlapping writes in call order', async () => {
  const store = createFileStore(createTemporaryDirectory());

  await Promise.all([store.setItem('key', 'x'.repeat(1_000_000)), store.setItem('key', 'last')]);

  expect(await store.getItem('key')).toBe('last');
});

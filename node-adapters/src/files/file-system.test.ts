import { symlinkSync } from 'node:fs';
import { INBOX_ROOT } from '@crosslane/core';
import { expect, test } from 'vitest';
import { testFileSystemContract } from '../testing/index.ts';
import { createTemporaryDirectory } from '../testing/temporary-directory.ts';
import { createFileSystemAdapter } from './file-system.ts';

const createFileSystem = () =>
  createFileSystemAdapter({ privateDirectory: createTemporaryDirectory(), inboxDirectory: createTemporaryDirectory() });

testFileSystemContract({ test, expect }, createFileSystem);

test('rejects a path with a parent segment', async () => {
  const write = createFileSystem().writeFile({ root: INBOX_ROOT, path: 'a/../file' }, []);

  await expect(write).rejects.toMatchObject({ code: 'io_error' });
});

test('does not report a symbolic link to a directory as a directory', async () => {
  const fileSystem = createFileSystem();
  const link = { root: INBOX_ROOT, path: 'link' };

  symlinkSync(createTemporaryDirectory(), fileSystem.getUri(link));

  expect(await fileSystem.getInfo(link)).toMatchObject({ isDirectory: false });
  expect(await fileSystem.listDirectory({ ...link, path: '' })).toEqual([{ name: 'link', isDirectory: false }]);
});

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDirectory } from '../testing/temporary-directory.ts';
import { collectSourceFiles } from './collect-source-files.ts';

function createAlbum() {
  const albumDirectory = join(createTemporaryDirectory(), 'album');
  const photoPath = join(albumDirectory, 'day 1', 'photo.jpg');
  mkdirSync(join(albumDirectory, 'day 1'), { recursive: true });
  writeFileSync(photoPath, 'photo');
  return { albumDirectory, photoPath };
}

test('describes a file with its size and modification time', async () => {
  const { photoPath } = createAlbum();
  utimesSync(photoPath, new Date(), new Date(1_600_000_000_123));

  const { files } = await collectSourceFiles([photoPath]);

  expect(files).toEqual([
    { uri: photoPath, name: 'photo.jpg', directoryPath: '', size: 5, modifiedAt: 1_600_000_000_123 },
  ]);
});

test.each(['', '/', '/.', '/day 1/..'])('starts paths with the name of the directory "album%s"', async (suffix) => {
  const { files } = await collectSourceFiles([createAlbum().albumDirectory + suffix]);

  expect(files).toMatchObject([{ name: 'photo.jpg', directoryPath: 'album/day 1' }]);
});

test('lists the innermost empty directories', async () => {
  const { albumDirectory } = createAlbum();
  mkdirSync(join(albumDirectory, 'outer', 'inner'), { recursive: true });

  expect((await collectSourceFiles([albumDirectory])).emptyDirectories).toEqual(['album/outer/inner']);
});

test('skips and reports a FIFO, a symbolic link and a socket inside a directory', async () => {
  const { albumDirectory } = createAlbum();
  const [fifoPath, linkPath, socketPath] = ['fifo', 'link', 'socket'].map((name) => join(albumDirectory, name));
  execFileSync('mkfifo', [fifoPath]);
  symlinkSync(albumDirectory, linkPath);
  const server = createServer().listen(socketPath);
  onTestFinished(() => void server.close());
  await once(server, 'listening');

  expect(await collectSourceFiles([albumDirectory])).toMatchObject({
    files: [{ name: 'photo.jpg' }],
    skippedPaths: [fifoPath, linkPath, socketPath],
  });
});

test('follows a symbolic link that is named directly', async () => {
  const { albumDirectory, photoPath } = createAlbum();
  symlinkSync(photoPath, join(albumDirectory, 'cover.jpg'));

  const { files } = await collectSourceFiles([join(albumDirectory, 'cover.jpg')]);

  expect(files).toMatchObject([{ name: 'cover.jpg', size: 5 }]);
});

test('lists a repeated path once', async () => {
  const { photoPath } = createAlbum();

  expect((await collectSourceFiles([photoPath, photoPath])).files).toHaveLength(1);
});

test('rejects a path that does not exist', async () => {
  const missingPath = join(createTemporaryDirectory(), 'missing');

  await expect(collectSourceFiles([missingPath])).rejects.toMatchObject({ code: 'ENOENT', path: missingPath });
});

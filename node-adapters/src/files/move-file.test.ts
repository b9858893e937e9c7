import { existsSync, linkSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { copyFile, link, unlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../testing/temporary-directory.ts';
import { moveFile } from './move-file.ts';

vi.mock('node:fs/promises', { spy: true });
afterEach(() => vi.resetAllMocks());

const createSystemError = (code: string) => Object.assign(new Error(code), { code });

function createPaths() {
  const sourcePath = join(createTemporaryDirectory(), 'partial');
  writeFileSync(sourcePath, 'new');
  const outputDirectory = createTemporaryDirectory();
  return { sourcePath, outputDirectory, destinationPath: join(outputDirectory, 'report.pdf') };
}

function simulateSeparateFileSystems() {
  vi.mocked(link).mockImplementation(async (sourcePath, destinationPath) => {
    const isSameDirectory = dirname(String(sourcePath)) === dirname(String(destinationPath));
    if (!isSameDirectory && !existsSync(destinationPath)) throw createSystemError('EXDEV');
    linkSync(sourcePath, destinationPath);
  });
}

function failNextCopyMidway() {
  vi.mocked(copyFile).mockImplementationOnce(async (_sourcePath, copyPath) => {
    writeFileSync(copyPath, 'n');
    throw createSystemError('ENOSPC');
  });
}

describe.each([
  ['across file systems', simulateSeparateFileSystems],
  ['without hard links', () => vi.mocked(link).mockRejectedValue(createSystemError('EPERM'))],
])('%s', (_description, simulateFileSystem) => {
  test('leaves only the destination, with its modification time', async () => {
    const { sourcePath, outputDirectory, destinationPath } = createPaths();
    simulateFileSystem();

    await moveFile(sourcePath, destinationPath, 1_600_000_000_000);

    expect([...readdirSync(dirname(sourcePath)), ...readdirSync(outputDirectory)]).toEqual(['report.pdf']);
    expect(statSync(destinationPath)).toMatchObject({ size: 3, mtimeMs: 1_600_000_000_000 });
  });

  test('does not overwrite the destination', async () => {
    const { sourcePath, destinationPath } = createPaths();
    writeFileSync(destinationPath, 'existing');
    simulateFileSystem();

    await expect(moveFile(sourcePath, destinationPath, null)).rejects.toThrow('already exists');

    expect(readFileSync(destinationPath, 'utf8')).toBe('existing');
  });
});

test('a failed copy keeps the source and leaves nothing in the output directory', async () => {
  const { sourcePath, outputDirectory, destinationPath } = createPaths();
  simulateSeparateFileSystems();
  failNextCopyMidway();

  await expect(moveFile(sourcePath, destinationPath, null)).rejects.toThrow('ENOSPC');

  expect([existsSync(sourcePath), readdirSync(outputDirectory)]).toEqual([true, []]);
});

test('a repeated move deletes the hidden copy that an interrupted one left', async () => {
  const { sourcePath, outputDirectory, destinationPath } = createPaths();
  simulateSeparateFileSystems();
  failNextCopyMidway();
  vi.mocked(unlink).mockResolvedValue();
  await expect(moveFile(sourcePath, destinationPath, null)).rejects.toThrow('ENOSPC');
  vi.mocked(unlink).mockReset();

  await moveFile(sourcePath, destinationPath, null);

  expect(readdirSync(outputDirectory)).toEqual(['report.pdf']);
});

import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { hash, randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes `size` random bytes to `relativePath` in `directory`, and returns the absolute path. */
export function writeRandomFile(relativePath: string, size = 50_000, directory = createTemporaryDirectory()): string {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, randomBytes(size));
  return filePath;
}

export function hashFile(filePath: string): string {
  return hash('sha256', readFileSync(filePath));
}

/** Returns the sorted relative paths of the files in and below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .toSorted();
}

/** Returns the SHA-256 of each file in and below `directory`, by file name. */
export function hashFiles(directory: string): Record<string, string> {
  return Object.fromEntries(
    listFiles(directory).map((file) => [path.basename(file), hashFile(path.join(directory, file))]),
  );
}

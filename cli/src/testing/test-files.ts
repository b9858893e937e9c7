import { createHash, randomBytes } from 'node:crypto';
import { createReadStream, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';

export const MIB = 1024 * 1024;

/** Creates a temporary directory that holds a text file at each relative path. */
export function createTextFiles(textsByPath: Record<string, string>): string {
  const directory = createTemporaryDirectory();
  for (const [path, text] of Object.entries(textsByPath)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), text);
  }
  return directory;
}

export function createTextFile(name: string, text: string): string {
  return join(createTextFiles({ [name]: text }), name);
}

/** Returns the text of every file below `directory`, hidden ones included, by relative path. */
export function readTextFiles(directory: string): Record<string, string> {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const filePaths = paths.filter((path) => statSync(join(directory, path)).isFile());
  return Object.fromEntries(filePaths.map((path) => [path, readFileSync(join(directory, path), 'utf8')]));
}

export async function createRandomFile(name: string, size: number): Promise<{ path: string; sha256: string }> {
  function* generateBlocks(): Generator<Buffer> {
    for (let offset = 0; offset < size; offset += MIB) yield randomBytes(Math.min(MIB, size - offset));
  }
  const path = join(createTemporaryDirectory(), name);
  await writeFile(path, generateBlocks());
  return { path, sha256: await hashFile(path) };
}

export async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: MIB }), hash);
  return hash.digest('hex');
}

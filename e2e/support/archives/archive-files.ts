import {
  buildTar,
  buildZip,
  runSevenZip,
  writeEntries,
  type EntryInput,
} from '@crosslane/dev/archives/build-archives.ts';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** Writes a temporary file and returns its path. */
export function writeArchiveFile(name: string, bytes: Uint8Array): string {
  const path = join(createTemporaryDirectory(), name);
  writeFileSync(path, bytes);
  return path;
}

/** Archives file entries with 7-Zip, and returns the paths of the volumes. */
export async function writeWithSevenZip(
  name: string,
  entries: EntryInput[],
  switches: string[] = [],
): Promise<string[]> {
  const directory = createTemporaryDirectory();
  await writeEntries(join(directory, 'input'), entries);
  await runSevenZip(directory, ['a', '-mx1', ...switches, name, './input/*']);
  return readdirSync(directory)
    .filter((fileName) => fileName !== 'input')
    .map((fileName) => join(directory, fileName));
}

export const ARCHIVE_BUILDERS: Record<string, (entries: EntryInput[]) => Promise<Buffer>> = {
  zip: (entries) => buildZip(entries),
  '7z': async (entries) => Buffer.concat((await writeWithSevenZip('a.7z', entries)).map((path) => readFileSync(path))),
  tar: buildTar,
  'tar.gz': async (entries) => gzipSync(await buildTar(entries)),
};

/** Renames ZIP entries in place, to names that the ZIP writer refuses. Both names are Latin-1 and of equal length. */
export function renameZipEntry(zip: Buffer, name: string, newName: string): Buffer {
  return Buffer.from(zip.toString('latin1').replaceAll(name, newName), 'latin1');
}

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter, type ZipWriterConstructorOptions } from '@zip.js/zip.js';
import { packTar } from 'modern-tar';
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

/** A path that ends in a slash is a directory. */
export interface EntryInput {
  path: string;
  content?: string | Uint8Array;
  linkTarget?: string;
  modifiedAt?: Date;
}

const SYMBOLIC_LINK_MODE = 0o120777;

/** Writes the paths as given, unsafe ones included. */
export async function buildZip(entries: EntryInput[], options?: ZipWriterConstructorOptions): Promise<Buffer> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const { path, content, linkTarget, modifiedAt } of entries) {
    const data = new Uint8ArrayReader(new Uint8Array(Buffer.from(linkTarget ?? content ?? '')));
    await writer.add(path, path.endsWith('/') ? undefined : data, {
      unixMode: linkTarget ? SYMBOLIC_LINK_MODE : undefined,
      lastModDate: modifiedAt,
    });
  }
  return Buffer.from(await writer.close());
}

export async function buildTar(entries: EntryInput[]): Promise<Buffer> {
  const tarEntries = entries.map(({ path, content = '', linkTarget, modifiedAt }) => {
    const body = Buffer.from(content);
    const type = path.endsWith('/') ? 'directory' : 'file';
    return {
      header: {
        name: path,
        size: body.length,
        type: linkTarget ? 'symlink' : type,
        linkname: linkTarget,
        mtime: modifiedAt,
      },
      body,
    } as const;
  });
  return Buffer.from(await packTar(tarEntries));
}

/** Writes file entries to disk, as input for `runSevenZip`. */
export async function writeEntries(outputDirectory: string, entries: Iterable<EntryInput>): Promise<void> {
  for (const { path, content = '' } of entries) {
    await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
    await writeFile(join(outputDirectory, path), content);
  }
}

/** Runs the command line of 7z-wasm, which can reach only `workingDirectory`. */
export async function runSevenZip(workingDirectory: string, commandArguments: string[]): Promise<void> {
  const scriptPath = createRequire(import.meta.url).resolve('7z-wasm/bin/cli');
  await promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], { cwd: workingDirectory });
}

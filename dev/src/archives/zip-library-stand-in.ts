import { joinPath, splitPath, type FileLocation, type FileReader, type FileSystemAdapter } from '@crosslane/core';
import type { UnzipRequest, ZipLibrary } from '@crosslane/core/archive/reader';
import { ERR_INVALID_PASSWORD, Reader, ZipReader, type Entry, type FileEntry } from '@zip.js/zip.js';

const SUPPORTED_METHODS = [0, 8];

/**
 * Stands in for react-native-zip-archive, on zip.js. It keeps that library's limits and hazards: only Store and
 * Deflate, UTF-8 names, selection by path prefix, overwriting, and `..` that stays inside the output directory.
 */
export function createZipLibraryStandIn(fileSystem: FileSystemAdapter): ZipLibrary {
  let cancellation = new AbortController();

  async function readEntries<Result>(
    archive: FileLocation,
    visit: (entries: Entry[]) => Promise<Result>,
  ): Promise<Result> {
    const file = await fileSystem.openReader(archive);
    try {
      const zipReader = new ZipReader(createRangeReader(file), { useWebWorkers: false, strictness: 'tolerant' });
      return await visit(await zipReader.getEntries());
    } finally {
      await file.close();
    }
  }

  async function writeEntry(entry: FileEntry, { outputDirectory, password }: UnzipRequest): Promise<void> {
    if (!SUPPORTED_METHODS.includes(entry.compressionMethod)) throw createLibraryError('ERR_UNZIP');
    const { root } = outputDirectory;
    const path = joinPath(outputDirectory.path, resolveEntryPath(getEntryPath(entry)));
    await fileSystem.createDirectory({ root, path: splitPath(path).directoryPath });
    await fileSystem.writeFile({ root, path }, []);
    const writer = await fileSystem.openWriter({ root, path });
    let offset = 0;
    const output = new WritableStream<Uint8Array>({
      async write(bytes) {
        await writer.write(offset, [bytes]);
        offset += bytes.length;
      },
    });
    try {
      await entry.getData(output, { password: password ?? undefined, checkCrc32: true, signal: cancellation.signal });
    } catch (error) {
      const isWrongPassword = error instanceof Error && error.message === ERR_INVALID_PASSWORD;
      throw createLibraryError(isWrongPassword ? 'ERR_WRONG_PASSWORD' : 'ERR_UNZIP', error);
    } finally {
      await writer.close();
    }
  }

  return {
    canOpenFile: () => true,
    listContents: (archive) =>
      readEntries(archive, async (entries) =>
        entries.map((entry) => ({
          path: getEntryPath(entry),
          size: entry.uncompressedSize,
          isDirectory: /[/\\]$/.test(getEntryPath(entry)),
          isEncrypted: entry.encrypted,
        })),
      ),
    unzipEntries(request) {
      cancellation = new AbortController();
      return readEntries(request.archive, async (entries) => {
        for (const entry of entries) {
          if (cancellation.signal.aborted) throw createLibraryError('ERR_CANCELLED');
          if (!entry.directory && !entry.symlink && isSelected(entry, request.entryPaths))
            await writeEntry(entry, request);
        }
      });
    },
    cancelUnzip: () => cancellation.abort(),
  };
}

function createRangeReader(file: FileReader): Reader<FileReader> {
  return Object.assign(new Reader(file), {
    size: file.size,
    readUint8Array: async (offset: number, length: number) => new Uint8Array(await file.read(offset, length)),
  });
}

function createLibraryError(code: string, cause?: unknown): Error {
  return Object.assign(new Error(code, { cause }), { code });
}

function getEntryPath(entry: Entry): string {
  return new TextDecoder().decode(entry.rawFilename);
}

function isSelected(entry: Entry, entryPaths: string[] | null): boolean {
  const path = getEntryPath(entry).replaceAll('\\', '/');
  return entryPaths?.some((selectedPath) => `${path}/`.startsWith(`${selectedPath}/`)) ?? true;
}

function resolveEntryPath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split(/[/\\]/)) {
    if (segment === '..') {
      if (segments.pop() === undefined) throw createLibraryError('ERR_UNSAFE_PATH');
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

import pLimit from 'p-limit';
import type { ArchiveEntry, ArchiveReader, ArchiveSource } from '../archive-reader.ts';
import { withFileReader } from '../with-file-reader.ts';
import { readCentralDirectory, type ZipRecord } from './central-directory.ts';
import { planUnzip } from './unzip-plan.ts';
import { unzipToStaging } from './unzip-to-staging.ts';
import type { ZipAdapters } from './zip-library.ts';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Reads ZIP with the native library, and hands `fallbackReader` whatever the library cannot read faithfully. */
export function createZipReader(adapters: ZipAdapters, fallbackReader: ArchiveReader): ArchiveReader {
  // The library has one cancellation flag, which any new call resets, and one progress event for all calls.
  const runExclusively = pLimit(1);
  return {
    async listEntries(source, options) {
      const entries = await runExclusively(() => listWithLibrary(adapters, source));
      return entries ?? fallbackReader.listEntries(source, options);
    },

    async extractEntries(source, options) {
      const allEntries = await runExclusively(() => listWithLibrary(adapters, source));
      const plan = allEntries && planUnzip(allEntries, options.entries);
      // Both readers index entries in central directory order.
      if (!plan) return fallbackReader.extractEntries(source, options);
      return runExclusively(() => unzipToStaging(adapters, source.volumes[0].location, plan.entryPaths, options));
    },
  };
}

function isReadableRecord({ compressionMethod, hasUnicodePathField }: ZipRecord): boolean {
  return !hasUnicodePathField && (compressionMethod === STORE_METHOD || compressionMethod === DEFLATE_METHOD);
}

/** Returns null for an archive that the library cannot read. The fallback reader then reads it or names the cause. */
async function listWithLibrary(
  { fileSystem, zipLibrary }: ZipAdapters,
  source: ArchiveSource,
): Promise<ArchiveEntry[] | null> {
  const [{ location }] = source.volumes;
  if (source.format !== 'zip' || source.volumes.length > 1 || !zipLibrary.canOpenFile(location)) return null;
  const records = await withFileReader(fileSystem, location, readCentralDirectory);
  if (!records?.every(isReadableRecord)) return null;
  const contents = await zipLibrary.listContents(location).catch(() => null);
  if (contents?.length !== records.length) return null;

  return contents.map(({ path, size, isDirectory, isEncrypted }, index) => {
    // In some legacy encodings the last byte of a file name can equal a backslash.
    const type = isDirectory && size === 0 ? 'directory' : 'file';
    const record = records[index];
    return {
      index,
      path,
      type: record?.isLink ? 'link' : type,
      size,
      modifiedAt: record?.modifiedAt ?? null,
      isEncrypted,
    };
  });
}

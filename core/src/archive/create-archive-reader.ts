import type { ArchiveReader } from './archive-reader.ts';
import type { SevenZipAdapters } from './seven-zip/run-page-job.ts';
import { createSevenZipReader } from './seven-zip/seven-zip-reader.ts';
import type { ZipAdapters } from './zip/zip-library.ts';
import { createZipReader } from './zip/zip-reader.ts';

export type { SevenZipAssetName } from './seven-zip/page-routes.ts';
export type { PageHost } from './seven-zip/run-page-job.ts';
export type * from './zip/zip-library.ts';

export type ArchiveReaderAdapters = SevenZipAdapters & ZipAdapters;

/** Reads ZIP with the native library, and everything that it cannot read with 7-Zip. */
export function createArchiveReader(adapters: ArchiveReaderAdapters): ArchiveReader {
  return createZipReader(adapters, createSevenZipReader(adapters));
}

import type { EngineAdapters } from '@crosslane/core';
import type { ArchiveReader } from '@crosslane/core/archive';
import { createArchiveReader, type PageHost, type SevenZipAssetName } from '@crosslane/core/archive/reader';
import { createZipLibraryStandIn } from '@crosslane/dev/archives/zip-library-stand-in.ts';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const ASSET_MODULES: Record<SevenZipAssetName, string> = {
  'page.js': '@crosslane/core/dist/seven-zip/page.txt',
  'worker.js': '@crosslane/core/dist/seven-zip/worker.txt',
  '7zz.wasm': '7z-wasm/7zz.wasm',
};

/** Creates the app's reader on Node, with the page files that the app ships. */
export function createNodeArchiveReader(
  { crypto, fileSystem, sockets }: Pick<EngineAdapters, 'crypto' | 'fileSystem' | 'sockets'>,
  pageHost: PageHost,
): ArchiveReader {
  return createArchiveReader({
    crypto,
    fileSystem,
    sockets,
    pageHost,
    zipLibrary: createZipLibraryStandIn(fileSystem),
    loadAsset: (name) => readFile(createRequire(import.meta.url).resolve(ASSET_MODULES[name])),
  });
}

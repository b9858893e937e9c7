import type { EngineAdapters } from '@crosslane/core';
import { createArchiveReader } from '@crosslane/core/archive/reader';
import { File } from 'expo-file-system';
import type { ArchiveAdapters } from '../../platform/archives.ts';
import { resolveSevenZipAssetUri } from './seven-zip-assets.ts';
import { createWebViewPageHost } from './web-view-page-host.tsx';
import { createZipLibrary } from './zip-library.ts';

export function createArchiveAdapters({
  crypto,
  fileSystem,
  sockets,
}: Pick<EngineAdapters, 'crypto' | 'fileSystem' | 'sockets'>): ArchiveAdapters {
  const { pageHost, PageHostView } = createWebViewPageHost();
  const reader = createArchiveReader({
    crypto,
    fileSystem,
    sockets,
    pageHost,
    zipLibrary: createZipLibrary(fileSystem),
    loadAsset: async (name) => new File(await resolveSevenZipAssetUri(name)).bytes(),
  });
  return { reader, PageHostView };
}

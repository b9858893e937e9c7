import type { EngineAdapters } from '@crosslane/core';
import { createArchiveReader, type PageHost } from '@crosslane/core/archive/reader';
import { createZipLibraryStandIn } from '@crosslane/dev/archives/zip-library-stand-in.ts';
import { resolveSevenZipAssetUri } from '@crosslane/mobile/src/adapters/archive/seven-zip-assets.ts';
import type { ArchiveAdapters } from '@crosslane/mobile/src/platform/archives.ts';

/** Stands in for the phone's hidden WebView. */
const iframePageHost: PageHost = {
  async openPage(url) {
    const iframe = Object.assign(document.createElement('iframe'), { src: url, hidden: true });
    document.body.append(iframe);
    return async () => iframe.remove();
  },
};

export function createPreviewArchiveAdapters({
  crypto,
  fileSystem,
  sockets,
}: Pick<EngineAdapters, 'crypto' | 'fileSystem' | 'sockets'>): ArchiveAdapters {
  const reader = createArchiveReader({
    crypto,
    fileSystem,
    sockets,
    pageHost: iframePageHost,
    zipLibrary: createZipLibraryStandIn(fileSystem),
    loadAsset: async (name) => (await fetch(await resolveSevenZipAssetUri(name))).bytes(),
  });
  return { reader, PageHostView: () => null };
}

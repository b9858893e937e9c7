import type { MediaLibrary } from '@crosslane/mobile/src/platform/media-library.ts';
import { createAssetFiles } from '../sample-data/library.ts';
import type { FakeAdapterState } from './state.ts';

export function createFakeMediaLibrary(
  state: FakeAdapterState,
  getSampleMediaUri: (fileName: string) => string,
): MediaLibrary {
  return {
    getAccess: async () => state.libraryAccess,
    async requestAccess() {
      if (state.libraryAccess === 'undetermined') state.libraryAccess = state.requestedLibraryAccess;
      return state.libraryAccess;
    },
    changeLimitedSelection: () => Promise.resolve(),
    listAlbums: async () =>
      state.albums.map((album) => ({ ...album, coverUri: album.coverUri && getSampleMediaUri(album.coverUri) })),
    async listAssets({ albumId, offset, limit }) {
      const album = state.albums.find(({ id }) => id === albumId);
      return state.assets
        .slice(offset, Math.min(offset + limit, album?.assetCount ?? Infinity))
        .map((asset) => ({ ...asset, thumbnailUri: getSampleMediaUri(asset.thumbnailUri) }));
    },
    async getSourceFiles(assetIds) {
      const assetsById = new Map(state.assets.map((asset) => [asset.id, asset]));
      return assetIds.map((id) => assetsById.get(id)).map((asset) => (asset ? createAssetFiles(asset) : []));
    },
  };
}

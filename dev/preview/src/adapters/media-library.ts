import type { GalleryAsset, HostGallery } from '@crosslane/dev/forwarding/host-api.ts';
import type { MediaAsset, MediaLibrary } from '@crosslane/mobile/src/platform/media-library.ts';
import { captureVideoFrame } from './video-frame.ts';

const THUMBNAIL_SIZE = 360;

export function createMediaLibrary(gallery: HostGallery, getPreviewUri: (sourceUri: string) => string): MediaLibrary {
  async function addThumbnail(asset: GalleryAsset): Promise<MediaAsset> {
    if (asset.stillPath) return { ...asset, thumbnailUri: getPreviewUri(asset.stillPath) };
    const videoUri = getPreviewUri(asset.files[0].uri);
    // A video that the browser cannot decode stays in the list, without an image.
    return { ...asset, thumbnailUri: await captureVideoFrame(videoUri, THUMBNAIL_SIZE).catch(() => 'data:,') };
  }

  return {
    getAccess: async () => 'granted',
    requestAccess: async () => 'granted',
    changeLimitedSelection: () => Promise.resolve(),
    async listAlbums() {
      const albums = Map.groupBy(await gallery.listAssets(), (asset) => asset.albumTitle);
      return Array.fromAsync(albums, async ([title, assets]) => {
        const cover = assets[0] && (await addThumbnail(assets[0]));
        return { id: title, title, assetCount: assets.length, coverUri: cover?.thumbnailUri ?? null };
      });
    },
    async listAssets({ albumId, offset, limit }) {
      const assets = (await gallery.listAssets()).filter((asset) => albumId === null || asset.albumTitle === albumId);
      return Promise.all(assets.slice(offset, offset + limit).map(addThumbnail));
    },
    async getSourceFiles(assetIds) {
      const filesById = new Map((await gallery.listAssets()).map((asset) => [asset.id, asset.files]));
      return assetIds.map((assetId) => filesById.get(assetId) ?? []);
    },
  };
}

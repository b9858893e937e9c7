import { createStore, type StoreApi } from 'zustand';
import type { MediaAsset, MediaLibrary } from '../../platform/media-library.ts';

const PAGE_SIZE = 200;
const BULK_PAGE_SIZE = 2_000;

interface AssetPages {
  assets: MediaAsset[];
  status: 'loading' | 'partial' | 'complete' | 'failed';
}

interface AssetPager {
  store: StoreApi<AssetPages>;
  loadNextPage: () => Promise<void>;
  loadAllAssets: () => Promise<MediaAsset[]>;
}

/** Loads the assets of an album one page at a time. Concurrent calls share the page that is loading. */
export function createAssetPager(library: Pick<MediaLibrary, 'listAssets'>, albumId: string | null): AssetPager {
  const store = createStore<AssetPages>(() => ({ assets: [], status: 'loading' }));
  // A photo taken between two pages shifts the offsets, so that a page repeats an asset.
  const assetsById = new Map<string, MediaAsset>();
  let offset = 0;
  let pendingPage: Promise<void> | null = null;

  async function appendPage(limit: number): Promise<void> {
    try {
      const page = await library.listAssets({ albumId, offset, limit });
      offset += page.length;
      for (const asset of page) assetsById.set(asset.id, asset);
      store.setState({ assets: [...assetsById.values()], status: page.length < limit ? 'complete' : 'partial' });
    } catch (error) {
      store.setState({ status: 'failed' });
      throw error;
    }
  }

  async function loadPage(limit: number): Promise<void> {
    if (store.getState().status === 'complete') return;
    pendingPage ??= appendPage(limit).finally(() => {
      pendingPage = null;
    });
    await pendingPage;
  }

  return {
    store,
    loadNextPage: () => loadPage(PAGE_SIZE),
    async loadAllAssets() {
      while (store.getState().status !== 'complete') await loadPage(BULK_PAGE_SIZE);
      return store.getState().assets;
    },
  };
}

import type { SourceFile } from '@crosslane/core';

export type LibraryAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface MediaAlbum {
  id: string;
  title: string;
  assetCount: number;
  coverUri: string | null;
}

export interface MediaAsset {
  id: string;
  /** A URI that expo-image renders as a downsampled still, for videos too. */
  thumbnailUri: string;
  type: 'photo' | 'live_photo' | 'video';
  name: string;
  createdAt: number;
  durationMs: number | null;
}

export interface AssetQuery {
  /** Null selects the whole library. */
  albumId: string | null;
  offset: number;
  limit: number;
}

/** Reads the system photo library. */
export interface MediaLibrary {
  getAccess(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  /** Opens the system UI that changes which assets limited access covers. */
  changeLimitedSelection(): Promise<void>;
  listAlbums(): Promise<MediaAlbum[]>;
  /** Returns a page, newest first. A page shorter than `limit` is the last. */
  listAssets(query: AssetQuery): Promise<MediaAsset[]>;
  /**
   * Describes the originals without reading or exporting them: one list per ID, in order. A Live Photo has two
   * files with one `pairKey`, and an asset that no longer exists has none.
   */
  getSourceFiles(assetIds: readonly string[]): Promise<SourceFile[][]>;
}

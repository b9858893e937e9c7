import type { SourceFile } from '@crosslane/core';
import type { LibraryAccess, MediaAlbum, MediaAsset } from '@crosslane/mobile/src/platform/media-library.ts';
import type { DirectorySelection } from '@crosslane/mobile/src/platform/pickers.ts';
import { createAssets, SAMPLE_ALBUMS } from '../sample-data/library.ts';
import { GB } from '../sample-data/units.ts';

/** What the fake OS holds and answers. The adapters read it on each call, so a step may change it. */
export interface FakeAdapterState {
  libraryAccess: LibraryAccess;
  /** The user's answer to the library permission prompt. */
  requestedLibraryAccess: LibraryAccess;
  assets: MediaAsset[];
  albums: MediaAlbum[];
  pickedMedia: SourceFile[];
  pickedFiles: SourceFile[];
  pickedDirectory: DirectorySelection | null;
  unavailableSourceUris: string[];
  /** Content by path under `INBOX_ROOT`. Any other path there is an empty file, unless `missingPaths` lists it. */
  files: Record<string, Uint8Array>;
  missingPaths: string[];
  freeBytes: number;
  clipboardText: string;
  hasGalleryAccess: boolean;
  hasCameraAccess: boolean;
}

export function createDefaultAdapterState(): FakeAdapterState {
  return {
    libraryAccess: 'granted',
    requestedLibraryAccess: 'granted',
    assets: createAssets(60),
    albums: SAMPLE_ALBUMS,
    pickedMedia: [],
    pickedFiles: [],
    pickedDirectory: null,
    unavailableSourceUris: [],
    files: {},
    missingPaths: [],
    freeBytes: 64 * GB,
    clipboardText: '',
    hasGalleryAccess: true,
    hasCameraAccess: true,
  };
}

import type { SourceFile } from '@crosslane/core';
import type { MediaAlbum, MediaAsset } from '@crosslane/mobile/src/platform/media-library.ts';
import { getCyclicElement } from './cycle.ts';
import { createSourceFile, getSampleFileName } from './files.ts';
import { HOUR_MS, MB, SECOND_MS } from './units.ts';

const FIRST_ASSET_NUMBER = 4016;
const VIDEO_BYTES_PER_MS = 6_600;
const PHOTO_SIZES = [3.4 * MB, 3.1 * MB, 2.9 * MB, 4.2 * MB, 3.8 * MB];
const VIDEO_DURATIONS_MS = [58 * SECOND_MS, 31 * SECOND_MS, 24 * SECOND_MS, 185 * SECOND_MS];
const ASSET_TYPES: MediaAsset['type'][] = ['live_photo', 'photo', 'photo', 'video', 'photo', 'photo', 'photo'];

/** Returns IMG_4016 (a Live Photo), IMG_4017 and so on. Each `thumbnailUri` is a sample media file name. */
export function createAssets(assetCount: number): MediaAsset[] {
  return Array.from({ length: assetCount }, (_, index) => {
    const type = getCyclicElement(ASSET_TYPES, index);
    const stem = `IMG_${FIRST_ASSET_NUMBER + index}`;
    return {
      id: stem,
      thumbnailUri: getSampleFileName(stem),
      type,
      name: type === 'video' ? `${stem}.MOV` : `${stem}.HEIC`,
      createdAt: Date.now() - index * HOUR_MS,
      durationMs: type === 'video' ? getCyclicElement(VIDEO_DURATIONS_MS, index) : null,
    };
  });
}

export function createAssetFiles({ id, name, type, thumbnailUri, durationMs }: MediaAsset): SourceFile[] {
  const photoSize = getCyclicElement(PHOTO_SIZES, thumbnailUri.length);
  const size = durationMs === null ? photoSize : durationMs * VIDEO_BYTES_PER_MS;
  const file = createSourceFile({ uri: `${thumbnailUri}#${name}`, name, size });
  if (type !== 'live_photo') return [file];
  const pair = { kind: 'live_photo', pairKey: id } as const;
  return [{ ...file, ...pair }, createSourceFile({ name: `${id}.MOV`, size, ...pair })];
}

/** An album holds the first `assetCount` assets of the library. Each `coverUri` is a sample media file name. */
export const SAMPLE_ALBUMS: MediaAlbum[] = [
  { id: 'favorites', title: 'Favorites', assetCount: 14, coverUri: 'northern-lights.jpg' },
  { id: 'coast-trip', title: 'Coast trip', assetCount: 48, coverUri: 'low-tide.jpg' },
  { id: 'mountains', title: 'Mountains', assetCount: 31, coverUri: 'snow-peaks.jpg' },
  { id: 'desert', title: 'Desert weekend', assetCount: 22, coverUri: 'golden-dunes.jpg' },
  { id: 'screenshots', title: 'Screenshots', assetCount: 0, coverUri: null },
];

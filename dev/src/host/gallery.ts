import type { FileLocation, SourceFile } from '@crosslane/core';
import { getMediaType } from '@crosslane/core/motion-photo';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { GalleryAsset, HostGallery } from '../forwarding/host-api.ts';
import { SAMPLE_PHOTOS, SAMPLE_VIDEOS, type SampleVideo } from '../sample-media/manifest.ts';
import { getSampleMediaPath } from '../sample-media/paths.ts';
import { describeFile, describeSample, describeSampleLivePhoto, pairFiles } from './source-files.ts';

const SAMPLE_INTERVAL_MS = 3 * 60 * 60 * 1_000;

type AssetContent = Omit<GalleryAsset, 'id' | 'createdAt'>;

function describeContent(albumTitle: string, [file, pairedVideo]: SourceFile[]): AssetContent {
  if (!file) throw new Error(`an asset of album ${albumTitle} has no file`);
  const content = { albumTitle, name: file.name, durationMs: null };
  if (pairedVideo) return { ...content, type: 'live_photo', stillPath: file.uri, files: [file, pairedVideo] };
  if (getMediaType(file) === 'video') return { ...content, type: 'video', stillPath: null, files: [file] };
  return { ...content, type: 'photo', stillPath: file.uri, files: [file] };
}

function describeSampleVideo(video: SampleVideo): AssetContent {
  const stillPath = getSampleMediaPath({ fileName: video.posterFileName });
  return { ...describeContent('Videos', [describeSample(video)]), stillPath, durationMs: video.durationMs };
}

function listSampleAssets(): GalleryAsset[] {
  const contents = [
    describeContent('Live Photos', describeSampleLivePhoto()),
    ...SAMPLE_PHOTOS.map((photo) => describeContent('Coast trip', [describeSample(photo)])),
    ...SAMPLE_VIDEOS.map(describeSampleVideo),
  ];
  return contents.map((content, index) => ({
    ...content,
    id: content.name,
    createdAt: Date.now() - index * SAMPLE_INTERVAL_MS,
  }));
}

/** The sample media, plus the saved assets, each of which is a subdirectory of `directory`. */
export function createHostGallery(directory: string, getFilePath: (location: FileLocation) => string): HostGallery {
  async function saveAsset(...locations: FileLocation[]): Promise<string> {
    const assetId = randomUUID();
    for (const filePath of locations.map(getFilePath))
      await cp(filePath, path.join(directory, assetId, path.basename(filePath)));
    return assetId;
  }

  async function readAsset(id: string): Promise<GalleryAsset> {
    const assetDirectory = path.join(directory, id);
    const files = (await readdir(assetDirectory)).map((name) => describeFile(path.join(assetDirectory, name)));
    const stillFirstFiles = files.toSorted((file) => (getMediaType(file) === 'video' ? 1 : -1));
    const content = describeContent('Saved', files.length > 1 ? pairFiles(stillFirstFiles, id) : files);
    return { ...content, id, createdAt: (await stat(assetDirectory)).mtime.getTime() };
  }

  return {
    saveFile: saveAsset,
    saveLivePhoto: saveAsset,
    hasAsset: async (assetId) => existsSync(path.join(directory, assetId)),
    async listAssets() {
      const savedAssets = await Promise.all((await readdir(directory)).map(readAsset));
      return [...savedAssets.toSorted((left, right) => right.createdAt - left.createdAt), ...listSampleAssets()];
    },
  };
}

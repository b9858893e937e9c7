import { splitExtension, type SourceFile } from '@crosslane/core';
import { getPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getLivePhotoModule, type AssetSummary } from '../../../modules/live-photo/index.ts';
import { toSourceFile } from '../sources/source-store.ts';
import { formatAssetUri, toAssetId, toLocalIdentifier, type AssetResource } from '../sources/source-uris.ts';

/** Bounds the size of one query and the time for which its result occupies the JavaScript thread. */
const BATCH_SIZE = 2_000;

/** Typical of an iPhone camera: 2.4 MB for a 12-megapixel photo, and 62 MB for a minute of 1080p video. */
const PHOTO_BYTES_PER_PIXEL = 0.2;
const VIDEO_BYTES_PER_PIXEL_SECOND = 0.5;
const PAIRED_VIDEO_BYTES = 2_500_000;

export async function getSourceFiles(assetIds: readonly string[]): Promise<SourceFile[][]> {
  const filesByAssetId = new Map<string, SourceFile[]>();
  for (let index = 0; index < assetIds.length; index += BATCH_SIZE) {
    const entries = await describeAssets(assetIds.slice(index, index + BATCH_SIZE));
    for (const [assetId, files] of entries) filesByAssetId.set(assetId, files);
  }
  return assetIds.map((assetId) => filesByAssetId.get(assetId) ?? []);
}

export async function hasAsset(assetId: string): Promise<boolean> {
  try {
    // A fetch without read access prompts on iOS. Android always lets an app read the assets that it created.
    if (Platform.OS === 'ios' && !(await getPermissionsAsync()).granted) return false;
    return (await describeAssets([assetId])).length > 0;
  } catch {
    return false;
  }
}

async function describeAssets(assetIds: string[]): Promise<[assetId: string, files: SourceFile[]][]> {
  if (Platform.OS === 'android') {
    const assets = await FileAttributes.listAssetAttributes(assetIds);
    return assets.map((attributes) => [attributes.uri, [toSourceFile(attributes)]]);
  }
  const summaries = await getLivePhotoModule().listAssetSummaries(assetIds.map(toLocalIdentifier));
  return summaries.map((summary) => [toAssetId(summary.localIdentifier), estimateSourceFiles(summary)]);
}

/** iOS has no public API for the size of an original that has not been exported. */
function estimateSourceFiles(summary: AssetSummary): SourceFile[] {
  const { localIdentifier, fileName, type, pixelCount, durationSeconds, createdAt } = summary;

  function createFile(resource: AssetResource, name: string, estimatedSize: number): SourceFile {
    const uri = formatAssetUri(resource, localIdentifier);
    return { uri, name, size: Math.ceil(estimatedSize), isSizeEstimated: true, modifiedAt: createdAt };
  }

  if (type === 'video') {
    return [createFile('video', fileName, pixelCount * durationSeconds * VIDEO_BYTES_PER_PIXEL_SECOND)];
  }
  const still = createFile('photo', fileName, pixelCount * PHOTO_BYTES_PER_PIXEL);
  if (type === 'photo') return [still];
  const video = createFile('paired-video', `${splitExtension(fileName).stem}.MOV`, PAIRED_VIDEO_BYTES);
  return [still, video].map((half) => ({ ...half, kind: 'live_photo', pairKey: localIdentifier }));
}

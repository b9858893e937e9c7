import { FileError, type FileReader, type SourceAdapter, type SourceReader } from '@crosslane/core';
import { Asset, AssetUriVersion } from 'expo-media-library';
import { randomUUID } from 'react-native-quick-crypto';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getLivePhotoModule } from '../../../modules/live-photo/index.ts';
import type { AppDirectories } from '../files/directories.ts';
import { runFileOperation } from '../files/file-errors.ts';
import { openFileReader } from '../files/file-handles.ts';
import { getExistingAttributes, type SourceStore } from './source-store.ts';
import { parseSourceUri, toAssetId, type AssetSource, type FileSource } from './source-uris.ts';

export function createSourceAdapter(directories: AppDirectories, sourceStore: SourceStore): SourceAdapter {
  return {
    openSource: (uri) =>
      runFileOperation(() => {
        const source = parseSourceUri(directories, uri);
        return source.type === 'asset' ? openAssetSource(directories, source) : openFileSource(directories, source);
      }),
    releaseSources: (uris) => sourceStore.releaseSources(uris),
    releaseOrphanedSources: (retainedUris) => sourceStore.releaseOrphanedSources(retainedUris),
  };
}

async function openFileSource(directories: AppDirectories, { type, fileUri }: FileSource): Promise<SourceReader> {
  const seekableUri = type === 'external' ? await FileAttributes.getSeekableUri(fileUri) : fileUri;
  const { size, modifiedAt } = await getExistingAttributes(fileUri);
  const reader =
    seekableUri === null
      ? await openExport(directories, (exportUri) => FileAttributes.copyContent(fileUri, exportUri))
      : await openFileReader(seekableUri);
  return {
    ...reader,
    modifiedAt,
    async hasChanged() {
      const attributes = await runFileOperation(() => FileAttributes.getAttributes(fileUri));
      return attributes === null || attributes.size !== size || attributes.modifiedAt !== modifiedAt;
    },
  };
}

/** An original never changes, whereas an asset's modification date does: marking a favorite updates it. */
async function openAssetSource(directories: AppDirectories, source: AssetSource): Promise<SourceReader> {
  const { resource, localIdentifier } = source;
  const livePhoto = getLivePhotoModule();
  const [summary] = await livePhoto.listAssetSummaries([localIdentifier]);
  if (!summary) throw new FileError('not_found', `asset ${localIdentifier} does not exist`);
  const role = resource === 'paired-video' ? 'pairedVideo' : 'original';
  const reader =
    (resource === 'video' ? await openVideoInPlace(localIdentifier) : null) ??
    (await openExport(directories, (exportUri) => livePhoto.exportResource(localIdentifier, role, exportUri)));
  return { ...reader, modifiedAt: summary.createdAt, hasChanged: async () => false };
}

/** Resolves with null when the photo library does not expose the video's file. */
async function openVideoInPlace(localIdentifier: string): Promise<FileReader | null> {
  try {
    // The current version of a slow-motion video is a composition, which expo-media-library would re-encode.
    const uri = await new Asset(toAssetId(localIdentifier)).getUri({ version: AssetUriVersion.ORIGINAL });
    return await openFileReader(uri.replace(/#.*$/, ''));
  } catch {
    return null;
  }
}

/** Opens the file that `writeExport` creates, and deletes it on close. */
async function openExport(
  directories: AppDirectories,
  writeExport: (exportUri: string) => Promise<void>,
): Promise<FileReader> {
  const exportUri = directories.temporary + randomUUID();
  const deleteExport = (): Promise<void> => FileAttributes.deleteRecursively(exportUri);
  try {
    await writeExport(exportUri);
    const reader = await openFileReader(exportUri);
    return { ...reader, close: () => reader.close().finally(deleteExport) };
  } catch (error) {
    await deleteExport();
    throw error;
  }
}

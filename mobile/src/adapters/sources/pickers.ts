import type { SourceFile } from '@crosslane/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import type { DirectorySelection, Pickers } from '../../platform/pickers.ts';
import { getDocumentUri, isContentUri, isDeviceStorageTree } from '../files/file-uris.ts';
import { collectDirectorySelection } from './directory-selection.ts';
import { getExistingAttributes, toSourceFile, type SourceStore } from './source-store.ts';

/** Any other quality, representation or preset makes the picker re-encode the media. */
const ORIGINAL_MEDIA_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images', 'videos', 'livePhotos'],
  allowsMultipleSelection: true,
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  videoExportPreset: VideoExportPreset.Passthrough,
  shouldDownloadFromNetwork: true,
};

const DIRECTORY_PICKER_CANCEL_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export function createPickers(sourceStore: SourceStore): Pickers {
  /** A `file://` URI names the picker's copy. A `content://` URI names the original, which is read in place. */
  async function retainPickedFile(uri: string, name?: string | null): Promise<SourceFile> {
    if (!isContentUri(uri)) return sourceStore.adoptFile(uri, name);
    const isPersisted = await sourceStore.persistGrant(uri);
    return isPersisted ? toSourceFile(await getExistingAttributes(uri)) : sourceStore.copyContent(uri);
  }

  async function retainPickedAsset({ uri, fileName, pairedVideoAsset }: ImagePickerAsset): Promise<SourceFile[]> {
    const file = await retainPickedFile(uri, fileName);
    if (!pairedVideoAsset) return [file];
    const video = await retainPickedFile(pairedVideoAsset.uri, pairedVideoAsset.fileName);
    const pairKey = randomUUID();
    return [file, video].map((half) => ({ ...half, kind: 'live_photo', pairKey }));
  }

  async function pickMedia(): Promise<SourceFile[]> {
    const { assets } = await launchImageLibraryAsync(ORIGINAL_MEDIA_OPTIONS);
    const files: SourceFile[] = [];
    for (const asset of assets ?? []) files.push(...(await retainPickedAsset(asset)));
    return files;
  }

  async function pickFiles(): Promise<SourceFile[]> {
    // The library would copy on Android's main thread, and a second time on iOS.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    const files: SourceFile[] = [];
    for (const { uri } of assets ?? []) files.push(await retainPickedFile(uri));
    return files;
  }

  async function pickDirectory(): Promise<DirectorySelection | null> {
    const uri = await pickDirectoryUri();
    if (uri === null) return null;
    await sourceStore.persistGrant(uri);
    return collectDirectorySelection(isContentUri(uri) ? getDocumentUri(uri, '') : uri);
  }

  async function pickOutputDirectory(): Promise<{ uri: string; name: string } | null> {
    const uri = await pickDirectoryUri();
    if (uri === null) return null;
    // Another provider could upload received files to its cloud service.
    if (!isDeviceStorageTree(uri)) throw new Error(`the picked directory ${uri} is not on the device's storage`);
    await sourceStore.markGrantPermanent(uri);
    const { name } = await getExistingAttributes(getDocumentUri(uri, ''));
    return { uri, name };
  }

  return {
    pickMedia,
    pickFiles,
    pickDirectory,
    pickOutputDirectory: Platform.OS === 'android' ? pickOutputDirectory : null,
  };
}

/** On Android the picker persists its grant, which names the tree without the trailing slash. */
async function pickDirectoryUri(): Promise<string | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return isContentUri(uri) ? uri.replace(/\/$/, '') : uri;
  } catch (error) {
    if (error instanceof Error && 'code' in error && DIRECTORY_PICKER_CANCEL_CODES.includes(error.code)) return null;
    throw error;
  }
}

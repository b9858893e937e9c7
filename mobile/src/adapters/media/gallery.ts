import { splitPath, type FileLocation, type GalleryWriter } from '@crosslane/core';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getLivePhotoModule } from '../../../modules/live-photo/index.ts';
import type { AppDirectories } from '../files/directories.ts';
import { getLocationUri, isContentUri } from '../files/file-uris.ts';
import { createTemporaryCopy } from '../files/temporary-copy.ts';
import { toAssetId } from '../sources/source-uris.ts';
import { hasAsset } from './asset-sources.ts';

const ANDROID_11_API_LEVEL = 30;

export function createGalleryWriter(directories: AppDirectories): GalleryWriter {
  // From Android 11, adding an asset needs no permission.
  const hasScopedStorage = Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL;

  async function saveFile(location: FileLocation): Promise<string> {
    const uri = getLocationUri(directories, location);
    if (!isContentUri(uri)) return (await Asset.create(uri)).id;
    // The library names an asset after the URI's last segment, which here is a document ID such as primary:DCIM/a.jpg.
    const copyUri = await createTemporaryCopy(directories, uri, splitPath(location.path).name);
    try {
      return (await Asset.create(copyUri)).id;
    } finally {
      await FileAttributes.deleteRecursively(copyUri);
    }
  }

  return {
    motionFormat: Platform.OS === 'ios' ? 'live_photo' : 'motion_photo',
    requestWriteAccess: async () => hasScopedStorage || (await requestPermissionsAsync(true)).granted,
    saveFile,
    async saveLivePhoto(still, video) {
      const stillUri = getLocationUri(directories, still);
      return toAssetId(await getLivePhotoModule().saveLivePhoto(stillUri, getLocationUri(directories, video)));
    },
    hasAsset,
  };
}

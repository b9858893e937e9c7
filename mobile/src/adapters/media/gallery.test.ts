import '../testing/native-mocks.ts';
import { INBOX_ROOT } from '@crosslane/core';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getLivePhotoModule } from '../../../modules/live-photo/index.ts';
import { getAppDirectories } from '../files/directories.ts';
import { storage } from '../testing/fake-storage.ts';
import { createGalleryWriter } from './gallery.ts';

const directories = getAppDirectories();
const livePhoto = jest.mocked(getLivePhotoModule());

test('reports denied write access', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await createGalleryWriter(directories).requestWriteAccess()).toBe(false);
});

if (Platform.OS === 'ios') {
  test('saves a pair as one asset', async () => {
    livePhoto.saveLivePhoto.mockResolvedValue('A/L0/001');

    const assetId = await createGalleryWriter(directories).saveLivePhoto(
      { root: INBOX_ROOT, path: 'a.heic' },
      { root: INBOX_ROOT, path: 'a.mov' },
    );

    expect(livePhoto.saveLivePhoto).toHaveBeenCalledWith(`${directories.inbox}a.heic`, `${directories.inbox}a.mov`);
    expect(assetId).toBe('ph://A/L0/001');
  });

  test('does not fetch an asset without read access, because that would prompt', async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await createGalleryWriter(directories).hasAsset('ph://A')).toBe(false);
    expect(livePhoto.listAssetSummaries).not.toHaveBeenCalled();
  });
} else {
  test('needs no permission from Android 11', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(await createGalleryWriter(directories).requestWriteAccess()).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('saves a file of a picked directory under its own name', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    Asset.create = jest.fn(async () => ({ id: 'content://media/1' }));
    const root = 'content://com.android.externalstorage.documents/tree/primary%3APhotos';
    storage.writeText(`${root}/document/primary%3APhotos%2Fa.jpg`, 'photo');

    await createGalleryWriter(directories).saveFile({ root, path: 'a.jpg' });

    expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/a\.jpg$/));
  });

  test('treats an unreadable asset as missing', async () => {
    jest.spyOn(FileAttributes, 'listAssetAttributes').mockRejectedValue(new Error('SecurityException'));

    expect(await createGalleryWriter(directories).hasAsset('content://media/1')).toBe(false);
  });
}

import '../testing/native-mocks.ts';
import { INBOX_ROOT } from '@crosslane/core';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { getAppDirectories } from '../files/directories.ts';
import { storage } from '../testing/fake-storage.ts';
import { createSharing } from './sharing.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const PHOTO = { location: { root: INBOX_ROOT, path: 'a.jpg' }, name: 'a.jpg', mime: 'image/jpeg' };

const directories = getAppDirectories();
const sharing = createSharing(directories);

if (Platform.OS === 'android') {
  test('shares a file of a picked directory as a copy of the same name', async () => {
    const root = 'content://com.android.externalstorage.documents/tree/primary%3APhotos';
    storage.writeText(`${root}/document/primary%3APhotos%2Fa.jpg`, 'photo');

    await sharing.shareFile({ ...PHOTO, location: { root, path: 'a.jpg' } });

    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    expect(uri).toMatch(/^file:.*\/a\.jpg$/);
    expect(storage.readText(uri)).toBe('photo');
  });

  test('opens a file through a content URI', async () => {
    await sharing.openFile(PHOTO);

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ data: expect.stringMatching(/^content:.*\/a\.jpg$/), type: 'image/jpeg' }),
    );
  });

  test('reports that no app opens a type', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('android.content.ActivityNotFoundException'));

    expect(await sharing.openFile(PHOTO)).toBe(false);
  });
} else {
  test('shares a file without a MIME type, which would change its extension', async () => {
    await sharing.shareFile(PHOTO);

    expect(shareAsync).toHaveBeenCalledWith(`${directories.inbox}a.jpg`, {});
  });

  test('opens a file in Quick Look', async () => {
    Object.assign(File.prototype, { canPreview: async () => true, preview: jest.fn() });

    expect(await sharing.openFile(PHOTO)).toBe(true);
    expect(File.prototype.preview.mock.contexts).toMatchObject([{ uri: `${directories.inbox}a.jpg` }]);
  });

  test('reports that Quick Look cannot show a type', async () => {
    Object.assign(File.prototype, { canPreview: async () => false });

    expect(await sharing.openFile(PHOTO)).toBe(false);
  });
}

import '../testing/native-mocks.ts';
import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { storage } from '../testing/fake-storage.ts';
import { createSourceFixture } from '../testing/source-fixture.ts';
import { subscribeToShares } from './incoming-shares.ts';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

const SHARED_DIRECTORY_URI = Platform.OS === 'ios' ? 'file:///group/' : 'content://sender/';

/** Clearing the payloads also ends the access to their files. */
function setPayloads(payloads) {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    setPayloads([]);
    if (Platform.OS === 'ios') storage.deleteEntry(SHARED_DIRECTORY_URI);
  });
}

async function receiveShare(payloads) {
  const { sourceStore, readSourceText } = await createSourceFixture();
  setPayloads(payloads);
  const share = await new Promise((resolve, reject) => subscribeToShares(sourceStore, resolve, reject));
  return { ...share, readSourceText };
}

test('a shared file stays readable after the access to its original has ended', async () => {
  const uri = storage.writeText(`${SHARED_DIRECTORY_URI}My%20photo.jpg`, 'photo');

  const { files, readSourceText } = await receiveShare([{ shareType: 'image', value: uri }]);
  storage.deleteEntry(SHARED_DIRECTORY_URI);

  expect(files).toMatchObject([{ name: 'My photo.jpg' }]);
  expect(await readSourceText(files[0].uri)).toBe('photo');
});

test('shared text and a link arrive as one text', async () => {
  const share = await receiveShare([
    { shareType: 'text', value: 'Look' },
    { shareType: 'url', value: 'https://example.test' },
  ]);

  expect(share).toMatchObject({ files: [], text: 'Look\nhttps://example.test' });
});

test('a share is delivered once although the launch and a URL both announce it', async () => {
  jest.useFakeTimers();
  setPayloads([{ shareType: 'text', value: 'Look' }]);
  const listener = jest.fn();
  subscribeToShares((await createSourceFixture()).sourceStore, listener, jest.fn());

  const [, handleUrl] = jest.mocked(addEventListener).mock.lastCall;
  handleUrl({ url: 'crosslane://expo-sharing' });
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('a single text file, which expo-sharing drops, arrives as a file', async () => {
    jest
      .spyOn(FileAttributes, 'takeSharedFileUri')
      .mockReturnValue(storage.writeText('content://sender/a.txt', 'text'));

    expect(await receiveShare([])).toMatchObject({ files: [{ name: 'a.txt' }], text: null });
  });

  test('a file that expo-sharing labels as text arrives as a file', async () => {
    const share = await receiveShare([
      { shareType: 'text', value: storage.writeText('content://sender/a.csv', '1,2') },
    ]);

    expect(share).toMatchObject({ files: [{ name: 'a.csv' }], text: null });
  });

  test.each(['file:///app/crosslane.db', 'content://0@app.crosslane.mobile.FileSystemFileProvider/crosslane.db'])(
    "a share of the app's own file %s is refused",
    async (uri) => {
      const share = receiveShare([{ shareType: 'file', value: storage.writeText(uri, 'private') }]);

      await expect(share).rejects.toThrow("does not name another app's content");
    },
  );
}

import '../testing/native-mocks.ts';
import { INBOX_ROOT, PRIVATE_ROOT } from '@crosslane/core';
import { testFileSystemContract } from '@crosslane/node-adapters/testing';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { createNativeError, storage } from '../testing/fake-storage.ts';
import { getAppDirectories, prepareAppDirectories } from './directories.ts';
import { createFileSystemAdapter } from './file-system.ts';

const PARTIAL_FILE = { root: PRIVATE_ROOT, path: 'partial' };

const directories = getAppDirectories();
const fileSystem = createFileSystemAdapter(directories);

beforeEach(() => prepareAppDirectories(directories));

testFileSystemContract({ test, expect }, () => fileSystem);

test.each([
  ['photo [1].jpg', 'photo%20%5B1%5D.jpg'],
  ['a|b/100%#?.txt', 'a%7Cb/100%25%23%3F.txt'],
  ["Zoë's!.jpg", 'Zo%C3%AB%27s%21.jpg'],
])('encodes each segment of the path %s', (path, expectedPath) => {
  expect(fileSystem.getUri({ root: INBOX_ROOT, path })).toBe(directories.inbox + expectedPath);
});

test('refuses a path that leaves its root', async () => {
  const write = fileSystem.writeFile({ root: INBOX_ROOT, path: '../file' }, []);

  await expect(write).rejects.toThrow('leaves its root');
});

test('refuses a negative offset, which would crash iOS', async () => {
  const writer = await fileSystem.openWriter(PARTIAL_FILE);

  await expect(writer.write(-1, [Uint8Array.of(1)])).rejects.toThrow('offset -1 is not a file offset');
});

test('close waits for a pending write', async () => {
  const writer = await fileSystem.openWriter(PARTIAL_FILE);

  await Promise.all([writer.write(0, [new TextEncoder().encode('text')]), writer.close()]);

  expect(storage.readText(fileSystem.getUri(PARTIAL_FILE))).toBe('text');
});

test.each([
  "Unable to write to a file handle: 'No space left on device'",
  'The file couldn’t be saved because there isn’t enough space.',
])('reports the write error "%s" as not_enough_space', async (message) => {
  const writer = await fileSystem.openWriter(PARTIAL_FILE);
  jest.spyOn(storage, 'setEntry').mockImplementation(() => {
    throw new Error(message);
  });

  await expect(writer.write(0, [Uint8Array.of(1)])).rejects.toMatchObject({ code: 'not_enough_space' });
});

test('a launch deletes the temporary files of the previous one', async () => {
  storage.writeText(`${directories.temporary}export`, 'text');

  await prepareAppDirectories(directories);

  expect(storage.listNames(directories.temporary)).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('excludes the data directory and the received files from backups', async () => {
    const excludeFromBackup = jest.spyOn(FileAttributes, 'excludeFromBackup');

    await prepareAppDirectories(directories);

    expect(excludeFromBackup.mock.calls).toEqual([[directories.data], ['file:///app/Documents/']]);
  });
}

describe('a picked directory', () => {
  const root = 'content://com.android.externalstorage.documents/tree/primary%3AMy%20files';
  const rootUri = `${root}/document/primary%3AMy%20files`;
  const destination = { root, path: 'photo [1].jpg' };

  beforeEach(() => {
    storage.setEntry(rootUri, { type: 'directory' });
    storage.writeText(fileSystem.getUri(PARTIAL_FILE), 'new');
  });

  test('has document URIs whose ID contains the path', () => {
    expect(fileSystem.getUri({ root, path: 'a/b c.txt' })).toBe(`${rootUri}%2Fa%2Fb%20c.txt`);
  });

  test('has no slash after the volume name when it is the root of a volume', () => {
    const volumeRoot = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A';

    expect(fileSystem.getUri({ root: volumeRoot, path: 'a' })).toBe(`${volumeRoot}/document/1A2B-3C4D%3Aa`);
  });

  test('creates a parent once for overlapping calls', async () => {
    const createDocument = jest.spyOn(FileAttributes, 'createDocument');

    await Promise.all(['a/b', 'a/c'].map((path) => fileSystem.createDirectory({ root, path })));

    expect(createDocument.mock.calls.map(([, name]) => name)).toEqual(['a', 'b', 'c']);
  });

  test('receives a moved file', async () => {
    await fileSystem.moveFile(PARTIAL_FILE, destination, null);

    expect(storage.listNames(rootUri)).toEqual(['photo [1].jpg']);
    expect(storage.readText(fileSystem.getUri(destination))).toBe('new');
    expect(await fileSystem.getInfo(PARTIAL_FILE)).toBeNull();
  });

  test('keeps an existing file', async () => {
    storage.writeText(fileSystem.getUri(destination), 'old');

    await expect(fileSystem.moveFile(PARTIAL_FILE, destination, null)).rejects.toMatchObject({
      code: 'already_exists',
    });
    expect(storage.readText(fileSystem.getUri(destination))).toBe('old');
  });

  test('keeps the source and no partial copy when copying fails', async () => {
    jest.spyOn(FileAttributes, 'copyContent').mockRejectedValue(createNativeError('not_enough_space', 'ENOSPC'));

    await expect(fileSystem.moveFile(PARTIAL_FILE, destination, null)).rejects.toThrow('ENOSPC');
    expect(storage.listNames(rootUri)).toEqual([]);
    expect(await fileSystem.getInfo(PARTIAL_FILE)).not.toBeNull();
  });

  test('has the free space of the fuller volume', async () => {
    jest.spyOn(FileAttributes, 'getAvailableCapacity').mockImplementation(async (uri) => (uri === rootUri ? 500 : 100));

    expect(await fileSystem.getFreeBytes(root)).toBe(100);
  });
});

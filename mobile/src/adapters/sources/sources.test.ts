import '../testing/native-mocks.ts';
import { INBOX_ROOT } from '@crosslane/core';
import { testSourceContract } from '@crosslane/node-adapters/testing';
import { Asset } from 'expo-media-library';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getLivePhotoModule } from '../../../modules/live-photo/index.ts';
import { storage } from '../testing/fake-storage.ts';
import { createSourceFixture } from '../testing/source-fixture.ts';
import { createSourceResolver } from './source-resolver.ts';

const DOCUMENT_URI = 'content://documents/1';
const TREE_URI = 'content://documents/tree/photos';

const livePhoto = jest.mocked(getLivePhotoModule());

function adoptPickerCopy(sourceStore) {
  return sourceStore.adoptFile(storage.writeText('file:///cache/photo.jpg', 'photo'));
}

testSourceContract({ test, expect }, async () => ({
  sources: (await createSourceFixture()).sources,
  writeOriginal: (name, text) => storage.writeText(`content://documents/${encodeURIComponent(name)}`, text),
}));

test('a retained copy is readable after a restart that moved the app container', async () => {
  const firstLaunch = await createSourceFixture();
  const { uri } = await adoptPickerCopy(firstLaunch.sourceStore);
  const [copyName] = storage.listNames(firstLaunch.directories.sources);
  await FileAttributes.moveFile(firstLaunch.directories.sources + copyName, `file:///new/sources/${copyName}`, null);
  jest.spyOn(FileAttributes, 'getPrivateDirectoryUri').mockReturnValue('file:///new/');

  const { sources, readSourceText } = await createSourceFixture();
  await sources.releaseOrphanedSources([uri]);

  expect(await readSourceText(uri)).toBe('photo');
});

test('a released copy is deleted', async () => {
  const { directories, sourceStore, sources } = await createSourceFixture();
  const { uri } = await adoptPickerCopy(sourceStore);

  await sources.releaseSources([uri]);

  expect(await createSourceResolver(directories).isSourceAvailable(uri)).toBe(false);
});

test('an orphaned copy of an earlier launch is deleted', async () => {
  await adoptPickerCopy((await createSourceFixture()).sourceStore);
  const { directories, sources } = await createSourceFixture();

  await sources.releaseOrphanedSources([]);

  expect(storage.listNames(directories.sources)).toEqual([]);
});

test('a copy of the current launch is no orphan', async () => {
  const { sourceStore, sources, readSourceText } = await createSourceFixture();
  const { uri } = await adoptPickerCopy(sourceStore);

  await sources.releaseOrphanedSources([]);

  expect(await readSourceText(uri)).toBe('photo');
});

test("a copy of content has the original's modification time", async () => {
  const { sourceStore, sources } = await createSourceFixture();
  storage.setEntry(DOCUMENT_URI, { modifiedAt: 1_600_000_000_000 });

  const file = await sourceStore.copyContent(DOCUMENT_URI);

  expect(file.modifiedAt).toBe(1_600_000_000_000);
  expect((await sources.openSource(file.uri)).modifiedAt).toBe(file.modifiedAt);
});

test.each([
  ['a retained file', [DOCUMENT_URI], [DOCUMENT_URI]],
  ["a retained file's directory", [`${TREE_URI}/document/photos%2Fa.jpg`], [TREE_URI]],
  ['nothing that only shares a prefix', [`${DOCUMENT_URI}0`, `${TREE_URI}2/document/a`], []],
])('the cleanup at launch keeps the grant of %s', async (_description, retainedUris, expectedGrantUris) => {
  const { sources } = await createSourceFixture();
  storage.grantUris.add(DOCUMENT_URI).add(TREE_URI);

  await sources.releaseOrphanedSources(retainedUris);

  expect([...storage.grantUris]).toEqual(expectedGrantUris);
});

test('a forwarded file survives its release', async () => {
  const { directories, sources, readSourceText } = await createSourceFixture();
  storage.writeText(`${directories.inbox}a/100%25%3A.txt`, 'received');
  const uri = createSourceResolver(directories).getSourceUri({ root: INBOX_ROOT, path: 'a/100%:.txt' });

  await sources.releaseSources([uri]);

  expect(await readSourceText(uri)).toBe('received');
});

test('content that cannot seek is exported until its reader closes', async () => {
  const { directories, sources } = await createSourceFixture();
  jest.spyOn(FileAttributes, 'getSeekableUri').mockResolvedValue(null);

  const reader = await sources.openSource(storage.writeText(DOCUMENT_URI, 'piped'));
  expect(storage.listNames(directories.temporary)).toHaveLength(1);

  await reader.close();
  expect(storage.listNames(directories.temporary)).toEqual([]);
});

describe('an iOS library asset', () => {
  beforeEach(() => {
    livePhoto.listAssetSummaries.mockResolvedValue([{ createdAt: 1_000 }]);
    livePhoto.exportResource.mockImplementation(
      async (id, role, uri) => void storage.writeText(uri, `${role} of ${id}`),
    );
  });

  test.each([
    ['photo:ID/L0/001', 'original of ID/L0/001'],
    ['paired-video:ID/L0/001', 'pairedVideo of ID/L0/001'],
  ])('%s is read from an export', async (uri, expectedText) => {
    const { readSourceText } = await createSourceFixture();

    expect(await readSourceText(uri)).toBe(expectedText);
  });

  test('leaves no partial export after a failure', async () => {
    const { directories, sources } = await createSourceFixture();
    livePhoto.exportResource.mockImplementation(async (_id, _role, uri) => {
      storage.writeText(uri, 'partial');
      throw new Error('iCloud is unreachable');
    });

    await expect(sources.openSource('photo:ID')).rejects.toThrow('iCloud is unreachable');
    expect(storage.listNames(directories.temporary)).toEqual([]);
  });

  test.each([
    ['in place', 'file:///library/IMG_1.MOV#fragment', 'library file'],
    ['from an export when its file is inaccessible', 'file:///inaccessible.MOV', 'original of ID'],
  ])('that is a video is read %s', async (_description, fileUri, expectedText) => {
    const { readSourceText } = await createSourceFixture();
    storage.writeText('file:///library/IMG_1.MOV', 'library file');
    jest.mocked(Asset).mockReturnValue({ getUri: async () => fileUri });

    expect(await readSourceText('video:ID')).toBe(expectedText);
  });
});

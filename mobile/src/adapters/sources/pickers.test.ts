import '../testing/native-mocks.ts';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { storage } from '../testing/fake-storage.ts';
import { createSourceFixture } from '../testing/source-fixture.ts';
import { createPickers } from './pickers.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const DOCUMENT_URI = 'content://documents/report.pdf';

let pickers;
let readSourceText;

beforeEach(async () => {
  const fixture = await createSourceFixture();
  pickers = createPickers(fixture.sourceStore);
  readSourceText = fixture.readSourceText;
});

function selectDocument() {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: storage.writeText(DOCUMENT_URI, 'report') }] });
}

function selectDirectory(uri) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri: `${uri}/` });
}

test('a picked Live Photo yields its still and its video under one pairKey', async () => {
  const pairedVideoAsset = { uri: storage.writeText('file:///cache/2.mov', 'motion'), fileName: 'IMG_1.MOV' };
  const asset = { uri: storage.writeText('file:///cache/1.heic', 'still'), fileName: 'IMG_1.HEIC', pairedVideoAsset };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });

  const files = await pickers.pickMedia();

  expect(files).toMatchObject([
    { name: 'IMG_1.HEIC', size: 5, kind: 'live_photo', pairKey: expect.any(String) },
    { name: 'IMG_1.MOV', size: 6, kind: 'live_photo', pairKey: files[0].pairKey },
  ]);
});

test('a picked document is read in place under a persistent grant', async () => {
  selectDocument();

  expect(await pickers.pickFiles()).toMatchObject([{ uri: DOCUMENT_URI, name: 'report.pdf', size: 6 }]);
  expect([...storage.grantUris]).toEqual([DOCUMENT_URI]);
});

test('a picked document is copied when its grant cannot be persisted', async () => {
  selectDocument();
  jest.spyOn(FileAttributes, 'persistGrant').mockResolvedValue(false);

  const [file] = await pickers.pickFiles();
  storage.deleteEntry(DOCUMENT_URI);

  expect(await readSourceText(file.uri)).toBe('report');
});

test('a canceled file picker yields no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFiles()).toEqual([]);
});

test('a canceled directory picker yields null', async () => {
  expect(await pickers.pickDirectory()).toBeNull();
});

test('a picked directory keeps its structure and its empty directories', async () => {
  storage.writeText('file:///drive/Trip/Day%201/a.jpg', 'photo');
  storage.setEntry('file:///drive/Trip/Day%202', { type: 'directory' });
  selectDirectory('file:///drive/Trip');

  expect(await pickers.pickDirectory()).toMatchObject({
    name: 'Trip',
    files: [{ name: 'a.jpg', directoryPath: 'Trip/Day 1' }],
    emptyDirectories: ['Trip/Day 2'],
  });
});

test('a picked directory reports links and iCloud placeholders as skipped', async () => {
  storage.setEntry('file:///drive/Trip/link', { type: 'other' });
  storage.writeText('file:///drive/Trip/.a.jpg.icloud', 'placeholder');
  selectDirectory('file:///drive/Trip');

  expect(await pickers.pickDirectory()).toMatchObject({ files: [], skippedPaths: ['Trip/link', 'Trip/a.jpg'] });
});

if (Platform.OS === 'android') {
  test("an output directory's grant survives the cleanup at the next launch", async () => {
    const uri = 'content://com.android.externalstorage.documents/tree/primary%3ADownload%2FCrosslane';
    storage.setEntry(`${uri}/document/primary%3ADownload%2FCrosslane`, { type: 'directory' });
    storage.grantUris.add(uri);
    selectDirectory(uri);
    expect(await pickers.pickOutputDirectory()).toEqual({ uri, name: 'Crosslane' });

    await (await createSourceFixture()).sources.releaseOrphanedSources([]);

    expect([...storage.grantUris]).toEqual([uri]);
  });

  test("a cloud provider's directory is refused as the output directory", async () => {
    selectDirectory('content://cloud.documents/tree/1');

    await expect(pickers.pickOutputDirectory()).rejects.toThrow("not on the device's storage");
  });
} else {
  test('offers no output directory picker', () => {
    expect(pickers.pickOutputDirectory).toBeNull();
  });
}

import '../testing/native-mocks.ts';
import { Album, getPermissionsAsync, Query } from 'expo-media-library';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getLivePhotoModule } from '../../../modules/live-photo/index.ts';
import { storage } from '../testing/fake-storage.ts';
import { createMediaLibrary } from './media-library.ts';

const library = createMediaLibrary();
const { listAssetSummaries, exportResource } = jest.mocked(getLivePhotoModule());

/** Both parameters map an album's title, which is also its ID, to its asset IDs in query order. */
function mockAlbums({ userAlbums, smartAlbums = {} }) {
  const albums = { ...userAlbums, ...smartAlbums };
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: true, accessPrivileges: 'all' });
  Album.getAlbumsMetadata = async () => Object.keys(userAlbums).map((id) => ({ id, title: id }));
  Album.getSmartAlbums = async () => Object.keys(smartAlbums).map((id) => ({ id, getTitle: async () => id }));
  jest.mocked(Album).mockImplementation((id) => ({ id, getAssetCount: async () => albums[id].length }));
  jest.mocked(Query).mockImplementation(() => {
    const chain = jest.fn().mockReturnThis();
    const album = jest.fn();
    const exeForMetadata = async () => albums[album.mock.lastCall[0].id].map((id) => ({ id }));
    return { within: chain, orderBy: chain, offset: chain, limit: chain, album, exeForMetadata };
  });
}

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
  [{ granted: false, status: 'denied' }, 'denied'],
])('reports the permission %j as %s', async (permission, expectedAccess) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(permission);

  expect(await library.getAccess()).toBe(expectedAccess);
});

test.each([
  [{ mediaType: 'image' }, { type: 'photo', durationMs: null }],
  [{ mediaType: 'image', mediaSubtypes: ['livePhoto'] }, { type: 'live_photo' }],
  [
    { mediaType: 'video', duration: 1_500 },
    { type: 'video', durationMs: 1_500 },
  ],
  [{ creationTime: null, modificationTime: 7 }, { createdAt: 7 }],
])('lists the asset %j as %j', async (metadata, expectedAsset) => {
  const chain = jest.fn().mockReturnThis();
  const query = { within: chain, orderBy: chain, offset: chain, limit: chain, exeForMetadata: async () => [metadata] };
  jest.mocked(Query).mockReturnValue(query);

  expect(await library.listAssets({ albumId: null, offset: 0, limit: 1 })).toMatchObject([expectedAsset]);
});

test('lists an album with its asset count, and its newest asset as the cover', async () => {
  mockAlbums({ userAlbums: { Trips: ['newest', 'oldest'] } });

  expect(await library.listAlbums()).toEqual([{ id: 'Trips', title: 'Trips', assetCount: 2, coverUri: 'newest' }]);
});

test('omits an album without photos or videos', async () => {
  mockAlbums({ userAlbums: { Music: [] } });

  expect(await library.listAlbums()).toEqual([]);
});

test('describes 20,000 assets in 10 native calls', async () => {
  const listAssets = Platform.OS === 'ios' ? listAssetSummaries : jest.spyOn(FileAttributes, 'listAssetAttributes');
  listAssets.mockResolvedValue([]);

  await library.getSourceFiles(Array.from({ length: 20_000 }, (_, index) => `ph://${index}`));

  expect(listAssets).toHaveBeenCalledTimes(10);
});

if (Platform.OS === 'ios') {
  test('describes a Live Photo as a pair with estimated sizes, without exporting it', async () => {
    listAssetSummaries.mockResolvedValue([
      { localIdentifier: 'A/L0/001', fileName: 'IMG_1.HEIC', type: 'live_photo', pixelCount: 12e6, createdAt: 7 },
    ]);

    const [files] = await library.getSourceFiles(['ph://A/L0/001']);

    const sharedFields = { kind: 'live_photo', pairKey: 'A/L0/001', isSizeEstimated: true, modifiedAt: 7 };
    expect(files).toMatchObject([
      { name: 'IMG_1.HEIC', ...sharedFields },
      { name: 'IMG_1.MOV', ...sharedFields },
    ]);
    expect(exportResource).not.toHaveBeenCalled();
  });

  test("lists smart albums before the user's albums", async () => {
    mockAlbums({ userAlbums: { Trips: ['a'] }, smartAlbums: { Videos: ['b'] } });

    expect(await library.listAlbums()).toMatchObject([{ title: 'Videos' }, { title: 'Trips' }]);
  });

  test('lists no albums with limited access', async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: true, accessPrivileges: 'limited' });

    expect(await library.listAlbums()).toEqual([]);
  });
} else {
  test('describes assets in the requested order, and a deleted one with no files', async () => {
    const uri = storage.writeText('content://media/2', 'photo');

    expect(await library.getSourceFiles(['content://media/1', uri])).toMatchObject([[], [{ uri, size: 5 }]]);
  });
}

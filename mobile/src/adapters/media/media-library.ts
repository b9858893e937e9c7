import {
  Album,
  AssetField,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  PermissionStatus,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';
import { getLivePhotoModule } from '../../../modules/live-photo/index.ts';
import type { AssetQuery, LibraryAccess, MediaAlbum, MediaAsset, MediaLibrary } from '../../platform/media-library.ts';
import { getSourceFiles } from './asset-sources.ts';

const MEDIA_PERMISSIONS: GranularPermission[] = ['photo', 'video'];

/** On Android, a download or a chat image has no creation time and would sort last. */
const SORT_FIELD = Platform.OS === 'ios' ? AssetField.CREATION_TIME : AssetField.MODIFICATION_TIME;

export function createMediaLibrary(): MediaLibrary {
  return {
    getAccess,
    requestAccess: async () => toLibraryAccess(await requestPermissionsAsync(false, MEDIA_PERMISSIONS)),
    // On iOS, presentPermissionsPicker resolves when the picker opens, before the selection has changed.
    changeLimitedSelection: () =>
      Platform.OS === 'ios' ? getLivePhotoModule().presentLimitedLibraryPicker() : presentPermissionsPicker(),
    listAlbums,
    listAssets,
    getSourceFiles,
  };
}

async function getAccess(): Promise<LibraryAccess> {
  return toLibraryAccess(await getPermissionsAsync(false, MEDIA_PERMISSIONS));
}

function toLibraryAccess({ granted, status, accessPrivileges }: PermissionResponse): LibraryAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function listAlbums(): Promise<MediaAlbum[]> {
  // iOS hides albums from an app with limited access, and the library rejects the call.
  if (Platform.OS === 'ios' && (await getAccess()) !== 'granted') return [];
  const smartAlbums = Platform.OS === 'ios' ? await Album.getSmartAlbums() : [];
  const userAlbums = await Album.getAlbumsMetadata();
  const albums = await Promise.all([
    ...smartAlbums.map(async (album) => describeAlbum(album.id, await album.getTitle())),
    ...userAlbums.map(({ id, title }) => describeAlbum(id, title)),
  ]);
  return albums.filter(({ coverUri }) => coverUri !== null);
}

async function describeAlbum(id: string, title: string): Promise<MediaAlbum> {
  const [assetCount, [cover]] = await Promise.all([
    new Album(id).getAssetCount(),
    listAssets({ albumId: id, offset: 0, limit: 1 }),
  ]);
  return { id, title, assetCount, coverUri: cover?.thumbnailUri ?? null };
}

async function listAssets({ albumId, offset, limit }: AssetQuery): Promise<MediaAsset[]> {
  const query = new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: SORT_FIELD, ascending: false })
    .offset(offset)
    .limit(limit);
  if (albumId !== null) query.album(new Album(albumId));
  return (await query.exeForMetadata()).map(toMediaAsset);
}

function toMediaAsset(asset: AssetMetadata): MediaAsset {
  const isVideo = asset.mediaType === MediaType.VIDEO;
  const photoType = asset.mediaSubtypes?.includes(MediaSubtype.LIVE_PHOTO) ? 'live_photo' : 'photo';
  return {
    id: asset.id,
    thumbnailUri: asset.id,
    type: isVideo ? 'video' : photoType,
    name: asset.filename ?? '',
    createdAt: asset.creationTime ?? asset.modificationTime ?? 0,
    durationMs: isVideo ? asset.duration : null,
  };
}

import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';

/** URIs with a trailing slash. They are never stored, because the iOS app container moves on update. */
export interface AppDirectories {
  /** Holds the database and every other directory except `inbox`. The user never sees it. */
  data: string;
  /** The engine's `PRIVATE_ROOT`. */
  private: string;
  /** Copies of picked and shared files. */
  sources: string;
  /** The engine's `INBOX_ROOT`. The iOS Files app shows it. */
  inbox: string;
  /** Exports of sources, and copies for APIs that cannot read a picked directory. Emptied at launch. */
  temporary: string;
}

export function getAppDirectories(): AppDirectories {
  const data = FileAttributes.getPrivateDirectoryUri();
  return {
    data,
    private: `${data}engine/`,
    sources: `${data}sources/`,
    // Documents itself is unsuitable: iOS reserves the name Inbox in it, which a sent directory may have.
    inbox: `${Paths.document.uri}Received/`,
    temporary: `${data}temporary/`,
  };
}

export function createLocalDirectory(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

export async function prepareAppDirectories(directories: AppDirectories): Promise<void> {
  await FileAttributes.deleteRecursively(directories.temporary);
  for (const name of ['private', 'sources', 'inbox', 'temporary'] as const) createLocalDirectory(directories[name]);
  // The Android manifest excludes all app data.
  if (Platform.OS === 'ios') {
    await FileAttributes.excludeFromBackup(directories.data);
    await FileAttributes.excludeFromBackup(Paths.document.uri);
  }
}

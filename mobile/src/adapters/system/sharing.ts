import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Sharing } from '../../platform/system.ts';
import type { AppDirectories } from '../files/directories.ts';
import { getLocationUri, isContentUri } from '../files/file-uris.ts';
import { createTemporaryCopy } from '../files/temporary-copy.ts';
import { subscribeToShares } from '../sources/incoming-shares.ts';
import type { SourceStore } from '../sources/source-store.ts';

const FLAG_GRANT_READ_URI_PERMISSION = 0x1;
/** The viewer opens in its own task, so the call resolves at once instead of when the viewer closes. */
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

export function createSharing(directories: AppDirectories, sourceStore: SourceStore): Sharing {
  return {
    async shareFile({ location, name, mime }) {
      const uri = getLocationUri(directories, location);
      const fileUri = isContentUri(uri) ? await createTemporaryCopy(directories, uri, name) : uri;
      // Given a MIME type, iOS would share photo.jpg as photo.jpg.jpeg.
      await shareAsync(fileUri, Platform.OS === 'android' ? { mimeType: mime } : {});
    },
    async openFile({ location, mime }) {
      const uri = getLocationUri(directories, location);
      return Platform.OS === 'android' ? startViewerActivity(uri, mime) : showQuickLook(uri);
    },
    subscribeToShares: (listener, onError) => subscribeToShares(sourceStore, listener, onError),
  };
}

async function startViewerActivity(uri: string, mime: string): Promise<boolean> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: isContentUri(uri) ? uri : new File(uri).contentUri,
      type: mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION | FLAG_ACTIVITY_NEW_TASK,
    });
    return true;
  } catch (error) {
    if (String(error).includes('ActivityNotFoundException')) return false;
    throw error;
  }
}

async function showQuickLook(uri: string): Promise<boolean> {
  const file = new File(uri);
  if (!(await file.canPreview())) return false;
  await file.preview();
  return true;
}

import { File } from 'expo-file-system';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { deleteDeviceKeyPair } from './identity.ts';
import { clearInstallationSecrets } from './secure-store.ts';

/**
 * Deletes the key pair and the session that an earlier installation left in the iOS Keychain. Uninstallation
 * deletes the marker file in `dataDirectoryUri`. An error while reading the marker rejects and deletes nothing.
 */
export async function clearEarlierInstallation(dataDirectoryUri: string): Promise<void> {
  const markerUri = `${dataDirectoryUri}installation-marker`;
  if ((await FileAttributes.getAttributes(markerUri)) !== null) return;
  await deleteDeviceKeyPair();
  await clearInstallationSecrets();
  new File(markerUri).create();
  await FileAttributes.syncFiles([markerUri, dataDirectoryUri]);
}

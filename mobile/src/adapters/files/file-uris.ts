import { INBOX_ROOT, PRIVATE_ROOT, type FileLocation } from '@crosslane/core';
import type { AppDirectories } from './directories.ts';

/** Android's provider for internal storage, SD cards and USB drives. Its document IDs are `volume:path`. */
const DEVICE_STORAGE_TREE_PREFIX = 'content://com.android.externalstorage.documents/tree/';

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export function isDeviceStorageTree(uri: string): boolean {
  return uri.startsWith(DEVICE_STORAGE_TREE_PREFIX);
}

export function getLocationUri(directories: AppDirectories, { root, path }: FileLocation): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new RangeError(`path ${JSON.stringify(path)} leaves its root`);
  if (isDeviceStorageTree(root)) return getDocumentUri(root, path);
  if (root !== PRIVATE_ROOT && root !== INBOX_ROOT) throw new RangeError(`root ${root} is unknown`);
  return directories[root] + segments.map(encodeSegment).join('/');
}

/** Any provider's tree accepts the empty `path`. Only device storage accepts another one. */
export function getDocumentUri(treeUri: string, path: string): string {
  const treeId = decodeURIComponent(treeUri.slice(treeUri.lastIndexOf('/') + 1));
  const separator = path === '' || treeId.endsWith(':') ? '' : '/';
  return `${treeUri}/document/${encodeURIComponent(treeId + separator + path)}`;
}

/** Also encodes `!'*~`, because Android derives no MIME type from a URI that contains one of them. */
export function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(/[!'*~]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

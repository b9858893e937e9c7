import { splitPath } from '@crosslane/core';
import type { Attributes, FileAttributesModule } from '../../../modules/file-attributes/index.ts';
import { createNativeError, getChildUri, storage } from './fake-storage.ts';

function readAttributes(uri: string): Attributes {
  const { type, bytes, modifiedAt } = storage.getEntry(uri);
  const { name } = splitPath(decodeURIComponent(uri).replace(/\/$/, ''));
  return { uri, name, type, size: bytes.length, modifiedAt };
}

async function moveFile(sourceUri: string, destinationUri: string, modifiedAt: number | null): Promise<void> {
  const entry = storage.getEntry(sourceUri);
  if (storage.findEntry(destinationUri)) throw createNativeError('already_exists', destinationUri);
  storage.setEntry(destinationUri, { ...entry, modifiedAt: modifiedAt ?? entry.modifiedAt });
  storage.deleteEntry(sourceUri);
}

export const FileAttributes: FileAttributesModule = {
  getPrivateDirectoryUri: () => 'file:///app/Application%20Support/',
  getAvailableCapacity: async () => 1e9,
  getAttributes: async (uri) => (storage.findEntry(uri) ? readAttributes(uri) : null),
  async listAttributes(directoryUri) {
    storage.getEntry(directoryUri);
    return storage.listChildUris(directoryUri).map(readAttributes);
  },
  syncFiles: async (uris) => uris.forEach((uri) => storage.getEntry(uri)),
  moveFile,
  deleteRecursively: async (uri) => storage.deleteEntry(uri),
  async persistGrant(uri) {
    storage.grantUris.add(uri);
    return true;
  },
  releaseGrant: async (uri) => void storage.grantUris.delete(uri),
  listGrants: async () => [...storage.grantUris],
  getSeekableUri: async (uri) => uri,
  excludeFromBackup: async () => undefined,
  listAssetAttributes: async (assetUris) => assetUris.filter((uri) => storage.findEntry(uri)).map(readAttributes),
  copyContent: async (sourceUri, destinationUri) =>
    storage.setEntry(destinationUri, { bytes: storage.getEntry(sourceUri).bytes }),
  createDocument: async (directoryUri, name, isDirectory) =>
    storage.setEntry(getChildUri(directoryUri, name), { type: isDirectory ? 'directory' : 'file' }),
  async renameDocument(uri, name) {
    const newUri = uri.replace(encodeURIComponent(readAttributes(uri).name), encodeURIComponent(name));
    await moveFile(uri, newUri, null);
    return newUri;
  },
  takeSharedFileUri: () => null,
};

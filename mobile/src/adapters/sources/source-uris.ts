import type { FileLocation } from '@crosslane/core';
import type { AppDirectories } from '../files/directories.ts';
import { getLocationUri } from '../files/file-uris.ts';

/** The scheme of an iOS photo library source names the resource to read. */
export type AssetResource = 'photo' | 'video' | 'paired-video';

export interface AssetSource {
  type: 'asset';
  resource: AssetResource;
  localIdentifier: string;
}

/** The app owns a `copy`. A `received` file is being forwarded. An `external` file belongs to another app. */
export interface FileSource {
  type: 'copy' | 'received' | 'external';
  fileUri: string;
}

const ASSET_ID_PREFIX = 'ph://';

/** Returns the ID under which expo-media-library and expo-image know an iOS asset. */
export function toAssetId(localIdentifier: string): string {
  return ASSET_ID_PREFIX + localIdentifier;
}

export function toLocalIdentifier(assetId: string): string {
  return assetId.slice(ASSET_ID_PREFIX.length);
}

export function formatAssetUri(resource: AssetResource, localIdentifier: string): string {
  return `${resource}:${localIdentifier}`;
}

export function formatCopyUri(fileName: string): string {
  return `copy:${fileName}`;
}

export function formatReceivedUri({ root, path }: FileLocation): string {
  return `received:${encodeURIComponent(root)}/${path}`;
}

/** Source URIs contain no path of the app container, which moves on iOS. */
export function parseSourceUri(directories: AppDirectories, uri: string): AssetSource | FileSource {
  const [scheme, value] = splitOnce(uri, ':');
  switch (scheme) {
    case 'photo':
    case 'video':
    case 'paired-video':
      return { type: 'asset', resource: scheme, localIdentifier: value };
    case 'copy':
      return { type: 'copy', fileUri: directories.sources + value };
    case 'received': {
      const [encodedRoot, path] = splitOnce(value, '/');
      return {
        type: 'received',
        fileUri: getLocationUri(directories, { root: decodeURIComponent(encodedRoot), path }),
      };
    }
    default:
      return { type: 'external', fileUri: uri };
  }
}

function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return [text.slice(0, index), text.slice(index + separator.length)];
}

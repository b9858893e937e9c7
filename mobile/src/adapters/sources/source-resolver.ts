import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import type { SourceResolver } from '../../platform/pickers.ts';
import type { AppDirectories } from '../files/directories.ts';
import { hasAsset } from '../media/asset-sources.ts';
import { formatReceivedUri, parseSourceUri, toAssetId } from './source-uris.ts';

export function createSourceResolver(directories: AppDirectories): SourceResolver {
  return {
    getPreviewUri(sourceUri) {
      const source = parseSourceUri(directories, sourceUri);
      return source.type === 'asset' ? toAssetId(source.localIdentifier) : source.fileUri;
    },
    getSourceUri: formatReceivedUri,
    async isSourceAvailable(sourceUri) {
      const source = parseSourceUri(directories, sourceUri);
      if (source.type === 'asset') return hasAsset(toAssetId(source.localIdentifier));
      // Reading a source whose grant was released rejects.
      return (await FileAttributes.getAttributes(source.fileUri).catch(() => null)) !== null;
    },
  };
}

import { randomUUID } from 'react-native-quick-crypto';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { createLocalDirectory, type AppDirectories } from './directories.ts';
import { encodeSegment } from './file-uris.ts';

/** Copies a file of a picked directory for an API that takes only `file://` URIs. Returns the URI of the copy. */
export async function createTemporaryCopy(
  directories: AppDirectories,
  contentUri: string,
  name: string,
): Promise<string> {
  const directoryUri = `${directories.temporary}${randomUUID()}/`;
  createLocalDirectory(directoryUri);
  const copyUri = directoryUri + encodeSegment(name);
  await FileAttributes.copyContent(contentUri, copyUri);
  return copyUri;
}

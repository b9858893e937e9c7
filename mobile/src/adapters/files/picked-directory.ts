import { FileError, joinPath, splitPath, type FileLocation } from '@crosslane/core';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { getDocumentUri } from './file-uris.ts';

/** Creates a directory and its missing parents in a picked directory. Calls must not overlap. */
export async function createDocumentDirectory({ root, path }: FileLocation): Promise<void> {
  const uri = getDocumentUri(root, path);
  const attributes = await FileAttributes.getAttributes(uri);
  if (attributes?.type === 'directory') return;
  if (attributes !== null) throw new FileError('already_exists', `${uri} is not a directory`);
  if (path === '') throw new FileError('not_found', `the picked directory ${root} does not exist`);
  const { directoryPath, name } = splitPath(path);
  await createDocumentDirectory({ root, path: directoryPath });
  await FileAttributes.createDocument(getDocumentUri(root, directoryPath), name, true);
}

/** Copies a local file to a hidden name in a picked directory, renames the copy, and deletes the local file. */
export async function moveToDocument(sourceUri: string, { root, path }: FileLocation): Promise<void> {
  const destinationUri = getDocumentUri(root, path);
  if ((await FileAttributes.getAttributes(destinationUri)) !== null) throw createExistsError(destinationUri);
  const { directoryPath, name } = splitPath(path);
  // The name derives from the source, so repeating an interrupted move replaces its partial copy.
  const hiddenName = `.crosslane-${splitPath(sourceUri).name.slice(0, 100)}.part`;
  const hiddenUri = getDocumentUri(root, joinPath(directoryPath, hiddenName));
  await FileAttributes.deleteRecursively(hiddenUri);
  await FileAttributes.createDocument(getDocumentUri(root, directoryPath), hiddenName, false);
  let copyUri = hiddenUri;
  try {
    await FileAttributes.copyContent(sourceUri, hiddenUri);
    copyUri = await FileAttributes.renameDocument(hiddenUri, name);
    if (!decodeURIComponent(copyUri).endsWith(name)) throw createExistsError(destinationUri);
  } catch (error) {
    await FileAttributes.deleteRecursively(copyUri);
    throw error;
  }
  await FileAttributes.deleteRecursively(sourceUri);
}

function createExistsError(uri: string): FileError {
  return new FileError('already_exists', `${uri} already exists`);
}

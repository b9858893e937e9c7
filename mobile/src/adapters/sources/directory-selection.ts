import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import type { DirectorySelection } from '../../platform/pickers.ts';
import { getExistingAttributes, toPathSegment, toSourceFile } from './source-store.ts';

/** iOS 17 and earlier list a file that is only in iCloud Drive as a stub of this name. */
const ICLOUD_PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

/** Lists a directory tree with one native call per directory. */
export async function collectDirectorySelection(rootUri: string): Promise<DirectorySelection> {
  const { name } = await getExistingAttributes(rootUri);
  const selection: Required<DirectorySelection> = { name, files: [], emptyDirectories: [], skippedPaths: [] };

  async function collectEntries(directoryUri: string, directoryPath: string): Promise<void> {
    const entries = await FileAttributes.listAttributes(directoryUri);
    let isEmpty = true;
    for (const entry of entries) {
      const placeholderTarget = ICLOUD_PLACEHOLDER_NAME.exec(entry.name)?.[1];
      if (entry.type === 'other' || placeholderTarget !== undefined) {
        selection.skippedPaths.push(`${directoryPath}/${placeholderTarget ?? entry.name}`);
        continue;
      }
      isEmpty = false;
      if (entry.type === 'directory') await collectEntries(entry.uri, `${directoryPath}/${toPathSegment(entry.name)}`);
      else selection.files.push({ ...toSourceFile(entry), directoryPath });
    }
    if (isEmpty) selection.emptyDirectories.push(directoryPath);
  }

  await collectEntries(rootUri, toPathSegment(name));
  return selection;
}

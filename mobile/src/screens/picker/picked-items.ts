import type { SourceFile } from '@crosslane/core';
import { getItemFiles, groupLivePhotoPairs, type DisplayItem } from '@crosslane/core/motion-photo';
import type { DirectorySelection, Pickers } from '../../platform/pickers.ts';

export type SystemPickerType = 'media' | 'files' | 'directory';

/** Something chosen outside the photo grid. Equal keys denote the same content. */
export type PickedItem =
  | { type: 'file'; key: string; files: SourceFile[]; file: SourceFile }
  | ({ type: 'directory'; key: string } & DirectorySelection);

export function createPickedFile(item: DisplayItem<SourceFile>): PickedItem {
  return { type: 'file', key: item.file.uri, files: getItemFiles(item), file: item.file };
}

/** Resolves with an empty list when the user cancels the picker. */
export async function openSystemPicker(pickers: Pickers, type: SystemPickerType): Promise<PickedItem[]> {
  if (type === 'directory') {
    const directory = await pickers.pickDirectory();
    if (directory === null) return [];
    return [{ ...directory, type: 'directory', key: `${directory.name}/${directory.files[0]?.uri ?? ''}` }];
  }
  const files = type === 'media' ? await pickers.pickMedia() : await pickers.pickFiles();
  return groupLivePhotoPairs(files).map(createPickedFile);
}

/** Keeps the first occurrence of a source that was chosen twice, as in the grid and in the recent items. */
export function removeDuplicateFiles(files: readonly SourceFile[]): SourceFile[] {
  const seenKeys = new Set<string>();
  return files.filter(({ uri, directoryPath = '' }) => {
    const key = `${directoryPath}/${uri}`;
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  });
}

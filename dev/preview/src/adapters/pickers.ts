import { joinPath, type FileSystemAdapter, type SourceFile } from '@crosslane/core';
import type { Pickers } from '@crosslane/mobile/src/platform/pickers.ts';
import type { PreviewPlatform } from '../preview-options.ts';
import { chooseFiles } from './file-chooser.ts';

const OUTPUT_DIRECTORY_NAME = 'Download';

/** Uses the browser's file chooser. It reveals no paths, so the chosen files are copied to `storageDirectory`. */
export function createPickers(
  fileSystem: FileSystemAdapter,
  storageDirectory: string,
  platform: PreviewPlatform,
): Pickers {
  async function importFile(file: File): Promise<SourceFile> {
    const directory = { root: storageDirectory, path: crypto.randomUUID() };
    const partialFile = { ...directory, path: `${directory.path}.partial` };
    const destination = { ...directory, path: joinPath(directory.path, file.name) };
    await fileSystem.createDirectory(directory);
    const writer = await fileSystem.openWriter(partialFile);
    let offset = 0;
    for await (const slice of file.stream()) {
      await writer.write(offset, [slice]);
      offset += slice.length;
    }
    await writer.close();
    await fileSystem.moveFile(partialFile, destination, file.lastModified);
    return {
      uri: joinPath(storageDirectory, destination.path),
      name: file.name,
      size: file.size,
      modifiedAt: file.lastModified,
      directoryPath: file.webkitRelativePath.split('/').slice(0, -1).join('/'),
    };
  }

  async function importFiles(files: File[]): Promise<SourceFile[]> {
    return Array.fromAsync(files, importFile);
  }

  async function pickOutputDirectory(): Promise<{ uri: string; name: string }> {
    await fileSystem.createDirectory({ root: storageDirectory, path: OUTPUT_DIRECTORY_NAME });
    return { uri: joinPath(storageDirectory, OUTPUT_DIRECTORY_NAME), name: OUTPUT_DIRECTORY_NAME };
  }

  return {
    pickMedia: () => chooseFiles({ multiple: true, accept: 'image/*,video/*' }).then(importFiles),
    pickFiles: () => chooseFiles({ multiple: true }).then(importFiles),
    async pickDirectory() {
      const files = await chooseFiles({ webkitdirectory: true });
      const name = files[0]?.webkitRelativePath.split('/')[0];
      return name ? { name, files: await importFiles(files), skippedPaths: [] } : null;
    },
    pickOutputDirectory: platform === 'android' ? pickOutputDirectory : null,
  };
}

import type { FileLocation, FileSystemAdapter } from '@crosslane/core';
import type { ZipLibrary } from '@crosslane/core/archive/reader';
import { cancel, listContents, unzip, unzipWithPassword } from 'react-native-zip-archive';

const FILE_SCHEME = 'file://';

export function createZipLibrary(fileSystem: Pick<FileSystemAdapter, 'getUri'>): ZipLibrary {
  /** The library does not percent-decode URIs. */
  function getPath(location: FileLocation): string {
    return decodeURIComponent(fileSystem.getUri(location).slice(FILE_SCHEME.length));
  }

  return {
    canOpenFile: (archive) => fileSystem.getUri(archive).startsWith(FILE_SCHEME),
    listContents: (archive) => listContents(getPath(archive)),
    // The `signal` option is unused: it rejects while native code is still writing into the output directory.
    async unzipEntries({ archive, outputDirectory, entryPaths, password }) {
      const options = { entries: entryPaths ?? undefined };
      if (password === null) await unzip(getPath(archive), getPath(outputDirectory), options);
      else await unzipWithPassword(getPath(archive), getPath(outputDirectory), password, options);
    },
    cancelUnzip: () => void cancel(),
  };
}

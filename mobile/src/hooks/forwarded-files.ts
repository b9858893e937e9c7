import type { FileInfo, FileSystemAdapter, InboxEntry, SourceFile } from '@crosslane/core';
import type { SourceResolver } from '../platform/pickers.ts';

export interface ExistingEntry {
  entry: InboxEntry;
  info: FileInfo;
}

/** Separates the entries whose file exists from those whose file was moved or deleted outside the app. */
export async function checkEntries(
  fileSystem: FileSystemAdapter,
  entries: readonly InboxEntry[],
): Promise<{ existingEntries: ExistingEntry[]; missingEntries: InboxEntry[] }> {
  const results = await Promise.all(
    entries.map(async (entry) => ({ entry, info: await fileSystem.getInfo(entry.location) })),
  );
  return {
    existingEntries: results.filter((result): result is ExistingEntry => result.info !== null),
    missingEntries: results.filter(({ info }) => info === null).map(({ entry }) => entry),
  };
}

/**
 * Converts received files to sources. They keep their directories below `baseDirectoryPath`; without it, they are
 * sent as top-level files.
 */
export function createForwardedFiles(
  entries: readonly ExistingEntry[],
  sourceResolver: Pick<SourceResolver, 'getSourceUri'>,
  baseDirectoryPath?: string,
): SourceFile[] {
  // A `pairKey` is unique only within its group.
  const pairIndexes = new Map(entries.map(({ entry }, index) => [`${entry.groupId}/${entry.pairKey}`, index]));
  return entries.map(({ entry, info }) => ({
    uri: sourceResolver.getSourceUri(entry.location),
    name: entry.name,
    size: info.size,
    modifiedAt: info.modifiedAt,
    mime: entry.mime,
    kind: entry.kind,
    directoryPath: entry.directoryPath.slice((baseDirectoryPath ?? entry.directoryPath).length).replace(/^\//, ''),
    pairKey: entry.pairKey === null ? undefined : String(pairIndexes.get(`${entry.groupId}/${entry.pairKey}`)),
  }));
}

import type { SqlStatement } from '../adapters/database.ts';
import type { FileLocation } from '../adapters/file-system.ts';
import { createReplaceStatements } from '../storage/bulk-statements.ts';
import { joinPath, splitPath } from '../storage/file-names.ts';
import { getMimeType, isMediaMime } from '../storage/media-types.ts';
import { toSearchText } from '../text/search-text.ts';
import type { InboxEntry, InboxGroup } from './types.ts';

const UUID_NODE_DIGITS = 12;

export type GroupRecord = Omit<InboxGroup, 'fileCount' | 'totalBytes'>;

export interface NewEntry extends Pick<
  InboxEntry,
  'itemId' | 'directoryPath' | 'location' | 'size' | 'sha256' | 'kind' | 'pairKey'
> {
  itemIndex: number;
  /** The name as offered. */
  name: string;
  /** The type that the sender claimed. */
  mime?: string;
}

/**
 * Returns the statements that add to a group. An entry replaces any older one at its location, so a file that was
 * sent again moves to the new group.
 */
export function createInboxStatements(
  group: GroupRecord,
  entries: readonly NewEntry[],
  emptyDirectories: ReadonlyMap<string, FileLocation>,
): SqlStatement[] {
  const receivedAt = Date.now();
  const entryRows = entries.map((entry) => {
    const { name } = splitPath(entry.location.path);
    const mime = getMimeType(name, entry.mime);
    return {
      id: getEntryId(group.id, entry.itemIndex),
      groupId: group.id,
      itemId: entry.itemId,
      itemIndex: entry.itemIndex,
      name,
      directoryPath: entry.directoryPath,
      root: entry.location.root,
      path: entry.location.path,
      mime,
      size: entry.size,
      sha256: entry.sha256,
      kind: entry.kind,
      pairKey: entry.pairKey,
      receivedAt,
      senderFingerprint: entry.itemId === null ? null : group.sender.fingerprint,
      offeredPath: joinPath(entry.directoryPath, entry.name),
      searchText: toSearchText(joinPath(entry.directoryPath, name)),
      needsInspection: Number(isMediaMime(mime)),
    };
  });
  const directoryRows = Array.from(emptyDirectories, ([directoryPath, location]) => ({
    groupId: group.id,
    directoryPath,
    ...location,
  }));
  return [
    ...createReplaceStatements('inboxGroups', [
      { id: group.id, receivedAt: group.receivedAt, record: JSON.stringify(group) },
    ]),
    ...createReplaceStatements('inboxEntries', entryRows),
    ...createReplaceStatements('inboxEmptyDirectories', directoryRows),
  ];
}

/** Replaces the last field of the group's UUID. Sequential keys touch fewer index pages than random ones. */
function getEntryId(groupId: string, itemIndex: number): string {
  return groupId.slice(0, -UUID_NODE_DIGITS) + itemIndex.toString(16).padStart(UUID_NODE_DIGITS, '0');
}

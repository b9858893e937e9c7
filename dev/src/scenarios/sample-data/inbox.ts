import { INBOX_ROOT, joinPath, type InboxEntry, type InboxGroup } from '@crosslane/core';
import { groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { PIXEL } from './devices.ts';
import { DEFAULT_FILE_SIZE, getMimeType, getSampleFileName } from './files.ts';
import { createSampleId, createSequentialId } from './ids.ts';
import { MINUTE_MS } from './units.ts';

const DEFAULT_GROUP_ID = createSampleId(3);

export function createGroup(overrides: Partial<InboxGroup> = {}): InboxGroup {
  return {
    id: DEFAULT_GROUP_ID,
    sender: PIXEL,
    archiveName: null,
    text: null,
    receivedAt: Date.now() - 3 * MINUTE_MS,
    fileCount: 0,
    totalBytes: 0,
    ...overrides,
  };
}

/** The default `uri` is a sample media file of the type that `name` implies. */
export function createEntry(overrides: Pick<InboxEntry, 'name'> & Partial<InboxEntry>): InboxEntry {
  const { name, directoryPath = '' } = overrides;
  const id = createSequentialId();
  return {
    id,
    groupId: DEFAULT_GROUP_ID,
    itemId: id,
    directoryPath,
    location: { root: INBOX_ROOT, path: joinPath(directoryPath, name) },
    uri: getSampleFileName(name),
    mime: getMimeType(name),
    size: DEFAULT_FILE_SIZE,
    sha256: id.replaceAll('-', '').repeat(2),
    kind: 'file',
    pairKey: null,
    durationMs: null,
    savedToGallery: false,
    receivedAt: Date.now() - 3 * MINUTE_MS,
    ...overrides,
  };
}

export function summarizeEntries(entries: readonly InboxEntry[]): Pick<InboxGroup, 'fileCount' | 'totalBytes'> {
  return {
    fileCount: groupLivePhotoPairs(entries).length,
    totalBytes: entries.reduce((sum, { size }) => sum + size, 0),
  };
}

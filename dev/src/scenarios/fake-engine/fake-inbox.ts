import { joinPath, type EngineEvents, type InboxEntry, type InboxGroup, type InboxService } from '@crosslane/core';
import type { EventEmitter } from 'eventemitter3';
import { createSequentialId } from '../sample-data/ids.ts';
import { createEntry, createGroup, summarizeEntries } from '../sample-data/inbox.ts';

export interface FakeInboxState {
  /** Newest first. `fileCount` and `totalBytes` are derived from `entries`. */
  groups: InboxGroup[];
  /** Each `uri` is the name of a sample media file. */
  entries: InboxEntry[];
}

export interface FakeInboxControls {
  addInboxGroup(group: InboxGroup, entries: InboxEntry[]): void;
}

export function createFakeInbox(
  state: Partial<FakeInboxState>,
  events: EventEmitter<EngineEvents>,
  getSampleMediaUri: (fileName: string) => string,
): { service: InboxService; controls: FakeInboxControls } {
  let groups = state.groups ?? [];
  let entries = (state.entries ?? []).map(resolveUri);
  const galleryAssetIds = new Map<string | null, string>();

  function resolveUri(entry: InboxEntry): InboxEntry {
    return { ...entry, uri: getSampleMediaUri(entry.uri) };
  }

  function addInboxGroup(group: InboxGroup, newEntries: InboxEntry[]): void {
    groups = [group, ...groups];
    entries = [...entries, ...newEntries.map(resolveUri)];
    events.emit('inboxChanged', group.id);
  }

  function findEntries(groupId: string, directoryPath = ''): InboxEntry[] {
    const prefix = joinPath(directoryPath, '');
    return entries.filter((entry) => entry.groupId === groupId && `${entry.directoryPath}/`.startsWith(prefix));
  }

  /** Replaces each listed entry with the entries that `replace` returns. */
  function replaceEntries(entryIds: readonly string[], replace: (entry: InboxEntry) => InboxEntry[]): void {
    const ids = new Set(entryIds);
    const groupIds = new Set(entries.filter(({ id }) => ids.has(id)).map(({ groupId }) => groupId));
    entries = entries.flatMap((entry) => (ids.has(entry.id) ? replace(entry) : [entry]));
    for (const groupId of groupIds) events.emit('inboxChanged', groupId);
  }

  const service: InboxService = {
    async listGroups() {
      const entriesByGroupId = new Map(groups.map(({ id }): [string, InboxEntry[]] => [id, []]));
      for (const entry of entries) entriesByGroupId.get(entry.groupId)?.push(entry);
      return groups
        .map((group) => ({ ...group, ...summarizeEntries(entriesByGroupId.get(group.id) ?? []) }))
        .filter(({ text, fileCount }) => text !== null || fileCount > 0);
    },
    async listDirectory(groupId, directoryPath, entryLimit) {
      const descendants = findEntries(groupId, directoryPath);
      const depth = directoryPath === '' ? 0 : directoryPath.split('/').length;
      const names = new Set(descendants.flatMap((entry) => entry.directoryPath.split('/')[depth] || []));
      return {
        directories: Array.from(names, (name) => {
          const path = joinPath(directoryPath, name);
          return { name, path, ...summarizeEntries(findEntries(groupId, path)) };
        }),
        entries: descendants.filter((entry) => entry.directoryPath === directoryPath).slice(0, entryLimit),
      };
    },
    listEmptyDirectories: async () => [],
    listEntries: async (groupId, directoryPath) => findEntries(groupId, directoryPath),
    getEntry: async (entryId) => entries.find(({ id }) => id === entryId) ?? null,
    async searchEntries(query, limit) {
      const words = query.toLowerCase().split(/\s+/);
      return entries
        .filter(({ directoryPath, name }) =>
          words.every((word) => joinPath(directoryPath, name).toLowerCase().includes(word)),
        )
        .slice(0, limit);
    },
    deleteEntries: async (entryIds) => replaceEntries(entryIds, () => []),
    async deleteGroup(groupId) {
      groups = groups.filter(({ id }) => id !== groupId);
      entries = entries.filter((entry) => entry.groupId !== groupId);
      events.emit('inboxChanged', groupId);
    },
    getUsedBytes: async () => summarizeEntries(entries).totalBytes,
    async importExtraction({ archiveEntryId, files }) {
      const archive = entries.find(({ id }) => id === archiveEntryId);
      const groupId = createSequentialId();
      const newEntries = files.map(({ name, directoryPath, size }) =>
        createEntry({ groupId, name, directoryPath, size }),
      );
      const group = createGroup({
        ...groups.find(({ id }) => id === archive?.groupId),
        ...summarizeEntries(newEntries),
        id: groupId,
        archiveName: archive?.name ?? null,
        receivedAt: Date.now(),
      });
      addInboxGroup(group, newEntries);
      return group;
    },
    listUninspectedEntries: async () => [],
    async recordInspections(inspections) {
      for (const inspection of inspections) replaceEntries([inspection.id], (entry) => [{ ...entry, ...inspection }]);
    },
    async recordGalleryAsset(entryIds, assetId) {
      replaceEntries(entryIds, (entry) => {
        galleryAssetIds.set(entry.sha256, assetId);
        return [{ ...entry, savedToGallery: true }];
      });
    },
    findGalleryAssetId: async (sha256) => galleryAssetIds.get(sha256) ?? null,
  };

  return { service, controls: { addInboxGroup } };
}

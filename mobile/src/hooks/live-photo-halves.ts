import type { InboxEntry, InboxService } from '@crosslane/core';

/** Adds the other half of each Live Photo in `entries`. A search or a limited listing can return only one. */
export async function addLivePhotoHalves(inbox: InboxService, entries: readonly InboxEntry[]): Promise<InboxEntry[]> {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const halves = entries.filter(({ pairKey }) => pairKey !== null);
  for (const groupId of new Set(halves.map((half) => half.groupId))) {
    const pairKeys = new Set(halves.filter((half) => half.groupId === groupId).map(({ pairKey }) => pairKey));
    for (const entry of await inbox.listEntries(groupId)) {
      if (pairKeys.has(entry.pairKey)) entriesById.set(entry.id, entry);
    }
  }
  return [...entriesById.values()];
}

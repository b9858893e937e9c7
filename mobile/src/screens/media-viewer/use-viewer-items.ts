import type { InboxEntry, InboxService } from '@crosslane/core';
import type { MediaItem } from '@crosslane/core/gallery';
import { getMediaType, groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { useMemo } from 'react';
import { useInboxQuery, type InboxQuery } from '../../hooks/use-inbox-query.ts';

export interface ViewerItems {
  items: MediaItem[];
  senderName: string;
}

function createLoader(entryId: string): (inbox: InboxService) => Promise<ViewerItems | null> {
  // Remembered, because the viewer stays on the directory after the user deletes the entry that opened it.
  let openedEntry: InboxEntry | null = null;
  return async (inbox) => {
    openedEntry ??= await inbox.getEntry(entryId);
    if (openedEntry === null) return null;
    const { groupId, directoryPath } = openedEntry;
    const [groups, { entries }] = await Promise.all([inbox.listGroups(), inbox.listDirectory(groupId, directoryPath)]);
    const group = groups.find(({ id }) => id === groupId);
    const items = groupLivePhotoPairs(entries.filter((entry) => getMediaType(entry) !== null));
    return group && items.length > 0 ? { items, senderName: group.sender.name } : null;
  };
}

/** Lists the photos and videos in the directory of `entryId`. The data is null when none is left. */
export function useViewerItems(entryId: string): InboxQuery<ViewerItems | null> {
  return useInboxQuery(useMemo(() => createLoader(entryId), [entryId]));
}

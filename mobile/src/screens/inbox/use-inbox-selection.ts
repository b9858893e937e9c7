import { joinPath, type InboxEntry } from '@crosslane/core';
import { groupLivePhotoPairs, type DisplayItem } from '@crosslane/core/motion-photo';
import { useState } from 'react';
import { useAdapters, useEngine } from '../../app-context.tsx';
import type { CheckboxValue } from '../../components/ui/index.ts';
import { useBackHandler } from '../../hooks/use-back-handler.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';

export type InboxItem = DisplayItem<InboxEntry>;

/** A directory of a group. The empty path is the whole group. */
export interface InboxScope {
  groupId: string;
  directoryPath: string;
}

export interface InboxSelection {
  /** True while presses select instead of opening. */
  isActive: boolean;
  /** By the entry ID of each item's `file`. */
  items: ReadonlyMap<string, InboxItem>;
  startSelection: () => void;
  endSelection: () => void;
  /** Deselects the items when all are selected, and otherwise selects them. */
  toggleItems: (items: readonly InboxItem[]) => void;
  toggleScope: (scope: InboxScope) => void;
  getScopeValue: (scope: InboxScope, fileCount: number) => CheckboxValue;
}

const NO_ITEMS: InboxSelection['items'] = new Map();

export function useInboxSelection(): InboxSelection {
  const { inbox } = useEngine();
  const { haptics } = useAdapters();
  const runAction = useRunAction();
  const [selectedItems, setSelectedItems] = useState<InboxSelection['items'] | null>(null);
  const endSelection = (): void => setSelectedItems(null);
  useBackHandler(selectedItems !== null, endSelection);

  function toggleItems(items: readonly InboxItem[]): void {
    setSelectedItems((previousItems) => {
      const nextItems = new Map(previousItems);
      const areAllSelected = items.every(({ file }) => nextItems.has(file.id));
      for (const item of items) {
        if (areAllSelected) nextItems.delete(item.file.id);
        else nextItems.set(item.file.id, item);
      }
      return nextItems;
    });
  }

  return {
    isActive: selectedItems !== null,
    items: selectedItems ?? NO_ITEMS,
    startSelection: () => setSelectedItems(NO_ITEMS),
    endSelection,
    toggleItems(items) {
      haptics.playFeedback('selection');
      toggleItems(items);
    },
    toggleScope: ({ groupId, directoryPath }) =>
      runAction(async () => toggleItems(groupLivePhotoPairs(await inbox.listEntries(groupId, directoryPath)))),
    getScopeValue(scope, fileCount) {
      const selectedCount = [...(selectedItems ?? NO_ITEMS).values()].filter(({ file }) =>
        isInScope(file, scope),
      ).length;
      if (selectedCount === 0) return false;
      return selectedCount >= fileCount ? true : 'mixed';
    },
  };
}

function isInScope(entry: InboxEntry, { groupId, directoryPath }: InboxScope): boolean {
  return entry.groupId === groupId && `${entry.directoryPath}/`.startsWith(joinPath(directoryPath, ''));
}

import { isFinishedState, type ItemState, type TransferItem, type TransferState } from '@crosslane/core';
import { getItemFiles, groupLivePhotoPairs, type DisplayItem } from '@crosslane/core/motion-photo';

export type ItemSection = 'files' | 'missing' | 'verified';

export type ItemListRow =
  | { type: 'heading'; key: ItemSection; itemCount: number }
  | { type: 'item'; key: string; item: DisplayItem<TransferItem>; hasSeparator: boolean };

/** Returns the state of a file, or of the two halves of a Live Photo taken together. */
export function getCombinedState(halves: readonly TransferItem[]): ItemState {
  if (halves.some(({ state }) => state === 'failed')) return 'failed';
  if (halves.every(({ state }) => state === 'done')) return 'done';
  return halves.every(({ state }) => state === 'pending') ? 'pending' : 'active';
}

/** Lists the items in offer order. A transfer that ended with only some of them lists the missing ones first. */
export function buildItemList(transferItems: readonly TransferItem[], transferState: TransferState): ItemListRow[] {
  const items = groupLivePhotoPairs(transferItems);
  if (!isFinishedState(transferState)) return buildSection('files', items);
  const verifiedItems = items.filter(isVerified);
  const missingItems = items.filter((item) => !isVerified(item));
  if (verifiedItems.length === 0 || missingItems.length === 0) return buildSection('files', items);
  return [...buildSection('missing', missingItems), ...buildSection('verified', verifiedItems)];
}

function isVerified(item: DisplayItem<TransferItem>): boolean {
  return getCombinedState(getItemFiles(item)) === 'done';
}

function buildSection(section: ItemSection, items: readonly DisplayItem<TransferItem>[]): ItemListRow[] {
  if (items.length === 0) return [];
  const itemRows = items.map((item, index): ItemListRow => ({
    type: 'item',
    key: `item-${item.file.id}`,
    item,
    hasSeparator: index < items.length - 1,
  }));
  return [{ type: 'heading', key: section, itemCount: items.length }, ...itemRows];
}

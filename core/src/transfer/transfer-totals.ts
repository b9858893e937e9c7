import { getItemDoneBytes, isItemFinished, type Item } from './item.ts';
import type { Transfer } from './types.ts';

type Totals = Pick<Transfer, 'totalBytes' | 'doneBytes' | 'fileCount' | 'doneFileCount' | 'failedFileCount'>;

/** The items with one `pairKey`, which the user sees as one file. */
interface ItemGroup {
  itemCount: number;
  doneCount: number;
  failedCount: number;
}

/** Keeps `totals` equal to the sums over the items. To change an item, remove it, change it and add it again. */
export class TransferTotals {
  unfinishedItemCount = 0;
  /** The bytes that unfinished items still lack. */
  missingBytes = 0;
  /** The bytes of unfinished items that are held in partial files. */
  partialBytes = 0;
  private readonly pairs = new Map<string, ItemGroup>();
  private readonly totals: Totals;

  constructor(totals: Totals) {
    this.totals = Object.assign(totals, {
      totalBytes: 0,
      doneBytes: 0,
      fileCount: 0,
      doneFileCount: 0,
      failedFileCount: 0,
    });
  }

  addItem(item: Item): void {
    this.countItem(item, 1);
  }

  removeItem(item: Item): void {
    this.countItem(item, -1);
  }

  private countItem(item: Item, sign: 1 | -1): void {
    const doneBytes = getItemDoneBytes(item);
    this.totals.totalBytes += sign * item.size;
    this.totals.doneBytes += sign * doneBytes;
    if (!isItemFinished(item)) {
      this.unfinishedItemCount += sign;
      this.missingBytes += sign * (item.size - doneBytes);
      if (!item.existingLocation) this.partialBytes += sign * doneBytes;
    }
    if (item.offered.pairKey === null) this.countFile(item.state === 'done', item.state === 'failed', sign);
    else this.countPairedItem(item, item.offered.pairKey, sign);
  }

  private countPairedItem({ state }: Item, pairKey: string, sign: 1 | -1): void {
    const pair = this.pairs.get(pairKey) ?? { itemCount: 0, doneCount: 0, failedCount: 0 };
    this.pairs.set(pairKey, pair);
    this.countPair(pair, -1);
    pair.itemCount += sign;
    if (state === 'done') pair.doneCount += sign;
    if (state === 'failed') pair.failedCount += sign;
    this.countPair(pair, 1);
  }

  private countPair({ itemCount, doneCount, failedCount }: ItemGroup, sign: 1 | -1): void {
    if (itemCount > 0) this.countFile(doneCount === itemCount, failedCount > 0, sign);
  }

  private countFile(isDone: boolean, isFailed: boolean, sign: 1 | -1): void {
    this.totals.fileCount += sign;
    if (isDone) this.totals.doneFileCount += sign;
    if (isFailed) this.totals.failedFileCount += sign;
  }
}

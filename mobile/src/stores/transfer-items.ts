import type { Transfer, TransferItem, TransferState } from '@crosslane/core';
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from '../app-context.tsx';
import { useRunAction } from '../hooks/use-run-action.ts';

/** The items that changed after their list was loaded. The map is mutated, since copying it grows with the list. */
export type ItemChangeStore = StoreApi<{ itemsById: Map<string, TransferItem> }>;

interface TransferItemList {
  transferId: string;
  /** The transfer's state when `items` was loaded. Each state change loads them again. */
  state: TransferState;
  items: TransferItem[];
  changes: ItemChangeStore;
}

/** Returns null until the items have loaded. Progress does not update the result: rows use `useCurrentItems`. */
export function useTransferItems({ id: transferId, state }: Transfer): TransferItemList | null {
  const engine = useEngine();
  const runAction = useRunAction();
  const [list, setList] = useState<TransferItemList | null>(null);

  useEffect(() => {
    let isSubscribed = true;
    const itemsById = new Map<string, TransferItem>();
    const changes: ItemChangeStore = createStore(() => ({ itemsById }));
    const unsubscribe = engine.subscribe('transferChanged', (transfer, changedItems) => {
      if (transfer.id !== transferId) return;
      for (const item of changedItems) itemsById.set(item.id, item);
      changes.setState({ itemsById });
    });
    runAction(async () => {
      const items = await engine.transfers.listItems(transferId);
      if (isSubscribed) setList({ transferId, state, items, changes });
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [engine, runAction, transferId, state]);

  return list?.transferId === transferId ? list : null;
}

export function useCurrentItems(changes: ItemChangeStore, items: readonly TransferItem[]): TransferItem[] {
  return useStore(
    changes,
    useShallow(({ itemsById }) => items.map((item) => itemsById.get(item.id) ?? item)),
  );
}

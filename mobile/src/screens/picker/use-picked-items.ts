import { useState } from 'react';
import { useAdapters } from '../../app-context.tsx';
import { usePromptDeferral } from '../../hooks/use-prompt-deferral.ts';
import { openSystemPicker, type PickedItem, type SystemPickerType } from './picked-items.ts';

export interface PickedItems {
  items: PickedItem[];
  /** True while a system picker is open or copies its result. */
  isPicking: boolean;
  /** Resolves with true when the user chose something. */
  pickItems: (type: SystemPickerType) => Promise<boolean>;
  toggleItem: (item: PickedItem) => void;
}

export function usePickedItems(): PickedItems {
  const { pickers, haptics } = useAdapters();
  const [items, setItems] = useState<PickedItem[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  usePromptDeferral(isPicking);

  return {
    items,
    isPicking,
    async pickItems(type) {
      if (isPicking) return false;
      setIsPicking(true);
      const newItems = await openSystemPicker(pickers, type).finally(() => setIsPicking(false));
      setItems((oldItems) => [...new Map([...oldItems, ...newItems].map((item) => [item.key, item])).values()]);
      return newItems.length > 0;
    },
    toggleItem(item) {
      haptics.playFeedback('selection');
      setItems((oldItems) => {
        const otherItems = oldItems.filter(({ key }) => key !== item.key);
        return otherItems.length < oldItems.length ? otherItems : [...oldItems, item];
      });
    },
  };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useAdapters } from '../../app-context.tsx';
import type { MediaAsset } from '../../platform/media-library.ts';
import { applySelection, type AssetIds, type AssetSelection } from './use-asset-selection.ts';

const ACTIVATION_DISTANCE = 8;
const AUTO_SCROLL_EDGE_HEIGHT = 64;
const AUTO_SCROLL_INTERVAL_MS = 16;
/** The distance scrolled per interval for each point that the pointer is inside an edge. */
const AUTO_SCROLL_RATE = 0.3;

interface Point {
  x: number;
  y: number;
}

interface Drag {
  initialIds: AssetIds;
  isSelecting: boolean;
  anchorIndex: number;
  currentIndex: number | null;
  pointer: Point;
}

interface DragSelectionOptions {
  listRef: RefObject<FlashListRef<MediaAsset> | null>;
  assets: readonly MediaAsset[];
  columnCount: number;
  selection: AssetSelection;
}

/**
 * Returns the gesture that selects a range of a grid of square tiles, or deselects it when its first tile is selected.
 * It starts with a horizontal movement, so a vertical one still scrolls.
 */
export function useDragSelection({ listRef, assets, columnCount, selection }: DragSelectionOptions): PanGesture {
  const { haptics } = useAdapters();
  const dragRef = useRef<Drag | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  function getIndexAt({ x, y }: Point): number {
    const list = listRef.current;
    if (list === null) return 0;
    const tileSize = list.getWindowSize().width / columnCount;
    const rowIndex = Math.floor((y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset()) / tileSize);
    const columnIndex = clamp(Math.floor(x / tileSize), 0, columnCount - 1);
    return clamp(rowIndex * columnCount + columnIndex, 0, assets.length - 1);
  }

  function extendRange(pointer: Point): void {
    const drag = dragRef.current;
    if (drag === null) return;
    const currentIndex = getIndexAt(pointer);
    dragRef.current = { ...drag, pointer, currentIndex };
    if (currentIndex === drag.currentIndex) return;
    const range = assets.slice(Math.min(drag.anchorIndex, currentIndex), Math.max(drag.anchorIndex, currentIndex) + 1);
    selection.setIds(applySelection(drag.initialIds, range, drag.isSelecting));
    haptics.playFeedback('selection');
  }

  const scrollAtEdge = useEffectEvent(() => {
    const list = listRef.current;
    const pointer = dragRef.current?.pointer;
    if (list === null || pointer === undefined) return;
    const bottomEdgeY = list.getWindowSize().height - AUTO_SCROLL_EDGE_HEIGHT;
    const edgeDepth = pointer.y - clamp(pointer.y, AUTO_SCROLL_EDGE_HEIGHT, bottomEdgeY);
    if (edgeDepth === 0) return;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + edgeDepth * AUTO_SCROLL_RATE);
    list.scrollToOffset({ offset, animated: false });
    extendRange(pointer);
  });

  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollAtEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return usePanGesture({
    testID: 'drag-selection',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: ({ x, y }) => {
      const anchorIndex = getIndexAt({ x, y });
      const isSelecting = !selection.ids.has(assets[anchorIndex]?.id ?? '');
      dragRef.current = { initialIds: selection.ids, isSelecting, anchorIndex, currentIndex: null, pointer: { x, y } };
      setIsDragging(true);
      extendRange({ x, y });
    },
    onUpdate: ({ x, y }) => extendRange({ x, y }),
    onFinalize: () => {
      dragRef.current = null;
      setIsDragging(false);
    },
  });
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

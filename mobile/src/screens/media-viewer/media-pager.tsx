import type { MediaItem } from '@crosslane/core/gallery';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { ViewerLayout } from './viewer-layout.ts';

/** What the photo and video pages have in common. */
export interface PageProps {
  item: MediaItem;
  layout: ViewerLayout;
  /** False for the neighbouring pages, which play nothing. */
  isActive: boolean;
  hasControls: boolean;
  onTap: () => void;
  onDismiss: () => void;
  /** The file is missing or cannot be decoded. */
  onError: () => void;
}

interface MediaPagerProps {
  items: MediaItem[];
  index: number;
  layout: ViewerLayout;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (item: MediaItem) => ReactElement;
}

/** Mounts only the current page and its neighbours, since each holds a decoded photo. */
export function MediaPager({
  items,
  index,
  layout,
  isEnabled,
  onIndexChange,
  renderPage,
}: MediaPagerProps): ReactElement {
  const { width } = layout.viewport;
  const listRef = useRef<FlatList<MediaItem>>(null);
  const [initialIndex] = useState(index);
  const scrollPosition = useRef({ index, width });

  useEffect(() => {
    if (scrollPosition.current.index === index && scrollPosition.current.width === width) return;
    scrollPosition.current = { index, width };
    listRef.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // During a rotation, the offset belongs to the previous page width.
    if (Math.abs(nativeEvent.layoutMeasurement.width - scrollPosition.current.width) > 1) return;
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex === scrollPosition.current.index) return;
    scrollPosition.current.index = visibleIndex;
    onIndexChange(visibleIndex);
  }

  return (
    <FlatList
      ref={listRef}
      testID="media-pager"
      data={items}
      horizontal
      pagingEnabled
      scrollEnabled={isEnabled}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      keyExtractor={({ file }) => file.id}
      getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: width, offset: itemIndex * width })}
      onScroll={handleScroll}
      renderItem={({ item, index: itemIndex }) => (
        <View aria-hidden={itemIndex !== index} style={{ width, height: layout.pageHeight, overflow: 'hidden' }}>
          {renderPage(item)}
        </View>
      )}
    />
  );
}

import { toDisplayText } from '@crosslane/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAdapters } from '../../app-context.tsx';
import { getGridColumnCount, MediaTile } from '../../components/files/media-tile.tsx';
import { formatDay } from '../../format/dates.ts';
import type { MediaAsset } from '../../platform/media-library.ts';
import { createStyles } from '../../theme/index.ts';
import { applySelection, type AssetSelection } from './use-asset-selection.ts';
import { useDragSelection } from './use-drag-selection.ts';

/** The next page loads when the end is this many viewport heights away. */
const PREFETCH_VIEWPORT_COUNT = 4;

interface AssetGridProps {
  assets: readonly MediaAsset[];
  selection: AssetSelection;
  header: ReactElement;
  onEndReached: () => void;
}

export function AssetGrid({ assets, selection, header, onEndReached }: AssetGridProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<MediaAsset>>(null);
  // On a tablet, the sheet is narrower than the window.
  const [width, setWidth] = useState(useWindowDimensions().width);
  const columnCount = getGridColumnCount(width);
  const dragGesture = useDragSelection({ listRef, assets, columnCount, selection });

  return (
    <GestureDetector gesture={dragGesture}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.grid}>
        <FlashList
          ref={listRef}
          nestedScrollEnabled
          data={assets}
          numColumns={columnCount}
          keyExtractor={(asset) => asset.id}
          renderItem={({ item }) => (
            <AssetTile asset={item} isSelected={selection.ids.has(item.id)} setIds={selection.setIds} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          onEndReached={onEndReached}
          onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
          style={styles.list}
        />
      </View>
    </GestureDetector>
  );
}

interface AssetTileProps {
  asset: MediaAsset;
  isSelected: boolean;
  setIds: AssetSelection['setIds'];
}

const AssetTile = memo(function AssetTile({ asset, isSelected, setIds }: AssetTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();

  function toggleAsset(): void {
    haptics.playFeedback('selection');
    setIds((ids) => applySelection(ids, [asset], !isSelected));
  }

  return (
    <View style={styles.cell}>
      <MediaTile
        label={[toDisplayText(asset.name), t(`files.types.${asset.type}`), formatDay(asset.createdAt)].join(', ')}
        uri={asset.thumbnailUri}
        type="photo"
        isLive={asset.type === 'live_photo'}
        durationMs={asset.durationMs}
        isSelected={isSelected}
        onPress={toggleAsset}
        style={styles.tile}
      />
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  grid: { flex: 1, overflow: 'hidden' },
  // Moves the outer half of each gap out of view, so the tiles reach both edges.
  list: { marginHorizontal: -spacing.gridGap / 2 },
  cell: { width: '100%', aspectRatio: 1, padding: spacing.gridGap / 2 },
  tile: { flex: 1 },
}));

import { toDisplayText } from '@crosslane/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAdapters } from '../../app-context.tsx';
import { Icon, LoadingState, Spinner, Text, TextButton, Touchable } from '../../components/ui/index.ts';
import { useBackHandler } from '../../hooks/use-back-handler.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import type { MediaAlbum } from '../../platform/media-library.ts';
import { createStyles } from '../../theme/index.ts';
import { AlbumList } from './album-list.tsx';
import { AssetGrid } from './asset-grid.tsx';
import { createAssetPager } from './asset-pager.ts';
import { PickerFailure, PickerMessage } from './picker-message.tsx';
import { applySelection, type AssetSelection } from './use-asset-selection.ts';

/** Leaves room for Select all on the same line. */
const MAX_TITLE_FONT_SCALE = 1.6;

/** The grid of the chosen album, below a bar that switches albums and selects all of one. */
export function LibraryBrowser({
  selection,
  header,
}: {
  selection: AssetSelection;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mediaLibrary, logError } = useAdapters();
  const runAction = useRunAction();
  const [album, setAlbum] = useState<MediaAlbum | null>(null);
  const [isChoosingAlbum, setIsChoosingAlbum] = useState(false);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const albumId = album?.id ?? null;
  const pager = useMemo(() => createAssetPager(mediaLibrary, albumId), [mediaLibrary, albumId]);
  const { assets, status } = useStore(pager.store);
  const areAllSelected = status === 'complete' && assets.every(({ id }) => selection.ids.has(id));
  const albumTitle = album === null ? t('picker.photos.allPhotos') : toDisplayText(album.title);

  useEffect(() => void pager.loadNextPage().catch(logError), [pager, logError]);
  useBackHandler(isChoosingAlbum, () => setIsChoosingAlbum(false));

  function chooseAlbum(nextAlbum: MediaAlbum | null): void {
    setAlbum(nextAlbum);
    setIsChoosingAlbum(false);
  }

  async function toggleAllAssets(): Promise<void> {
    setIsSelectingAll(true);
    const allAssets = await pager.loadAllAssets().finally(() => setIsSelectingAll(false));
    selection.setIds((ids) => applySelection(ids, allAssets, !areAllSelected));
  }

  function renderContent(): ReactElement {
    const loadNextPage = (): void => runAction(pager.loadNextPage);
    if (isChoosingAlbum) return <AlbumList selectedAlbumId={albumId} onSelect={chooseAlbum} />;
    if (assets.length > 0)
      return <AssetGrid assets={assets} selection={selection} header={header} onEndReached={loadNextPage} />;
    if (status === 'loading') return <LoadingState label={t('picker.photos.loading')} />;
    if (status === 'failed') return <PickerFailure tab="photos" onRetry={loadNextPage} />;
    return (
      <>
        {header}
        <PickerMessage icon="photos" stringKey="photos.empty" />
      </>
    );
  }

  return (
    <>
      <View style={styles.bar}>
        <Touchable
          aria-label={t('picker.photos.chooseAlbum', { album: albumTitle })}
          aria-expanded={isChoosingAlbum}
          onPress={() => setIsChoosingAlbum(!isChoosingAlbum)}
          style={styles.albumButton}
        >
          <Text
            variant="sheetTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.albumTitle}
          >
            {albumTitle}
          </Text>
          <View style={isChoosingAlbum && styles.flipped}>
            <Icon name="chevronDown" size={16} color="textSecondary" />
          </View>
        </Touchable>
        {isSelectingAll && <Spinner />}
        {!isSelectingAll && !isChoosingAlbum && assets.length > 0 && (
          <TextButton
            label={t(areAllSelected ? 'common.deselectAll' : 'common.selectAll')}
            onPress={() => runAction(toggleAllAssets)}
          />
        )}
      </View>
      {renderContent()}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.pageGutter,
    paddingBottom: spacing.xs,
  },
  albumButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.minTouchTarget,
  },
  albumTitle: { flexShrink: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
}));

import type { MediaItem } from '@crosslane/core/gallery';
import { getItemFiles } from '@crosslane/core/motion-photo';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { Button, IconButton } from '../../components/ui/index.ts';
import { GalleryAccessBanner } from '../../gallery/gallery-access-banner.tsx';
import { useGallerySave } from '../../gallery/use-gallery-save.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles } from '../../theme/index.ts';

interface ViewerBottomBarProps {
  item: MediaItem;
  paddingBottom: number;
  /** Shown above the actions. */
  children: ReactNode;
}

export function ViewerBottomBar({ item, paddingBottom, children }: ViewerBottomBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareEntry, deleteEntries } = useFileActions();
  // The banner covers part of the item, so it stays with the item that the user tried to save.
  const [attemptedEntryId, setAttemptedEntryId] = useState<string | null>(null);
  const { id } = item.file;
  return (
    <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={styles.container}>
      <View style={styles.column}>{attemptedEntryId === id && <GalleryAccessBanner style={styles.banner} />}</View>
      <View style={[styles.bar, { paddingBottom }]}>
        {children}
        <View style={[styles.column, styles.actions]}>
          <IconButton icon="share" label={t('common.share')} onPress={() => void shareEntry(item.file)} />
          <SaveButton key={id} item={item} onAttempt={() => setAttemptedEntryId(id)} />
          <IconButton icon="delete" label={t('common.delete')} onPress={() => void deleteEntries(getItemFiles(item))} />
        </View>
      </View>
    </Animated.View>
  );
}

/** Stays enabled after a save, so that an asset that was deleted from the gallery can be saved again. */
function SaveButton({ item, onAttempt }: { item: MediaItem; onAttempt: () => void }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // The button confirms the save itself. A toast would cover Close.
  const { saveEntries, isSaving } = useGallerySave({ hasSuccessToast: false });
  const entries = getItemFiles(item);
  const isSaved = entries.every((entry) => entry.savedToGallery);
  const label = t(isSaved ? 'files.savedToGallery' : 'files.saveToGallery');
  return (
    <Button
      variant="secondary"
      size="medium"
      icon={isSaved ? 'check' : 'save'}
      label={isLargeText ? t(isSaved ? 'media.saved' : 'common.save') : label}
      accessibilityLabel={label}
      isLoading={isSaving}
      onPress={() => void saveEntries(entries).then(onAttempt)}
    />
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  container: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  bar: { gap: spacing.lg, paddingTop: spacing.md, backgroundColor: colors.mediaScrim },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.pageGutter,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.minTouchTarget,
  },
  banner: { marginBottom: 2 * spacing.xl },
}));

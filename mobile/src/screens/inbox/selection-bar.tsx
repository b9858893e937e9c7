import { getItemFiles, getMediaType } from '@crosslane/core/motion-photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTotalSize } from '../../components/files/file-types.ts';
import { HeaderButton, IconButton, MAX_BAR_FONT_SCALE, Text } from '../../components/ui/index.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useGallerySave } from '../../gallery/use-gallery-save.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { createStyles } from '../../theme/index.ts';
import type { InboxSelection } from './use-inbox-selection.ts';

/** The height that the bar covers, which a list adds to its bottom padding. */
export const SELECTION_BAR_HEIGHT = 72;

export function SelectButton({ selection }: { selection: InboxSelection }): ReactElement {
  const { t } = useTranslation();
  if (selection.isActive) return <HeaderButton label={t('common.done')} onPress={selection.endSelection} />;
  return <HeaderButton label={t('common.select')} onPress={selection.startSelection} />;
}

interface SelectionBarProps {
  selection: InboxSelection;
  /** Forwarded files keep their directories below this path. */
  baseDirectoryPath: string | undefined;
  bottomInset: number;
}

export function SelectionBar({ selection, baseDirectoryPath, bottomInset }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareEntry, forwardEntries, deleteEntries } = useFileActions();
  const { saveEntries, isSaving, progress } = useGallerySave();
  const items = [...selection.items.values()];
  const entries = items.flatMap(getItemFiles);
  const onlyEntry = items.length === 1 ? items[0]?.file : undefined;
  const isEmpty = items.length === 0;
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

  async function deleteSelection(): Promise<void> {
    if (await deleteEntries(entries)) selection.endSelection();
  }

  return (
    <View style={[styles.container, { bottom: bottomInset }]}>
      <View style={styles.bar}>
        <View aria-live="polite" style={styles.summary}>
          <Text {...lineProps} variant="bodyStrong" color={isEmpty ? 'textSecondary' : 'textPrimary'}>
            {isEmpty ? t('inbox.selectPrompt') : t('files.selected', { count: items.length })}
          </Text>
          {!isEmpty && (
            <Text {...lineProps} variant="caption" color="textSecondary">
              {progress ? t('files.savingToGallery', { ...progress }) : formatBytes(getTotalSize(entries))}
            </Text>
          )}
        </View>
        {onlyEntry && (
          <IconButton variant="plain" icon="share" label={t('common.share')} onPress={() => shareEntry(onlyEntry)} />
        )}
        {entries.some((entry) => getMediaType(entry) !== null) && (
          <IconButton
            variant="plain"
            icon="save"
            label={t('files.saveToGallery')}
            isDisabled={isSaving}
            onPress={() => void saveEntries(entries)}
          />
        )}
        <IconButton
          variant="plain"
          icon="forward"
          label={t('files.forward')}
          isDisabled={isEmpty}
          onPress={() => forwardEntries(entries, baseDirectoryPath)}
        />
        <IconButton
          variant="plain"
          icon="delete"
          color="danger"
          label={t('common.delete')}
          isDisabled={isEmpty}
          onPress={() => void deleteSelection()}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isAndroid, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.pageGutter,
    right: spacing.pageGutter,
    height: SELECTION_BAR_HEIGHT,
    alignItems: 'center',
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderRadius: isAndroid ? radii.large : radii.full,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  summary: { flex: 1 },
}));

import { toDisplayText } from '@crosslane/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileIcon } from '../../components/files/file-icon.tsx';
import { FileRow } from '../../components/files/file-row.tsx';
import { getFileTypeLabel, getTotalSize } from '../../components/files/file-types.ts';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { Banner, Button, ButtonRow, IconTile } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { createStyles } from '../../theme/index.ts';
import type { PickedItem } from './picked-items.ts';
import { PickerMessage } from './picker-message.tsx';
import type { PickedItems } from './use-picked-items.ts';

const MAX_LISTED_SKIPPED_PATHS = 5;

interface FilesTabProps {
  picked: PickedItems;
  notice: ReactElement;
  /** Makes choosing a directory the primary action. */
  prefersDirectory: boolean;
}

export function FilesTab({ picked, notice, prefersDirectory }: FilesTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const { items, pickItems, toggleItem } = picked;
  const pickFiles = (): void => runAction(() => pickItems('files'));
  const pickDirectory = (): void => runAction(() => pickItems('directory'));

  if (items.length === 0) {
    return (
      <PickerMessage icon="directory" stringKey="files.empty">
        <Button
          variant={prefersDirectory ? 'secondary' : 'primary'}
          label={t('picker.files.chooseFiles')}
          onPress={pickFiles}
        />
        <Button
          variant={prefersDirectory ? 'primary' : 'secondary'}
          label={t('picker.files.chooseDirectory')}
          onPress={pickDirectory}
        />
      </PickerMessage>
    );
  }
  return (
    <FlashList
      nestedScrollEnabled
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={({ item, index }) => (
        <PickedRow item={item} hasSeparator={index < items.length - 1} onPress={() => toggleItem(item)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <ButtonRow style={[styles.block, styles.buttons]}>
            <Button
              variant="secondary"
              size="medium"
              icon="plus"
              label={t('picker.files.addFiles')}
              onPress={pickFiles}
            />
            <Button
              variant="secondary"
              size="medium"
              icon="plus"
              label={t('picker.files.addDirectory')}
              onPress={pickDirectory}
            />
          </ButtonRow>
          {notice}
          <SkippedPathsBanner paths={items.flatMap((item) => (item.type === 'directory' ? item.skippedPaths : []))} />
        </>
      }
    />
  );
}

function PickedRow({
  item,
  ...rowProps
}: {
  item: PickedItem;
  hasSeparator: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const totalBytes = getTotalSize(item.files);
  if (item.type === 'directory') {
    const detail = describeContent(t, { text: null, fileCount: item.files.length, totalBytes });
    return (
      <FileRow {...rowProps} checkboxValue leading={<IconTile icon="directory" />} name={item.name} detail={detail} />
    );
  }
  return (
    <FileRow
      {...rowProps}
      checkboxValue
      leading={<FileIcon isSource file={item.file} uri={item.file.uri} />}
      name={item.file.name}
      detail={joinDetails(getFileTypeLabel(t, item.file), formatBytes(totalBytes))}
    />
  );
}

function SkippedPathsBanner({ paths }: { paths: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (paths.length === 0) return null;
  const listedPaths = paths.slice(0, MAX_LISTED_SKIPPED_PATHS).map(toDisplayText).join(', ');
  const unlistedCount = paths.length - MAX_LISTED_SKIPPED_PATHS;
  const summary =
    unlistedCount > 0 ? t('picker.files.skipped.morePaths', { paths: listedPaths, count: unlistedCount }) : listedPaths;
  return (
    <Banner
      title={t('picker.files.skipped.title', { count: paths.length })}
      message={t('picker.files.skipped.message', { paths: summary })}
      style={styles.block}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { marginHorizontal: spacing.pageGutter, marginBottom: spacing.md },
  buttons: { marginTop: spacing.md },
}));

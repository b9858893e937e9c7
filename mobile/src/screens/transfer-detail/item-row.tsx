import { toDisplayText, type InboxEntry, type Transfer, type TransferItem } from '@crosslane/core';
import { getItemFiles, type DisplayItem } from '@crosslane/core/motion-photo';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileIcon } from '../../components/files/file-icon.tsx';
import { FileRow } from '../../components/files/file-row.tsx';
import { getTotalSize } from '../../components/files/file-types.ts';
import { Icon, MAX_BAR_FONT_SCALE, ProgressRing, Text } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { useCurrentItems, type ItemChangeStore } from '../../stores/transfer-items.ts';
import { getCombinedState } from './item-list.ts';

interface ItemRowProps {
  item: DisplayItem<TransferItem>;
  changes: ItemChangeStore;
  direction: Transfer['direction'];
  phase: 'active' | 'suspended' | 'finished';
  /** The received file, which a press opens or shares. */
  entry: InboxEntry | undefined;
  isSharing: boolean;
  hasSeparator: boolean;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement {
  const { item, changes, direction, phase, entry, isSharing, hasSeparator } = props;
  const { t } = useTranslation();
  const { openEntry, shareEntry } = useFileActions();
  const halves = useCurrentItems(changes, getItemFiles(item));
  const [file = item.file] = halves;
  const state = getCombinedState(halves);
  const size = getTotalSize(halves);
  const kind = entry?.kind ?? file.kind;
  const directory = toDisplayText(file.directoryPath);
  const rowProps = {
    leading: <FileIcon file={file} uri={entry?.uri ?? file.localUri} isSource={direction === 'out'} />,
    name: file.name,
    detail: joinDetails(kind !== 'file' && t(`files.types.${kind}`), formatBytes(size), directory),
    hasSeparator,
  };

  if (state === 'done') {
    return (
      <FileRow
        {...rowProps}
        trailing={entry && isSharing ? <Icon name="share" color="accent" /> : <Icon name="check" color="success" />}
        trailingLabel={t('transferDetail.itemStates.verified')}
        onPress={entry && (() => (isSharing ? shareEntry(entry) : openEntry(entry)))}
      />
    );
  }

  if (state === 'failed') {
    const error = halves.find((half) => half.error !== null)?.error;
    const reason = error ? t(`transferDetail.itemErrors.${error}`) : t(`transferDetail.itemStates.${direction}`);
    return (
      <FileRow
        {...rowProps}
        detail={joinDetails(reason, directory)}
        detailColor="danger"
        trailing={<Icon name="error" color="danger" />}
      />
    );
  }

  if (state === 'active' && phase !== 'finished') {
    const doneBytes = halves.reduce((sum, half) => sum + half.doneBytes, 0);
    return (
      <FileRow
        {...rowProps}
        detail={t('files.progress', { done: formatBytes(doneBytes), total: formatBytes(size) })}
        detailColor={phase === 'active' ? 'accent' : 'textSecondary'}
        trailing={
          <ProgressRing
            progress={doneBytes / Math.max(size, 1)}
            size={22}
            color={phase === 'active' ? 'accent' : 'outline'}
          />
        }
      />
    );
  }

  const label = t(`transferDetail.itemStates.${phase === 'finished' ? direction : 'waiting'}`);
  return (
    <FileRow
      {...rowProps}
      trailingLabel={label}
      trailing={
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      }
    />
  );
});

import { getItemFiles } from '@crosslane/core/motion-photo';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { FileIcon } from '../../components/files/file-icon.tsx';
import { FileRow } from '../../components/files/file-row.tsx';
import { getTotalSize } from '../../components/files/file-types.ts';
import { LoadingState } from '../../components/ui/index.ts';
import { formatDay } from '../../format/dates.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useTheme } from '../../theme/index.ts';
import { createPickedFile } from './picked-items.ts';
import { PickerFailure, PickerMessage } from './picker-message.tsx';
import { listRecentItems } from './recent-items.ts';
import { useAsyncValue } from './use-async-value.ts';
import type { PickedItems } from './use-picked-items.ts';

export function RecentTab({ picked, notice }: { picked: PickedItems; notice: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const engine = useEngine();
  const adapters = useAdapters();
  const load = useCallback(() => listRecentItems(engine, adapters), [engine, adapters]);
  const { value: recentItems, hasFailed, reload } = useAsyncValue(load);

  if (hasFailed) return <PickerFailure tab="recent" onRetry={reload} />;
  if (recentItems === undefined) return <LoadingState label={t('picker.recent.loading')} />;
  if (recentItems.length === 0) return <PickerMessage icon="clock" stringKey="recent.empty" />;
  return (
    <FlashList
      nestedScrollEnabled
      data={recentItems}
      keyExtractor={({ item }) => item.file.uri}
      contentContainerStyle={{ paddingTop: spacing.sm }}
      ListHeaderComponent={notice}
      renderItem={({ item: { item, transfer }, index }) => (
        <FileRow
          leading={<FileIcon isSource file={item.file} uri={item.file.uri} />}
          name={item.file.name}
          detail={joinDetails(
            t(`picker.recent.origin.${transfer.direction}`),
            formatDay(transfer.createdAt),
            formatBytes(getTotalSize(getItemFiles(item))),
          )}
          checkboxValue={picked.items.some(({ key }) => key === item.file.uri)}
          hasSeparator={index < recentItems.length - 1}
          onPress={() => picked.toggleItem(createPickedFile(item))}
        />
      )}
    />
  );
}

import { toDisplayText } from '@crosslane/core';
import type { RejectedEntry } from '@crosslane/core/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Separator, Text } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';
import { ROW_ICON_SIZE } from './node-row.tsx';

interface RejectedRowProps {
  rejectedEntry: RejectedEntry;
  hasSeparator: boolean;
}

export function RejectedRow({ rejectedEntry: { entry, reason }, hasSeparator }: RejectedRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View accessible style={styles.row}>
        <Icon name={reason === 'link' ? 'link' : 'blocked'} size={ROW_ICON_SIZE} color="warning" />
        <View style={styles.labels}>
          <Text numberOfLines={1} ellipsizeMode="middle">
            {toDisplayText(entry.path) || t('archive.rejected.unnamed')}
          </Text>
          <Text variant="secondary" color="warning">
            {t(`archive.rejected.reason.${reason}`)}
          </Text>
        </View>
      </View>
      {hasSeparator && <Separator style={styles.separator} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { paddingLeft: spacing.pageGutter + spacing.xxl, paddingRight: spacing.pageGutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowGap,
    minHeight: sizes.fileRowHeight,
    paddingVertical: spacing.inline,
  },
  labels: { flex: 1 },
  separator: { marginLeft: ROW_ICON_SIZE + spacing.rowGap },
}));

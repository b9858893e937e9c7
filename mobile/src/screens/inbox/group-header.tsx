import { toDisplayText, type InboxGroup } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { Checkbox, IconTile, MenuButton, Text } from '../../components/ui/index.ts';
import { formatDateTime } from '../../format/dates.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { useGroupActions } from './use-group-actions.ts';
import type { InboxSelection } from './use-inbox-selection.ts';

interface GroupHeaderProps {
  group: InboxGroup;
  hasMedia: boolean;
  selection: InboxSelection;
}

export function GroupHeader({ group, hasMedia, selection }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const isLargeText = useIsLargeText();
  const actions = useGroupActions(group, hasMedia);
  const isExtraction = group.archiveName !== null;
  const name = toDisplayText(group.archiveName ?? group.sender.name);
  const scope = { groupId: group.id, directoryPath: '' };

  return (
    <View style={styles.header}>
      {isExtraction ? <IconTile icon="archive" /> : <DeviceIllustration device={group.sender} size={sizes.thumbnail} />}
      <View style={styles.text}>
        <Text role="heading" variant="sheetTitle" numberOfLines={isLargeText ? undefined : 1} ellipsizeMode="middle">
          {name}
        </Text>
        <View accessible style={styles.details}>
          <Text
            variant="secondary"
            color="textSecondary"
          >{`${isExtraction ? t('inbox.extracted') : formatDateTime(group.receivedAt)} · `}</Text>
          <Text variant="secondary" color="textSecondary">
            {describeContent(t, group)}
          </Text>
        </View>
      </View>
      {selection.isActive && group.fileCount > 0 && (
        <Checkbox
          label={t('inbox.selectGroup', { name })}
          value={selection.getScopeValue(scope, group.fileCount)}
          onPress={() => selection.toggleScope(scope)}
        />
      )}
      {!selection.isActive && (
        <View style={styles.menu}>
          <MenuButton label={t('inbox.groupActions', { name })} actions={actions} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.fileRowHeight,
    paddingHorizontal: spacing.pageGutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, marginLeft: spacing.rowGap },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  menu: { marginRight: -spacing.md },
}));

import { toDisplayText } from '@crosslane/core';
import { getFileTotals, type ArchiveNode, type SelectionState } from '@crosslane/core/archive';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { getFileIconName } from '../../components/files/file-types.ts';
import { Checkbox, CheckboxMark, Icon, Separator, Text, Touchable, type IconName } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { formatFileTotals } from './format-file-totals.ts';

export const ROW_ICON_SIZE = 26;
const CHEVRON_SIZE = 16;
/** Deeper rows are not indented further, which keeps room for their names. */
const MAX_INDENT_DEPTH = 4;
const CHECKBOX_VALUES = { none: false, partial: 'mixed', all: true } as const;
const OUTLINE_ICON_NAMES: Partial<Record<IconName, IconName>> = { documentFilled: 'document', fileFilled: 'file' };

function getOutlineIconName(node: ArchiveNode): IconName {
  const iconName = getFileIconName(node);
  return OUTLINE_ICON_NAMES[iconName] ?? iconName;
}

interface NodeRowProps {
  node: ArchiveNode;
  depth: number;
  isExpanded: boolean;
  selectionState: SelectionState;
  hasSeparator: boolean;
  onToggleExpansion: (node: ArchiveNode) => void;
  onToggleSelection: (node: ArchiveNode) => void;
}

/** A tap expands a directory that has children, and selects any other node. */
export const NodeRow = memo(function NodeRow({
  node,
  depth,
  isExpanded,
  selectionState,
  hasSeparator,
  onToggleExpansion,
  onToggleSelection,
}: NodeRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { spacing } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = toDisplayText(node.name);
  const isExpandable = node.type === 'directory' && node.children.length > 0;
  const checkboxValue = CHECKBOX_VALUES[selectionState];
  const paddingLeft = spacing.pageGutter + Math.min(depth, MAX_INDENT_DEPTH) * spacing.xxl;

  function getDetail(): string {
    if (node.type === 'file')
      return joinDetails(formatBytes(node.entry.size), node.entry.isEncrypted ? t('common.encrypted') : null);
    return isExpandable ? formatFileTotals(getFileTotals([node])) : t('files.types.emptyDirectory');
  }

  function selectNode(): void {
    haptics.playFeedback('selection');
    onToggleSelection(node);
  }

  const detail = getDetail();
  const content = (
    <>
      <View style={styles.chevron}>
        {isExpandable && (
          <Icon name={isExpanded ? 'chevronDown' : 'chevronRight'} size={CHEVRON_SIZE} color="textSecondary" />
        )}
      </View>
      {node.type === 'directory' ? (
        <Icon name="directory" size={ROW_ICON_SIZE} color="accent" />
      ) : (
        <Icon name={getOutlineIconName(node)} size={ROW_ICON_SIZE} color="textSecondary" />
      )}
      <View style={styles.labels}>
        <Text numberOfLines={isLargeText ? undefined : 1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </View>
    </>
  );

  const touchableProps = { 'aria-label': `${name}, ${detail}`, style: [styles.touchable, { paddingLeft }] };
  return (
    <View>
      {isExpandable ? (
        <>
          <Touchable {...touchableProps} aria-expanded={isExpanded} onPress={() => onToggleExpansion(node)}>
            {content}
          </Touchable>
          <View style={styles.checkbox}>
            <Checkbox
              value={checkboxValue}
              label={t('archive.selectNode', { name })}
              onPress={() => onToggleSelection(node)}
            />
          </View>
        </>
      ) : (
        <Touchable {...touchableProps} role="checkbox" aria-checked={checkboxValue} onPress={selectNode}>
          {content}
          <View style={styles.checkbox}>
            <CheckboxMark value={checkboxValue} />
          </View>
        </Touchable>
      )}
      {hasSeparator && (
        <Separator inset={paddingLeft + spacing.xxl + ROW_ICON_SIZE + spacing.rowGap} style={styles.separator} />
      )}
    </View>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  touchable: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.fileRowHeight,
    paddingVertical: spacing.inline,
    paddingRight: spacing.rowGap + sizes.checkbox + spacing.pageGutter,
  },
  chevron: { width: spacing.xxl },
  labels: { flex: 1, marginLeft: spacing.rowGap },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    justifyContent: 'center',
    paddingRight: spacing.pageGutter,
  },
  separator: { marginRight: spacing.pageGutter },
}));

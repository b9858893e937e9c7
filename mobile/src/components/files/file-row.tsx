import { toDisplayText } from '@crosslane/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinLabels } from '../../format/details.ts';
import { createStyles, type ColorName } from '../../theme/index.ts';
import { CheckboxMark, Separator, Text, Touchable, type CheckboxValue } from '../ui/index.ts';

interface FileRowProps {
  leading: ReactNode;
  name: string;
  detail: string;
  detailColor?: ColorName;
  trailing?: ReactNode;
  /** What `trailing` shows, for a screen reader. */
  trailingLabel?: string;
  /** Makes the row a checkbox, whose mark replaces `trailing`. */
  checkboxValue?: CheckboxValue;
  hasSeparator?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function FileRow(props: FileRowProps): ReactElement {
  const { leading, detail, detailColor = 'textSecondary', trailing, checkboxValue, onPress } = props;
  const styles = useStyles();
  const name = toDisplayText(props.name);
  const rowProps = {
    testID: 'file-row',
    'aria-label': joinLabels(name, detail, props.trailingLabel),
    style: styles.row,
  };
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="secondary" color={detailColor} numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {checkboxValue === undefined ? trailing : <CheckboxMark value={checkboxValue} />}
      {props.hasSeparator && <Separator style={styles.separator} />}
    </>
  );

  if (onPress === undefined) {
    return (
      <View {...rowProps} accessible role="group">
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...rowProps}
      role={checkboxValue === undefined ? 'button' : 'checkbox'}
      aria-checked={checkboxValue}
      onPress={onPress}
      onLongPress={props.onLongPress}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowGap,
    minHeight: sizes.fileRowHeight,
    paddingHorizontal: spacing.pageGutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.pageGutter + sizes.thumbnail + spacing.rowGap,
    right: spacing.pageGutter,
  },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinLabels } from '../../format/details.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles, type ColorName } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

interface FormRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleColor?: ColorName;
  hasChevron?: boolean;
  /** Makes the row a radio button with this state. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function FormRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  titleColor = 'textPrimary',
  hasChevron = false,
  isChecked,
  onPress,
}: FormRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <Icon name={icon} size={26} color="accent" />}
      {leading}
      <View style={styles.labels}>
        <View style={!isLargeText && styles.titleLine}>
          <Text color={titleColor}>{title}</Text>
          {value && (
            <Text variant="secondary" color="textSecondary">
              {value}
            </Text>
          )}
        </View>
        {subtitle && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {isChecked !== undefined && <Icon name="check" color="accent" style={!isChecked && styles.hidden} />}
      {hasChevron && <Icon name="chevronRight" size={16} color="textTertiary" style={styles.chevron} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-label={joinLabels(title, value, subtitle)}
      onPress={() => onPress()}
      style={styles.row}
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
    minHeight: sizes.formRowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.buttonGap,
  },
  labels: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chevron: { marginLeft: -spacing.inline },
  hidden: { opacity: 0 },
}));

import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { createStyles } from '../../theme/index.ts';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

const SEGMENT_HIT_SLOP = { top: 8, bottom: 8 };

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();

  function selectValue(nextValue: Value): void {
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View role="tablist" hitSlop={SEGMENT_HIT_SLOP} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => selectValue(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="secondaryMedium" color={isSelected ? 'onFill' : 'textSecondary'}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isAndroid, isDark, radii, shadows, sizes, spacing }) => {
  const darkSelectionColor = isAndroid ? colors.background : colors.separator;
  return {
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.xxs,
      borderRadius: radii.large + spacing.xxs,
      backgroundColor: colors.fill,
    },
    segment: {
      flexGrow: 1,
      minWidth: '22%',
      minHeight: sizes.buttonHeight.small - 2 * spacing.xxs,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.large,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { backgroundColor: isDark ? darkSelectionColor : colors.surfaceRaised, boxShadow: shadows.control },
  };
});

import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAdapters } from '../../app-context.tsx';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Touchable } from './touchable.tsx';

const CHECK_PATH = 'M6.8 12.6l3.6 3.7 6.8-8.4';
const DASH_PATH = 'M7.5 12h9';

export type CheckboxValue = boolean | 'mixed';

interface CheckboxMarkProps {
  value: CheckboxValue;
  /** Adds a light border that stays visible on any photo. */
  isOnMedia?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The graphic alone, for a row or cell that is itself the checkbox. */
export function CheckboxMark({ value, isOnMedia = false, style }: CheckboxMarkProps): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <View aria-hidden style={[styles.mark, value !== false && styles.checked, isOnMedia && styles.onMedia, style]}>
      {value !== false && (
        <Svg width={sizes.checkbox} height={sizes.checkbox} viewBox="0 0 24 24" style={styles.glyph}>
          <Path
            d={value === 'mixed' ? DASH_PATH : CHECK_PATH}
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

interface CheckboxProps {
  value: CheckboxValue;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
}

/** A checkbox for the end of a row. Its touch target extends into the row's gutter. */
export function Checkbox({ value, label, onPress }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={value} onPress={handlePress} style={styles.target}>
      <CheckboxMark value={value} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isAndroid, radii, sizes }) => ({
  target: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    marginRight: (sizes.checkbox - sizes.minTouchTarget) / 2,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.checkbox,
    borderWidth: isAndroid ? 2 : 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glyph: { position: 'absolute' },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  onMedia: { borderColor: colors.onMedia, boxShadow: `0 0 3px ${colors.mediaScrim}` },
}));

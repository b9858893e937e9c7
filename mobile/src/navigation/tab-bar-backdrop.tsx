import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTabBarInset } from '../components/ui/index.ts';
import { useTheme } from '../theme/index.ts';

/** Fades the content that scrolls under the floating tab bar, so that it does not collide with the home indicator. */
export function TabBarBackdrop(): ReactElement {
  const { colors, spacing } = useTheme();
  const height = useTabBarInset() + spacing.lg;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarBackdrop" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.8" stopColor={colors.background} stopOpacity={0.96} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#tabBarBackdrop)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTabBarInset } from '../components/ui/index.ts';
import { useTheme } from '../theme/index.ts';

/** Fades the content that scrolls under the floating tab bar, so that it does not collide with the home indicator. */
export function TabBarBackdrop(): ReactElement {
  const { colors, sizes, spacing } = useTheme();
  const height = useTabBarInset() + spacing.lg;
  // The fade ends at the middle of the capsule, so no row shows below it.
  const fadeHeight = spacing.lg + sizes.tabBarHeight / 2;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarBackdrop" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset={fadeHeight / height} stopColor={colors.background} />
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

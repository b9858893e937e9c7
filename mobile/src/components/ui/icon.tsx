import Ionicons from '@expo/vector-icons/Ionicons';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme/index.ts';
import { ICON_GLYPHS, type IconGlyph } from './icon-glyphs.ts';

/** An SF Symbol fills its frame, whereas an Ionicon includes a margin. */
const SYMBOL_SCALE = 0.86;

export type IconName = keyof typeof ICON_GLYPHS | 'live';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Glyph name={name} size={size} tint={colors[color]} />
    </View>
  );
}

function Glyph({ name, size, tint }: { name: IconName; size: number; tint: string }): ReactElement {
  if (name === 'live') {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={tint}>
        <Circle cx={12} cy={12} r={2.2} strokeWidth={2.4} />
        <Circle cx={12} cy={12} r={6.6} strokeWidth={1.6} />
        <Circle cx={12} cy={12} r={10.8} strokeWidth={1.9} strokeDasharray="0.01 4.23" strokeLinecap="round" />
      </Svg>
    );
  }
  const { ionicon, symbol }: IconGlyph = ICON_GLYPHS[name];
  if (Platform.OS === 'ios' && symbol) return <SymbolView name={symbol} size={size * SYMBOL_SCALE} tintColor={tint} />;
  return <Ionicons name={ionicon} size={size} color={tint} />;
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });

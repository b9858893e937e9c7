import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/index.ts';

export function Separator({ inset = 0, style }: { inset?: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor: colors.separator }, style]} />
  );
}

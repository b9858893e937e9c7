import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/index.ts';

export function Separator({ inset = 0, style }: { inset?: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, { marginLeft: inset }, style]} />;
}

const useStyles = createStyles(({ colors, isDark }) => ({
  line: { height: 1, opacity: isDark ? 0.8 : 0.55, backgroundColor: colors.separator },
}));

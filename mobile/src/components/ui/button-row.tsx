import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles } from '../../theme/index.ts';

/** Lays out buttons side by side at equal widths, or stacked when the text size is large. */
export function ButtonRow({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={[styles.column, style]}>{children}</View>;
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.buttonGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.buttonGap },
  cell: { flex: 1 },
}));

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Separator } from './separator.tsx';
import { useSurfaceColor } from './surface.tsx';
import { Text } from './text.tsx';

interface FormGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Rows with separators between them: filled on iOS, and outlined on Android. */
export function FormGroup({ title, footer, children, style }: FormGroupProps): ReactElement {
  const styles = useStyles();
  const { isAndroid, spacing } = useTheme();
  const backgroundColor = useSurfaceColor();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {title && (
        <Text role="heading" variant="bodyStrong" color="textSecondary" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={[styles.rows, isAndroid ? styles.outline : { backgroundColor }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={spacing.formSeparatorInset} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer && (
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isAndroid, radii, spacing }) => ({
  group: { gap: spacing.inline },
  caption: { paddingHorizontal: isAndroid ? spacing.xs : spacing.lg },
  rows: { borderRadius: radii.group, borderCurve: 'continuous', overflow: 'hidden' },
  outline: { borderWidth: 1, borderColor: colors.separator },
}));

import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { FieldError } from './field-error.tsx';
import { useSurfaceColor } from './surface.tsx';
import { MAX_FONT_SCALE, Text } from './text.tsx';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isAndroid } = useTheme();
  const backgroundColor = useSurfaceColor();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondaryMedium" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          !isAndroid && { backgroundColor },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {error && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, isAndroid, radii, sizes, spacing, typography }) => ({
  field: { gap: spacing.inline },
  // A line height would misalign the text of a single-line input on iOS.
  input: {
    minHeight: sizes.formRowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: isAndroid ? colors.outline : 'transparent',
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));

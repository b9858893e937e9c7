import { CODE_LENGTH } from '@crosslane/core/remote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  /** Receives at most `CODE_LENGTH` digits, whatever was typed or pasted. */
  onChange: (code: string) => void;
}

/** One box per digit, under a single transparent input, so that paste, autofill and screen readers work. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    // A whole code that is pasted after earlier digits replaces them.
    const isCodeAppended = digits.length === code.length + CODE_LENGTH && digits.startsWith(code);
    onChange(isCodeAppended ? digits.slice(code.length) : digits.slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isCurrent = isFocused && index === code.length;
          return (
            <View key={index} style={[styles.box, isInvalid && styles.invalid, isCurrent && styles.current]}>
              {isCurrent ? <View style={styles.caret} /> : <Text variant="heading">{code[index]}</Text>}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor="transparent"
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isAndroid, radii, spacing, typography }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: isAndroid ? colors.outline : colors.fill,
    backgroundColor: isAndroid ? 'transparent' : colors.surface,
  },
  current: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  caret: { width: 2, height: typography.heading.fontSize, backgroundColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View, type TextInputProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { usePromptDeferral } from '../../hooks/use-prompt-deferral.ts';
import { useSubmission } from '../../hooks/use-submission.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { ButtonRow } from './button-row.tsx';
import { Button } from './button.tsx';
import { SurfaceColorContext } from './surface.tsx';
import { TextField } from './text-field.tsx';
import { Text } from './text.tsx';

interface InputDialogProps {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  confirmLabel: string;
  inputProps?: TextInputProps;
  /** Resolves with the error to show under the field, or null on success. A rejection is shown there too. */
  onSubmit: (text: string) => Promise<string | null>;
  onCancel: () => void;
}

/** A dialog with one text field, visible while it is mounted. A tap outside does not discard the typed text. */
export function InputDialog({
  title,
  message,
  label,
  initialValue = '',
  confirmLabel,
  inputProps,
  onSubmit,
  onCancel,
}: InputDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAndroid } = useTheme();
  const [text, setText] = useState(initialValue);
  const { isSubmitting, error, submitAction, clearError } = useSubmission();
  usePromptDeferral(true);

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  function submitText(): void {
    submitAction(() => onSubmit(text));
  }

  const cancelProps = { label: t('common.cancel'), onPress: onCancel };
  const confirmProps = { label: confirmLabel, onPress: submitText, isLoading: isSubmitting };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="always" bounces={false} contentContainerStyle={styles.viewport}>
          <SurfaceColorContext value="surfaceRaised">
            <View style={styles.dialog}>
              <View style={styles.heading}>
                <Text role="heading" variant={isAndroid ? 'dialogTitle' : 'sheetTitle'}>
                  {title}
                </Text>
                {message && (
                  <Text variant="secondary" color="textSecondary">
                    {message}
                  </Text>
                )}
              </View>
              <TextField
                autoFocus
                enterKeyHint="done"
                submitBehavior="submit"
                {...inputProps}
                label={label}
                value={text}
                error={error}
                onChangeText={changeText}
                onSubmitEditing={submitText}
              />
              {isAndroid ? (
                <View style={styles.textActions}>
                  <Button {...cancelProps} variant="plain" size="medium" />
                  <Button {...confirmProps} variant="plain" size="medium" />
                </View>
              ) : (
                <ButtonRow>
                  <Button {...cancelProps} variant="secondary" />
                  <Button {...confirmProps} />
                </ButtonRow>
              )}
            </View>
          </SurfaceColorContext>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  heading: { gap: spacing.xs },
  textActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));

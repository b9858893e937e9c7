import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { toast } from 'sonner-native';
import { useAdapters } from '../../app-context.tsx';
import { FirstContactNotice, TargetsHeader } from '../../components/transfer/send-targets.tsx';
import { getTextLimitError } from '../../components/transfer/text-limit.ts';
import { Button, ButtonRow, ScrollColumn, Sheet, TextField } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useSendContent } from '../../hooks/use-send-content.ts';
import { useSubmission } from '../../hooks/use-submission.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';

/** The input's share of the window height, which leaves room for the buttons above the keyboard. */
const INPUT_HEIGHT_FRACTION = 0.22;

export function ComposeTextScreen({ navigation, route }: RootScreenProps<'ComposeText'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { peerIds } = route.params;
  const { clipboard } = useAdapters();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const sendContent = useSendContent();
  const { isSubmitting, error, submitAction } = useSubmission();
  const [text, setText] = useState('');
  const inputHeight = useWindowDimensions().height * INPUT_HEIGHT_FRACTION;
  const isBlank = text.trim() === '';
  const limitError = getTextLimitError(t, text);

  usePreventRemove(!isBlank, ({ data: { action } }) => {
    // Sending resets the stack.
    if (action.type === 'RESET') return navigation.dispatch(action);
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        title: t('send.text.discard.title'),
        message: t('send.text.discard.message'),
        confirmLabel: t('send.text.discard.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  async function pasteText(): Promise<void> {
    const pastedText = await clipboard.getText();
    if (pastedText === '') toast.info(t('send.text.emptyClipboard'));
    else setText((typedText) => (typedText === '' ? pastedText : `${typedText}\n${pastedText}`));
  }

  return (
    <Sheet hasAndroidGrabber={false}>
      <TargetsHeader peerIds={peerIds} />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.body}>
        <ScrollColumn hasBottomInset>
          <View style={styles.form}>
            <TextField
              autoFocus
              multiline
              label={t('send.text.label')}
              placeholder={t('send.text.placeholder')}
              autoCapitalize="none"
              value={text}
              onChangeText={setText}
              error={limitError ?? error}
              style={[styles.input, { height: inputHeight }]}
            />
            <ButtonRow>
              <Button
                variant="secondary"
                icon="paste"
                label={t('send.text.paste')}
                onPress={() => runAction(pasteText)}
              />
              <Button
                icon="send"
                label={t('common.send')}
                isDisabled={isBlank || limitError !== null}
                isLoading={isSubmitting}
                onPress={() => submitAction(() => sendContent(peerIds, { type: 'text', text }))}
              />
            </ButtonRow>
          </View>
          <FirstContactNotice peerIds={peerIds} />
        </ScrollColumn>
      </KeyboardAvoidingView>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { flex: 1 },
  form: { gap: spacing.lg },
  input: { textAlignVertical: 'top' },
}));

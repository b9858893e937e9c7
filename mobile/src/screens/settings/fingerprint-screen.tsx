import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { Button, FormGroup, ScrollColumn, Text } from '../../components/ui/index.ts';
import { useCopyText } from '../../hooks/use-copy-text.ts';
import { useLocalDevice } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';

/** Returns the hex digits in lines of four groups of four. */
function formatFingerprint(fingerprint: string): string {
  return fingerprint.replace(/(.{4})(.{4})(.{4})(.{4})/g, '$1 $2 $3 $4\n').trimEnd();
}

export function FingerprintScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const { fingerprint } = useLocalDevice();

  return (
    <ScrollColumn hasBottomInset>
      <FingerprintGroup
        title={t('settings.fingerprint.words')}
        footer={t('settings.fingerprint.wordsFooter')}
        fingerprint={fingerprint}
      />
      <FormGroup title={t('settings.fingerprint.full')} footer={t('settings.fingerprint.fullFooter')}>
        <Text variant="fingerprint" align="center" selectable style={styles.digits}>
          {formatFingerprint(fingerprint)}
        </Text>
      </FormGroup>
      <Button
        label={t('settings.fingerprint.copy')}
        icon="copy"
        variant="secondary"
        onPress={() => copyText(fingerprint)}
      />
    </ScrollColumn>
  );
}

const useStyles = createStyles(({ spacing }) => ({ digits: { padding: spacing.lg } }));

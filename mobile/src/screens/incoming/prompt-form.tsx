import { DEFAULT_TIMING, type IncomingPrompt } from '@crosslane/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import {
  ActionBar,
  Button,
  ButtonRow,
  FormGroup,
  MAX_BAR_FONT_SCALE,
  ProgressRing,
  ScrollColumn,
  SwitchRow,
  Text,
} from '../../components/ui/index.ts';
import { useSecondsUntil } from '../../hooks/use-seconds-until.ts';
import { createStyles } from '../../theme/index.ts';
import { OfferSummary } from './offer-summary.tsx';

interface PromptFormProps {
  prompt: IncomingPrompt;
  queuedCount: number;
  onAccept: (shouldTrust: boolean) => void;
  onDecline: () => void;
}

export function PromptForm({ prompt, queuedCount, onAccept, onDecline }: PromptFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shouldTrust, setShouldTrust] = useState(false);
  return (
    <>
      <ScrollColumn contentStyle={styles.content}>
        {queuedCount > 0 && (
          <Text variant="secondaryMedium" color="onAccentContainer" align="center" style={styles.queue}>
            {t('incoming.queued', { count: queuedCount })}
          </Text>
        )}
        <OfferSummary prompt={prompt} />
        <FingerprintGroup
          title={prompt.isFirstContact ? t('incoming.firstContactFingerprint') : undefined}
          fingerprint={prompt.sender.fingerprint}
          deviceName={prompt.sender.name}
        />
        <FormGroup footer={t('device.trustFooter')}>
          <SwitchRow title={t('device.trust')} value={shouldTrust} onChange={setShouldTrust} />
        </FormGroup>
      </ScrollColumn>
      <ActionBar>
        <Countdown expiresAt={prompt.expiresAt} />
        <ButtonRow>
          <Button variant="secondary" label={t('incoming.decline')} onPress={onDecline} />
          <Button label={t('incoming.accept')} onPress={() => onAccept(shouldTrust)} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

function Countdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const seconds = useSecondsUntil(expiresAt);
  return (
    <View role="timer" style={styles.countdown}>
      <ProgressRing progress={(seconds * 1_000) / DEFAULT_TIMING.promptTimeoutMs} size={18} strokeWidth={2.5} />
      <Text
        isTabular
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.countdownLabel}
      >
        {t('incoming.countdown', { seconds })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingTop: spacing.xxl, paddingBottom: 0 },
  queue: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  countdown: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  countdownLabel: { flexShrink: 1 },
}));

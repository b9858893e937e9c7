import { toDisplayText, type IncomingPrompt } from '@crosslane/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { Badge, IconLabel, Text } from '../../components/ui/index.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

export function OfferSummary({ prompt, queuedCount }: { prompt: IncomingPrompt; queuedCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const { sender, fileCount, photoCount, videoCount } = prompt;
  const otherCount = fileCount - photoCount - videoCount;
  return (
    <View style={styles.summary}>
      {queuedCount > 0 && (
        <View style={styles.queue}>
          <Badge tone="accent" label={t('incoming.queued', { count: queuedCount })} />
        </View>
      )}
      <DeviceIllustration device={sender} size={sizes.deviceIllustration.large} />
      <Text role="heading" variant="heading" align="center" style={styles.name}>
        {toDisplayText(sender.name)}
      </Text>
      <Text align="center">
        {t('incoming.wantsToSend')} <Text variant="bodyStrong">{describeOffer(t, prompt)}</Text>
      </Text>
      {otherCount < fileCount && (
        <View style={styles.counts}>
          {photoCount > 0 && <IconLabel icon="photo" label={t('incoming.photos', { count: photoCount })} />}
          {videoCount > 0 && <IconLabel icon="video" label={t('incoming.videos', { count: videoCount })} />}
          {otherCount > 0 && <IconLabel icon="file" label={t('incoming.others', { count: otherCount })} />}
        </View>
      )}
    </View>
  );
}

function describeOffer(t: TFunction, { isText, fileCount, totalBytes }: IncomingPrompt): string {
  if (isText) return t('incoming.text');
  return fileCount === 0 ? t('incoming.emptyDirectory') : describeContent(t, { text: null, fileCount, totalBytes });
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  queue: { marginBottom: spacing.xs },
  name: { marginTop: spacing.inline },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
}));

import { toDisplayText, type IncomingPrompt } from '@crosslane/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { IconLabel, Text } from '../../components/ui/index.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

/** Beyond these limits the summary is smaller, so that the fingerprint stays in view. */
const MIN_REGULAR_WINDOW_HEIGHT = 660;
const MAX_REGULAR_NAME_LENGTH = 22;

export function OfferSummary({ prompt }: { prompt: IncomingPrompt }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const { sender, fileCount, photoCount, videoCount } = prompt;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_WINDOW_HEIGHT || sender.name.length > MAX_REGULAR_NAME_LENGTH;
  const otherCount = fileCount - photoCount - videoCount;
  return (
    <View style={styles.summary}>
      <DeviceIllustration device={sender} size={sizes.deviceIllustration[isCompact ? 'medium' : 'large']} />
      <Text role="heading" variant={isCompact ? 'sectionHeading' : 'heading'} align="center" style={styles.name}>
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

  name: { marginTop: spacing.inline },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
}));

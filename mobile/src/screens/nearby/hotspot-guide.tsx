import { platformSchema } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork, Button, FormGroup, FormRow, Text } from '../../components/ui/index.ts';
import { useOpenSettings } from '../../hooks/use-open-settings.ts';
import { useLocalDevice } from '../../stores/hooks.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { NumberedSteps } from './numbered-steps.tsx';

export function HotspotGuide({ hasArtwork }: { hasArtwork: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAndroid } = useTheme();
  const openSettings = useOpenSettings();
  const localPlatform = useLocalDevice().platform;
  const platforms = [localPlatform, ...platformSchema.options.filter((platform) => platform !== localPlatform)];
  return (
    <View style={styles.guide}>
      <View style={styles.hero}>
        {hasArtwork && <Artwork name="hotspot" />}
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {t('nearby.hotspot.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('nearby.hotspot.message')}
        </Text>
      </View>
      <NumberedSteps steps={Object.values(t('nearby.hotspot.steps', { returnObjects: true }))} />
      {/* iOS has no public link to a single page of its settings. */}
      {isAndroid ? (
        <View style={styles.buttons}>
          <Button label={t('nearby.hotspot.openHotspotSettings')} onPress={() => openSettings('hotspot')} />
          <Button label={t('nearby.hotspot.openWifiSettings')} variant="plain" onPress={() => openSettings('wifi')} />
        </View>
      ) : (
        <Button label={t('common.openSettings')} onPress={() => openSettings('hotspot')} />
      )}
      <FormGroup title={t('nearby.hotspot.pathsTitle')}>
        {platforms.map((platform) => (
          <FormRow
            key={platform}
            title={t(`device.platform.${platform}`)}
            subtitle={t(`nearby.hotspot.paths.${platform}`)}
          />
        ))}
      </FormGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  guide: { gap: spacing.groupGap + spacing.inline },
  hero: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.inline },
  title: { marginTop: spacing.lg },
  buttons: { gap: spacing.xs },
}));

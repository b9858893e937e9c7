import { toDisplayText } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { OnlineDot } from '../../components/device/online-dot.tsx';
import { EmptyState, Text } from '../../components/ui/index.ts';
import { useCountdown } from '../../hooks/use-countdown.ts';
import { useLocalDevice, useSetting } from '../../stores/hooks.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { ConnectActions } from './connect-actions.tsx';
import { DiscoveryHelpLink } from './discovery-help-link.tsx';
import { SearchRings } from './search-rings.tsx';

/** A device on the same network appears within this time. */
const DISCOVERY_SECONDS = 5;
/** The window height that the title, text, buttons and tab bar need at the default text size. */
const RESERVED_HEIGHT = 450;
const MIN_RINGS_DIAMETER = 170;
const COMPACT_RINGS_DIAMETER = 240;

/** Shown while no device is online. `isCompact` leaves room for the offline devices below. */
export function SearchStatus({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { motion, sizes } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const device = useLocalDevice();
  const visibility = useSetting('visibility');
  const hasTimedOut = useCountdown(DISCOVERY_SECONDS) === 0;
  const maxDiameter = isCompact ? COMPACT_RINGS_DIAMETER : motion.searchRings.maxDiameter;
  const diameter = Math.max(MIN_RINGS_DIAMETER, Math.min(maxDiameter, height - RESERVED_HEIGHT * fontScale));

  return (
    <View>
      <SearchRings diameter={diameter}>
        <DeviceIllustration
          device={device}
          size={sizes.deviceIllustration[diameter > COMPACT_RINGS_DIAMETER ? 'extraLarge' : 'large']}
        />
        <View style={styles.pillAnchor}>
          <View style={styles.pill}>
            <OnlineDot />
            <Text variant="secondaryMedium" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.pillLabel}>
              {visibility === 'everyone'
                ? t('nearby.visibleAs', { name: toDisplayText(device.name) })
                : t('nearby.visibility.trusted')}
            </Text>
          </View>
        </View>
      </SearchRings>
      <View style={styles.column}>
        <Text role="heading" variant="sectionHeading" align="center">
          {t(hasTimedOut ? 'nearby.stillSearching' : 'nearby.searching')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {t('nearby.empty')}
        </Text>
        <ConnectActions />
        {hasTimedOut && <DiscoveryHelpLink />}
      </View>
    </View>
  );
}

/** Shown in place of the search while local network access is denied. */
export function SearchPaused(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <EmptyState
      icon="nearby"
      iconColor="textSecondary"
      title={t('nearby.searchPaused.title')}
      message={t('nearby.searchPaused.message')}
      style={styles.paused}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // Zero height keeps the illustration at the centre of the rings.
  pillAnchor: { height: 0, alignSelf: 'stretch', alignItems: 'center' },
  pill: {
    position: 'absolute',
    top: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.inline,
    borderRadius: radii.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
    backgroundColor: colors.surfaceRaised,
  },
  pillLabel: { flexShrink: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.pageGutter,
  },
  message: { marginTop: spacing.inline, marginBottom: spacing.xxl, paddingHorizontal: spacing.lg },
  paused: { marginTop: spacing.groupGap },
}));

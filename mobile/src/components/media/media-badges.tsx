import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClockDuration } from '../../format/durations.ts';
import { createStyles } from '../../theme/index.ts';
import { Icon, MAX_BAR_FONT_SCALE, Text } from '../ui/index.ts';

const LIVE_ICON_SIZE = 12;

interface MediaBadgesProps {
  isLive: boolean;
  durationMs: number | null;
}

/** Overlays a grid tile. The tile's own label carries the same facts for screen readers. */
export function MediaBadges({ isLive, durationMs }: MediaBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isLive && durationMs === null) return null;
  return (
    <View aria-hidden style={[styles.badge, isLive ? styles.live : styles.duration]}>
      {isLive && <Icon name="live" size={LIVE_ICON_SIZE} color="onMedia" />}
      <Text variant="badge" color="onMedia" isTabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {isLive ? t('media.live') : formatClockDuration(durationMs ?? 0)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    bottom: spacing.inline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.inline,
    paddingVertical: spacing.xxs,
    borderRadius: radii.mediaBadge,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  live: { start: spacing.inline },
  duration: { end: spacing.inline },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';
import type { MotionPlayback } from './use-motion-playback.ts';
import type { Size, ViewerLayout } from './viewer-layout.ts';

const LIVE_ICON_SIZE = 16;

interface MotionControlsProps {
  playback: MotionPlayback;
  content: Size;
  layout: ViewerLayout;
}

/** The LIVE badge, which is also the button equivalent of press-to-play, and the hint. Both sit on the photo. */
export function MotionControls({ playback, content, layout }: MotionControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPlaying, hasPlayed, startPlayback, stopPlayback } = playback;
  const { viewport, topBarHeight, bottomBarHeight, pageHeight } = layout;
  const contentTop = viewport.top + (viewport.height - content.height) / 2;
  const frame = {
    top: Math.max(contentTop, topBarHeight),
    bottom: Math.max(pageHeight - contentTop - content.height, bottomBarHeight),
    left: (viewport.width - content.width) / 2,
    width: content.width,
  };
  const badgeColor = isPlaying ? 'mediaBackground' : 'onMedia';
  return (
    <View style={[overlay, frame]}>
      <Touchable
        aria-label={t(isPlaying ? 'media.stopMotion' : 'media.playMotion')}
        onPress={isPlaying ? stopPlayback : startPlayback}
        style={styles.badgeTarget}
      >
        <View style={[styles.capsule, styles.badge, isPlaying && styles.playingBadge]}>
          <Icon name="live" size={LIVE_ICON_SIZE} color={badgeColor} />
          <Text variant="captionMedium" color={badgeColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('media.live')}
          </Text>
        </View>
      </Touchable>
      {!hasPlayed && (
        <View style={[styles.capsule, styles.hint]}>
          <Text variant="secondaryMedium" color="onMedia" align="center">
            {t('media.pressToPlay')}
          </Text>
        </View>
      )}
    </View>
  );
}

const { overlay } = StyleSheet.create({
  overlay: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badgeTarget: { alignSelf: 'flex-start', padding: spacing.lg, borderRadius: radii.full },
  capsule: { borderRadius: radii.full, backgroundColor: colors.mediaScrim },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.buttonGap,
  },
  playingBadge: { backgroundColor: colors.onMedia },
  hint: {
    alignSelf: 'center',
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
}));

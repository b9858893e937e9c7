import Slider from '@react-native-community/slider';
import type { VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MAX_BAR_FONT_SCALE, Text } from '../../components/ui/index.ts';
import { formatClockDuration } from '../../format/durations.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { useVideoState } from './use-video-state.ts';

const TIME_TEXT_PROPS = {
  variant: 'captionMedium',
  color: 'onMedia',
  isTabular: true,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

export function VideoControls({ player, bottom }: { player: VideoPlayer; bottom: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const video = useVideoState(player);
  const position = formatClockDuration(video.positionSeconds * 1000);
  const duration = formatClockDuration(video.durationSeconds * 1000);
  const playbackAction = video.isPlaying ? 'pause' : 'play';
  return (
    <View style={[styles.container, { bottom }]}>
      <View style={styles.capsule}>
        <IconButton
          variant="plain"
          color="onMedia"
          icon={playbackAction}
          label={t(`media.${playbackAction}`)}
          onPress={video.togglePlayback}
        />
        <Text {...TIME_TEXT_PROPS}>{position}</Text>
        <Slider
          aria-label={t('media.position')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(video.durationSeconds)}
          aria-valuenow={Math.floor(video.positionSeconds)}
          aria-valuetext={t('media.positionValue', { position, duration })}
          value={video.positionSeconds}
          maximumValue={video.durationSeconds || 1}
          tapToSeek
          minimumTrackTintColor={colors.onMedia}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.onMedia}
          onSlidingStart={video.startScrubbing}
          onValueChange={video.seekTo}
          onSlidingComplete={video.endScrubbing}
          style={styles.scrubber}
        />
        <Text {...TIME_TEXT_PROPS}>{duration}</Text>
        <IconButton
          variant="plain"
          color="onMedia"
          icon={video.isMuted ? 'volumeOff' : 'volumeOn'}
          label={t(video.isMuted ? 'media.unmute' : 'media.mute')}
          onPress={video.toggleMute}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    marginBottom: 2 * spacing.xl,
    paddingHorizontal: spacing.pageGutter,
  },
  capsule: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  scrubber: { flex: 1, height: sizes.minTouchTarget, marginHorizontal: spacing.sm },
}));

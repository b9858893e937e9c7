import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/index.ts';
import { PlayerView } from './player-view.tsx';
import type { Size } from './viewer-layout.ts';

interface MotionVideoProps {
  uri: string;
  /** The size of the still. */
  size: Size;
  isPlaying: boolean;
  onEnd: () => void;
  onError: () => void;
}

/** Fades in over the still while it plays. */
export function MotionVideo({ uri, size, isPlaying, onEnd, onError }: MotionVideoProps): ReactElement {
  const { transitionDurationMs } = useTheme().motion;
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  useEventListener(player, 'playToEnd', onEnd);

  useEffect(() => {
    if (isPlaying) {
      player.replay();
      player.play();
    } else {
      player.pause();
    }
  }, [isPlaying, player]);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPlaying ? 1 : 0, { duration: transitionDurationMs }),
  }));
  return (
    <Animated.View style={[size, fadeStyle]}>
      <PlayerView player={player} contentFit="cover" onError={onError} />
    </Animated.View>
  );
}

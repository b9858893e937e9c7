import { useEventListener } from 'expo';
import { VideoView, type VideoContentFit, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface PlayerViewProps {
  player: VideoPlayer;
  contentFit: VideoContentFit;
  onError: () => void;
}

/** Fills its parent with the picture of `player`, without the system's controls. */
export function PlayerView({ player, contentFit, onError }: PlayerViewProps): ReactElement {
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores opacity and transforms.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

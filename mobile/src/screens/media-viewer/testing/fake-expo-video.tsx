import { EventEmitter } from 'expo';
import type { VideoPlayerEvents } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

/** Stands in for the native player in Jest. Its time advances only by seeking. */
class FakeVideoPlayer extends EventEmitter<VideoPlayerEvents> {
  readonly uri: string;
  readonly duration = 6;
  currentTime = 0;
  muted = false;
  playing = false;

  constructor(uri: string) {
    super();
    this.uri = uri;
  }

  play(): void {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause(): void {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  replay(): void {
    this.currentTime = 0;
  }
}

export function useVideoPlayer(uri: string, configurePlayer?: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(uri);
    configurePlayer?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    player.emit('statusChange', { status: /\.(mp4|mov)$/.test(uri) ? 'readyToPlay' : 'error' });
  }, [player, uri]);
  return player;
}

/** A test reaches the player through the `player` prop of the `video-view` element. */
export function VideoView(props: { player: FakeVideoPlayer }): ReactElement {
  return <View testID="video-view" {...props} />;
}

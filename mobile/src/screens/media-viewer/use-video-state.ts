import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useRef, useState } from 'react';

/** Playback that starts this close to the end starts from the beginning. */
const END_TOLERANCE_SECONDS = 0.1;

interface PlayerSnapshot {
  isPlaying: boolean;
  isMuted: boolean;
  positionSeconds: number;
  durationSeconds: number;
}

interface VideoState extends PlayerSnapshot {
  togglePlayback: () => void;
  toggleMute: () => void;
  startScrubbing: () => void;
  seekTo: (seconds: number) => void;
  endScrubbing: () => void;
}

function readTimes(player: VideoPlayer): Pick<PlayerSnapshot, 'positionSeconds' | 'durationSeconds'> {
  // The duration is NaN until the metadata has loaded.
  return { positionSeconds: player.currentTime, durationSeconds: player.duration || 0 };
}

function updatePlayer(player: VideoPlayer, changes: Partial<Pick<VideoPlayer, 'currentTime' | 'muted'>>): void {
  Object.assign(player, changes);
}

/** Mirrors `player` in React state. Scrubbing pauses playback until the thumb is released. */
export function useVideoState(player: VideoPlayer): VideoState {
  const [isPlaying, setIsPlaying] = useState(player.playing);
  const [isMuted, setIsMuted] = useState(player.muted);
  const [times, setTimes] = useState(() => readTimes(player));
  const shouldResume = useRef(false);
  useEventListener(player, 'playingChange', (event) => setIsPlaying(event.isPlaying));
  useEventListener(player, 'mutedChange', (event) => setIsMuted(event.muted));
  useEventListener(player, 'statusChange', () => setTimes(readTimes(player)));
  useEventListener(player, 'timeUpdate', () => setTimes(readTimes(player)));

  return {
    ...times,
    isPlaying,
    isMuted,
    togglePlayback() {
      if (isPlaying) return player.pause();
      if (player.currentTime >= player.duration - END_TOLERANCE_SECONDS) player.replay();
      player.play();
    },
    toggleMute: () => updatePlayer(player, { muted: !isMuted }),
    startScrubbing() {
      shouldResume.current = isPlaying;
      player.pause();
    },
    seekTo(seconds) {
      updatePlayer(player, { currentTime: seconds });
      setTimes({ ...times, positionSeconds: seconds });
    },
    endScrubbing() {
      if (shouldResume.current) player.play();
    },
  };
}

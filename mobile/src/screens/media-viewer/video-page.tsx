import { Image } from 'expo-image';
import { useVideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { useVideoThumbnail } from '../../components/media/use-video-thumbnail.ts';
import type { PageProps } from './media-pager.tsx';
import { PageSurface } from './page-surface.tsx';
import { PlayerView } from './player-view.tsx';
import { useDismissGesture } from './use-dismiss-gesture.ts';
import { VideoControls } from './video-controls.tsx';
import { MAX_TAP_DISTANCE } from './viewer-layout.ts';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

/** Only the active page holds a player. */
export function VideoPage(props: PageProps): ReactElement {
  return props.isActive ? <VideoPlayback {...props} /> : <VideoPoster {...props} />;
}

function VideoPoster({ item, layout }: PageProps): ReactElement {
  const source = useVideoThumbnail(item.file.uri);
  return <Image source={source} accessibilityLabel="" contentFit="contain" style={layout.viewport} />;
}

function VideoPlayback(props: PageProps): ReactElement {
  const { item, layout, hasControls, onTap, onDismiss, onError } = props;
  const player = useVideoPlayer(item.file.uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    newPlayer.play();
  });
  const dismiss = useDismissGesture(true, onDismiss);
  const gesture = useCompetingGestures(
    dismiss.gesture,
    useTapGesture({ maxDistance: MAX_TAP_DISTANCE, runOnJS: true, onActivate: onTap }),
  );
  return (
    <>
      <PageSurface {...props} gesture={gesture} style={dismiss.style}>
        <PlayerView player={player} contentFit="contain" onError={onError} />
      </PageSurface>
      {hasControls && <VideoControls player={player} bottom={layout.bottomBarHeight} />}
    </>
  );
}

import { FileError } from '@crosslane/core';
import type { MediaItem } from '@crosslane/core/gallery';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters } from '../../app-context.tsx';
import { useGalleryService } from '../../gallery/gallery-provider.tsx';

export interface MotionPlayback {
  /** The video to play over the still, or null while there is none. */
  uri: string | null;
  isPlaying: boolean;
  hasPlayed: boolean;
  startPlayback: () => void;
  stopPlayback: () => void;
  reportFailure: () => void;
}

/** While `isEnabled`, keeps the item's video ready, so that a press starts it at once. */
export function useMotionPlayback({ file, pairedVideo }: MediaItem, isEnabled: boolean): MotionPlayback {
  const { t } = useTranslation();
  const service = useGalleryService();
  const { haptics, logError } = useAdapters();
  const [extractedUri, setExtractedUri] = useState<string | null>(null);
  const [state, setState] = useState<'unplayed' | 'playing' | 'played'>('unplayed');
  const [hasFailed, setHasFailed] = useState(false);
  // Each Inbox change delivers a new snapshot of the same file, which must not restart the extraction.
  const [entry] = useState(file);
  const needsExtraction = isEnabled && pairedVideo === null;

  useEffect(() => {
    if (!needsExtraction) return;
    let isCurrent = true;
    const extraction = service.extractVideo(entry).catch((error: unknown) => {
      if (!(error instanceof FileError)) logError(error);
      return null;
    });
    void extraction.then((video) => {
      if (!isCurrent) return;
      setExtractedUri(video?.uri ?? null);
      setHasFailed(video === null);
    });
    return () => {
      isCurrent = false;
      setExtractedUri(null);
      void extraction.then((video) => video?.release());
    };
  }, [needsExtraction, entry, service, logError]);

  if (state === 'playing' && (!isEnabled || hasFailed)) setState('played');

  return {
    uri: isEnabled && !hasFailed ? (pairedVideo?.uri ?? extractedUri) : null,
    isPlaying: state === 'playing',
    hasPlayed: state !== 'unplayed',
    startPlayback() {
      haptics.playFeedback(hasFailed ? 'error' : 'impact');
      if (hasFailed)
        toast.error(t('media.cannotPlayMotion.title'), { description: t('media.cannotPlayMotion.message') });
      else setState('playing');
    },
    stopPlayback: () => setState('played'),
    reportFailure: () => setHasFailed(true),
  };
}

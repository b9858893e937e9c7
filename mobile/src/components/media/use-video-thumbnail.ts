import type { ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { useVideoThumbnailCache } from '../../gallery/gallery-provider.tsx';

/** Returns undefined while the frame is being decoded, and null when that failed or `uri` is null. */
export function useVideoThumbnail(uri: string | null): ImageProps['source'] {
  const cache = useVideoThumbnailCache();
  const [thumbnail, setThumbnail] = useState<{ uri: string; source: ImageProps['source'] } | null>(null);

  useEffect(() => {
    if (uri === null) return;
    const controller = new AbortController();
    void cache.loadThumbnail(uri, controller.signal).then((source) => {
      if (!controller.signal.aborted) setThumbnail({ uri, source });
    });
    return () => controller.abort();
  }, [cache, uri]);

  if (uri === null) return null;
  return thumbnail?.uri === uri ? thumbnail.source : undefined;
}

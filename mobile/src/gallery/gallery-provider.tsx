import { createGalleryService, type GalleryService } from '@crosslane/core/gallery';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAdapters, useEngine } from '../app-context.tsx';
import { VideoThumbnailCache } from '../components/media/video-thumbnail-cache.ts';
import { createSaveNotice, showSaveNotice } from './save-notice.ts';

interface GalleryContextValue {
  service: GalleryService;
  videoThumbnailCache: VideoThumbnailCache;
}

const GalleryContext = createContext<GalleryContextValue | null>(null);

/** Runs media inspection and auto-save for as long as the app runs, whichever screen is open. */
export function GalleryProvider({ children }: { children: ReactNode }): ReactElement {
  const engine = useEngine();
  const adapters = useAdapters();
  const value = useMemo(
    () => ({
      service: createGalleryService(engine, adapters),
      videoThumbnailCache: new VideoThumbnailCache(adapters.videoThumbnails),
    }),
    [engine, adapters],
  );
  const { service } = value;

  useEffect(() => {
    const unsubscribe = service.subscribe('autoSaveFinished', (summary) => {
      const notice = createSaveNotice(summary);
      if (notice) showSaveNotice(notice);
    });
    const stopService = service.start();
    return () => {
      unsubscribe();
      void stopService();
    };
  }, [service]);

  return <GalleryContext value={value}>{children}</GalleryContext>;
}

function useGalleryContext(): GalleryContextValue {
  const value = use(GalleryContext);
  if (value === null) throw new Error('GalleryContext is null: the component must be rendered inside GalleryProvider');
  return value;
}

export function useGalleryService(): GalleryService {
  return useGalleryContext().service;
}

export function useVideoThumbnailCache(): VideoThumbnailCache {
  return useGalleryContext().videoThumbnailCache;
}

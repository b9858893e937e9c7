import { createGalleryService, type GalleryService } from '@crosslane/core/gallery';
import { Image } from 'expo-image';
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
  const { service, videoThumbnailCache } = value;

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

  // Thumbnails are cached by URI, and a file of a new group can take the URI of a deleted one.
  useEffect(() => {
    const seenGroupIds = new Set<string>();
    return engine.subscribe('inboxChanged', (groupId) => {
      if (seenGroupIds.has(groupId)) return;
      seenGroupIds.add(groupId);
      videoThumbnailCache.clearThumbnails();
      void Image.clearMemoryCache();
    });
  }, [engine, videoThumbnailCache]);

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

import type { ImageProps } from 'expo-image';
import pLimit from 'p-limit';
import type { VideoThumbnails } from '../../platform/video-thumbnails.ts';

/** A grid tile at 3 pixels per point. */
const THUMBNAIL_PIXELS = 480;
/** About 40 MB of bitmaps. */
const MAX_THUMBNAIL_COUNT = 64;
/** Phones have few hardware video decoders. */
const MAX_CONCURRENT_DECODES = 2;

/** Keeps the most recently used video thumbnails in memory. */
export class VideoThumbnailCache {
  private readonly videoThumbnails: VideoThumbnails;
  private readonly sources = new Map<string, ImageProps['source']>();
  private readonly runDecode = pLimit(MAX_CONCURRENT_DECODES);

  constructor(videoThumbnails: VideoThumbnails) {
    this.videoThumbnails = videoThumbnails;
  }

  clearThumbnails(): void {
    this.sources.clear();
  }

  /** Resolves with null when the video cannot be decoded, or when `signal` aborts before its turn. */
  async loadThumbnail(uri: string, signal: AbortSignal): Promise<ImageProps['source']> {
    const source =
      this.sources.get(uri) ??
      (await this.runDecode(() =>
        signal.aborted ? null : this.videoThumbnails.createThumbnail(uri, THUMBNAIL_PIXELS).catch(() => null),
      ));
    this.sources.delete(uri);
    if (source) this.sources.set(uri, source);
    const [oldestUri] = this.sources.keys();
    if (oldestUri !== undefined && this.sources.size > MAX_THUMBNAIL_COUNT) this.sources.delete(oldestUri);
    return source;
  }
}

import type { ImageProps } from 'expo-image';

export interface VideoThumbnails {
  /** Returns an early frame of the video, at most `maxSize` pixels on each side. Rejects when it cannot be decoded. */
  createThumbnail(uri: string, maxSize: number): Promise<ImageProps['source']>;
}

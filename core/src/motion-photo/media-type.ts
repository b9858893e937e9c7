import { getMimeType } from '../storage/media-types.ts';

export type MediaType = 'photo' | 'video';

/** Classifies by `mime`, or by the extension of `name` without one. Returns null for any other file. */
export function getMediaType(file: { name: string; mime?: string }): MediaType | null {
  const mimeType = file.mime ?? getMimeType(file.name);
  if (mimeType.startsWith('image/')) return 'photo';
  return mimeType.startsWith('video/') ? 'video' : null;
}

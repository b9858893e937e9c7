import { getMimeType } from '../storage/media-types.ts';

export type MediaType = 'photo' | 'video';

/** Drawings, layered images, scanned books and TypeScript sources, whose extensions map to image or video types. */
const DOCUMENT_NAME = /\.(djvu?|dwg|dxf|psd|ts)$/i;

/** Classifies by `mime`, or by the extension of `name` without one. Returns null for any other file. */
export function getMediaType(file: { name: string; mime?: string }): MediaType | null {
  if (DOCUMENT_NAME.test(file.name)) return null;
  const mimeType = file.mime ?? getMimeType(file.name);
  if (mimeType.startsWith('image/')) return 'photo';
  return mimeType.startsWith('video/') ? 'video' : null;
}

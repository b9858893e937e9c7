import mime from 'mime';

const DEFAULT_MIME = 'application/octet-stream';
const MEDIA_MIME = /^(image|video)\/[\w.+-]+$/;

export function isMediaMime(mimeType: string): boolean {
  return MEDIA_MIME.test(mimeType);
}

/**
 * The extension decides, so that a peer cannot make "photo.jpg" open as an installer. `claimedMime` counts only for
 * a photo or video without a known extension.
 */
export function getMimeType(name: string, claimedMime = DEFAULT_MIME): string {
  const mimeByExtension = name.includes('.') ? mime.getType(name) : null;
  return mimeByExtension ?? (isMediaMime(claimedMime) ? claimedMime : DEFAULT_MIME);
}

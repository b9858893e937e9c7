import type { ByteSource } from '../binary/byte-source.ts';
import { MediaFormatError, hasSignature } from '../binary/bytes.ts';
import { openHeic } from './heic.ts';
import { JPEG_SIGNATURE } from './jpeg-segments.ts';
import { openJpeg } from './jpeg.ts';
import type { Still } from './types.ts';

/** Selects the format by content. Rejects with `MediaFormatError` for anything but JPEG and HEIC. */
export async function openStill(source: ByteSource): Promise<Still> {
  const header = await source.read(0, 8);
  if (hasSignature(header, JPEG_SIGNATURE)) return openJpeg(source);
  if (hasSignature(header, 'ftyp', 4)) return openHeic(source);
  throw new MediaFormatError('source is neither JPEG nor HEIC');
}

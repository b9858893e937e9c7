import type { ByteSource } from './binary/byte-source.ts';
import { catchFormatError } from './binary/bytes.ts';
import { findEmbeddedVideo } from './embedded-video.ts';
import type { EmbeddedVideo } from './embedded-video.ts';
import { readExifIdentifier } from './still/exif.ts';
import { openStill } from './still/open-still.ts';

export interface PhotoInspection {
  embeddedVideo: EmbeddedVideo | null;
  /** Shared with the video of a Live Photo. */
  contentIdentifier: string | null;
}

/** Reads only metadata. Both fields are null for a damaged file and for any format but JPEG and HEIC. */
export async function inspectPhoto(source: ByteSource): Promise<PhotoInspection> {
  const still = await catchFormatError(() => openStill(source));
  if (still === null) return { embeddedVideo: null, contentIdentifier: null };
  return {
    embeddedVideo: await findEmbeddedVideo(still),
    contentIdentifier: await catchFormatError(async () => readExifIdentifier(await still.readBlock('exif'))),
  };
}

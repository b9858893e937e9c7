import { BOX_HEADER_BYTES, encodeBoxHeader } from './binary/boxes.ts';
import { concatSources, sliceSource } from './binary/byte-source.ts';
import type { ByteSource } from './binary/byte-source.ts';
import { MediaFormatError } from './binary/bytes.ts';
import { findEmbeddedVideo } from './embedded-video.ts';
import type { EmbeddedVideo } from './embedded-video.ts';
import { isQuickTimeMovie, readStillImageTimeUs } from './movie/movie-info.ts';
import { createPairedVideo } from './movie/paired-video.ts';
import { VIDEO_RECORD_PREFIX_BYTES, createSamsungTrailer, encodeVideoPointer } from './samsung-trailer.ts';
import { readExifIdentifier, writeExifIdentifier } from './still/exif.ts';
import { replaceMotionXmp } from './still/motion-xmp.ts';
import { openStill } from './still/open-still.ts';
import type { StillFormat } from './still/types.ts';

// Each function returns lazy views of its inputs, which must stay open until the views have been read, and rejects
// with `MediaFormatError` when an input is damaged or unsupported.

export interface StillAndVideo {
  still: ByteSource;
  video: ByteSource;
  /** The time of the still within a video that has no still-image-time track. */
  presentationTimestampUs?: number | null;
}

/** Returns an ordinary still, with its gain map and without motion metadata, and the unchanged video. */
export async function splitMotionPhoto(source: ByteSource): Promise<StillAndVideo> {
  const { video, stillLength, presentationTimestampUs } = await sliceEmbeddedVideo(source);
  let still = await openStill(sliceSource(source, 0, stillLength));
  const xmp = await still.readBlock('xmp');
  if (xmp) still = await still.replaceBlock('xmp', replaceMotionXmp(xmp, null));
  return { still: still.source, video, presentationTimestampUs };
}

export async function sliceEmbeddedVideo(source: ByteSource): Promise<EmbeddedVideo & { video: ByteSource }> {
  const embeddedVideo = await findEmbeddedVideo(await openStill(source));
  if (embeddedVideo === null) throw new MediaFormatError('source has no embedded video');
  return { ...embeddedVideo, video: sliceSource(source, embeddedVideo.offset, embeddedVideo.length) };
}

/** Returns a pair that iOS Photos joins. A still that has a content identifier keeps it; any other gets `newIdentifier`. */
export async function createLivePhoto(
  parts: StillAndVideo,
  newIdentifier: string,
): Promise<StillAndVideo & { format: StillFormat }> {
  let still = await openStill(parts.still);
  const exif = await still.readBlock('exif');
  const existingIdentifier = readExifIdentifier(exif);
  const identifier = existingIdentifier ?? newIdentifier.toUpperCase();
  if (existingIdentifier === null) {
    still = await still.replaceBlock('exif', writeExifIdentifier(exif, identifier, still.maxExifBytes));
  }
  const video = await createPairedVideo(parts.video, identifier, parts.presentationTimestampUs ?? null);
  return { still: still.source, video, format: still.format };
}

/** Returns one file with Motion Photo 1.0 XMP for Google Photos, a SEF trailer for Samsung Gallery and the unchanged video. */
export async function createMotionPhoto(parts: StillAndVideo): Promise<{ file: ByteSource; format: StillFormat }> {
  const { video } = parts;
  const original = await openStill(parts.still);
  const { format } = original;
  const padding = format === 'jpeg' ? VIDEO_RECORD_PREFIX_BYTES : BOX_HEADER_BYTES;
  const createTrailer = (offset: number): ByteSource =>
    format === 'jpeg' ? createSamsungTrailer(video) : createHeicTrailer(video, offset);
  const xmp = replaceMotionXmp(await original.readBlock('xmp'), {
    stillMime: `image/${format}`,
    videoMime: (await isQuickTimeMovie(video)) ? 'video/quicktime' : 'video/mp4',
    padding,
    length: createTrailer(0).size - padding,
    presentationTimestampUs: (await readStillImageTimeUs(video)) ?? parts.presentationTimestampUs ?? null,
  });
  const { source } = await original.replaceBlock('xmp', xmp);
  return { file: concatSources([source, createTrailer(source.size)]), format };
}

function createHeicTrailer(video: ByteSource, trailerOffset: number): ByteSource {
  const sefd = createSamsungTrailer(
    encodeVideoPointer({ offset: trailerOffset + BOX_HEADER_BYTES, length: video.size }),
  );
  const payload = concatSources([video, encodeBoxHeader('sefd', sefd.size), sefd]);
  return concatSources([encodeBoxHeader('mpvd', payload.size), payload]);
}

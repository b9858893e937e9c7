import { findBox, listBoxes } from './binary/boxes.ts';
import { readMetadata, sliceSource } from './binary/byte-source.ts';
import type { ByteRange, ByteSource } from './binary/byte-source.ts';
import { catchFormatError } from './binary/bytes.ts';
import { findSamsungVideo } from './samsung-trailer.ts';
import { parseMotionClaims } from './still/motion-xmp.ts';
import type { MotionClaims } from './still/motion-xmp.ts';
import type { Still, StillFormat } from './still/types.ts';

export type MotionLayout =
  'samsungSefJpeg' | 'containerJpeg' | 'microVideo' | 'huaweiLiveTrailer' | 'mpvdHeic' | 'samsungSefHeic';

/** The range covers the top-level boxes of the video, without any vendor trailer. */
export interface EmbeddedVideo extends ByteRange {
  layout: MotionLayout;
  /** The length of the part of the file that holds the image and its gain map. */
  stillLength: number;
  /** The time of the still within the video, or null when it is unknown. */
  presentationTimestampUs: number | null;
}

/** Where a layout says that the video is. The range may include a vendor trailer. */
type Candidate = ByteRange & { stillLength: number };
type Locator = (source: ByteSource, claims: MotionClaims | null) => Promise<Candidate | null>;

const HUAWEI_FIELD_BYTES = 20;

/** In order of reliability: XMP can outlive the video, and vendors disagree about its lengths. */
const LOCATORS: Record<StillFormat, [MotionLayout, Locator][]> = {
  jpeg: [
    ['samsungSefJpeg', locateInJpegTrailer],
    ['containerJpeg', async (source, claims) => locateBefore(source.size, claims?.containerVideoLength)],
    ['microVideo', async (source, claims) => locateBefore(source.size, claims?.microVideoOffset)],
    ['huaweiLiveTrailer', locateByHuaweiTrailer],
  ],
  heic: [
    ['mpvdHeic', locateInMpvdBox],
    ['samsungSefHeic', locateInSefdBox],
  ],
};

/** Returns null for an ordinary still, including one whose metadata claims a video that is missing. */
export async function findEmbeddedVideo(still: Still): Promise<EmbeddedVideo | null> {
  const claims = await catchFormatError(async () => parseMotionClaims(await still.readBlock('xmp')));
  for (const [layout, locateVideo] of LOCATORS[still.format]) {
    const video = await catchFormatError(async () => {
      const candidate = await locateVideo(still.source, claims);
      return candidate && verifyCandidate(still.source, candidate);
    });
    if (video) return { ...video, layout, presentationTimestampUs: claims?.presentationTimestampUs ?? null };
  }
  return null;
}

/** Shortens the range to one complete movie, which ends before Samsung data or a second movie. */
async function verifyCandidate(source: ByteSource, candidate: Candidate): Promise<Candidate | null> {
  const [firstBox, ...laterBoxes] = await listBoxes(sliceSource(source, candidate.offset, candidate.length));
  const endIndex = laterBoxes.findIndex(({ type }) => type === 'sefd' || type === 'ftyp');
  const boxes = endIndex < 0 ? laterBoxes : laterBoxes.slice(0, endIndex);
  const isMovie = firstBox?.type === 'ftyp' && findBox(boxes, 'moov') && findBox(boxes, 'mdat');
  return isMovie ? { ...candidate, length: Math.max(...boxes.map(({ end }) => end)) } : null;
}

function locateBefore(end: number, length: number | null | undefined): Candidate | null {
  return length ? { offset: end - length, length, stillLength: end - length } : null;
}

async function locateInJpegTrailer(source: ByteSource): Promise<Candidate | null> {
  const video = await findSamsungVideo(source);
  return (
    video && { offset: video.offset, length: video.length, stillLength: Math.min(video.trailerOffset, video.offset) }
  );
}

async function locateByHuaweiTrailer(source: ByteSource): Promise<Candidate | null> {
  const lastField = await readMetadata(source, source.size - HUAWEI_FIELD_BYTES, HUAWEI_FIELD_BYTES);
  const match = /^LIVE_(\d+)/.exec(String.fromCharCode(...lastField));
  return match && locateBefore(source.size - 2 * HUAWEI_FIELD_BYTES, Number(match[1]));
}

async function locateInMpvdBox(source: ByteSource): Promise<Candidate | null> {
  const box = findBox(await listBoxes(source), 'mpvd');
  return box ? { offset: box.payloadOffset, length: box.end - box.payloadOffset, stillLength: box.offset } : null;
}

async function locateInSefdBox(source: ByteSource): Promise<Candidate | null> {
  const video = await findSamsungVideo(source);
  const box = video && findBox(await listBoxes(source), 'sefd');
  return box ? { offset: video.offset, length: video.length, stillLength: box.offset } : null;
}

import {
  BOX_HEADER_BYTES,
  createBox,
  encodeBox,
  encodeBoxHeader,
  findBox,
  listBoxes,
  parseChildren,
  readBox,
  replaceField,
  requireBox,
  slicePayload,
} from '../binary/boxes.ts';
import type { Box, BoxRange } from '../binary/boxes.ts';
import { concatSources } from '../binary/byte-source.ts';
import type { ByteSource } from '../binary/byte-source.ts';
import { MediaFormatError, encodeUint32s } from '../binary/bytes.ts';
import { parseMovieHeader } from './movie-header.ts';
import { QUICKTIME_BRAND, isQuickTimeMovie } from './movie-info.ts';
import { writeMovieIdentifier } from './movie-metadata.ts';
import { STILL_IMAGE_TIME_SAMPLE, createStillImageTimeTrack, isStillImageTimeTrack } from './still-image-time.ts';
import { convertTrackToQuickTime, disableTrack, getHandlerType, getTrackId, moveChunkOffsets } from './tracks.ts';

const FILE_TYPE = encodeBox(createBox('ftyp', [QUICKTIME_BRAND, encodeUint32s(0), QUICKTIME_BRAND]));
const MEDIA_DATA_OFFSET = FILE_TYPE.length + BOX_HEADER_BYTES;
const REBUILT_BOX_TYPES = ['mvhd', 'trak', 'meta'];

/** Returns the video half of a Live Photo: `ftyp`, one `mdat` with the unchanged samples, and a rebuilt `moov`. */
export async function createPairedVideo(
  source: ByteSource,
  identifier: string,
  timestampUs: number | null,
): Promise<ByteSource> {
  const boxes = await listBoxes(source);
  if (findBox(boxes, 'moof')) throw new MediaFormatError('source is a fragmented movie');
  const children = parseChildren(await readBox(source, requireBox(boxes, 'moov')));
  const mvhd = requireBox(children, 'mvhd');
  const mdats = boxes.filter(({ type }) => type === 'mdat');
  let mediaData = concatSources(mdats.map((mdat) => slicePayload(source, mdat)));

  const movedTracks = children
    .filter(({ type }) => type === 'trak')
    .map((track) => moveChunkOffsets(track, (offset) => getMovedOffset(mdats, offset)));
  const tracks = (await isQuickTimeMovie(source)) ? movedTracks : convertTracks(movedTracks);
  if (!tracks.some(isStillImageTimeTrack)) {
    const videoTrack = tracks.find((track) => getHandlerType(track) === 'vide');
    if (videoTrack === undefined) throw new MediaFormatError('source has no video track');
    const track = createStillImageTimeTrack({
      movie: parseMovieHeader(mvhd),
      trackId: getNextTrackId(tracks),
      videoTrackId: getTrackId(videoTrack),
      sampleOffset: MEDIA_DATA_OFFSET + mediaData.size,
      timestampUs,
    });
    tracks.push(track);
    mediaData = concatSources([mediaData, STILL_IMAGE_TIME_SAMPLE]);
  }

  const moov = createBox('moov', [
    replaceField(mvhd, mvhd.payload.length - 4, encodeUint32s(getNextTrackId(tracks))),
    ...tracks,
    ...children.filter(({ type }) => !REBUILT_BOX_TYPES.includes(type)),
    writeMovieIdentifier(findBox(children, 'meta'), identifier),
  ]);
  return concatSources([FILE_TYPE, encodeBoxHeader('mdat', mediaData.size), mediaData, encodeBox(moov)]);
}

/** Leaves only the first track of each type enabled: a player would draw Pixel's second video track over the first. */
function convertTracks(tracks: readonly Box[]): Box[] {
  const seenHandlerTypes = new Set<string>();
  return tracks.map(convertTrackToQuickTime).map((track) => {
    const handlerType = getHandlerType(track);
    if (seenHandlerTypes.has(handlerType)) return disableTrack(track);
    seenHandlerTypes.add(handlerType);
    return track;
  });
}

function getNextTrackId(tracks: readonly Box[]): number {
  return tracks.reduce((highestId, track) => Math.max(highestId, getTrackId(track)), 0) + 1;
}

function getMovedOffset(mdats: readonly BoxRange[], offset: number): number {
  let movedPayloadOffset = MEDIA_DATA_OFFSET;
  for (const { payloadOffset, end } of mdats) {
    if (offset >= payloadOffset && offset <= end) return movedPayloadOffset + offset - payloadOffset;
    movedPayloadOffset += end - payloadOffset;
  }
  throw new MediaFormatError(`chunk offset ${offset} is outside the media data`);
}

import { createBox, findDescendant } from '../binary/boxes.ts';
import type { Box } from '../binary/boxes.ts';
import { ByteCursor, concatBytes, encodeUint32s } from '../binary/bytes.ts';
import type { MovieHeader } from './movie-header.ts';
import { SAMPLE_TABLE_PATH, TABLE_PREFIX_BYTES, createHandler } from './tracks.ts';

const KEY = 'com.apple.quicktime.still-image-time';
const LOCAL_KEY_ID = '\0\0\0\x01';
const SIGNED_BYTE_DATA_TYPE = 65;
const TRACK_TIMESCALE = 600;
const MICROSECONDS_PER_SECOND = 1_000_000;
const EMPTY_EDIT_MEDIA_TIME = 0xffffffff;
const FIXED_POINT_ONE = 0x10000;
const IDENTITY_MATRIX = encodeUint32s(FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000);
const ENABLED_TRACK_FLAGS = 15;
const UNDETERMINED_LANGUAGE = 0x55c40000;
const SELF_REFERENCE_FLAG = 1;

/** The track's only sample. Its value carries no meaning: the time is the duration of the leading empty edit. */
export const STILL_IMAGE_TIME_SAMPLE = concatBytes([encodeUint32s(9), LOCAL_KEY_ID, '\xff']);

export interface StillImageTimeOptions {
  movie: MovieHeader;
  trackId: number;
  videoTrackId: number;
  sampleOffset: number;
  /** Null selects the middle of the movie. */
  timestampUs: number | null;
}

export function isStillImageTimeTrack(track: Box): boolean {
  const stsd = findDescendant(track, [...SAMPLE_TABLE_PATH, 'stsd']);
  return stsd !== undefined && new TextDecoder().decode(stsd.payload).includes(KEY);
}

export function getStillImageTimeUs(track: Box, movie: MovieHeader): number {
  const elst = findDescendant(track, ['edts', 'elst']);
  if (elst === undefined) return 0;
  const cursor = new ByteCursor(elst.payload, TABLE_PREFIX_BYTES);
  const editDuration = cursor.readUint(elst.payload[0] === 1 ? 8 : 4);
  const isEmptyEdit = cursor.readUint(4) === EMPTY_EDIT_MEDIA_TIME;
  return isEmptyEdit ? Math.round((editDuration / movie.timescale) * MICROSECONDS_PER_SECOND) : 0;
}

/** Builds the timed metadata track as iPhones write it. */
export function createStillImageTimeTrack(options: StillImageTimeOptions): Box {
  const { movie, trackId, videoTrackId, sampleOffset, timestampUs } = options;
  const sampleDuration = Math.ceil(movie.timescale / TRACK_TIMESCALE);
  const requestedTime =
    timestampUs === null ? movie.duration / 2 : (timestampUs / MICROSECONDS_PER_SECOND) * movie.timescale;
  const time = Math.max(Math.min(Math.round(requestedTime), movie.duration - sampleDuration), 0);
  // An edit is a duration, a media time and a rate.
  const sampleEdit = encodeUint32s(sampleDuration, 0, FIXED_POINT_ONE);
  const edits = time === 0 ? [sampleEdit] : [encodeUint32s(time, EMPTY_EDIT_MEDIA_TIME, FIXED_POINT_ONE), sampleEdit];
  const headerFields = encodeUint32s(ENABLED_TRACK_FLAGS, 0, 0, trackId, 0, time + sampleDuration, 0, 0, 0, 0);
  return createBox('trak', [
    createBox('tkhd', [headerFields, IDENTITY_MATRIX, encodeUint32s(0, 0)]),
    createBox('edts', [createTable('elst', edits)]),
    createBox('tref', [createBox('cdsc', [encodeUint32s(videoTrackId)])]),
    createBox('mdia', [
      createBox('mdhd', [encodeUint32s(0, 0, 0, TRACK_TIMESCALE, 1, UNDETERMINED_LANGUAGE)]),
      createHandler('mhlr', 'meta', 'Core Media Metadata'),
      createBox('minf', [
        // The default graphics mode and colour.
        createBox('gmhd', [createBox('gmin', [encodeUint32s(0, 0x00408000, 0x80008000, 0)])]),
        createHandler('dhlr', 'alis', 'Core Media Data Handler'),
        createBox('dinf', [createTable('dref', [createBox('alis', [encodeUint32s(SELF_REFERENCE_FLAG)])])]),
        createSampleTable(sampleOffset),
      ]),
    ]),
  ]);
}

/** Describes one chunk with one sample that lasts one tick. */
function createSampleTable(sampleOffset: number): Box {
  const key = createBox(LOCAL_KEY_ID, [
    createBox('keyd', ['mdta', KEY]),
    createBox('dtyp', [encodeUint32s(0, SIGNED_BYTE_DATA_TYPE)]),
  ]);
  return createBox('stbl', [
    createTable('stsd', [createBox('mebx', [encodeUint32s(0, 1), createBox('keys', [key])])]),
    createTable('stts', [encodeUint32s(1, 1)]),
    createTable('stsc', [encodeUint32s(1, 1, 1)]),
    createBox('stsz', [encodeUint32s(0, STILL_IMAGE_TIME_SAMPLE.length, 1)]),
    createTable('stco', [encodeUint32s(sampleOffset)]),
  ]);
}

function createTable(type: string, entries: readonly (Box | Uint8Array)[]): Box {
  return createBox(type, [encodeUint32s(0, entries.length), ...entries]);
}

import type { Box } from '../binary/boxes.ts';
import { ByteCursor, MediaFormatError } from '../binary/bytes.ts';

export interface MovieHeader {
  /** Ticks per second. */
  timescale: number;
  /** In ticks. 0 when the header does not state it, as in a fragmented movie. */
  duration: number;
}

/** Returns a cursor after the creation and modification times of `mvhd` or `tkhd`, which are 64-bit in version 1. */
export function skipHeaderTimes({ payload }: Box): ByteCursor {
  return new ByteCursor(payload, payload[0] === 1 ? 20 : 12);
}

export function parseMovieHeader(mvhd: Box): MovieHeader {
  const cursor = skipHeaderTimes(mvhd);
  const timescale = cursor.readUint(4);
  if (timescale === 0) throw new MediaFormatError('mvhd has timescale 0');
  const durationBytes = mvhd.payload[0] === 1 ? 8 : 4;
  const duration = cursor.readUint(durationBytes);
  const isUnknown = duration >= 256 ** durationBytes - 1;
  return { timescale, duration: isUnknown ? 0 : duration };
}

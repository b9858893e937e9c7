import { findBox, listBoxes, parseChildren, readBox, requireBox, slicePayload } from '../binary/boxes.ts';
import type { ByteSource } from '../binary/byte-source.ts';
import { catchFormatError, hasSignature } from '../binary/bytes.ts';
import { parseMovieHeader } from './movie-header.ts';
import { readMovieIdentifier } from './movie-metadata.ts';
import { getStillImageTimeUs, isStillImageTimeTrack } from './still-image-time.ts';

export const QUICKTIME_BRAND = 'qt  ';

export interface VideoInspection {
  durationMs: number | null;
  /** Shared with the still of a Live Photo. */
  contentIdentifier: string | null;
}

/** Reads no sample table, so the cost does not grow with the video. Both fields are null unless it is MP4 or QuickTime. */
export async function inspectVideo(source: ByteSource): Promise<VideoInspection> {
  const inspection = await catchFormatError(async () => {
    const moov = slicePayload(source, requireBox(await listBoxes(source), 'moov'));
    const children = await listBoxes(moov);
    const { duration, timescale } = parseMovieHeader(await readBox(moov, requireBox(children, 'mvhd')));
    const meta = findBox(children, 'meta');
    return {
      durationMs: duration === 0 ? null : Math.min(Math.round((duration / timescale) * 1000), Number.MAX_SAFE_INTEGER),
      contentIdentifier: await catchFormatError(async () => readMovieIdentifier(meta && (await readBox(moov, meta)))),
    };
  });
  return inspection ?? { durationMs: null, contentIdentifier: null };
}

export async function isQuickTimeMovie(source: ByteSource): Promise<boolean> {
  return hasSignature(await source.read(0, 12), `ftyp${QUICKTIME_BRAND}`, 4);
}

/** Resolves with null when the movie has no still-image-time track. */
export async function readStillImageTimeUs(source: ByteSource): Promise<number | null> {
  const children = parseChildren(await readBox(source, requireBox(await listBoxes(source), 'moov')));
  const track = children.find((box) => box.type === 'trak' && isStillImageTimeTrack(box));
  return track ? getStillImageTimeUs(track, parseMovieHeader(requireBox(children, 'mvhd'))) : null;
}

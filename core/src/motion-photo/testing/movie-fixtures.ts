import { createBox, encodeBox } from '../binary/boxes.ts';
import type { Box } from '../binary/boxes.ts';
import { concatBytes, encodeUint32s } from '../binary/bytes.ts';

export const VIDEO_SAMPLES = 'video samples';
export const VIDEO_DURATION_MS = 3000;

interface Mp4Options {
  samples?: string;
  isMoovFirst?: boolean;
  hasLargeOffsets?: boolean;
  videoTrackCount?: number;
  extraMoovBoxes?: Box[];
}

/** Returns an MP4 with the boxes that the converters read. Each track has one chunk, which holds `samples`. */
export function createMp4(options: Mp4Options = {}): Uint8Array {
  const { samples = VIDEO_SAMPLES, isMoovFirst, hasLargeOffsets, videoTrackCount = 1, extraMoovBoxes = [] } = options;
  const ftyp = encodeBox(createBox('ftyp', ['mp42', encodeUint32s(0), 'isommp42']));
  const mdat = encodeBox(createBox('mdat', [samples]));

  function createMoov(chunkOffset: number): Uint8Array {
    const chunkTable = hasLargeOffsets
      ? createBox('co64', [encodeUint32s(0, 1, 0, chunkOffset)])
      : createBox('stco', [encodeUint32s(0, 1, chunkOffset)]);
    const tracks = Array.from({ length: videoTrackCount }, (_, index) =>
      createBox('trak', [
        createBox('tkhd', [encodeUint32s(7, 0, 0, index + 1), new Uint8Array(68)]),
        createBox('mdia', [
          createBox('hdlr', [encodeUint32s(0, 0), 'vide', new Uint8Array(13)]),
          createBox('minf', [createBox('stbl', [chunkTable])]),
        ]),
      ]),
    );
    const mvhd = createBox('mvhd', [encodeUint32s(0, 0, 0, 1000, VIDEO_DURATION_MS), new Uint8Array(80)]);
    return encodeBox(createBox('moov', [mvhd, ...tracks, ...extraMoovBoxes]));
  }

  const chunkOffset = ftyp.length + (isMoovFirst ? createMoov(0).length : 0) + mdat.length - samples.length;
  const moov = createMoov(chunkOffset);
  return concatBytes(isMoovFirst ? [ftyp, moov, mdat] : [ftyp, mdat, moov]);
}

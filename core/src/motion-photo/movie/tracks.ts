import { createBox, findBox, parseChildren, replaceField, requireBox, updateDescendants } from '../binary/boxes.ts';
import type { Box } from '../binary/boxes.ts';
import { ByteCursor, encodeUint, encodeUint32s, readUint } from '../binary/bytes.ts';
import { skipHeaderTimes } from './movie-header.ts';

export const SAMPLE_TABLE_PATH = ['mdia', 'minf', 'stbl'];
/** The version, flags and entry count that start a table box. */
export const TABLE_PREFIX_BYTES = 8;
const TRACK_ENABLED_FLAG = 1;
const SOUND_DESCRIPTION = { versionOffset: 8, compressionIdOffset: 20, length: 28 };
const VARIABLE_COMPRESSION_ID = 0xfffe;
const AAC_SAMPLES_PER_PACKET = 1024;

export function getTrackId(track: Box): number {
  return skipHeaderTimes(requireBox(parseChildren(track), 'tkhd')).readUint(4);
}

/** Returns `vide`, `soun`, `meta` or another handler type. */
export function getHandlerType(track: Box): string {
  const mdia = requireBox(parseChildren(track), 'mdia');
  return new ByteCursor(requireBox(parseChildren(mdia), 'hdlr').payload, 8).readFourCc();
}

/** QuickTime handlers have a component type and a length-prefixed name, unlike those of MP4. */
export function createHandler(componentType: 'mhlr' | 'dhlr', handlerType: string, name: string): Box {
  return createBox('hdlr', [
    encodeUint32s(0),
    componentType,
    handlerType,
    encodeUint32s(0, 0, 0),
    encodeUint(name.length, 1),
    name,
  ]);
}

export function disableTrack(track: Box): Box {
  return updateDescendants(track, ['tkhd'], (tkhd) =>
    replaceField(tkhd, 3, encodeUint(readUint(tkhd.payload, 3, 1) & ~TRACK_ENABLED_FLAG, 1)),
  );
}

export function moveChunkOffsets(track: Box, moveOffset: (offset: number) => number): Box {
  function updateTable({ type, payload }: Box): Box {
    const offsetBytes = type === 'co64' ? 8 : 4;
    const cursor = new ByteCursor(payload, TABLE_PREFIX_BYTES);
    const entryCount = readUint(payload, 4, 4);
    const entries: Uint8Array[] = [];
    while (entries.length < entryCount) entries.push(encodeUint(moveOffset(cursor.readUint(offsetBytes)), offsetBytes));
    return createBox(type, [payload.subarray(0, TABLE_PREFIX_BYTES), ...entries]);
  }
  const updatedTrack = updateDescendants(track, [...SAMPLE_TABLE_PATH, 'stco'], updateTable);
  return updateDescendants(updatedTrack, [...SAMPLE_TABLE_PATH, 'co64'], updateTable);
}

/** Rewrites the two structures of an MP4 track that QuickTime defines differently. */
export function convertTrackToQuickTime(track: Box): Box {
  const handler = createHandler('mhlr', getHandlerType(track), 'Media Handler');
  const updatedTrack = updateDescendants(track, ['mdia', 'hdlr'], () => handler);
  if (getHandlerType(track) !== 'soun') return updatedTrack;
  return updateDescendants(updatedTrack, [...SAMPLE_TABLE_PATH, 'stsd'], (stsd) => {
    const descriptions = parseChildren(stsd, TABLE_PREFIX_BYTES).map(convertSoundDescription);
    return createBox('stsd', [stsd.payload.subarray(0, TABLE_PREFIX_BYTES), ...descriptions]);
  });
}

/** QuickTime describes AAC with a version 1 sound description whose `esds` is inside a `wave` box. */
function convertSoundDescription(description: Box): Box {
  const { versionOffset, compressionIdOffset, length } = SOUND_DESCRIPTION;
  if (description.type !== 'mp4a' || readUint(description.payload, versionOffset, 2) !== 0) return description;
  const esds = findBox(parseChildren(description, length), 'esds');
  if (esds === undefined) return description;
  const wave = [createBox('frma', ['mp4a']), createBox('mp4a', [encodeUint32s(0)]), esds, createBox('\0\0\0\0', [])];
  // Samples per packet, then bytes per packet, frame and sample.
  const packetFields = encodeUint32s(AAC_SAMPLES_PER_PACKET, 0, 0, 2);
  const extended = createBox('mp4a', [description.payload.subarray(0, length), packetFields, createBox('wave', wave)]);
  const versioned = replaceField(extended, versionOffset, encodeUint(1, 2));
  return replaceField(versioned, compressionIdOffset, encodeUint(VARIABLE_COMPRESSION_ID, 2));
}

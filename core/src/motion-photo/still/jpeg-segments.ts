import type { ByteRange, ByteSource } from '../binary/byte-source.ts';
import { MediaFormatError, assertRange, hasSignature, readUint } from '../binary/bytes.ts';

export const JPEG_SIGNATURE = '\xff\xd8';
/** The marker and the length field. */
export const SEGMENT_HEADER_BYTES = 4;

export const SEGMENT_TYPES = {
  jfif: { marker: 0xffe0, signature: 'JFIF\0' },
  exif: { marker: 0xffe1, signature: 'Exif\0\0' },
  xmp: { marker: 0xffe1, signature: 'http://ns.adobe.com/xap/1.0/\0' },
  mpf: { marker: 0xffe2, signature: 'MPF\0' },
} as const;

type SegmentType = keyof typeof SEGMENT_TYPES;

export interface Segment {
  offset: number;
  end: number;
  /** The bytes after the signature. */
  content: ByteRange;
}

const FILL_BYTES = 0xffff;
const START_OF_SCAN = 0xffda;
const MAX_SEGMENT_COUNT = 1024;
const PREFIX_BYTES = SEGMENT_HEADER_BYTES + SEGMENT_TYPES.xmp.signature.length;

/** Returns the first segment of each known type. Reads only the segment headers before the image data. */
export async function findSegments(source: ByteSource): Promise<Partial<Record<SegmentType, Segment>>> {
  const segments: Record<string, Segment> = {};
  let offset = JPEG_SIGNATURE.length;
  for (let segmentCount = 0; segmentCount < MAX_SEGMENT_COUNT; segmentCount++) {
    assertRange(offset, SEGMENT_HEADER_BYTES, source.size);
    const prefix = await source.read(offset, PREFIX_BYTES);
    const marker = readUint(prefix, 0, 2);
    if (marker === START_OF_SCAN) return segments;
    if (prefix[0] !== 0xff) throw new MediaFormatError(`JPEG has no marker at offset ${offset}`);
    const end = marker === FILL_BYTES ? offset + 1 : offset + 2 + readUint(prefix, 2, 2);
    for (const [name, type] of Object.entries(SEGMENT_TYPES)) {
      if (marker !== type.marker || !hasSignature(prefix, type.signature, SEGMENT_HEADER_BYTES)) continue;
      const contentOffset = offset + SEGMENT_HEADER_BYTES + type.signature.length;
      segments[name] ??= { offset, end, content: { offset: contentOffset, length: end - contentOffset } };
    }
    offset = end;
  }
  throw new MediaFormatError(`JPEG has more than ${MAX_SEGMENT_COUNT} segments`);
}

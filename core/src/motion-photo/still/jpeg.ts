import { concatSources, readMetadata, sliceSource } from '../binary/byte-source.ts';
import type { ByteSource } from '../binary/byte-source.ts';
import { catchFormatError, concatBytes, encodeUint } from '../binary/bytes.ts';
import { JPEG_SIGNATURE, SEGMENT_TYPES, findSegments } from './jpeg-segments.ts';
import { updateMpfIndex } from './mpf.ts';
import type { Still } from './types.ts';

const LENGTH_FIELD_BYTES = 2;
const MAX_EXIF_BYTES = 0xffff - LENGTH_FIELD_BYTES - SEGMENT_TYPES.exif.signature.length;

export async function openJpeg(source: ByteSource): Promise<Still> {
  const segments = await findSegments(source);
  return {
    format: 'jpeg',
    source,
    maxExifBytes: MAX_EXIF_BYTES,

    async readBlock(type) {
      const content = segments[type]?.content;
      return content ? readMetadata(source, content.offset, content.length) : null;
    },

    async replaceBlock(type, block) {
      const { marker, signature } = SEGMENT_TYPES[type];
      const length = encodeUint(LENGTH_FIELD_BYTES + signature.length + block.length, LENGTH_FIELD_BYTES);
      const segment = concatBytes([encodeUint(marker, 2), length, signature, block]);
      const insertionOffset = (segments.exif ?? segments.jfif)?.end ?? JPEG_SIGNATURE.length;
      const { offset, end } = segments[type] ?? { offset: insertionOffset, end: insertionOffset };

      let indexedSource = source;
      if (segments.mpf) {
        const { content } = segments.mpf;
        const growth = segment.length - (end - offset);
        const index = await catchFormatError(() => updateMpfIndex(source, content, offset, growth));
        if (index) indexedSource = replaceRange(source, content.offset, segments.mpf.end, index);
      }
      return openJpeg(replaceRange(indexedSource, offset, end, segment));
    },
  };
}

function replaceRange(source: ByteSource, offset: number, end: number, bytes: Uint8Array): ByteSource {
  return concatSources([sliceSource(source, 0, offset), bytes, sliceSource(source, end, source.size - end)]);
}

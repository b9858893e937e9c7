import {
  BOX_HEADER_BYTES,
  VERSION_AND_FLAGS_BYTES,
  createBox,
  encodeBoxHeader,
  listBoxes,
  parseChildren,
  readBox,
  requireBox,
  slicePayload,
} from '../binary/boxes.ts';
import type { Box, BoxRange } from '../binary/boxes.ts';
import {
  MAX_METADATA_BYTES,
  concatSources,
  createMemorySource,
  readMetadata,
  sliceSource,
} from '../binary/byte-source.ts';
import type { ByteRange, ByteSource } from '../binary/byte-source.ts';
import { MediaFormatError, concatBytes, encodeUint32s, hasSignature, readUint } from '../binary/bytes.ts';
import { addMetadataItem, findMetadataItemId } from './heic-items.ts';
import { CONSTRUCTION_METHODS, parseItemLocations, replaceItemLocations } from './heic-locations.ts';
import type { ItemLocation } from './heic-locations.ts';
import type { MetadataType, Still } from './types.ts';

interface HeicFile {
  source: ByteSource;
  boxes: BoxRange[];
  metaChildren: Box[];
  locations: ItemLocation[];
}

const EXIF_SIGNATURE = 'Exif\0\0';
/** An Exif item starts with the number of bytes between that field and the TIFF header. */
const EXIF_PREFIX = concatBytes([encodeUint32s(EXIF_SIGNATURE.length), EXIF_SIGNATURE]);

export async function openHeic(source: ByteSource): Promise<Still> {
  const boxes = await listBoxes(source);
  const metaChildren = parseChildren(await readBox(source, requireBox(boxes, 'meta')), VERSION_AND_FLAGS_BYTES);
  const file = { source, boxes, metaChildren, locations: parseItemLocations(requireBox(metaChildren, 'iloc')) };
  return {
    format: 'heic',
    source,
    maxExifBytes: MAX_METADATA_BYTES - EXIF_PREFIX.length,
    async readBlock(type) {
      const item = await readItem(file, type);
      return item && type === 'exif' ? removeExifPrefix(item) : item;
    },
    async replaceBlock(type, block) {
      return openHeic(replaceItem(file, type, type === 'exif' ? concatBytes([EXIF_PREFIX, block]) : block));
    },
  };
}

/** Some writers include the signature without counting it. */
function removeExifPrefix(item: Uint8Array): Uint8Array {
  const block = item.subarray(4 + readUint(item, 0, 4));
  return hasSignature(block, EXIF_SIGNATURE) ? block.subarray(EXIF_SIGNATURE.length) : block;
}

async function readItem({ source, metaChildren, locations }: HeicFile, type: MetadataType): Promise<Uint8Array | null> {
  const itemId = findMetadataItemId(metaChildren, type);
  const location = locations.find((candidate) => candidate.itemId === itemId);
  if (location === undefined) return null;
  const isInFile = location.constructionMethod === CONSTRUCTION_METHODS.fileOffset;
  const container = isInFile ? source : createMemorySource(requireBox(metaChildren, 'idat').payload);
  const item = concatSources(location.extents.map(({ offset, length }) => sliceSource(container, offset, length)));
  return readMetadata(item, 0, item.size);
}

/** Inserts `content` at the start of the first `mdat`, points the item at it and moves every other file offset. */
function replaceItem(file: HeicFile, type: MetadataType, content: Uint8Array): ByteSource {
  const { source, boxes, metaChildren } = file;
  const existingId = findMetadataItemId(metaChildren, type);
  const { itemId, children } =
    existingId === undefined ? addMetadataItem(metaChildren, type) : { itemId: existingId, children: metaChildren };
  const meta = requireBox(boxes, 'meta');
  const mdat = requireBox(boxes, 'mdat');

  function createMetaPayload(contentOffset: number, moveExtent: (extent: ByteRange) => ByteRange): ByteSource {
    const { fileOffset } = CONSTRUCTION_METHODS;
    const locations = file.locations
      .filter((item) => item.itemId !== itemId)
      .map((item) =>
        item.constructionMethod === fileOffset ? { ...item, extents: item.extents.map(moveExtent) } : item,
      )
      .concat({ itemId, constructionMethod: fileOffset, extents: [{ offset: contentOffset, length: content.length }] });
    const iloc = requireBox(children, 'iloc');
    const updatedChildren = children.map((box) => (box === iloc ? replaceItemLocations(box, locations) : box));
    return createMemorySource(createBox('meta', [encodeUint32s(0), ...updatedChildren]).payload);
  }

  const payloads = new Map(boxes.map((box) => [box, slicePayload(source, box)]));
  payloads.set(mdat, concatSources([content, slicePayload(source, mdat)]));
  // The first pass gives `meta` its final length, from which the offsets follow.
  payloads.set(
    meta,
    createMetaPayload(0, (extent) => extent),
  );
  const moveExtent = createExtentMover(payloads);
  const contentOffset = moveExtent({ offset: mdat.payloadOffset, length: 0 }).offset - content.length;
  payloads.set(meta, createMetaPayload(contentOffset, moveExtent));
  return concatSources([...payloads].flatMap(([box, payload]) => [encodeBoxHeader(box.type, payload.size), payload]));
}

/** Maps original extents to the file made of `payloads`. An extent keeps its distance from the end of its box. */
function createExtentMover(payloads: ReadonlyMap<BoxRange, ByteSource>): (extent: ByteRange) => ByteRange {
  let end = 0;
  const moves = [...payloads].map(([box, payload]) => {
    end += BOX_HEADER_BYTES + payload.size;
    return { box, distance: end - box.end };
  });
  return ({ offset, length }) => {
    const move = moves.find(
      ({ box }) => box.type !== 'meta' && offset >= box.payloadOffset && offset + length <= box.end,
    );
    if (move === undefined) throw new MediaFormatError(`extent at offset ${offset} is outside the media data`);
    return { offset: offset + move.distance, length };
  };
}

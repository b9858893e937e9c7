import { readMetadata, sliceSource } from './byte-source.ts';
import type { ByteSource } from './byte-source.ts';
import { ByteCursor, MediaFormatError, concatBytes, encodeUint } from './bytes.ts';

/** An ISO base media box (a QuickTime atom) in memory. */
export interface Box {
  type: string;
  payload: Uint8Array;
}

/** The position of a box in a source. */
export interface BoxRange {
  type: string;
  offset: number;
  payloadOffset: number;
  end: number;
}

export const BOX_HEADER_BYTES = 8;
/** The version and flags that start the payload of a full box. */
export const VERSION_AND_FLAGS_BYTES = 4;
const LARGE_HEADER_BYTES = 16;
const MAX_LISTED_BOXES = 256;
const BOX_TYPE = /^[ -~©]{4}$/;

function parseBoxHeader(header: Uint8Array, offset: number, limit: number): BoxRange | null {
  if (header.length < BOX_HEADER_BYTES) return null;
  const cursor = new ByteCursor(header);
  let size = cursor.readUint(4);
  const type = cursor.readFourCc();
  // Size 0 extends to the end of the file, and size 1 is followed by a 64-bit size.
  if (size === 0) size = limit - offset;
  if (size === 1 && header.length === LARGE_HEADER_BYTES) size = cursor.readUint(8);
  if (!BOX_TYPE.test(type) || size < cursor.offset || offset + size > limit) return null;
  return { type, offset, payloadOffset: offset + cursor.offset, end: offset + size };
}

/** Reads only headers. Stops at the first bytes that are not a complete box, such as a vendor trailer. */
export async function listBoxes(source: ByteSource): Promise<BoxRange[]> {
  const boxes: BoxRange[] = [];
  let offset = 0;
  while (offset < source.size && boxes.length < MAX_LISTED_BOXES) {
    const box = parseBoxHeader(await source.read(offset, LARGE_HEADER_BYTES), offset, source.size);
    if (box === null) break;
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

export function slicePayload(source: ByteSource, box: BoxRange): ByteSource {
  return sliceSource(source, box.payloadOffset, box.end - box.payloadOffset);
}

export async function readBox(source: ByteSource, box: BoxRange): Promise<Box> {
  return { type: box.type, payload: await readMetadata(source, box.payloadOffset, box.end - box.payloadOffset) };
}

/** Parses the boxes in `parent.payload` from `offset`. QuickTime allows a short terminator after the last one. */
export function parseChildren(parent: Box, offset = 0): Box[] {
  const { payload } = parent;
  const children: Box[] = [];
  while (offset + BOX_HEADER_BYTES <= payload.length) {
    const box = parseBoxHeader(payload.subarray(offset, offset + LARGE_HEADER_BYTES), offset, payload.length);
    if (box === null) throw new MediaFormatError(`box ${parent.type} has an invalid child at offset ${offset}`);
    children.push({ type: box.type, payload: payload.subarray(box.payloadOffset, box.end) });
    offset = box.end;
  }
  return children;
}

export function findBox<Found extends { type: string }>(boxes: readonly Found[], type: string): Found | undefined {
  return boxes.find((box) => box.type === type);
}

export function requireBox<Found extends { type: string }>(boxes: readonly Found[], type: string): Found {
  const box = findBox(boxes, type);
  if (box === undefined) throw new MediaFormatError(`box ${type} is missing`);
  return box;
}

export function findDescendant(parent: Box, path: readonly string[]): Box | undefined {
  return path.reduce<Box | undefined>((box, type) => box && findBox(parseChildren(box), type), parent);
}

/** Returns a copy of `parent` in which `update` has replaced each box at `path`. */
export function updateDescendants(parent: Box, path: readonly string[], update: (box: Box) => Box): Box {
  if (path.length === 0) return update(parent);
  const children = parseChildren(parent).map((child) =>
    child.type === path[0] ? updateDescendants(child, path.slice(1), update) : child,
  );
  return createBox(parent.type, children);
}

export function createBox(type: string, parts: readonly (Box | Uint8Array | string)[]): Box {
  const slices = parts.map((part) => (typeof part === 'object' && 'payload' in part ? encodeBox(part) : part));
  return { type, payload: concatBytes(slices) };
}

/** Returns a copy of `box` with `field` written over the payload at `offset`. */
export function replaceField({ type, payload }: Box, offset: number, field: Uint8Array): Box {
  return createBox(type, [payload.subarray(0, offset), field, payload.subarray(offset + field.length)]);
}

export function encodeBoxHeader(type: string, payloadLength: number): Uint8Array {
  return concatBytes([encodeUint(BOX_HEADER_BYTES + payloadLength, 4), type]);
}

export function encodeBox({ type, payload }: Box): Uint8Array {
  return concatBytes([encodeBoxHeader(type, payload.length), payload]);
}

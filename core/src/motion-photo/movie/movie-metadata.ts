import { VERSION_AND_FLAGS_BYTES, createBox, encodeBox, findBox, parseChildren, requireBox } from '../binary/boxes.ts';
import type { Box } from '../binary/boxes.ts';
import { ByteCursor, encodeUint32s, hasSignature } from '../binary/bytes.ts';

const IDENTIFIER_KEY = 'com.apple.quicktime.content.identifier';
const UTF8_DATA_TYPE = 1;
/** The data type and the locale in `data`; the version, flags and entry count in `keys`; an `ilst` item's size and index. */
const PREFIX_BYTES = 8;

interface MetadataItem {
  key: Box;
  /** The `data` boxes. */
  content: Uint8Array;
}

function parseItems(meta: Box | undefined): MetadataItem[] {
  if (meta === undefined) return [];
  // The ISO form has a version and flags, and the QuickTime form has none.
  const children = parseChildren(meta, hasSignature(meta.payload, 'hdlr', 4) ? 0 : VERSION_AND_FLAGS_BYTES);
  const keyTable = findBox(children, 'keys');
  const ilst = findBox(children, 'ilst');
  if (keyTable === undefined || ilst === undefined) return [];

  const keys = parseChildren(keyTable, PREFIX_BYTES);
  const items = new Map<Box, MetadataItem>();
  const cursor = new ByteCursor(ilst.payload);
  while (cursor.offset + PREFIX_BYTES <= ilst.payload.length) {
    const size = cursor.readUint(4);
    const key = keys[cursor.readUint(4) - 1];
    const content = cursor.readBytes(size - PREFIX_BYTES);
    if (key) items.set(key, { key, content });
  }
  return [...items.values()];
}

function isIdentifierItem({ key }: MetadataItem): boolean {
  return key.payload.length === IDENTIFIER_KEY.length && hasSignature(key.payload, IDENTIFIER_KEY);
}

export function readMovieIdentifier(meta: Box | undefined): string | null {
  const item = parseItems(meta).find(isIdentifierItem);
  if (item === undefined) return null;
  const data = requireBox(parseChildren({ type: 'ilst', payload: item.content }), 'data');
  return new TextDecoder().decode(data.payload.subarray(PREFIX_BYTES));
}

/** Returns a QuickTime `meta` box with `identifier` and the other items of `meta`, such as the location. */
export function writeMovieIdentifier(meta: Box | undefined, identifier: string): Box {
  const data = createBox('data', [encodeUint32s(UTF8_DATA_TYPE, 0), identifier]);
  const identifierItem = { key: createBox('mdta', [IDENTIFIER_KEY]), content: encodeBox(data) };
  const items = [...parseItems(meta).filter((item) => !isIdentifierItem(item)), identifierItem];
  const values = items.flatMap(({ content }, index) => [
    encodeUint32s(PREFIX_BYTES + content.length, index + 1),
    content,
  ]);
  return createBox('meta', [
    createBox('hdlr', [encodeUint32s(0, 0), 'mdta', new Uint8Array(14)]),
    createBox('keys', [encodeUint32s(0, items.length), ...items.map(({ key }) => key)]),
    createBox('ilst', values),
  ]);
}

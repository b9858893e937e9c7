import {
  VERSION_AND_FLAGS_BYTES,
  createBox,
  findBox,
  parseChildren,
  replaceField,
  requireBox,
} from '../binary/boxes.ts';
import type { Box } from '../binary/boxes.ts';
import { ByteCursor, encodeUint, encodeUint32s, hasSignature, readUint } from '../binary/bytes.ts';
import type { MetadataType } from './types.ts';

const XMP_CONTENT_TYPE = 'application/rdf+xml';
/** The item type, an empty name and, for a `mime` item, the content type. */
const ITEM_DESCRIPTIONS = { exif: 'Exif\0', xmp: `mime\0${XMP_CONTENT_TYPE}\0` };
const HIDDEN_ITEM_VERSION_AND_FLAGS = 0x02000001;
const EMPTY_REFERENCES = createBox('iref', [encodeUint32s(0)]);

/** Version 0 of `pitm`, `iinf` and `iref` has 2-byte IDs and counts. */
function getFieldBytes(box: Box): number {
  return box.payload[0] === 0 ? 2 : 4;
}

function listItems(metaChildren: readonly Box[]): { id: number; type: MetadataType | null }[] {
  const iinf = requireBox(metaChildren, 'iinf');
  return parseChildren(iinf, VERSION_AND_FLAGS_BYTES + getFieldBytes(iinf)).map(({ payload }) => {
    const cursor = new ByteCursor(payload, VERSION_AND_FLAGS_BYTES);
    const id = cursor.readUint(payload[0] === 3 ? 4 : 2);
    cursor.readBytes(2); // Protection index.
    const itemType = cursor.readFourCc();
    if (itemType === 'Exif') return { id, type: 'exif' };
    const isXmp = itemType === 'mime' && hasSignature(payload, XMP_CONTENT_TYPE, payload.indexOf(0, cursor.offset) + 1);
    return { id, type: isXmp ? 'xmp' : null };
  });
}

/** Maps the ID of each metadata item to the IDs of the images that it describes. */
function parseDescribedItemIds(iref: Box): Map<number, number[]> {
  const describedItemIds = new Map<number, number[]>();
  for (const reference of parseChildren(iref, VERSION_AND_FLAGS_BYTES)) {
    if (reference.type !== 'cdsc') continue;
    const cursor = new ByteCursor(reference.payload);
    const readItemId = (): number => cursor.readUint(getFieldBytes(iref));
    describedItemIds.set(readItemId(), Array.from({ length: cursor.readUint(2) }, readItemId));
  }
  return describedItemIds;
}

function getPrimaryItemId(metaChildren: readonly Box[]): number {
  const pitm = requireBox(metaChildren, 'pitm');
  return readUint(pitm.payload, VERSION_AND_FLAGS_BYTES, getFieldBytes(pitm));
}

/** Skips the items that describe only another image, such as the XMP of a gain map. */
export function findMetadataItemId(metaChildren: readonly Box[], type: MetadataType): number | undefined {
  const primaryItemId = getPrimaryItemId(metaChildren);
  const describedItemIds = parseDescribedItemIds(findBox(metaChildren, 'iref') ?? EMPTY_REFERENCES);
  return listItems(metaChildren).find(
    (item) => item.type === type && (describedItemIds.get(item.id)?.includes(primaryItemId) ?? true),
  )?.id;
}

/** Declares an item that describes the primary image. The caller adds its location. */
export function addMetadataItem(metaChildren: readonly Box[], type: MetadataType): { itemId: number; children: Box[] } {
  const items = listItems(metaChildren);
  // Entity groups share the ID space of items.
  const groups = parseChildren(findBox(metaChildren, 'grpl') ?? createBox('grpl', []));
  const usedIds = [
    ...items.map(({ id }) => id),
    ...groups.map(({ payload }) => readUint(payload, VERSION_AND_FLAGS_BYTES, 4)),
  ];
  const itemId = usedIds.reduce((highestId, id) => Math.max(highestId, id), 0) + 1;

  const boxes = findBox(metaChildren, 'iref') ? metaChildren : [...metaChildren, EMPTY_REFERENCES];
  const children = boxes.map((box) => {
    const encodeField = (value: number): Uint8Array => encodeUint(value, getFieldBytes(box));
    if (box.type === 'iinf') {
      const fields = [encodeUint32s(HIDDEN_ITEM_VERSION_AND_FLAGS), encodeUint(itemId, 2), encodeUint(0, 2)];
      const iinf = createBox('iinf', [box.payload, createBox('infe', [...fields, ITEM_DESCRIPTIONS[type]])]);
      return replaceField(iinf, VERSION_AND_FLAGS_BYTES, encodeField(items.length + 1));
    }
    if (box.type === 'iref') {
      const fields = [encodeField(itemId), encodeUint(1, 2), encodeField(getPrimaryItemId(metaChildren))];
      return createBox('iref', [box.payload, createBox('cdsc', fields)]);
    }
    return box;
  });
  return { itemId, children };
}

import { findPathViolation, joinPath } from '../storage/file-names.ts';
import { fitsInUtf8Bytes } from '../text/utf8.ts';
import { ProtocolError } from './errors.ts';
import { MAX_ITEM_CHUNKS, MAX_OFFER_ITEMS, MAX_PATH_BYTES, MAX_PATH_SEGMENTS, MAX_TEXT_BYTES } from './limits.ts';
import type { MessageOf, OfferItem } from './messages.ts';
import { splitIntoPages } from './pages.ts';

/** The content of all `offer` frames of one connection. */
export type Offer = Omit<MessageOf<'offer'>, 'type' | 'hasMore'>;

/** JSON escapes a control character as 6 bytes. */
const MAX_JSON_BYTES_PER_CHARACTER = 6;
/** Covers the keys and the fixed-length values of an item. */
const ITEM_OVERHEAD_BYTES = 320;

export function createOfferMessages(offer: Offer): MessageOf<'offer'>[] {
  const pages = splitIntoPages([...offer.items, ...offer.emptyDirectories], (entry) => {
    const text = typeof entry === 'string' ? entry : entry.directoryPath + entry.name + entry.mime + entry.pairKey;
    return ITEM_OVERHEAD_BYTES + text.length * MAX_JSON_BYTES_PER_CHARACTER;
  });
  return pages.map((page, index) => ({
    ...offer,
    type: 'offer',
    items: page.filter((entry) => typeof entry !== 'string'),
    emptyDirectories: page.filter((entry) => typeof entry === 'string'),
    hasMore: index < pages.length - 1,
  }));
}

export function checkOfferItem(item: OfferItem, chunkSize: number): void {
  if (item.name.includes('/')) throw new ProtocolError('invalid_offer', `name of itemId ${item.id} contains "/"`);
  checkOfferPath(joinPath(item.directoryPath, item.name));
  checkItemSize(item.size, chunkSize);
}

export function checkOfferPath(path: string): void {
  const violation = findPathViolation(path);
  if (violation === 'unsafe_path') {
    throw new ProtocolError('invalid_offer', `path is not a plain relative path: ${JSON.stringify(path)}`);
  }
  if (violation === 'path_too_long') {
    const limit = `${MAX_PATH_BYTES} bytes or ${MAX_PATH_SEGMENTS} segments`;
    throw new ProtocolError('limit_exceeded', `path exceeds ${limit}: ${JSON.stringify(path)}`);
  }
}

export function checkItemSize(size: number, chunkSize: number): void {
  if (size > MAX_ITEM_CHUNKS * chunkSize) {
    throw new ProtocolError('limit_exceeded', `size ${size} exceeds ${MAX_ITEM_CHUNKS} chunks of ${chunkSize} bytes`);
  }
}

/** Files and empty directories count alike. */
export function checkEntryCount(entryCount: number): void {
  if (entryCount > MAX_OFFER_ITEMS) {
    throw new ProtocolError('limit_exceeded', `item count ${entryCount} exceeds ${MAX_OFFER_ITEMS}`);
  }
}

export function checkOfferText(text: string | null): void {
  if (text !== null && !fitsInUtf8Bytes(text, MAX_TEXT_BYTES)) {
    throw new ProtocolError('limit_exceeded', `text exceeds ${MAX_TEXT_BYTES} bytes`);
  }
}

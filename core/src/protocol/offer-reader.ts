import type { CryptoAdapter } from '../adapters/crypto.ts';
import { yieldToEventLoop } from '../concurrency/batches.ts';
import { createUnexpectedMessageError, ProtocolError } from './errors.ts';
import type { Frame } from './frame-codec.ts';
import type { FrameConnection } from './frame-connection.ts';
import type { OfferItem } from './messages.ts';
import { checkEntryCount, checkOfferItem, checkOfferPath, checkOfferText, type Offer } from './offer.ts';

const textEncoder = new TextEncoder();

export interface ReceivedOffer extends Offer {
  /** Equal for two offers exactly when their content is equal, however it was split into frames. */
  contentDigest: string;
}

interface OfferReaderOptions {
  crypto: CryptoAdapter;
  frameTimeoutMs: number;
  /** Accounts for a frame's memory. Throws to refuse the offer. */
  reserveHeaderBytes: (byteCount: number) => void;
}

/** Reads and validates `offer` frames up to the one without `hasMore`. */
export async function readOffer(
  connection: FrameConnection,
  firstFrame: Frame,
  options: OfferReaderOptions,
): Promise<ReceivedOffer> {
  const items = new Map<string, OfferItem>();
  const emptyDirectories: string[] = [];
  const hash = options.crypto.createSha256();
  let firstChunkSize: number | undefined;
  for (let frame = firstFrame; ; frame = await connection.readFrameWithin(options.frameTimeoutMs)) {
    const { message, headerLength } = frame;
    if (message.type !== 'offer') throw createUnexpectedMessageError(message.type, 'in place of an offer');
    const { transferId, attempt, chunkSize, text, isPaused } = message;
    firstChunkSize ??= chunkSize;
    if (chunkSize !== firstChunkSize) throw new ProtocolError('invalid_offer', 'chunkSize differs between frames');
    options.reserveHeaderBytes(headerLength);
    checkEntryCount(items.size + emptyDirectories.length + message.items.length + message.emptyDirectories.length);
    checkOfferText(text);
    for (const item of message.items) {
      if (items.has(item.id)) throw new ProtocolError('invalid_offer', `itemId ${item.id} occurs twice`);
      checkOfferItem(item, chunkSize);
      items.set(item.id, item);
    }
    for (const path of message.emptyDirectories) {
      checkOfferPath(path);
      emptyDirectories.push(path);
    }
    hash.update(textEncoder.encode(message.items.map((item) => JSON.stringify(item)).join('')));
    if (message.hasMore) {
      await yieldToEventLoop();
      continue;
    }
    const hasEntries = items.size + emptyDirectories.length > 0;
    if (hasEntries === (text !== null)) throw new ProtocolError('invalid_offer', 'offer needs either items or text');
    hash.update(textEncoder.encode(JSON.stringify([chunkSize, text, emptyDirectories])));
    const contentDigest = hash.digest();
    return {
      transferId,
      attempt,
      chunkSize,
      text,
      isPaused,
      items: [...items.values()],
      emptyDirectories,
      contentDigest,
    };
  }
}

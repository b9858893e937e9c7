import * as fc from 'fast-check';
import { MAX_CHUNK_SIZE, MIN_CHUNK_SIZE } from '../limits.ts';
import type { Message } from '../messages.ts';

const uuid = fc.uuid();
const sha256 = fc.stringMatching(/^[0-9a-f]{64}$/);
const text = fc.string({ unit: 'binary', maxLength: 30 });

const offerItem = fc.record({
  id: uuid,
  name: text,
  size: fc.maxSafeNat(),
  mime: text,
  sha256: fc.option(sha256),
  kind: fc.constantFrom('file', 'live_photo', 'motion_photo'),
  pairKey: fc.option(text),
  directoryPath: text,
  modifiedAt: fc.option(fc.nat()),
  isSizeEstimated: fc.boolean(),
});

export const messageArbitrary: fc.Arbitrary<Message> = fc.oneof(
  fc.record({ type: fc.constantFrom('resume', 'done', 'ping') }),
  fc.record({ type: fc.constantFrom('chunk', 'ack'), itemId: uuid, index: fc.nat() }),
  fc.record({ type: fc.constant('item_digest'), itemId: uuid, sha256 }),
  fc.record({ type: fc.constant('error'), code: text, message: text }),
  fc.record({
    type: fc.constant('offer'),
    transferId: uuid,
    attempt: fc.nat(),
    chunkSize: fc.integer({ min: MIN_CHUNK_SIZE, max: MAX_CHUNK_SIZE }),
    items: fc.array(offerItem, { maxLength: 2 }),
    emptyDirectories: fc.array(text, { maxLength: 2 }),
    text: fc.option(text),
    isPaused: fc.boolean(),
    hasMore: fc.boolean(),
  }),
);

import { expect, test } from 'vitest';
import { encodeFrameHeader } from './frame-codec.ts';
import { DEFAULT_CHUNK_SIZE, MAX_HEADER_BYTES, MAX_PATH_BYTES } from './limits.ts';
import { createOfferMessages } from './offer.ts';

const id = '00000000-0000-4000-8000-000000000000';

function createMessages(name: string, itemCount: number) {
  const item = {
    id,
    name,
    size: 2 ** 40,
    mime: 'text/plain',
    sha256: 'a'.repeat(64),
    kind: 'motion_photo',
    pairKey: null,
  };
  const items = Array(itemCount).fill({ ...item, directoryPath: '', modifiedAt: 2 ** 50, isSizeEstimated: false });
  const fields = { transferId: id, attempt: 0, chunkSize: DEFAULT_CHUNK_SIZE, text: null, isPaused: false };
  return createOfferMessages({ ...fields, items, emptyDirectories: [] });
}

test.each([
  { names: 'short names', name: 'a', itemCount: 10_000 },
  { names: 'the longest escaped names', name: '\u0001'.repeat(MAX_PATH_BYTES), itemCount: 100 },
])('every frame of an offer with $names fits the header limit', ({ name, itemCount }) => {
  const frameLengths = createMessages(name, itemCount).map((message) => encodeFrameHeader(message).length);

  expect(Math.max(...frameLengths)).toBeLessThan(MAX_HEADER_BYTES);
});

test('only the last frame of an offer has no successor', () => {
  expect(createMessages('a', 3_000).map(({ hasMore }) => hasMore)).toEqual([true, true, false]);
});

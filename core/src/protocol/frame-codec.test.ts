import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { concatenateBytes } from '../bytes/concatenate-bytes.ts';
import { ProtocolError } from './errors.ts';
import { encodeFrameHeader, FrameDecoder } from './frame-codec.ts';
import { MAX_HELLO_HEADER_BYTES } from './limits.ts';
import { messageArbitrary } from './testing/arbitraries.ts';

const itemId = '00000000-0000-4000-8000-000000000000';

function decodeInPieces(bytes: Uint8Array, pieceLengths = [bytes.length]) {
  const decoder = new FrameDecoder();
  decoder.maxPayloadBytes = 100;
  const frames = [];
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    decoder.setInput(bytes.subarray(offset, (offset += pieceLengths[index % pieceLengths.length]!)));
    for (let frame = decoder.decodeFrame(); frame; frame = decoder.decodeFrame()) {
      frames.push({ message: frame.message, payload: concatenateBytes(frame.payload) });
    }
  }
  return frames;
}

test('a frame starts with both lengths, big-endian, and continues with JSON', () => {
  const bytes = encodeFrameHeader({ type: 'ping' }, 258);

  expect([...bytes]).toEqual([0, 0, 0, 15, 0, 0, 1, 2, ...new TextEncoder().encode('{"type":"ping"}')]);
});

test('frames decode the same however the stream is split', () => {
  const frame = fc
    .tuple(messageArbitrary, fc.uint8Array({ maxLength: 100 }))
    .map(([message, payload]) => ({ message, payload: message.type === 'chunk' ? payload : new Uint8Array() }));
  const pieceLengths = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

  fc.assert(
    fc.property(fc.array(frame), pieceLengths, (frames, lengths) => {
      const parts = frames.flatMap(({ message, payload }) => [encodeFrameHeader(message, payload.length), payload]);
      expect(decodeInPieces(concatenateBytes(parts), lengths)).toEqual(frames);
    }),
    { seed: 1 },
  );
});

test('arbitrary bytes at any offset raise no error other than ProtocolError', () => {
  fc.assert(
    fc.property(messageArbitrary, fc.nat(200), fc.uint8Array({ minLength: 1 }), (message, offset, noise) => {
      const valid = encodeFrameHeader(message);
      try {
        decodeInPieces(concatenateBytes([valid.subarray(0, offset), noise, valid.subarray(offset + noise.length)]));
      } catch (error) {
        expect(error).toBeInstanceOf(ProtocolError);
      }
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('an oversized header is refused from its prefix alone', () => {
  const frame = encodeFrameHeader({ type: 'error', code: 'busy', message: 'a'.repeat(MAX_HELLO_HEADER_BYTES) });

  expect(() => decodeInPieces(frame.subarray(0, 8))).toThrow(`exceeds ${MAX_HELLO_HEADER_BYTES} bytes`);
});

test('an oversized payload is refused before it arrives', () => {
  expect(() => decodeInPieces(encodeFrameHeader({ type: 'chunk', itemId, index: 0 }, 101))).toThrow('exceeds 100');
});

test('a message other than chunk cannot have a payload', () => {
  expect(() => decodeInPieces(encodeFrameHeader({ type: 'ping' }, 1))).toThrow('exceeds 0');
});

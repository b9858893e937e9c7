import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ProtocolError } from './errors.ts';
import { parseMessage } from './messages.ts';
import { messageArbitrary } from './testing/arbitraries.ts';

test('a valid message parses to itself, without unknown fields', () => {
  fc.assert(
    fc.property(messageArbitrary, fc.jsonValue(), (message, unknownField) => {
      expect(parseMessage(JSON.stringify({ ...message, unknownField }))).toEqual(message);
    }),
    { seed: 1 },
  );
});

test('text that is not a message raises ProtocolError', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string()), (text) => {
      expect(() => parseMessage(text)).toThrow(ProtocolError);
    }),
    { seed: 1 },
  );
});

test('a field of the wrong type is named in the error', () => {
  fc.assert(
    fc.property(messageArbitrary, fc.nat(), (message, fieldIndex) => {
      const fields = Object.keys(message);
      const field = fields[fieldIndex % fields.length]!;
      expect(() => parseMessage(JSON.stringify({ ...message, [field]: {} }))).toThrow(`field "${field}"`);
    }),
    { seed: 1 },
  );
});

test('the error names the position of an invalid list element', () => {
  const transferId = '00000000-0000-4000-8000-000000000000';
  const offer = { type: 'offer', transferId, attempt: 0, chunkSize: 65_536, items: [], emptyDirectories: ['a', 1] };

  expect(() => parseMessage(JSON.stringify(offer))).toThrow('field "emptyDirectories.1"');
});

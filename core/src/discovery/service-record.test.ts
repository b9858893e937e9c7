import { expect, test } from 'vitest';
import { parseServiceRecord } from './service-record.ts';

const id = '0a000000-0000-4000-8000-000000000000';
const fingerprint = 'ab'.repeat(32);
const record = { addresses: ['192.0.2.1'], port: 47_810, txt: { id, fingerprint } };

test('keys and hex values are read in any letter case', () => {
  const txt = { ID: id.toUpperCase(), Fingerprint: fingerprint.toUpperCase() };

  expect(parseServiceRecord({ ...record, txt })).toEqual({
    id,
    fingerprint,
    endpoints: [{ host: '192.0.2.1', port: 47_810 }],
  });
});

test.each([
  ['no TXT data', { txt: {} }],
  ['no IP address', { addresses: ['example.com'] }],
  ['port 0', { port: 0 }],
])('a record with %s is ignored', (_description, fields) => {
  expect(parseServiceRecord({ ...record, ...fields })).toBeNull();
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPairingUrl, parsePairingUrl, type PairingInfo } from './pairing-url.ts';

const info: PairingInfo = {
  id: '0a000000-0000-4000-8000-000000000000',
  name: 'A&B = 100% + 거실',
  platform: 'ios',
  formFactor: 'phone',
  fingerprint: 'ab'.repeat(32),
  addresses: ['192.0.2.1', '2001:db8::1'],
  port: 47_810,
};
const url = formatPairingUrl(info);

test('a formatted URL parses to its content', () => {
  expect(parsePairingUrl(url)).toEqual(info);
});

test('surrounding spaces and uppercase hex digits are accepted', () => {
  expect(parsePairingUrl(` ${url.replace(info.fingerprint, info.fingerprint.toUpperCase())}\n`)).toEqual(info);
});

test.each([
  ['another scheme', url.replace('crosslane', 'https')],
  ['a short fingerprint', url.replace('abab', '')],
  ['a host name', url.replace('192.0.2.1', 'example.com')],
  ['a port out of range', url.replace('47810', '70000')],
])('a URL with %s is refused', (_description, text) => {
  expect(parsePairingUrl(text)).toBeNull();
});

test('an arbitrary query is refused without an exception', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      expect(parsePairingUrl(`crosslane://pair?${query}`)).toBeNull();
    }),
    { seed: 1 },
  );
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverUrlSchema } from './server-url.ts';

test.each([
  [' Files.Example.test ', 'https://files.example.test'],
  ['HTTPS://example.test:443/crosslane/', 'https://example.test/crosslane'],
  ['example.test:8443', 'https://example.test:8443'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['http://192.168.1.20:8080/', 'http://192.168.1.20:8080'],
  ['http://[fd00::1]', 'http://[fd00::1]'],
])('normalizes %j to %j', (address, expected) => {
  expect(serverUrlSchema.parse(address)).toBe(expected);
});

test.each([
  '',
  'not an address',
  'http://example.test',
  'http://203.0.113.1',
  'http://10.0.0.1.example.test',
  'http://localhost.example.test',
  'ftp://example.test',
  'https://user:password@example.test',
  'https://example.test/?query',
])('rejects %j', (address) => {
  expect(serverUrlSchema.safeParse(address).success).toBe(false);
});

test('a normalized address normalizes to itself', () => {
  const property = fc.property(fc.oneof(fc.webUrl(), fc.string()), (address) => {
    const { data } = serverUrlSchema.safeParse(address);
    if (data) expect(serverUrlSchema.parse(data)).toBe(data);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

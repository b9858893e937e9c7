import type { Peer } from '@crosslane/core';
import { expect, test } from 'vitest';
import { parseTarget, selectPeer } from './targets.ts';

const createPeer = (name: string) => ({ id: crypto.randomUUID(), name, platform: 'ios', route: 'lan' }) as Peer;
const resolveTarget = (input: string, peers: Peer[]) => selectPeer(peers, parseTarget(input, peers));

test.each([
  ['192.168.1.20:47810', '192.168.1.20'],
  [' laptop.local:47810 ', 'laptop.local'],
  ['[fe80::1%en0]:47810', 'fe80::1%en0'],
])('parses "%s" as an address', (input, host) => {
  expect(parseTarget(input, [])).toEqual({ type: 'address', host, port: 47_810 });
});

test.each([
  ['Kitchen Tablet', '  kitchen TABLET '],
  ['Zoë', 'ZOË'.normalize('NFD')],
  ['Ana’s iPhone', "ana's iphone"],
  ['Room:12', 'room:12'],
])('the device name "%s" matches "%s"', (name, input) => {
  const peer = createPeer(name);

  expect(resolveTarget(input, [createPeer('Other'), peer])).toBe(peer);
});

test('a device ID matches in upper case', () => {
  const peer = createPeer('Phone');

  expect(resolveTarget(peer.id.toUpperCase(), [createPeer('Phone'), peer])).toBe(peer);
});

test('an ambiguous name fails and lists the IDs', () => {
  const peers = [createPeer('Phone'), createPeer('phone')];

  expect(() => resolveTarget('Phone', peers)).toThrow(new RegExp(`${peers[0].id}.*\n${peers[1].id}`));
});

test.each([
  ['crosslane://pair?id=1', 'Put it in quotes'],
  ['laptop:70000', 'must be from 1 to 65535'],
])('the invalid target "%s" names its cause', (input, expectedMessage) => {
  expect(() => parseTarget(input, [])).toThrow(expectedMessage);
});

import { networkInterfaces } from 'node:os';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNetworkAdapter } from './network.ts';
import { testNetworkContract } from './testing/index.ts';

vi.mock('node:os', () => ({ networkInterfaces: vi.fn() }));

const createAddress = (address: string, overrides = {}) => ({
  address,
  mac: '02:00:00:00:00:01',
  internal: false,
  ...overrides,
});
const setInterfaces = (interfaces: object) => vi.mocked(networkInterfaces).mockReturnValue({ ...interfaces });

beforeEach(() => {
  vi.useFakeTimers();
  setInterfaces({ wlan0: ['192.168.1.5', 'fd00::5', 'fe80::5'].map((address) => createAddress(address)) });
});
afterEach(() => vi.useRealTimers());

testNetworkContract({ test, expect }, createNetworkAdapter);

test('omits link-local IPv6 addresses', async () => {
  expect((await createNetworkAdapter().getNetworkState()).lanAddresses).toEqual(['192.168.1.5', 'fd00::5']);
});

test.each([
  ['lo', { internal: true }],
  ['wg0', { mac: '00:00:00:00:00:00' }],
  ['OpenVPN TAP-Windows6', {}],
  ['wwan0', {}],
  ['docker0', {}],
])('omits the interface %s', async (name, overrides) => {
  setInterfaces({ [name]: [createAddress('10.0.0.2', overrides)] });

  expect((await createNetworkAdapter().getNetworkState()).lanAddresses).toEqual([]);
});

test('notifies a subscriber once for an address change', () => {
  const listener = vi.fn();
  createNetworkAdapter().subscribe(listener);

  setInterfaces({ wlan0: [createAddress('192.168.1.6')] });
  vi.advanceTimersByTime(5_000);

  expect(listener).toHaveBeenCalledOnce();
});

test('stops polling when the subscriber unsubscribes', () => {
  const unsubscribe = createNetworkAdapter().subscribe(vi.fn());

  unsubscribe();

  expect(vi.getTimerCount()).toBe(0);
});

import '../testing/native-mocks.ts';
import { testNetworkContract } from '@crosslane/node-adapters/testing';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { TlsSocket } from '../../../modules/tls-socket/index.ts';
import { createNetworkAdapter } from './network.ts';

jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));

const NAMES = Platform.select({
  ios: { wifi: 'en0', hotspot: 'bridge100', cellular: 'pdp_ip0', vpn: 'utun3' },
  android: { wifi: 'wlan0', hotspot: 'swlan0', cellular: 'rmnet_data0', vpn: 'tun0' },
});
const WIFI = { interfaceName: NAMES.wifi, address: '192.168.1.2' };
const WIFI_LINK_LOCAL = { interfaceName: NAMES.wifi, address: `fe80::1%${NAMES.wifi}` };
const HOTSPOT = { interfaceName: NAMES.hotspot, address: '172.20.10.1' };
const CELLULAR = { interfaceName: NAMES.cellular, address: '10.1.1.1' };
const VPN = { interfaceName: NAMES.vpn, address: '10.8.0.2' };

function setNetwork(type, interfaceAddresses) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });
  jest.mocked(TlsSocket.listInterfaceAddresses).mockResolvedValue(interfaceAddresses);
}

async function subscribeToChanges() {
  const adapter = createNetworkAdapter(jest.fn());
  await adapter.getNetworkState();
  const listener = jest.fn();
  adapter.subscribe(listener);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  setNetwork('WIFI', [WIFI, WIFI_LINK_LOCAL, CELLULAR, VPN]);
});

testNetworkContract({ test, expect }, () => createNetworkAdapter(jest.fn()));

test('omits cellular, VPN and link-local addresses', async () => {
  expect((await createNetworkAdapter(jest.fn()).getNetworkState()).lanAddresses).toEqual([WIFI.address]);
});

test('a hotspot host has a LAN address although its default network is cellular', async () => {
  setNetwork('CELLULAR', [CELLULAR, HOTSPOT]);

  const state = await createNetworkAdapter(jest.fn()).getNetworkState();

  expect(state).toEqual({ lanAddresses: [HOTSPOT.address], isCellular: true });
});

test('notifies once when a hotspot starts, for which the OS sends no event', async () => {
  const listener = await subscribeToChanges();

  setNetwork('WIFI', [WIFI, HOTSPOT]);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify while the addresses stay the same', async () => {
  const listener = await subscribeToChanges();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener).not.toHaveBeenCalled();
});

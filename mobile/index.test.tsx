import './src/adapters/testing/native-mocks.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';
import { TlsSocket } from './modules/tls-socket/index.ts';
import './index.tsx';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener: () => ({ remove() {} }) }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [], clearSharedPayloads() {} }));
jest.mock('expo-network', () => ({
  NetworkStateType: {},
  getNetworkStateAsync: async () => ({ type: 'WIFI' }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('react-native-background-actions', () => ({ on() {}, isRunning: () => false }));
jest.mock('./src/adapters/archive/seven-zip-assets.ts', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));
jest.mock('react-native-zeroconf', () => {
  jest.requireActual('react-native').NativeModules.RNZeroconf = {
    checkLocalNetworkAccess: async () => 'granted',
    registerService: jest.fn(async () => ({ name: 'phone' })),
    unregisterService: jest.fn(),
    scan: jest.fn(),
    stop: jest.fn(),
  };
  return jest.requireActual('react-native-zeroconf');
});

const RENDER_TIMEOUT = { timeout: 30_000 };

const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
const nativeSockets = jest.mocked(TlsSocket);

beforeEach(async () => {
  await AsyncStorage.clear();
  nativeSockets.getFingerprint.mockResolvedValue('ab'.repeat(32));
  nativeSockets.openListener.mockResolvedValue({ listenerId: 1, port: 47_810 });
  nativeSockets.acceptConnection.mockResolvedValue(null);
  nativeSockets.listInterfaceAddresses.mockResolvedValue(
    ['en0', 'wlan0'].map((interfaceName) => ({ interfaceName, address: '192.168.1.2' })),
  );
  await render(<RootComponent />);
  await screen.findByText('Straight to your devices', {}, RENDER_TIMEOUT);
});

test('shows Welcome without touching the network', () => {
  expect(screen.getByText('Straight to your devices')).toBeOnTheScreen();
  expect(nativeSockets.openListener).not.toHaveBeenCalled();
  expect(NativeModules.RNZeroconf.scan).not.toHaveBeenCalled();
});

test('shows Nearby after Welcome and announces the device', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Looking for devices…', {}, RENDER_TIMEOUT)).toBeOnTheScreen();
  await waitFor(() => expect(NativeModules.RNZeroconf.registerService).toHaveBeenCalled(), RENDER_TIMEOUT);
});

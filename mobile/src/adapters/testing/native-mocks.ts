/** Replaces the native modules that adapters import. A test file imports this module before any adapter. */
import { afterEach, jest } from '@jest/globals';
import { storage } from './fake-storage.ts';

const mockSecureItems = new Map<string, string>();

function mockFunctions(...names: string[]): Record<string, jest.Mock> {
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

jest.mock('../../../modules/file-attributes/index.ts', () => jest.requireActual('./fake-file-attributes.ts'));
jest.mock('expo-file-system', () => jest.requireActual('./fake-expo-file-system.ts'));
jest.mock('expo-sqlite', () => jest.requireActual('./fake-expo-sqlite.ts'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-application', () => ({
  applicationId: 'app.crosslane.mobile',
  getAndroidId: () => 'dd96dec43fb81c97',
}));
jest.mock('expo-secure-store', () => ({
  __esModule: true,
  getItemAsync: async (key: string) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockSecureItems.set(key, value),
  deleteItemAsync: async (key: string) => void mockSecureItems.delete(key),
}));
jest.mock('expo-media-library', () => ({
  AssetField: {},
  AssetUriVersion: {},
  MediaSubtype: { LIVE_PHOTO: 'livePhoto' },
  MediaType: { IMAGE: 'image', VIDEO: 'video' },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  ...mockFunctions('Album', 'Asset', 'Query', 'getPermissionsAsync', 'requestPermissionsAsync'),
}));
jest.mock('../../../modules/tls-socket/index.ts', () => ({
  TlsSocket: {
    ...mockFunctions(
      'createKeyPair',
      'deleteKeyPair',
      'getFingerprint',
      'getPublicKey',
      'signMessage',
      'storeCertificate',
    ),
    ...mockFunctions('listInterfaceAddresses', 'openListener', 'acceptConnection', 'closeListener'),
    ...mockFunctions('openConnection', 'readBytes', 'writeBytes', 'closeConnection'),
  },
}));
jest.mock('../../../modules/live-photo/index.ts', () => {
  const livePhotoModule = mockFunctions('listAssetSummaries', 'exportResource', 'saveLivePhoto');
  return { getLivePhotoModule: () => livePhotoModule };
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  mockSecureItems.clear();
  storage.reset();
});

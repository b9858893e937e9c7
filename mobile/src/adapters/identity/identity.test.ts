import '../testing/native-mocks.ts';
import { generateKeyPairSync, hash, sign, X509Certificate } from 'node:crypto';
import { testIdentityContract, testKeyValueStoreContract } from '@crosslane/node-adapters/testing';
import { Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { TlsSocket } from '../../../modules/tls-socket/index.ts';
import { storage } from '../testing/fake-storage.ts';
import { createIdentityAdapter } from './identity.ts';
import { clearEarlierInstallation } from './installation.ts';
import { createInstallationSecureStore } from './secure-store.ts';

const nativeModule = jest.mocked(TlsSocket);
const keyPairs = new Map();

beforeEach(() => {
  keyPairs.clear();
  nativeModule.createKeyPair.mockImplementation(async (keyPairRef) => {
    const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const point = publicKey.export({ type: 'spki', format: 'der' }).subarray(-65);
    keyPairs.set(keyPairRef, { privateKey, publicKey, point, certificate: Platform.OS === 'android' ? point : null });
  });
  nativeModule.deleteKeyPair.mockImplementation(async (keyPairRef) => void keyPairs.delete(keyPairRef));
  nativeModule.getFingerprint.mockImplementation(async (keyPairRef) => {
    const certificate = keyPairs.get(keyPairRef)?.certificate;
    return certificate ? hash('sha256', certificate) : null;
  });
  nativeModule.getPublicKey.mockImplementation(async (keyPairRef) => keyPairs.get(keyPairRef).point);
  nativeModule.signMessage.mockImplementation(async (keyPairRef, message) =>
    sign('sha256', message, keyPairs.get(keyPairRef).privateKey),
  );
  nativeModule.storeCertificate.mockImplementation(async (keyPairRef, certificateDer) => {
    keyPairs.get(keyPairRef).certificate = certificateDer;
  });
});

async function launchApp() {
  await clearEarlierInstallation('file:///app/');
  return createIdentityAdapter().loadIdentity();
}

/** Deletes the files and, as iOS does, keeps the secure store and the keys. */
function uninstallApp() {
  storage.reset();
}

testKeyValueStoreContract({ test, expect }, createInstallationSecureStore);

testIdentityContract({ test, expect }, () => {
  uninstallApp();
  return { loadIdentity: launchApp };
});

test('reinstalling keeps the device ID and replaces the key', async () => {
  const firstIdentity = await launchApp();

  uninstallApp();
  const secondIdentity = await launchApp();

  expect(secondIdentity.deviceId).toBe(firstIdentity.deviceId);
  expect(secondIdentity.certFingerprint).not.toBe(firstIdentity.certFingerprint);
});

test.each([
  ['restarting keeps', () => {}, 'secret'],
  ['reinstalling clears', uninstallApp, null],
])('%s the session token', async (_description, endApp, expectedToken) => {
  await launchApp();
  await createInstallationSecureStore().setItem('session', 'secret');

  endApp();
  await launchApp();

  expect(await createInstallationSecureStore().getItem('session')).toBe(expectedToken);
});

test.each([
  ['installation marker', () => jest.spyOn(FileAttributes, 'getAttributes')],
  ['key store', () => nativeModule.getFingerprint],
])('a read error of the %s fails the launch and keeps the key', async (_description, getReadFunction) => {
  const identity = await launchApp();

  getReadFunction().mockRejectedValueOnce(new Error('the device is locked'));

  await expect(launchApp()).rejects.toThrow('the device is locked');
  expect(await launchApp()).toEqual(identity);
});

if (Platform.OS === 'ios') {
  test('stores a self-signed X.509 certificate of the device key', async () => {
    const { keyPairRef } = await launchApp();

    const { certificate, privateKey, publicKey } = keyPairs.get(keyPairRef);
    expect(new X509Certificate(certificate).checkPrivateKey(privateKey)).toBe(true);
    expect(new X509Certificate(certificate).verify(publicKey)).toBe(true);
  });
}

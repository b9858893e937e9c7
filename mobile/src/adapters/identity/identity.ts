import type { IdentityAdapter } from '@crosslane/core';
import { getAndroidId } from 'expo-application';
import { Platform } from 'react-native';
import { createHash, randomUUID } from 'react-native-quick-crypto';
import { TlsSocket } from '../../../modules/tls-socket/index.ts';
import { createSelfSignedCertificate } from './certificate.ts';
import { deviceSecureStore } from './secure-store.ts';

const DEVICE_ID_KEY = 'device-id';
const KEY_PAIR_REF_KEY = 'key-pair-ref';

export function createIdentityAdapter(): IdentityAdapter {
  return {
    async loadIdentity() {
      const deviceId = Platform.OS === 'android' ? deriveAndroidDeviceId() : await getOrCreateUuid(DEVICE_ID_KEY);
      const keyPairRef = await getOrCreateUuid(KEY_PAIR_REF_KEY);
      const certFingerprint = (await TlsSocket.getFingerprint(keyPairRef)) ?? (await createKeyPair(keyPairRef));
      return { deviceId, certFingerprint, keyPairRef };
    },
  };
}

export async function deleteDeviceKeyPair(): Promise<void> {
  const keyPairRef = await deviceSecureStore.getItem(KEY_PAIR_REF_KEY);
  if (keyPairRef !== null) await TlsSocket.deleteKeyPair(keyPairRef);
}

/** The Android ID is specific to the device and the app's signing key. The result is a version 8 UUID. */
function deriveAndroidDeviceId(): string {
  const hex = createHash('sha256').update(`crosslane:${getAndroidId()}`).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

async function getOrCreateUuid(key: string): Promise<string> {
  const storedUuid = await deviceSecureStore.getItem(key);
  if (storedUuid !== null) return storedUuid;
  const uuid = randomUUID();
  await deviceSecureStore.setItem(key, uuid);
  return uuid;
}

/** Returns the fingerprint of the new certificate. */
async function createKeyPair(keyPairRef: string): Promise<string> {
  // An interrupted first launch can leave a key without a certificate.
  await TlsSocket.deleteKeyPair(keyPairRef);
  await TlsSocket.createKeyPair(keyPairRef);
  if (Platform.OS === 'ios') {
    const publicKey = await TlsSocket.getPublicKey(keyPairRef);
    const der = await createSelfSignedCertificate(publicKey, (message) => TlsSocket.signMessage(keyPairRef, message));
    await TlsSocket.storeCertificate(keyPairRef, der);
  }
  const fingerprint = await TlsSocket.getFingerprint(keyPairRef);
  if (fingerprint === null) throw new Error(`the key store has no certificate for the new keyPairRef ${keyPairRef}`);
  return fingerprint;
}

import { hash, KeyObject, randomUUID, X509Certificate } from 'node:crypto';
import type { IdentityAdapter } from '@crosslane/core';
import type { FileStore } from './file-store.ts';

/** Secure store key of the device ID. */
export const DEVICE_ID_KEY = 'device-id';
/** Secure store key of the PEM bundle that holds the certificate and its private key. */
export const KEY_PAIR_REF = 'device-key-pair';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** RFC 5280 reserves this time for a certificate that does not expire. */
const NO_EXPIRY = new Date('9999-12-31T23:59:59Z');

export function createIdentityAdapter(secureStore: FileStore): IdentityAdapter {
  return {
    async loadIdentity() {
      const deviceId = await secureStore.getOrCreateItem(DEVICE_ID_KEY, randomUUID);
      const pemBundle = await secureStore.getOrCreateItem(KEY_PAIR_REF, createPemBundle);
      return { deviceId, certFingerprint: getFingerprint(new X509Certificate(pemBundle)), keyPairRef: KEY_PAIR_REF };
    },
  };
}

export function getFingerprint(certificate: X509Certificate): string {
  return hash('sha256', certificate.raw);
}

async function createPemBundle(): Promise<string> {
  // Only the first start needs this slow import. @peculiar/x509 requires the Reflect polyfill to be loaded first.
  await import('reflect-metadata');
  const { X509CertificateGenerator } = await import('@peculiar/x509');
  const keys = await crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Crosslane',
    notAfter: NO_EXPIRY,
    signingAlgorithm: KEY_ALGORITHM,
    keys,
  });
  const privateKey = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return `${certificate.toString('pem')}\n${privateKey.toString()}`;
}

import { X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFileStore } from './file-store.ts';
import { createIdentityAdapter, KEY_PAIR_REF } from './identity.ts';
import { testIdentityContract } from './testing/index.ts';
import { createTemporaryDirectory } from './testing/temporary-directory.ts';

testIdentityContract({ test, expect }, () => createIdentityAdapter(createFileStore(createTemporaryDirectory())));

test('creates a self-signed P-256 certificate', async () => {
  const store = createFileStore(createTemporaryDirectory());

  const { keyPairRef } = await createIdentityAdapter(store).loadIdentity();

  const certificate = new X509Certificate((await store.getItem(keyPairRef))!);
  expect(certificate.publicKey.asymmetricKeyDetails).toEqual({ namedCurve: 'prime256v1' });
  expect(certificate.verify(certificate.publicKey)).toBe(true);
});

test('concurrent first starts on one directory agree on the identity', async () => {
  const directory = createTemporaryDirectory();
  const loadIdentity = () => createIdentityAdapter(createFileStore(directory)).loadIdentity();

  const [first, second] = await Promise.all([loadIdentity(), loadIdentity()]);

  expect(second).toEqual(first);
});

test('rejects a corrupt key pair without replacing it', async () => {
  const store = createFileStore(createTemporaryDirectory());
  await store.setItem(KEY_PAIR_REF, 'corrupt');

  await expect(createIdentityAdapter(store).loadIdentity()).rejects.toThrow();

  expect(await store.getItem(KEY_PAIR_REF)).toBe('corrupt');
});

import { sha256Schema, uuidSchema, type IdentityAdapter } from '@crosslane/core';
import type { SubjectFactory, TestApi } from './test-api.ts';

/** Each call of `createAdapter` represents a new installation. */
export function testIdentityContract({ test, expect }: TestApi, createAdapter: SubjectFactory<IdentityAdapter>): void {
  test('creates a device ID and a certificate fingerprint on first use', async () => {
    const { deviceId, certFingerprint } = await (await createAdapter()).loadIdentity();

    expect(uuidSchema.safeParse(deviceId)).toMatchObject({ success: true });
    expect(sha256Schema.safeParse(certFingerprint)).toMatchObject({ success: true });
  });

  test('loads the same identity again', async () => {
    const adapter = await createAdapter();
    const identity = await adapter.loadIdentity();

    expect(await adapter.loadIdentity()).toEqual(identity);
  });

  test('gives each installation its own key', async () => {
    const first = await (await createAdapter()).loadIdentity();
    const second = await (await createAdapter()).loadIdentity();

    expect(second.certFingerprint).not.toBe(first.certFingerprint);
  });
}

import { z } from 'zod';

export const MAX_DEVICE_NAME_LENGTH = 40;

export const platformSchema = z.enum(['ios', 'android', 'macos', 'windows', 'linux']);
export const formFactorSchema = z.enum(['phone', 'tablet', 'laptop', 'desktop']);
export const uuidSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a lowercase UUID');
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'must be 64 lowercase hex digits');
export const portSchema = z.int().min(1).max(65_535);

/** Trims and normalizes a name. The length is counted in code points, so every script gets 40 characters. */
export const deviceNameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .refine(
    (name) => name !== '' && Array.from(name).length <= MAX_DEVICE_NAME_LENGTH,
    `must have 1 to ${MAX_DEVICE_NAME_LENGTH} characters`,
  );

export type DevicePlatform = z.infer<typeof platformSchema>;
export type FormFactor = z.infer<typeof formFactorSchema>;

export interface DeviceSummary {
  id: string;
  name: string;
  platform: DevicePlatform;
  formFactor: FormFactor;
  fingerprint: string;
}

export interface LocalDevice {
  id: string;
  name: string;
  platform: DevicePlatform;
  formFactor: FormFactor;
  certFingerprint: string;
  keyPairRef: string;
}

/** Drops the other fields of a larger record, such as a `Peer`. */
export function toDeviceSummary({ id, name, platform, formFactor, fingerprint }: DeviceSummary): DeviceSummary {
  return { id, name, platform, formFactor, fingerprint };
}

import { z } from 'zod';
import { deviceNameSchema, formFactorSchema, platformSchema, sha256Schema, uuidSchema } from '../identity/device.ts';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** One unquoted mailbox in any script. It excludes every character that separates addresses or mail headers. */
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** NFKC turns the full-width characters of East Asian keyboards into ASCII. */
export const emailSchema = z
  .string()
  .trim()
  .normalize('NFKC')
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(EMAIL_PATTERN, 'must be an e-mail address');

/** Accepts a pasted code with spaces or hyphens. */
export const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `must have ${CODE_LENGTH} digits`);

/** A session token or relay ticket, in base64url. */
export const tokenSchema = z.string().regex(/^[\w-]{1,256}$/);

export const deviceRegistrationSchema = z.object({
  deviceId: uuidSchema,
  name: deviceNameSchema,
  platform: platformSchema,
  fingerprint: sha256Schema,
  formFactor: formFactorSchema.optional(),
});

export const deviceRecordSchema = deviceRegistrationSchema.extend({
  formFactor: formFactorSchema,
  userId: z.string(),
  lastSeenAt: z.iso.datetime(),
});

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema, device: deviceRegistrationSchema });
export const verifyResponseSchema = z.object({ userId: z.string(), sessionToken: tokenSchema });
export const renameRequestSchema = z.object({ name: deviceNameSchema });

export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;

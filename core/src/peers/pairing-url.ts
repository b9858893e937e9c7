import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import {
  deviceNameSchema,
  formFactorSchema,
  platformSchema,
  portSchema,
  sha256Schema,
  uuidSchema,
  type DeviceSummary,
} from '../identity/device.ts';

export const MAX_PEER_ADDRESSES = 16;

const URL_PREFIX = 'crosslane://pair?';

export interface PairingInfo extends DeviceSummary {
  addresses: string[];
  port: number;
}

const pairingInfoSchema = z.object({
  id: z.string().toLowerCase().pipe(uuidSchema),
  name: deviceNameSchema,
  platform: platformSchema,
  formFactor: formFactorSchema,
  fingerprint: z.string().toLowerCase().pipe(sha256Schema),
  addresses: z.array(z.string().refine((address) => ipaddr.isValid(address))).max(MAX_PEER_ADDRESSES),
  port: z.coerce.number().pipe(portSchema),
});

export function formatPairingUrl(info: PairingInfo): string {
  const { id, name, platform, formFactor, fingerprint } = info;
  const query = new URLSearchParams({ id, name, platform, formFactor, fingerprint, port: String(info.port) });
  for (const address of info.addresses.slice(0, MAX_PEER_ADDRESSES)) query.append('ip', address);
  return URL_PREFIX + query.toString();
}

/** Returns null when `text` is not a valid `crosslane://pair` URL. */
export function parsePairingUrl(text: string): PairingInfo | null {
  const url = text.trim();
  if (!url.toLowerCase().startsWith(URL_PREFIX)) return null;
  const query = new URLSearchParams(url.slice(URL_PREFIX.length));
  return pairingInfoSchema.safeParse({ ...Object.fromEntries(query), addresses: query.getAll('ip') }).data ?? null;
}

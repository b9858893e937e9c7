import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import type { ServiceAnnouncement, ServiceRecord } from '../adapters/discovery.ts';
import { portSchema, sha256Schema, uuidSchema, type LocalDevice } from '../identity/device.ts';
import type { Endpoint, PeerIdentity } from '../peers/dialer.ts';
import { PROTOCOL_VERSION } from '../protocol/limits.ts';

/** An unauthenticated claim that a device listens at `endpoints`. */
export interface AddressHint extends PeerIdentity {
  endpoints: Endpoint[];
}

const recordSchema = z.object({
  id: z.string().toLowerCase().pipe(uuidSchema),
  fingerprint: z.string().toLowerCase().pipe(sha256Schema),
  port: portSchema,
});

export function createAnnouncement(device: LocalDevice, port: number): ServiceAnnouncement {
  const { id, name, platform, formFactor, certFingerprint: fingerprint } = device;
  return {
    instanceName: id,
    port,
    txt: { version: String(PROTOCOL_VERSION), id, name, platform, formFactor, fingerprint },
  };
}

/** Returns null for an invalid record. The name and platform are ignored, because `hello` authenticates them. */
export function parseServiceRecord(record: ServiceRecord): AddressHint | null {
  const txt = Object.fromEntries(Object.entries(record.txt).map(([key, value]) => [key.toLowerCase(), value]));
  const { data } = recordSchema.safeParse({ ...txt, port: record.port });
  const hosts = record.addresses.filter((address) => ipaddr.isValid(address));
  if (!data || hosts.length === 0) return null;
  return { id: data.id, fingerprint: data.fingerprint, endpoints: hosts.map((host) => ({ host, port: data.port })) };
}

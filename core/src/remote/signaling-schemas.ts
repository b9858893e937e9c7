import { z } from 'zod';
import { uuidSchema } from '../identity/device.ts';
import { deviceRecordSchema, tokenSchema } from './account-schemas.ts';
import { serverUrlSchema } from './server-url.ts';

/** A client sends `ping` this long after `welcome` and after each `pong`. */
export const SIGNALING_PING_INTERVAL_MS = 15_000;

export const stunUrlSchema = z
  .string()
  .regex(/^stun:([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?$/i, 'must have the form stun:HOST[:PORT]');

const channelSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() }),
  z.object({ type: z.literal('candidate'), candidate: z.string(), sdpMid: z.string() }),
]);

/** `deviceId` is the other end of the tunnel: the target in a client's message, the origin in the server's. */
const tunnelFields = { tunnelId: uuidSchema, deviceId: uuidSchema };
const signalMessageSchema = z.object({ type: z.literal('signal'), ...tunnelFields, signal: channelSignalSchema });

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  signalMessageSchema,
  z.object({ type: z.literal('relay_request'), ...tunnelFields }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('welcome'), stunUrls: z.array(stunUrlSchema) }),
  z.object({ type: z.literal('devices'), devices: z.array(deviceRecordSchema.extend({ isOnline: z.boolean() })) }),
  signalMessageSchema,
  z.object({ type: z.literal('tunnel_refused'), ...tunnelFields }),
  z.object({
    type: z.literal('relay_ticket'),
    ...tunnelFields,
    instanceUrl: serverUrlSchema,
    ticket: tokenSchema,
    isInitiator: z.boolean(),
  }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type TunnelMessage = Extract<ServerMessage, { tunnelId: string }>;

/** Returns null unless `text` is JSON that matches `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

import { z } from 'zod';
import {
  deviceNameSchema,
  formFactorSchema,
  platformSchema,
  portSchema,
  sha256Schema,
  uuidSchema,
} from '../identity/device.ts';
import { createListSchema, createMapSchema } from './collection-schemas.ts';
import { ProtocolError } from './errors.ts';
import { MAX_CHUNK_SIZE, MIN_CHUNK_SIZE } from './limits.ts';

/** The range of the ECMAScript `Date`. */
const MAX_TIMESTAMP_MS = 8.64e15;

const countSchema = z.int().nonnegative();
const pauseReasonSchema = z.enum(['user', 'not_enough_space']);
const sourceErrorSchema = z.enum(['source_unreadable', 'source_changed']);

const offerItemSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  size: countSchema,
  mime: z.string().max(255),
  sha256: sha256Schema.nullable(),
  kind: z.enum(['file', 'live_photo', 'motion_photo']),
  pairKey: z.string().max(128).nullable(),
  directoryPath: z.string().default(''),
  modifiedAt: z.int().min(-MAX_TIMESTAMP_MS).max(MAX_TIMESTAMP_MS).nullable().default(null),
  isSizeEstimated: z.boolean().default(false),
});

const messageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    protocolVersion: z.int(),
    deviceId: uuidSchema,
    name: deviceNameSchema,
    platform: platformSchema,
    formFactor: formFactorSchema,
    port: portSchema.nullable(),
  }),
  z.object({
    type: z.literal('offer'),
    transferId: uuidSchema,
    attempt: countSchema,
    chunkSize: z.int().min(MIN_CHUNK_SIZE).max(MAX_CHUNK_SIZE),
    items: createListSchema(offerItemSchema),
    emptyDirectories: createListSchema(z.string()).default([]),
    text: z.string().nullable().default(null),
    isPaused: z.boolean(),
    hasMore: z.boolean(),
  }),
  z.object({
    type: z.literal('accept'),
    transferId: uuidSchema,
    have: createMapSchema(uuidSchema, z.string()),
    sizes: createMapSchema(uuidSchema, countSchema).default({}),
    isPaused: z.boolean(),
    pauseReason: pauseReasonSchema.optional(),
    hasMore: z.boolean(),
  }),
  z.object({ type: z.literal('decline'), reason: z.enum(['user', 'timeout', 'not_enough_space', 'limit_exceeded']) }),
  z.object({ type: z.literal('chunk'), itemId: uuidSchema, index: countSchema }),
  z.object({ type: z.literal('ack'), itemId: uuidSchema, index: countSchema }),
  z.object({ type: z.literal('item_size'), itemId: uuidSchema, size: countSchema }),
  z.object({ type: z.literal('item_digest'), itemId: uuidSchema, sha256: sha256Schema }),
  z.object({
    type: z.literal('item_result'),
    itemId: uuidSchema,
    status: z.enum(['verified', 'retry', 'failed']),
    reason: z.enum([...sourceErrorSchema.options, 'hash_mismatch', 'write_failed']).optional(),
  }),
  z.object({ type: z.literal('item_error'), itemId: uuidSchema, reason: sourceErrorSchema }),
  z.object({ type: z.literal('pause'), reason: pauseReasonSchema }),
  z.object({ type: z.literal('resume') }),
  z.object({ type: z.literal('done') }),
  z.object({ type: z.literal('cancel'), transferId: uuidSchema, attempt: countSchema.optional() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('error'), code: z.string(), message: z.string() }),
]);

export type Message = z.infer<typeof messageSchema>;
export type MessageOf<Type extends Message['type']> = Extract<Message, { type: Type }>;
export type OfferItem = z.infer<typeof offerItemSchema>;
export type DeclineReason = MessageOf<'decline'>['reason'];

/** Parses a frame header. Unknown fields are dropped. */
export function parseMessage(json: string): Message {
  const result = messageSchema.safeParse(parseJson(json));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ProtocolError('invalid_frame', `header field "${issue?.path.join('.')}" is invalid: ${issue?.message}`);
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new ProtocolError('invalid_frame', 'header is not valid JSON');
  }
}

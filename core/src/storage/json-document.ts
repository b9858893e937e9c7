import { z } from 'zod';
import type { KeyValueStore } from '../adapters/key-value-store.ts';

const FORMAT_VERSION = 1;

/** Resolves with null when the key is absent. Rejects on unreadable data, so that no default overwrites it. */
export async function readDocument<Data>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const json = await store.getItem(key);
  if (json === null) return null;
  return z.object({ version: z.literal(FORMAT_VERSION), data: schema }).parse(JSON.parse(json)).data;
}

export function writeDocument(store: KeyValueStore, key: string, data: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

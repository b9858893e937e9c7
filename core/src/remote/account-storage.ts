import { z } from 'zod';
import type { KeyValueStore } from '../adapters/index.ts';
import { verifyResponseSchema } from './account-schemas.ts';
import { parseJson } from './signaling-schemas.ts';

const SESSION_KEY = 'remote.session';
const SERVER_URL_KEY = 'remote.serverUrl';

const sessionSchema = verifyResponseSchema.extend({
  email: z.string(),
  /** The server that issued `sessionToken`, and the only one that receives it. */
  serverUrl: z.string(),
  /** The name that this device last exchanged with the registry. A local name that differs is not published yet. */
  publishedName: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;

export async function loadSession(secureStore: KeyValueStore): Promise<Session | null> {
  const text = await secureStore.getItem(SESSION_KEY);
  return text === null ? null : parseJson(sessionSchema, text);
}

export function saveSession(secureStore: KeyValueStore, session: Session): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Updates or deletes `session`, unless it was signed out or another process has stored a newer one. */
export async function replaceSession(
  secureStore: KeyValueStore,
  session: Session,
  replacement: Session | null,
): Promise<void> {
  const storedSession = await loadSession(secureStore);
  if (storedSession?.sessionToken !== session.sessionToken) return;
  await (replacement ? saveSession(secureStore, replacement) : secureStore.removeItem(SESSION_KEY));
}

export function loadCustomServerUrl(store: KeyValueStore): Promise<string | null> {
  return store.getItem(SERVER_URL_KEY);
}

export function saveCustomServerUrl(store: KeyValueStore, serverUrl: string | null): Promise<void> {
  return serverUrl === null ? store.removeItem(SERVER_URL_KEY) : store.setItem(SERVER_URL_KEY, serverUrl);
}

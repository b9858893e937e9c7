import type { IncomingMessage } from 'node:http';
import type { DeviceKey } from '../devices/devices.ts';
import { HttpError } from '../http/http-error.ts';
import { getSha256 } from '../secrets.ts';
import type { Services } from '../services.ts';

export interface Session extends DeviceKey {
  tokenHash: string;
}

const CHALLENGE_HEADERS = { 'WWW-Authenticate': 'Bearer' };

export function getBearerToken(request: IncomingMessage): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new HttpError('unauthorized', 'Authorization header has no bearer token', CHALLENGE_HEADERS);
  return token;
}

export async function authenticateRequest(
  { database, rateLimiter }: Services,
  request: IncomingMessage,
): Promise<Session> {
  const session = await database
    .selectFrom('devices')
    .select(['userId', 'deviceId', 'tokenHash'])
    .where('tokenHash', '=', getSha256(getBearerToken(request)))
    .executeTakeFirst();
  if (!session) throw new HttpError('unauthorized', 'session token is unknown or revoked', CHALLENGE_HEADERS);
  await rateLimiter.countRequest('requestsPerSession', session.tokenHash);
  return session;
}

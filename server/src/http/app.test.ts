import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { sendRequest } from '../testing/api-client.ts';
import { startSharedBackend } from '../testing/backends.ts';
import { createSocket } from '../testing/socket-client.ts';

const backend = await startSharedBackend();

test.each([
  'GET /devices',
  'POST /devices',
  'PATCH /devices/:id',
  'DELETE /devices/:id',
  'POST /auth/sign-out',
  'DELETE /account',
])('%s gets status 401 without a valid token', async (routePattern) => {
  const route = routePattern.replace(':id', randomUUID());

  expect((await sendRequest(backend, route)).status).toBe(401);
  expect((await sendRequest(backend, route, { sessionToken: 'unknown' })).status).toBe(401);
});

test.each([
  ['/signal', 401],
  ['/relay', 401],
  ['/unknown', 404],
])('a WebSocket to %s with an unknown token gets status %i', async (path, expectedStatus) => {
  await expect(once(createSocket(backend.serverUrl, path, 'unknown'), 'open')).rejects.toThrow(String(expectedStatus));
});

test.each([
  ['no body', undefined, 400],
  ['a body that is not a JSON object', 'text', 400],
  ['two addresses', { email: 'a@example.test,b@example.test' }, 400],
  ['a body over 4 KiB', { email: 'a'.repeat(5_000) }, 413],
])('a code request with %s is refused', async (_description, body, expectedStatus) => {
  expect((await sendRequest(backend, 'POST /auth/code', { body })).status).toBe(expectedStatus);
});

test('an unknown route gets a JSON error', async () => {
  expect(await sendRequest(backend, 'GET /unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

import { queryDatabase } from '@crosslane/dev/backend/databases.ts';
import { beforeEach, expect, test } from 'vitest';
import { createEmail, sendRequest, signInDevice, verifyCode } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { getIpKey, RATE_LIMITS } from './rate-limiter.ts';

const backend = await startSharedBackend();

beforeEach(async () => {
  await queryDatabase(backend.databaseUrl, 'DELETE FROM rate_limits');
});

/** Raises every existing counter of the limit to its maximum. */
function exhaustLimit(limitName) {
  return queryDatabase(backend.databaseUrl, 'UPDATE rate_limits SET points = $1 WHERE starts_with(key, $2)', [
    RATE_LIMITS[limitName].points,
    `${limitName}:`,
  ]);
}

function sendCodeRequest(instance, { email = createEmail(), forwardedFor = '192.0.2.1' } = {}) {
  return sendRequest(instance, 'POST /auth/code', { body: { email }, headers: { 'X-Forwarded-For': forwardedFor } });
}

test('the eleventh code for an address is refused, also on another instance', async () => {
  const email = createEmail();
  const responses = await Promise.all(Array.from({ length: 10 }, () => sendCodeRequest(backend, { email })));

  const { status, headers } = await sendCodeRequest(await startSecondInstance(backend), { email: email.toUpperCase() });

  expect(responses.map((response) => response.status)).toEqual(Array(10).fill(204));
  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('the code limit of an IP address ignores X-Forwarded-For by default', async () => {
  await sendCodeRequest(backend);
  await exhaustLimit('codesPerIp');

  expect((await sendCodeRequest(backend, { forwardedFor: '192.0.2.2' })).status).toBe(429);
});

test('behind a trusted proxy each forwarded address has its own limit', async () => {
  const instance = await startSecondInstance(backend, { TRUST_PROXY: '1' });
  await sendCodeRequest(instance, { forwardedFor: '192.0.2.1' });
  await exhaustLimit('codesPerIp');

  expect((await sendCodeRequest(instance, { forwardedFor: '192.0.2.1' })).status).toBe(429);
  expect((await sendCodeRequest(instance, { forwardedFor: '192.0.2.2' })).status).toBe(204);
});

test('a client that floods an address with code requests does not lock out its owner', async () => {
  const instance = await startSecondInstance(backend, { TRUST_PROXY: '1' });
  const email = createEmail();

  await Promise.all(
    Array.from({ length: RATE_LIMITS.codesPerEmail.points }, () => sendCodeRequest(instance, { email })),
  );

  expect((await sendCodeRequest(instance, { email, forwardedFor: '192.0.2.2' })).status).toBe(204);
});

test('the code limit of an e-mail address holds across IP addresses', async () => {
  const instance = await startSecondInstance(backend, { TRUST_PROXY: '1' });
  const email = createEmail();
  await sendCodeRequest(instance, { email });
  await exhaustLimit('codesPerEmail');

  expect((await sendCodeRequest(instance, { email, forwardedFor: '192.0.2.2' })).status).toBe(429);
});

test('verifications are limited per IP address', async () => {
  await verifyCode(backend, createEmail(), '000000');
  await exhaustLimit('verificationsPerIp');

  expect((await verifyCode(backend, createEmail(), '000000')).status).toBe(429);
});

test('authenticated requests are limited per session', async () => {
  const device = await signInDevice(backend);
  await sendRequest(backend, 'GET /devices', device);
  await exhaustLimit('requestsPerSession');

  expect((await sendRequest(backend, 'GET /devices', device)).status).toBe(429);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s count as one client', (firstIp, secondIp) => {
  expect(getIpKey(firstIp)).toBe(getIpKey(secondIp));
});

test('two IPv6 /64 prefixes count separately', () => {
  expect(getIpKey('2001:db8:0:1::1')).not.toBe(getIpKey('2001:db8:0:2::1'));
});

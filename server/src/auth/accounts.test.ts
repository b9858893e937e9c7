import { dumpDatabase, queryDatabase } from '@crosslane/dev/backend/databases.ts';
import { expect, test } from 'vitest';
import { getSha256 } from '../secrets.ts';
import { createEmail, requestCode, sendRequest, signInDevice, verifyCode } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { connectDevice, connectDevicePair } from '../testing/socket-client.ts';

const backend = await startSharedBackend();

async function startSignIn() {
  const email = createEmail();
  const code = await requestCode(backend, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('a mailed code signs in and registers the device', async () => {
  const { sessionToken, userId, deviceId, fingerprint } = await signInDevice(backend);

  const { body } = await sendRequest(backend, 'GET /devices', { sessionToken });

  const lastSeenAt = expect.any(String);
  expect(body).toEqual([
    { userId, deviceId, fingerprint, name: 'Laptop', platform: 'linux', formFactor: 'desktop', lastSeenAt },
  ]);
});

test('an address with other letter case and spaces reaches the same account', async () => {
  const { email, userId } = await signInDevice(backend);
  const typedEmail = ` ${email.toUpperCase()} `;

  await sendRequest(backend, 'POST /auth/code', { body: { email: typedEmail } });
  const { body } = await verifyCode(backend, typedEmail, backend.mailSink.getLatestCode(email));

  expect(body).toMatchObject({ userId });
});

test('a pasted code may contain spaces', async () => {
  const { email, code } = await startSignIn();

  expect((await verifyCode(backend, email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
});

test('a code works once, even when two requests race', async () => {
  const { email, code } = await startSignIn();

  const responses = await Promise.all([verifyCode(backend, email, code), verifyCode(backend, email, code)]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401]);
});

test('a code does not sign in to another address', async () => {
  const { code } = await startSignIn();

  expect((await verifyCode(backend, createEmail(), code)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong codes the right one gets status %i', async (attemptCount, expectedStatus) => {
  const { email, code, wrongCode } = await startSignIn();
  await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(backend, email, wrongCode)));

  expect((await verifyCode(backend, email, code)).status).toBe(expectedStatus);
});

test.each([
  ['9 minutes', 200],
  ['10 minutes', 401],
])('a code that is %s old gets status %i', async (age, expectedStatus) => {
  const { email, code } = await startSignIn();
  await queryDatabase(backend.databaseUrl, 'UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [age]);

  expect((await verifyCode(backend, email, code)).status).toBe(expectedStatus);
});

test('neither the database nor the log holds a code, a token or an address', async () => {
  const { email, sessionToken, deviceId } = await signInDevice(backend);
  const code = await requestCode(backend, email);

  const storedText = (await dumpDatabase(backend.databaseUrl)) + backend.logLines.join('');

  expect(storedText).toContain(deviceId);
  for (const secret of [email, sessionToken, new RegExp(`\\b${code}\\b`)]) expect(storedText).not.toMatch(secret);
});

test('an address that the mail server rejects gets status 400 and stays out of the log', async () => {
  const email = 'nobody@example.invalid';

  expect((await sendRequest(backend, 'POST /auth/code', { body: { email } })).status).toBe(400);
  expect(backend.logLines.join('')).not.toContain(email);
});

test('an unreachable mail server gets status 502', async () => {
  const instance = await startSecondInstance(backend);
  await instance.mailSink.stop();

  expect((await sendRequest(instance, 'POST /auth/code', { body: { email: createEmail() } })).status).toBe(502);
});

test('signing in again closes the sockets of the previous token', async () => {
  const device = await signInDevice(backend);
  const { closed } = await connectDevice(backend, device);

  await signInDevice(backend, device.email, device);

  expect(await closed).toBe(4401);
});

test('signing out revokes the token', async () => {
  const device = await signInDevice(backend);

  await sendRequest(backend, 'POST /auth/sign-out', device);

  expect((await sendRequest(backend, 'GET /devices', device)).status).toBe(401);
});

test('deleting the account closes the sockets of every device', async () => {
  const [first, second] = await connectDevicePair(backend);

  await sendRequest(backend, 'DELETE /account', first);

  expect([await first.closed, await second.closed]).toEqual([4401, 4401]);
});

test('deleting the account deletes its rows', async () => {
  const device = await signInDevice(backend);

  await sendRequest(backend, 'DELETE /account', device);

  const storedText = await dumpDatabase(backend.databaseUrl);
  for (const value of [device.userId, device.deviceId, `<email_hash>${getSha256(device.email)}`]) {
    expect(storedText).not.toContain(value);
  }
});

import { expect, test } from 'vitest';
import { sendRequest, signInDevice } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { connectDevicePair } from '../testing/socket-client.ts';

const backend = await startSharedBackend();

async function listDevices(device) {
  return (await sendRequest(backend, 'GET /devices', device)).body;
}

function renameDevice({ sessionToken }, deviceId, name) {
  return sendRequest(backend, `PATCH /devices/${deviceId}`, { sessionToken, body: { name } });
}

test.each([
  ['  Büro 💻 ', 'Büro 💻'],
  ["'; DROP TABLE devices; --", "'; DROP TABLE devices; --"],
  ['a\u0000b', 'a\uFFFDb'],
])('renaming a device to %j stores %j', async (name, expectedName) => {
  const device = await signInDevice(backend);

  await renameDevice(device, device.deviceId, name);

  expect(await listDevices(device)).toMatchObject([{ name: expectedName }]);
});

test.each(['', 'x'.repeat(41)])('renaming a device to %j gets status 400', async (name) => {
  const device = await signInDevice(backend);

  expect((await renameDevice(device, device.deviceId, name)).status).toBe(400);
});

test('registering again updates the record of the device', async () => {
  const device = await signInDevice(backend);

  await sendRequest(backend, 'POST /devices', { ...device, body: { ...device, name: 'Desk', formFactor: 'laptop' } });

  expect(await listDevices(device)).toMatchObject([{ name: 'Desk', formFactor: 'laptop' }]);
});

test('a device cannot register a fingerprint for another device of its account', async () => {
  const first = await signInDevice(backend);
  const second = await signInDevice(backend, first.email);

  const body = { ...first, deviceId: second.deviceId };

  expect((await sendRequest(backend, 'POST /devices', { ...first, body })).status).toBe(403);
});

test('unlinking revokes the token and closes the socket on another instance', async () => {
  const [first, second] = await connectDevicePair(backend, await startSecondInstance(backend));

  await sendRequest(backend, `DELETE /devices/${second.deviceId}`, first);

  expect(await second.closed).toBe(4401);
  expect((await sendRequest(backend, 'GET /devices', second)).status).toBe(401);
});

test("another user's device is not listed", async () => {
  const [device] = await Promise.all([signInDevice(backend), signInDevice(backend)]);

  expect(await listDevices(device)).toMatchObject([{ deviceId: device.deviceId }]);
});

test("another user's device cannot be renamed", async () => {
  const [owner, otherUser] = await Promise.all([signInDevice(backend), signInDevice(backend)]);

  expect((await renameDevice(otherUser, owner.deviceId, 'Renamed')).status).toBe(404);
  expect(await listDevices(owner)).toMatchObject([{ name: owner.name }]);
});

test("another user's device cannot be unlinked", async () => {
  const [owner, otherUser] = await Promise.all([signInDevice(backend), signInDevice(backend)]);

  expect((await sendRequest(backend, `DELETE /devices/${owner.deviceId}`, otherUser)).status).toBe(404);
  expect(await listDevices(owner)).toHaveLength(1);
});

test("signing in with the ID of another user's device leaves that device unchanged", async () => {
  const owner = await signInDevice(backend);

  await signInDevice(backend, undefined, { ...owner, fingerprint: 'f'.repeat(64) });

  expect(await listDevices(owner)).toMatchObject([{ fingerprint: owner.fingerprint }]);
});

import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createEmail, createTestClient, WAIT_OPTIONS } from '../support/remote-clients.ts';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const OTHER_SERVER_URL = `${backend.serverUrl}/other`;

async function createSignedInClient(email = createEmail()) {
  const device = await createTestClient(backend.serverUrl);
  await backend.signIn(device.client, email);
  return { ...device, email };
}

async function stopServerForTest() {
  await backend.stopServer();
  onTestFinished(() => backend.startServer());
}

function getListedName(client, { id }) {
  return client.getAccountState().devices?.find(({ deviceId }) => deviceId === id)?.name;
}

test('a session survives a restart', async () => {
  const { reopen, email } = await createSignedInClient();

  expect((await reopen()).getAccountState().account).toMatchObject({ email });
});

test('no socket opens before start', async () => {
  const { reopen, adapters } = await createSignedInClient();
  const openWebSocket = vi.spyOn(adapters.webSockets, 'openWebSocket');

  await reopen();

  expect(openWebSocket).not.toHaveBeenCalled();
});

test('a wrong code is refused and allows a retry', async () => {
  const { client } = await createTestClient(backend.serverUrl);
  const email = createEmail();
  await client.requestCode(email);
  const code = backend.mailSink.getLatestCode(email);

  const wrongAttempt = client.verifyCode(email, code === '000000' ? '000001' : '000000');

  await expect(wrongAttempt).rejects.toMatchObject({ code: 'invalid_code' });
  await expect(client.verifyCode(email, code)).resolves.toBeUndefined();
});

test.each([
  ['a malformed address', 'invalid_email', backend.serverUrl, 'ana'],
  ['an undeliverable address', 'invalid_email', backend.serverUrl, 'ana@example.invalid'],
  ['no server', 'server_not_configured', null, 'ana@example.test'],
  ['a URL that is not a backend', 'server_error', OTHER_SERVER_URL, 'ana@example.test'],
])('a code request with %s fails with %s', async (_description, code, serverUrl, email) => {
  const { client } = await createTestClient(serverUrl);

  await expect(client.requestCode(email)).rejects.toMatchObject({ code });
});

test('too many code requests fail with rate_limited', async () => {
  const { client } = await createTestClient(backend.serverUrl);
  const email = createEmail();
  await Promise.all(Array.from({ length: 10 }, () => client.requestCode(email)));

  await expect(client.requestCode(email)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('an unreachable server keeps the session', async () => {
  const { client } = await createSignedInClient();
  await stopServerForTest();

  await expect(client.refreshDevices()).rejects.toMatchObject({ code: 'server_unreachable' });
  expect(client.getAccountState().account).not.toBeNull();
});

test('signing out works while the server is unreachable', async () => {
  const { client, reopen } = await createSignedInClient();
  await stopServerForTest();

  await client.signOut();

  expect((await reopen()).getAccountState().account).toBeNull();
});

test('a 401 clears the stored session', async () => {
  const owner = await createSignedInClient();
  const { client, reopen, localDevice } = await createSignedInClient(owner.email);
  await owner.client.unlinkDevice(localDevice.id);

  await expect(client.refreshDevices()).rejects.toMatchObject({ code: 'unauthorized' });

  expect((await reopen()).getAccountState().account).toBeNull();
});

test('a connected device that is unlinked reports an expired session', async () => {
  const owner = await createSignedInClient();
  const { client, localDevice } = await createSignedInClient(owner.email);
  client.start();
  await vi.waitUntil(() => client.getAccountState().isSignalingConnected, WAIT_OPTIONS);

  await owner.client.unlinkDevice(localDevice.id);

  await expect.poll(client.getAccountState, WAIT_OPTIONS).toMatchObject({ account: null, isSessionExpired: true });
});

test('a 401 keeps the newer session that another process has stored', async () => {
  const { client, reopen, email } = await createSignedInClient();
  await backend.signIn(await reopen(), email);

  await expect(client.refreshDevices()).rejects.toMatchObject({ code: 'unauthorized' });

  await expect((await reopen()).refreshDevices()).resolves.toBeUndefined();
});

test('deleting the account signs out without an expired session', async () => {
  const { client } = await createSignedInClient();
  client.start();
  await vi.waitUntil(() => client.getAccountState().isSignalingConnected, WAIT_OPTIONS);

  await client.deleteAccount();

  expect(client.getAccountState()).toMatchObject({ account: null, devices: null, isSessionExpired: false });
});

test('another server address signs out', async () => {
  const { client, reopen } = await createSignedInClient();

  await client.setServerUrl(OTHER_SERVER_URL);

  const state = (await reopen()).getAccountState();
  expect(state).toMatchObject({ serverUrl: OTHER_SERVER_URL, isCustomServer: true, account: null });
});

test('an invalid server address keeps the session', async () => {
  const { client } = await createSignedInClient();

  await expect(client.setServerUrl('http://example.test')).rejects.toMatchObject({ code: 'invalid_server_url' });
  expect(client.getAccountState().account).not.toBeNull();
});

test('a build with another server address does not use the stored token', async () => {
  const { reopen } = await createSignedInClient();

  const client = await reopen({ defaultServerUrl: OTHER_SERVER_URL });

  expect(client.getAccountState().account).toBeNull();
});

test('a name that changed while offline is published on connection', async () => {
  const { client, localDevice } = await createSignedInClient();
  localDevice.name = 'Studio';

  client.start();

  await expect.poll(() => getListedName(client, localDevice), WAIT_OPTIONS).toBe('Studio');
});

test('an unchanged local name does not undo a rename by another device', async () => {
  const owner = await createSignedInClient();
  const { client, localDevice } = await createSignedInClient(owner.email);
  await owner.client.renameDevice(localDevice.id, 'Office');

  await client.publishLocalDevice();
  await client.refreshDevices();

  expect(getListedName(client, localDevice)).toBe('Office');
});

test('a device that was renamed while offline takes that name on connection', async () => {
  const owner = await createSignedInClient();
  const { client, localDevice } = await createSignedInClient(owner.email);
  await owner.client.renameDevice(localDevice.id, 'Office');

  client.start();

  await expect.poll(() => localDevice.name, WAIT_OPTIONS).toBe('Office');
});

test('a renamed device can restore its previous name', async () => {
  const owner = await createSignedInClient();
  const { client, localDevice } = await createSignedInClient(owner.email);
  client.start();
  await owner.client.renameDevice(localDevice.id, 'Office');
  await vi.waitUntil(() => getListedName(client, localDevice) === 'Office', WAIT_OPTIONS);

  localDevice.name = 'Laptop';
  await client.publishLocalDevice();

  await expect.poll(() => getListedName(client, localDevice), WAIT_OPTIONS).toBe('Laptop');
});

test('a refresh does not overwrite a device list that signaling delivered during it', async () => {
  const openWebSocket = vi.fn(() => ({ send: vi.fn(), close: vi.fn() }));
  const { client } = await createTestClient(backend.serverUrl, { webSockets: { openWebSocket } });
  await backend.signIn(client, createEmail());
  client.start();
  const [, , handlers] = openWebSocket.mock.lastCall;

  const refresh = client.refreshDevices();
  handlers.onMessage('{"type":"devices","devices":[]}');
  await refresh;

  expect(client.getAccountState().devices).toEqual([]);
});

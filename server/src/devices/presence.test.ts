import { queryDatabase } from '@crosslane/dev/backend/databases.ts';
import { expect, test } from 'vitest';
import { signInDevice } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { connectDevice, connectDevicePair } from '../testing/socket-client.ts';

const POLL_OPTIONS = { timeout: 10_000 };
const backend = await startSharedBackend();

test('a device that connects to another instance appears online', async () => {
  const [first, second] = await connectDevicePair(backend, await startSecondInstance(backend));

  await expect.poll(() => first.isDeviceOnline(second.deviceId), POLL_OPTIONS).toBe(true);
});

test('a device that disconnects appears offline', async () => {
  const [first, second] = await connectDevicePair(backend);

  first.socket.close();

  await expect.poll(() => second.isDeviceOnline(first.deviceId), POLL_OPTIONS).toBe(false);
});

test('a connection that does not receive leaves its device offline', async () => {
  const device = await connectDevice(backend, await signInDevice(backend), { isReceiving: false });

  expect(device.isDeviceOnline(device.deviceId)).toBe(false);
});

test('a device stays online while one of its two connections remains', async () => {
  const first = await connectDevice(backend, await signInDevice(backend));
  const second = await connectDevice(backend, first);
  const listPresence = () =>
    queryDatabase(backend.databaseUrl, 'SELECT 1 FROM presence WHERE device_id = $1', [first.deviceId]);
  await expect.poll(listPresence, POLL_OPTIONS).toHaveLength(2);

  second.socket.close();
  await expect.poll(listPresence, POLL_OPTIONS).toHaveLength(1);

  const observer = await connectDevice(backend, first, { isReceiving: false });
  expect(observer.isDeviceOnline(first.deviceId)).toBe(true);
});

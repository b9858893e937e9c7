import { randomUUID } from 'node:crypto';
import { queryDatabase } from '@crosslane/dev/backend/databases.ts';
import { Client, Pool } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../database/database.ts';
import { getSha256 } from '../secrets.ts';
import { sendRequest, signInDevice } from '../testing/api-client.ts';
import { startSecondInstance, startSharedBackend } from '../testing/backends.ts';
import { connectDevice, connectDevicePair } from '../testing/socket-client.ts';
import { recordConnect } from './presence.ts';

const NO_ACTIVE_TRANSACTION_CODE = '25P01';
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

test('a device that disconnects during a database failure appears offline after it', async () => {
  const [device, observer] = await connectDevicePair(backend);
  await queryDatabase(
    backend.databaseUrl,
    `ALTER TABLE devices ADD CONSTRAINT failing_update CHECK (device_id <> '${device.deviceId}') NOT VALID`,
  );

  device.socket.close();
  await vi.waitUntil(() => backend.logLines.some((line) => line.includes('failing_update')), POLL_OPTIONS);
  await queryDatabase(backend.databaseUrl, 'ALTER TABLE devices DROP CONSTRAINT failing_update');

  await expect.poll(() => observer.isDeviceOnline(device.deviceId), POLL_OPTIONS).toBe(false);
});

test('a query timeout leaves no open transaction in the pool', async () => {
  const tokenHash = getSha256((await signInDevice(backend)).sessionToken);
  const { instanceId } = (await sendRequest(backend, 'GET /health')).body;
  const pool = new Pool({ connectionString: backend.databaseUrl, max: 1, query_timeout: 200 });
  onTestFinished(() => pool.end());
  const lockHolder = new Client(backend.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE devices');

  const attempt = recordConnect(createDatabase(pool), randomUUID(), { instanceId, tokenHash, isReceiving: true });
  await expect(attempt).rejects.toThrow('timeout');
  await lockHolder.end();

  const savepoint = pool.query({ text: 'SAVEPOINT probe', query_timeout: POLL_OPTIONS.timeout });
  await expect(savepoint).rejects.toMatchObject({ code: NO_ACTIVE_TRANSACTION_CODE });
});

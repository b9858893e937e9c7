import { queryDatabase } from '@crosslane/dev/backend/databases.ts';
import { startServerProcess } from '@crosslane/dev/backend/server-process.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createEmail, requestCode, sendRequest } from '../testing/api-client.ts';
import { startSharedBackend } from '../testing/backends.ts';
import { connectDevicePair, createOffer } from '../testing/socket-client.ts';

const POLL_OPTIONS = { timeout: 20_000, interval: 200 };
const backend = await startSharedBackend();

function runQuery(sql, parameters?) {
  return queryDatabase(backend.databaseUrl, sql, parameters);
}

test('the devices of a killed instance appear offline once its lease expires', async () => {
  const instance = await startServerProcess(backend.environment);
  onTestFinished(async () => void (await instance.stop()));
  const { instanceId } = (await sendRequest(instance, 'GET /health')).body;
  const [observer, device] = await connectDevicePair(backend, instance);
  await expect.poll(() => observer.isDeviceOnline(device.deviceId), POLL_OPTIONS).toBe(true);

  await instance.stop('SIGKILL');
  await runQuery('UPDATE instances SET expires_at = now() WHERE instance_id = $1', [instanceId]);

  await expect.poll(() => observer.isDeviceOnline(device.deviceId), POLL_OPTIONS).toBe(false);
});

test('expired codes and rate limit counters are deleted', async () => {
  await requestCode(backend, createEmail());

  await runQuery('UPDATE sign_in_codes SET expires_at = now()');
  await runQuery('UPDATE rate_limits SET expire = 0');

  await expect
    .poll(() => runQuery('SELECT 1 FROM sign_in_codes UNION SELECT 1 FROM rate_limits'), POLL_OPTIONS)
    .toEqual([]);
});

test('after losing its database connections an instance closes its sockets and then serves again', async () => {
  const [device] = await connectDevicePair(backend);

  await runQuery(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
  await device.closed;
  await expect.poll(async () => (await sendRequest(backend, 'GET /health')).status, POLL_OPTIONS).toBe(200);
  const [sender, target] = await connectDevicePair(backend);
  sender.send(createOffer(target.deviceId));

  expect((await target.waitForMessage('signal')).deviceId).toBe(sender.deviceId);
});

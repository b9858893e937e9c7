import { createDatabaseIfMissing, dropDatabase } from '@crosslane/dev/backend/databases.ts';
import { startServerProcess } from '@crosslane/dev/backend/server-process.ts';
import { createTestDatabaseUrl } from '@crosslane/dev/backend/test-backend.ts';
import { expect, onTestFinished, test } from 'vitest';
import { sendRequest } from './testing/api-client.ts';
import { startSharedBackend } from './testing/backends.ts';
import { connectDevicePair } from './testing/socket-client.ts';

const backend = await startSharedBackend();

async function startInstance(environment = {}) {
  const instance = await startServerProcess({ ...backend.environment, ...environment });
  onTestFinished(async () => void (await instance.stop()));
  return instance;
}

test('two instances that start together on an empty database both become healthy', async () => {
  const DATABASE_URL = createTestDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));

  const instances = await Promise.all([startInstance({ DATABASE_URL }), startInstance({ DATABASE_URL })]);

  for (const instance of instances) expect((await sendRequest(instance, 'GET /health')).status).toBe(200);
});

test('SIGTERM closes the sockets, withdraws presence and exits with status 0', async () => {
  const instance = await startInstance();
  const [observer, device] = await connectDevicePair(backend, instance);

  expect(await instance.stop('SIGTERM')).toBe(0);
  expect(await device.closed).toBe(1001);
  await expect.poll(() => observer.isDeviceOnline(device.deviceId), { timeout: 10_000 }).toBe(false);
});

test('exits with the name of an invalid variable', async () => {
  await expect(startInstance({ SMTP_URL: 'localhost' })).rejects.toThrow(/status 1:.*SMTP_URL/s);
});

test('exits with the cause when the database does not exist', async () => {
  await expect(startInstance({ DATABASE_URL: createTestDatabaseUrl() })).rejects.toThrow(/status 1:.*3D000/s);
});

import { randomUUID } from 'node:crypto';
import { getDatabaseTime, type Database } from '../database/database.ts';

/** An instance that does not renew its row for this long counts as failed, and its devices as offline. */
const LEASE_SECONDS = 20;

export async function insertInstance(database: Database): Promise<string> {
  const instanceId = randomUUID();
  const expiresAt = getDatabaseTime(LEASE_SECONDS);
  await database.insertInto('instances').values({ instanceId, expiresAt }).execute();
  return instanceId;
}

/** Rejects when another instance has already deleted the row. */
export async function renewLease(database: Database, instanceId: string): Promise<void> {
  await database
    .updateTable('instances')
    .set({ expiresAt: getDatabaseTime(LEASE_SECONDS) })
    .where('instanceId', '=', instanceId)
    .returning('instanceId')
    .executeTakeFirstOrThrow(() => new Error(`lease of instanceId ${instanceId} has expired`));
}

/** The deletion cascades to the instance's presence rows. */
export async function deleteInstance(database: Database, instanceId: string): Promise<void> {
  await database
    .updateTable('devices')
    .from('presence')
    .set({ lastSeenAt: getDatabaseTime() })
    .whereRef('devices.userId', '=', 'presence.userId')
    .whereRef('devices.deviceId', '=', 'presence.deviceId')
    .where('instanceId', '=', instanceId)
    .execute();
  await database.deleteFrom('instances').where('instanceId', '=', instanceId).execute();
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<', getDatabaseTime()).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
  const failedInstances = await database
    .selectFrom('instances')
    .select('instanceId')
    .where('expiresAt', '<', getDatabaseTime())
    .execute();
  for (const { instanceId } of failedInstances) await deleteInstance(database, instanceId);
}

import type { Session } from '../auth/sessions.ts';
import { getDatabaseTime, type Database } from '../database/database.ts';
import type { DeviceKey } from './devices.ts';

export interface SignalingClient extends Session {
  instanceId: string;
  /** Only a receiving connection makes its device online and is offered tunnels. */
  isReceiving: boolean;
}

/** Returns false when the token has been revoked. */
async function updateLastSeen(database: Database, tokenHash: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('devices')
    .set({ lastSeenAt: getDatabaseTime() })
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Causes a `devices_changed` event. Returns false when the token was revoked after its authentication. */
export function recordConnect(database: Database, connectionId: string, client: SignalingClient): Promise<boolean> {
  const { userId, deviceId, instanceId } = client;
  return database.transaction().execute(async (transaction) => {
    const isLinked = await updateLastSeen(transaction, client.tokenHash);
    if (isLinked && client.isReceiving) {
      await transaction.insertInto('presence').values({ connectionId, instanceId, userId, deviceId }).execute();
    }
    return isLinked;
  });
}

export function recordDisconnect(database: Database, connectionId: string, client: SignalingClient): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await updateLastSeen(transaction, client.tokenHash);
    await transaction.deleteFrom('presence').where('connectionId', '=', connectionId).execute();
  });
}

/** Returns the device's newest receiving connection. An older one may be half-open, or on a failed instance. */
export function findReceivingConnection(
  database: Database,
  { userId, deviceId }: DeviceKey,
): Promise<{ connectionId: string; tokenHash: string } | undefined> {
  return database
    .selectFrom('presence')
    .innerJoin('devices', (join) =>
      join.onRef('devices.userId', '=', 'presence.userId').onRef('devices.deviceId', '=', 'presence.deviceId'),
    )
    .select(['connectionId', 'tokenHash'])
    .where('presence.userId', '=', userId)
    .where('presence.deviceId', '=', deviceId)
    .orderBy('connectedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Session } from '../auth/sessions.ts';
import { getDatabaseTime, type Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import type { DeviceKey } from './devices.ts';

/** The attempts span a minute. A longer outage expires the instance's lease, which deletes its presence rows. */
const MAX_DISCONNECT_ATTEMPTS = 7;
const DISCONNECT_RETRY_DELAY_MS = 1_000;

export interface SignalingClient extends Session {
  instanceId: string;
  /** Only a receiving connection makes its device online and is offered tunnels. */
  isReceiving: boolean;
}

/**
 * Causes a `devices_changed` event. Returns false when the token was revoked after its authentication.
 * It is one statement, because a transaction whose ROLLBACK also times out returns to the pool still open.
 */
export async function recordConnect(
  database: Database,
  connectionId: string,
  { instanceId, isReceiving, tokenHash }: SignalingClient,
): Promise<boolean> {
  const { rows } = await sql`
    WITH device AS (
      UPDATE devices SET last_seen_at = now() WHERE token_hash = ${tokenHash} RETURNING user_id, device_id
    ), insertion AS (
      INSERT INTO presence (connection_id, instance_id, user_id, device_id)
      SELECT ${connectionId}::uuid, ${instanceId}::uuid, user_id, device_id FROM device WHERE ${isReceiving}
    )
    SELECT device_id FROM device
  `.execute(database);
  return rows.length > 0;
}

/** Retries, because a remaining row keeps its device online for as long as the instance runs. */
export async function recordDisconnect(
  { database, logger }: Services,
  connectionId: string,
  { tokenHash }: SignalingClient,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_DISCONNECT_ATTEMPTS; attemptIndex++) {
    try {
      await database
        .updateTable('devices')
        .set({ lastSeenAt: getDatabaseTime() })
        .where('tokenHash', '=', tokenHash)
        .execute();
      await database.deleteFrom('presence').where('connectionId', '=', connectionId).execute();
      return;
    } catch (error) {
      logger.warn({ err: error }, 'presence deletion failed');
      await setTimeout(DISCONNECT_RETRY_DELAY_MS * 2 ** attemptIndex, undefined, { ref: false });
    }
  }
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

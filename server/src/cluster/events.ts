import type { TunnelMessage } from '@crosslane/core/remote';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { DeviceKey } from '../devices/devices.ts';

export const EVENT_CHANNEL = 'crosslane_events';

export interface DeliveryEvent extends DeviceKey {
  type: 'delivery';
  /** Undefined addresses every connection of the device. */
  connectionId?: string;
  message: TunnelMessage;
}

/** Database triggers publish `devices_changed` for each change to the `devices` and `presence` tables. */
export type ClusterEvent = DeliveryEvent | { type: 'devices_changed'; userId: string };

/** Notifies every instance, including this one. PostgreSQL stores no notification durably. */
export async function publishDelivery(database: Database, delivery: Omit<DeliveryEvent, 'type'>): Promise<void> {
  const event: DeliveryEvent = { type: 'delivery', ...delivery };
  await sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(database);
}

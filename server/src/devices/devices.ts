import { toDisplayText, type RemoteDeviceRecord } from '@crosslane/core';
import type { DeviceRegistration } from '@crosslane/core/remote';
import { getDatabaseTime, type Database } from '../database/database.ts';
import { HttpError } from '../http/http-error.ts';

const RECORD_COLUMNS = ['deviceId', 'userId', 'name', 'platform', 'formFactor', 'fingerprint', 'lastSeenAt'] as const;

/** Every query names the user, so no request reaches another user's device. */
export interface DeviceKey {
  userId: string;
  deviceId: string;
}

export interface DeviceStatus {
  record: RemoteDeviceRecord;
  tokenHash: string;
  isOnline: boolean;
}

type DeviceDetails = Pick<RemoteDeviceRecord, 'name' | 'platform' | 'formFactor' | 'fingerprint'>;

function toDetails({ name, platform, formFactor, fingerprint }: DeviceRegistration): DeviceDetails {
  const defaultFormFactor = platform === 'ios' || platform === 'android' ? 'phone' : 'desktop';
  return { name: toDisplayText(name), platform, formFactor: formFactor ?? defaultFormFactor, fingerprint };
}

function createNotFoundError(deviceId: string): HttpError {
  return new HttpError('not_found', `deviceId ${deviceId} is not linked to this account`);
}

async function updateDevice(
  database: Database,
  { userId, deviceId }: DeviceKey,
  details: Partial<DeviceDetails>,
): Promise<RemoteDeviceRecord> {
  const row = await database
    .updateTable('devices')
    .set(details)
    .where('userId', '=', userId)
    .where('deviceId', '=', deviceId)
    .returning(RECORD_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError(deviceId));
  return { ...row, lastSeenAt: row.lastSeenAt.toISOString() };
}

/** A device has one token, so linking it again revokes the previous one. */
export async function linkDevice(
  database: Database,
  userId: string,
  device: DeviceRegistration,
  tokenHash: string,
): Promise<void> {
  const columns = { ...toDetails(device), tokenHash, lastSeenAt: getDatabaseTime() };
  await database
    .insertInto('devices')
    .values({ userId, deviceId: device.deviceId, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'deviceId']).doUpdateSet(columns))
    .execute();
}

/** A session registers only its own device, so it cannot replace the fingerprint of another. */
export async function registerDevice(
  database: Database,
  session: DeviceKey,
  device: DeviceRegistration,
): Promise<RemoteDeviceRecord> {
  if (device.deviceId !== session.deviceId) {
    throw new HttpError('forbidden', `deviceId ${device.deviceId} is not the device of this session`);
  }
  return updateDevice(database, session, toDetails(device));
}

export function renameDevice(database: Database, key: DeviceKey, name: string): Promise<RemoteDeviceRecord> {
  return updateDevice(database, key, { name: toDisplayText(name) });
}

export async function deleteDevice(database: Database, { userId, deviceId }: DeviceKey): Promise<void> {
  await database
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('deviceId', '=', deviceId)
    .returning('deviceId')
    .executeTakeFirstOrThrow(() => createNotFoundError(deviceId));
}

export async function listDevices(database: Database, userId: string): Promise<DeviceStatus[]> {
  const onlineDeviceIds = database.selectFrom('presence').select('deviceId').where('userId', '=', userId);
  const rows = await database
    .selectFrom('devices')
    .select([...RECORD_COLUMNS, 'tokenHash'])
    .select((expression) => expression('deviceId', 'in', onlineDeviceIds).$castTo<boolean>().as('isOnline'))
    .where('userId', '=', userId)
    .orderBy('name')
    .orderBy('deviceId')
    .execute();
  return rows.map(({ tokenHash, isOnline, lastSeenAt, ...columns }) => ({
    record: { ...columns, lastSeenAt: (isOnline ? new Date() : lastSeenAt).toISOString() },
    tokenHash,
    isOnline,
  }));
}

import type { Method } from 'axios';
import type { z } from 'zod';
import { EngineError, type EngineErrorCode } from '../engine/engine-error.ts';
import {
  deviceRecordSchema,
  verifyResponseSchema,
  type DeviceRegistration,
  type VerifyRequest,
  type VerifyResponse,
} from './account-schemas.ts';
import type { Session } from './account-storage.ts';
import { getBearerHeaders } from './server-url.ts';
import type { RemoteDeviceRecord } from './types.ts';

const REQUEST_TIMEOUT_MS = 15_000;

type ErrorCodesByStatus = Partial<Record<number, EngineErrorCode>>;

const DEFAULT_ERROR_CODES: ErrorCodesByStatus = { 400: 'invalid_input', 401: 'unauthorized', 429: 'rate_limited' };

interface ApiRequest {
  method: Method;
  path: string;
  body?: object;
  errorCodes?: ErrorCodesByStatus;
}

/** Throws an `EngineError` with `errorCode` unless `value` matches `schema`. */
export function parseOrThrow<Value>(schema: z.ZodType<Value>, value: unknown, errorCode: EngineErrorCode): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new EngineError(errorCode, result.error.issues.map(({ message }) => message).join('; '));
  return result.data;
}

async function sendRequest(
  { serverUrl, sessionToken }: { serverUrl: string; sessionToken?: string },
  { method, path, body, errorCodes }: ApiRequest,
): Promise<unknown> {
  // Imported on first use, so that start-up does not evaluate axios while signed out.
  const { default: axios } = await import('axios');
  const url = serverUrl + path;
  const { status, data } = await axios
    .request<unknown>({
      method,
      url,
      data: body,
      headers: sessionToken ? getBearerHeaders(sessionToken) : {},
      timeout: REQUEST_TIMEOUT_MS,
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    })
    .catch((error: Error) => {
      // The axios error is not kept as the cause, because it contains the Authorization header.
      throw new EngineError('server_unreachable', `${method} ${url} failed: ${error.message}`);
    });
  if (status < 300) return data;
  const errorCode = errorCodes?.[status] ?? DEFAULT_ERROR_CODES[status] ?? 'server_error';
  throw new EngineError(errorCode, `${method} ${url} returned status ${status}`);
}

function getDeviceRequest(method: Method, deviceId: string): ApiRequest {
  return { method, path: `/devices/${encodeURIComponent(deviceId)}`, errorCodes: { 404: 'not_found' } };
}

export async function requestCode(serverUrl: string, email: string): Promise<void> {
  await sendRequest(
    { serverUrl },
    { method: 'POST', path: '/auth/code', body: { email }, errorCodes: { 400: 'invalid_email' } },
  );
}

export async function verifyCode(serverUrl: string, body: VerifyRequest): Promise<VerifyResponse> {
  const data = await sendRequest(
    { serverUrl },
    { method: 'POST', path: '/auth/verify', body, errorCodes: { 401: 'invalid_code' } },
  );
  return parseOrThrow(verifyResponseSchema, data, 'server_error');
}

export async function signOut(session: Session): Promise<void> {
  await sendRequest(session, { method: 'POST', path: '/auth/sign-out' });
}

export async function deleteAccount(session: Session): Promise<void> {
  await sendRequest(session, { method: 'DELETE', path: '/account' });
}

export async function listDevices(session: Session): Promise<RemoteDeviceRecord[]> {
  const data = await sendRequest(session, { method: 'GET', path: '/devices' });
  return parseOrThrow(deviceRecordSchema.array(), data, 'server_error');
}

export async function registerDevice(session: Session, body: DeviceRegistration): Promise<void> {
  await sendRequest(session, { method: 'POST', path: '/devices', body });
}

export async function renameDevice(session: Session, deviceId: string, name: string): Promise<void> {
  await sendRequest(session, { ...getDeviceRequest('PATCH', deviceId), body: { name } });
}

export async function unlinkDevice(session: Session, deviceId: string): Promise<void> {
  await sendRequest(session, getDeviceRequest('DELETE', deviceId));
}

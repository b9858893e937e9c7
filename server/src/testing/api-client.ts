import { randomBytes, randomUUID } from 'node:crypto';
import { verifyResponseSchema, type DeviceRegistration, type VerifyResponse } from '@crosslane/core/remote';
import type { DevBackend } from '@crosslane/dev/backend/dev-backend.ts';

export interface ApiResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

export interface RequestOptions {
  body?: unknown;
  sessionToken?: string;
  headers?: Record<string, string>;
}

export interface SignedInDevice extends VerifyResponse, DeviceRegistration {
  email: string;
}

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

export function createRegistration(): DeviceRegistration {
  return { deviceId: randomUUID(), name: 'Laptop', platform: 'linux', fingerprint: randomBytes(32).toString('hex') };
}

/** `route` is a method and a path, such as `GET /devices`. */
export async function sendRequest(
  { serverUrl }: { serverUrl: string },
  route: string,
  { body, sessionToken, headers }: RequestOptions = {},
): Promise<ApiResponse> {
  const [method, path] = route.split(' ');
  const response = await fetch(`${serverUrl}${path}`, {
    method,
    body: JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      ...headers,
    },
  });
  const { status } = response;
  return { status, headers: response.headers, body: status === 204 ? null : await response.json() };
}

export async function requestCode(backend: DevBackend, email: string): Promise<string> {
  await sendRequest(backend, 'POST /auth/code', { body: { email } });
  return backend.mailSink.getLatestCode(email);
}

export function verifyCode(
  backend: DevBackend,
  email: string,
  code: string,
  device = createRegistration(),
): Promise<ApiResponse> {
  return sendRequest(backend, 'POST /auth/verify', { body: { email, code, device } });
}

export async function signInDevice(
  backend: DevBackend,
  email = createEmail(),
  device = createRegistration(),
): Promise<SignedInDevice> {
  const { body } = await verifyCode(backend, email, await requestCode(backend, email), device);
  return { ...device, ...verifyResponseSchema.parse(body), email };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  getBearerHeaders,
  getWebSocketUrl,
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@crosslane/core/remote';
import type { DevBackend } from '@crosslane/dev/backend/dev-backend.ts';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { signInDevice, type SignedInDevice } from './api-client.ts';

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

export interface ConnectedDevice extends SignedInDevice {
  socket: WebSocket;
  /** Resolves with the close code. */
  closed: Promise<number>;
  send(message: ClientMessage): void;
  getMessages<Type extends ServerMessage['type']>(type: Type): MessageOfType<Type>[];
  waitForMessage<Type extends ServerMessage['type']>(type: Type): Promise<MessageOfType<Type>>;
  isDeviceOnline(deviceId: string): boolean | undefined;
}

export function createSocket(serverUrl: string, path: string, token: string): WebSocket {
  const socket = new WebSocket(getWebSocketUrl(serverUrl, path), { headers: getBearerHeaders(token) });
  socket.on('error', () => socket.terminate());
  onTestFinished(() => socket.terminate());
  return socket;
}

export function createOffer(deviceId: string, sdp = 'v=0'): ClientMessage {
  return { type: 'signal', tunnelId: randomUUID(), deviceId, signal: { type: 'offer', sdp } };
}

/** Resolves when the server has recorded the connection. */
export async function connectDevice(
  { serverUrl }: { serverUrl: string },
  device: SignedInDevice,
  { isReceiving = true } = {},
): Promise<ConnectedDevice> {
  const socket = createSocket(serverUrl, `/signal?receiving=${isReceiving}`, device.sessionToken);
  const messages: ServerMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(serverMessageSchema.parse(JSON.parse(data.toString()))));

  const client: ConnectedDevice = {
    ...device,
    socket,
    closed: new Promise((resolve) => socket.on('close', resolve)),
    send: (message) => socket.send(JSON.stringify(message)),
    getMessages: (type) => messages.filter((message): message is MessageOfType<typeof type> => message.type === type),
    async waitForMessage(type) {
      for (;;) {
        const [message] = client.getMessages(type);
        if (message) return message;
        await once(socket, 'message');
      }
    },
    isDeviceOnline(deviceId) {
      const devices = client.getMessages('devices').at(-1)?.devices;
      return devices?.find((record) => record.deviceId === deviceId)?.isOnline;
    },
  };
  await client.waitForMessage('devices');
  while (isReceiving && !client.isDeviceOnline(device.deviceId)) await once(socket, 'message');
  return client;
}

/** Connects two devices of a new account. */
export async function connectDevicePair(
  firstInstance: DevBackend,
  secondInstance: { serverUrl: string } = firstInstance,
): Promise<[ConnectedDevice, ConnectedDevice]> {
  const first = await connectDevice(firstInstance, await signInDevice(firstInstance));
  return [first, await connectDevice(secondInstance, await signInDevice(firstInstance, first.email))];
}

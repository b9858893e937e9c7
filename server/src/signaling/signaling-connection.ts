import { randomUUID } from 'node:crypto';
import { clearTimeout, setTimeout } from 'node:timers';
import { clientMessageSchema, parseJson, SIGNALING_PING_INTERVAL_MS, type ServerMessage } from '@crosslane/core/remote';
import type { RateLimiterMemory } from 'rate-limiter-flexible';
import type { WebSocket } from 'ws';
import type { DeviceStatus } from '../devices/devices.ts';
import { recordConnect, recordDisconnect, type SignalingClient } from '../devices/presence.ts';
import type { Relay } from '../relay/relay.ts';
import type { Services } from '../services.ts';
import { createTunnelRouter } from './tunnel-router.ts';

export const CLOSE_CODES = {
  goingAway: 1001,
  invalidMessage: 1007,
  limitExceeded: 1008,
  internalError: 1011,
  unauthorized: 4401,
};

const IDLE_TIMEOUT_MS = 3 * SIGNALING_PING_INTERVAL_MS;
/** How long a closing socket may take to answer the close frame. */
const CLOSE_TIMEOUT_MS = 1_000;
/** A socket is closed when this much waits to be written to it. */
const MAX_BUFFERED_BYTES = 256 * 1024;

export interface SignalingServices extends Services {
  relay: Relay;
  messageLimiter: RateLimiterMemory;
}

export interface SignalingConnection {
  readonly connectionId: string;
  readonly deviceId: string;
  send(message: ServerMessage): void;
  /** Sends the device list, and closes this socket and its relays if their tokens are no longer in it. */
  updateDevices(devices: DeviceStatus[]): void;
  close(code: number): void;
  /** Closes without a database write. The deletion of the instance removes all of its presence rows at once. */
  closeWithInstance(): void;
}

export function openSignalingConnection(
  services: SignalingServices,
  socket: WebSocket,
  client: SignalingClient,
  onClose: () => void,
): SignalingConnection {
  const { config, database, logger, messageLimiter } = services;
  const connectionId = randomUUID();
  const router = createTunnelRouter(services, client, send);
  const idleTimer = setTimeout(() => close(CLOSE_CODES.goingAway), IDLE_TIMEOUT_MS);
  let lastTask = Promise.resolve();
  let isClosed = false;

  /** Runs tasks one at a time, so that a candidate cannot overtake its offer. */
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch((error: unknown) => {
      logger.warn({ err: error }, 'signaling task failed');
      close(CLOSE_CODES.internalError);
    });
  }

  function send(message: ServerMessage): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) close(CLOSE_CODES.limitExceeded);
    else socket.send(JSON.stringify(message));
  }

  function closeSocket(code: number): void {
    isClosed = true;
    clearTimeout(idleTimer);
    router.close();
    socket.close(code);
    setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
    onClose();
  }

  function close(code: number): void {
    if (isClosed) return;
    closeSocket(code);
    enqueueTask(() => recordDisconnect(services, connectionId, client));
  }

  function handleData(data: Buffer, isBinary: boolean): void {
    if (isClosed) return;
    idleTimer.refresh();
    const message = isBinary ? null : parseJson(clientMessageSchema, data.toString());
    if (!message) close(CLOSE_CODES.invalidMessage);
    else if (message.type === 'ping') send({ type: 'pong' });
    else enqueueTask(() => router.routeMessage(message));
  }

  socket.on('error', () => close(CLOSE_CODES.invalidMessage));
  socket.on('close', () => close(CLOSE_CODES.goingAway));
  socket.on('message', (data: Buffer, isBinary) => {
    messageLimiter.consume(client.tokenHash).then(
      () => handleData(data, isBinary),
      () => close(CLOSE_CODES.limitExceeded),
    );
  });
  send({ type: 'welcome', stunUrls: config.stunUrls });
  enqueueTask(async () => {
    if (!(await recordConnect(database, connectionId, client))) close(CLOSE_CODES.unauthorized);
  });

  return {
    connectionId,
    deviceId: client.deviceId,
    send,
    close,
    closeWithInstance: () => closeSocket(CLOSE_CODES.goingAway),
    updateDevices(devices) {
      const tokenHashes = devices.map(({ tokenHash }) => tokenHash);
      if (!tokenHashes.includes(client.tokenHash)) return close(CLOSE_CODES.unauthorized);
      router.retainTargets(tokenHashes);
      send({ type: 'devices', devices: devices.map(({ record, isOnline }) => ({ ...record, isOnline })) });
    },
  };
}

import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { WebSocket } from 'ws';
import type { ClusterSubscriber } from '../cluster/cluster.ts';
import type { DeliveryEvent } from '../cluster/events.ts';
import { listDevices } from '../devices/devices.ts';
import type { SignalingClient } from '../devices/presence.ts';
import type { Relay } from '../relay/relay.ts';
import type { Services } from '../services.ts';
import { CLOSE_CODES, openSignalingConnection, type SignalingConnection } from './signaling-connection.ts';

/** `points` messages of one device in `duration` seconds, on one instance. */
export const MESSAGE_RATE_LIMIT = { points: 500, duration: 10 };
export const MAX_CONNECTIONS_PER_DEVICE = 16;

/** The signaling connections of this instance. */
export interface SignalingHub extends ClusterSubscriber {
  addConnection(socket: WebSocket, client: SignalingClient): void;
}

export function createSignalingHub(services: Services, relay: Relay): SignalingHub {
  const signalingServices = { ...services, relay, messageLimiter: new RateLimiterMemory(MESSAGE_RATE_LIMIT) };
  const connectionsByUser = new Map<string, SignalingConnection[]>();
  const changedUserIds = new Set<string>();
  const updatingUserIds = new Set<string>();

  function getConnections(userId: string): SignalingConnection[] {
    return connectionsByUser.get(userId) ?? [];
  }

  function getDeviceConnections(userId: string, deviceId: string): SignalingConnection[] {
    return getConnections(userId).filter((connection) => connection.deviceId === deviceId);
  }

  function removeConnection(userId: string, removedConnection: SignalingConnection): void {
    const connections = getConnections(userId).filter((connection) => connection !== removedConnection);
    if (connections.length > 0) connectionsByUser.set(userId, connections);
    else connectionsByUser.delete(userId);
  }

  async function sendDevices(userId: string): Promise<void> {
    // A connection that opens during the query may have a newer token than the result, and causes its own event.
    const connections = getConnections(userId);
    if (connections.length === 0) return;
    try {
      const devices = await listDevices(services.database, userId);
      for (const connection of connections) connection.updateDevices(devices);
    } catch (error) {
      services.logger.warn({ err: error }, 'device list query failed');
      // The event may have been a revocation.
      for (const connection of connections) connection.close(CLOSE_CODES.internalError);
    }
  }

  /** Runs one query per user at a time, so that an older list cannot follow a newer one. */
  async function handleDevicesChanged(userId: string): Promise<void> {
    changedUserIds.add(userId);
    if (updatingUserIds.has(userId)) return;
    updatingUserIds.add(userId);
    while (changedUserIds.delete(userId)) await sendDevices(userId);
    updatingUserIds.delete(userId);
  }

  function deliverMessage({ userId, deviceId, connectionId, message }: DeliveryEvent): void {
    for (const connection of getDeviceConnections(userId, deviceId)) {
      if (connectionId === undefined || connection.connectionId === connectionId) connection.send(message);
    }
  }

  return {
    addConnection(socket, client) {
      const { userId, deviceId } = client;
      const connection = openSignalingConnection(signalingServices, socket, client, () =>
        removeConnection(userId, connection),
      );
      connectionsByUser.set(userId, [...getConnections(userId), connection]);
      if (getDeviceConnections(userId, deviceId).length > MAX_CONNECTIONS_PER_DEVICE) {
        connection.close(CLOSE_CODES.limitExceeded);
      }
    },
    handleEvent(event) {
      if (event.type === 'delivery') deliverMessage(event);
      else void handleDevicesChanged(event.userId);
    },
    closeConnections() {
      for (const connection of [...connectionsByUser.values()].flat()) connection.closeWithInstance();
    },
  };
}

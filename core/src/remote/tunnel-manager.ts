import type { TlsConnection } from '../adapters/index.ts';
import { EngineError } from '../engine/engine-error.ts';
import { acceptTlsInTunnel, connectTlsInTunnel } from './loopback-bridge.ts';
import type { ClientMessage, TunnelMessage } from './signaling-schemas.ts';
import { createDirectTransport, createRelayTransport, type DirectTransportOptions } from './transports.ts';
import { startTunnelSession, type TunnelSession } from './tunnel-session.ts';
import type { RemoteClientOptions } from './types.ts';

export const DIRECT_TIMEOUT_MS = 5_000;
export const MAX_TUNNELS_PER_DEVICE = 32;
const RELAY_TIMEOUT_MS = 10_000;
/** How long the last bytes of a closed connection may take to arrive. */
const LINGER_TIMEOUT_MS = 10_000;
const SHUTDOWN_LINGER_TIMEOUT_MS = 1_000;

interface TunnelAddress {
  tunnelId: string;
  deviceId: string;
}

interface TunnelEntry {
  deviceId: string;
  session: TunnelSession;
  isLingering: boolean;
}

/** The tunnels of one signaling connection. */
export interface TunnelManager {
  connectToDevice(deviceId: string): Promise<TlsConnection>;
  handleSignaling(message: TunnelMessage): void;
  /** Aborts the tunnels of every other device. */
  retainDevices(deviceIds: string[]): void;
  /** Aborts the tunnels in use, and waits for those of closed connections to deliver their last bytes. */
  close(): Promise<void>;
}

export function createTunnelManager(
  options: RemoteClientOptions,
  stunUrls: string[],
  sendSignaling: (message: ClientMessage) => void,
): TunnelManager {
  const { crypto, dataChannels, sockets, webSockets } = options.adapters;
  const entries = new Map<string, TunnelEntry>();
  let isClosed = false;

  function addEntry({ tunnelId, deviceId }: TunnelAddress, session: TunnelSession): TunnelEntry {
    const entry = { deviceId, session, isLingering: false };
    entries.set(tunnelId, entry);
    void session.closed.then(() => entries.delete(tunnelId));
    return entry;
  }

  function addDirectTunnel({ tunnelId, deviceId }: TunnelAddress, isInitiator: boolean): TunnelEntry {
    const transportOptions: DirectTransportOptions = {
      isInitiator,
      stunUrls,
      sendSignal: (signal) => sendSignaling({ type: 'signal', tunnelId, deviceId, signal }),
    };
    return addEntry(
      { tunnelId, deviceId },
      startTunnelSession(
        (handlers) => createDirectTransport(dataChannels, transportOptions, handlers),
        DIRECT_TIMEOUT_MS,
      ),
    );
  }

  function addRelayTunnel(address: TunnelAddress): TunnelEntry {
    const session = startTunnelSession((handlers) => createRelayTransport(webSockets, handlers), RELAY_TIMEOUT_MS);
    return addEntry(address, session);
  }

  /** Resolves with null when the transport or the handshake fails. */
  async function completeHandshake(
    entry: TunnelEntry,
    runHandshake: typeof acceptTlsInTunnel,
  ): Promise<TlsConnection | null> {
    const { session } = entry;
    const tunnel = await session.opened;
    if (!tunnel) return null;
    const { keyPairRef } = options.getLocalDevice();
    const connection = await runHandshake(sockets, keyPairRef, tunnel, session.closed).catch(() => null);
    if (!connection || isClosed) {
      connection?.close();
      session.abort();
      return null;
    }
    return {
      peerFingerprint: connection.peerFingerprint,
      remoteAddress: connection.remoteAddress,
      read: () => connection.read(),
      write: (bytes) => connection.write(bytes),
      close() {
        connection.close();
        if (!entry.isLingering) session.abortAfter(LINGER_TIMEOUT_MS);
        entry.isLingering = true;
      },
    };
  }

  function connectDirectly(deviceId: string): Promise<TlsConnection | null> {
    return completeHandshake(addDirectTunnel({ tunnelId: crypto.createUuid(), deviceId }, true), connectTlsInTunnel);
  }

  function connectThroughRelay(deviceId: string): Promise<TlsConnection | null> {
    const address = { tunnelId: crypto.createUuid(), deviceId };
    const entry = addRelayTunnel(address);
    sendSignaling({ type: 'relay_request', ...address });
    return completeHandshake(entry, connectTlsInTunnel);
  }

  /** Ignores a message that does not open a tunnel, such as a late candidate for a closed one. */
  async function acceptTunnel(message: TunnelMessage): Promise<void> {
    const isOffer = message.type === 'signal' && message.signal.type === 'offer';
    const isIncomingRelay = message.type === 'relay_ticket' && !message.isInitiator;
    const tunnelCount = [...entries.values()].filter(({ deviceId }) => deviceId === message.deviceId).length;
    if (!(isOffer || isIncomingRelay) || tunnelCount >= MAX_TUNNELS_PER_DEVICE) return;

    const entry = isOffer ? addDirectTunnel(message, false) : addRelayTunnel(message);
    entry.session.handleSignaling(message);
    const connection = await completeHandshake(entry, acceptTlsInTunnel);
    if (connection) options.onConnection(connection, message.deviceId);
  }

  return {
    async connectToDevice(deviceId) {
      for (const connect of [connectDirectly, connectThroughRelay]) {
        try {
          const connection = isClosed ? null : await connect(deviceId);
          if (connection) return connection;
        } catch (error) {
          // An adapter failed, for example to load WebRTC. The next transport may still work.
          options.onError(error);
        }
      }
      throw new EngineError('unreachable', `no tunnel to deviceId ${deviceId} could be opened`);
    },

    handleSignaling(message) {
      const entry = entries.get(message.tunnelId);
      if (entry?.deviceId === message.deviceId) entry.session.handleSignaling(message);
      else if (!entry && options.isReceivingEnabled) acceptTunnel(message).catch(options.onError);
    },

    retainDevices(deviceIds) {
      for (const { deviceId, session } of entries.values()) {
        if (!deviceIds.includes(deviceId)) session.abort();
      }
    },

    async close() {
      isClosed = true;
      for (const { session, isLingering } of entries.values()) {
        if (isLingering) session.abortAfter(SHUTDOWN_LINGER_TIMEOUT_MS);
        else session.abort();
      }
      await Promise.all([...entries.values()].map(({ session }) => session.closed));
    },
  };
}

import type { TlsConnection } from '../adapters/sockets.ts';
import type { EngineContext } from '../engine/context.ts';
import type { DeviceSummary } from '../identity/device.ts';
import { ConnectionError, IdentityChangedError } from '../protocol/errors.ts';
import { FrameConnection } from '../protocol/frame-connection.ts';
import { readHello } from '../protocol/hello.ts';

export interface Endpoint {
  host: string;
  port: number;
}

export type PeerIdentity = Pick<DeviceSummary, 'id' | 'fingerprint'>;

/** A connection on which the listener has been identified and this side has written nothing. */
export interface DialedConnection {
  connection: FrameConnection;
  device: DeviceSummary;
}

/** Reads the listener's `hello` and checks it. A null `expected` accepts any device. */
export async function identifyListener(
  context: EngineContext,
  socket: TlsConnection,
  expected: PeerIdentity | null,
): Promise<DialedConnection> {
  const connection = new FrameConnection(socket, context.timing);
  try {
    const { device } = await readHello(connection, socket.peerFingerprint, context.timing.handshakeTimeoutMs);
    if (expected && device.id !== expected.id) {
      throw new ConnectionError(`deviceId ${device.id} answered in place of ${expected.id}`);
    }
    if (expected && device.fingerprint !== expected.fingerprint) {
      throw new IdentityChangedError(device.id, device.fingerprint);
    }
    return { connection, device };
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Dials all endpoints at once and keeps the first that passes the identity check. */
export async function dialEndpoints(
  context: EngineContext,
  endpoints: readonly Endpoint[],
  expected: PeerIdentity | null,
  timeoutMs: number,
): Promise<DialedConnection & { endpoint: Endpoint }> {
  const { keyPairRef } = context.getLocalDevice();
  const dials = endpoints.map(async (endpoint) => {
    const socket = await context.adapters.sockets.connectTls({ ...endpoint, keyPairRef, timeoutMs });
    return { ...(await identifyListener(context, socket, expected)), endpoint };
  });
  const first = await Promise.any(dials).catch((cause: AggregateError) => {
    const identityError = (cause.errors as unknown[]).find((error) => error instanceof IdentityChangedError);
    throw identityError ?? new ConnectionError(`none of ${endpoints.length} endpoints answered`, { cause });
  });
  for (const dial of dials) {
    dial.then(
      (other) => other !== first && other.connection.close(),
      () => undefined,
    );
  }
  return first;
}

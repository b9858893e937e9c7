import type { ByteStream, SocketAdapter, TlsConnection } from '../adapters/index.ts';
import { DEFAULT_TIMING } from '../engine/timing.ts';

const { handshakeTimeoutMs } = DEFAULT_TIMING;

/**
 * Copies until `source` ends, then closes `destination`. A failed write means that `destination` has closed; the
 * opposite direction then delivers its remaining bytes and closes `source`.
 */
async function copyStream(source: ByteStream, destination: ByteStream): Promise<void> {
  for (;;) {
    const bytes = await source.read().catch(() => null);
    if (!bytes) return destination.close();
    await destination.write(bytes).catch(() => undefined);
  }
}

function joinStreams(first: ByteStream, second: ByteStream): void {
  void copyStream(first, second);
  void copyStream(second, first);
}

/** Runs the TLS client inside `tunnel`. Platform TLS needs a socket, so a loopback connection joins the two. */
export async function connectTlsInTunnel(
  sockets: SocketAdapter,
  keyPairRef: string,
  tunnel: ByteStream,
): Promise<TlsConnection> {
  let hasAccepted = false;
  const listener = await sockets.listenLoopback((stream) => {
    if (hasAccepted) return stream.close();
    hasAccepted = true;
    joinStreams(stream, tunnel);
  });
  try {
    return await sockets.connectTls({
      keyPairRef,
      host: '127.0.0.1',
      port: listener.port,
      timeoutMs: handshakeTimeoutMs,
    });
  } finally {
    await listener.close();
  }
}

/** Runs the TLS server inside `tunnel`, for one connection. */
export async function acceptTlsInTunnel(
  sockets: SocketAdapter,
  keyPairRef: string,
  tunnel: ByteStream,
  tunnelClosed: Promise<void>,
): Promise<TlsConnection> {
  let resolveConnection: ((connection: TlsConnection | null) => void) | null = null;
  const accepted = new Promise<TlsConnection | null>((resolve) => (resolveConnection = resolve));

  function settleHandshake(connection: TlsConnection | null): void {
    if (!resolveConnection) return connection?.close();
    resolveConnection(connection);
    resolveConnection = null;
  }

  const listener = await sockets.listenTls({
    keyPairRef,
    port: 0,
    isLoopbackOnly: true,
    onConnection: settleHandshake,
  });
  const timer = setTimeout(() => settleHandshake(null), handshakeTimeoutMs);
  void tunnelClosed.then(() => settleHandshake(null));
  try {
    joinStreams(await sockets.connectLoopback(listener.port), tunnel);
    const connection = await accepted;
    if (!connection) throw new Error('TLS handshake in the tunnel did not complete');
    return connection;
  } finally {
    clearTimeout(timer);
    await listener.close();
  }
}

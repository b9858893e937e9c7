import type { ByteStream, Listener, SocketAdapter, TlsConnection } from '@crosslane/core';
import { TlsSocket, type NativeConnection, type NativeListener } from '../../../modules/tls-socket/index.ts';
import { normalizeAddress } from './ip-addresses.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_TIMEOUT_MS = 10_000;

export function createSocketAdapter(onError: (error: unknown) => void): SocketAdapter {
  function startAccepting(listener: NativeListener, onConnection: (connection: NativeConnection) => void): Listener {
    acceptConnections(listener.listenerId, onConnection).catch(onError);
    return { port: listener.port, close: () => TlsSocket.closeListener(listener.listenerId) };
  }

  return {
    async listenTls({ keyPairRef, port, isLoopbackOnly, onConnection }) {
      const listener = await TlsSocket.openListener(keyPairRef, port, isLoopbackOnly);
      return startAccepting(listener, (connection) => onConnection(createTlsConnection(connection)));
    },
    async connectTls({ keyPairRef, host, port, timeoutMs }) {
      return createTlsConnection(await TlsSocket.openConnection(keyPairRef, host, port, timeoutMs));
    },
    async listenLoopback(onConnection) {
      const listener = await TlsSocket.openListener(null, 0, true);
      return startAccepting(listener, (connection) => onConnection(createByteStream(connection)));
    },
    async connectLoopback(port) {
      return createByteStream(await TlsSocket.openConnection(null, LOOPBACK_ADDRESS, port, LOOPBACK_TIMEOUT_MS));
    },
  };
}

async function acceptConnections(
  listenerId: number,
  onConnection: (connection: NativeConnection) => void,
): Promise<void> {
  while (true) {
    const connection = await TlsSocket.acceptConnection(listenerId);
    if (connection === null) return;
    onConnection(connection);
  }
}

function createTlsConnection(connection: NativeConnection): TlsConnection {
  return {
    ...createByteStream(connection),
    peerFingerprint: connection.peerFingerprint,
    remoteAddress: normalizeAddress(connection.remoteAddress),
  };
}

/** A closed native socket lingers to deliver written bytes, so `close` settles the pending calls itself. */
function createByteStream({ connectionId }: NativeConnection): ByteStream {
  let isClosed = false;
  let resolveLastRead: ((result: null) => void) | undefined;
  let rejectLastWrite: ((error: Error) => void) | undefined;

  function createClosedError(): Error {
    return new Error(`connectionId ${connectionId} is closed`);
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    resolveLastRead?.(null);
    rejectLastWrite?.(createClosedError());
    void TlsSocket.closeConnection(connectionId);
  }

  return {
    async read() {
      if (isClosed) return null;
      const bytes = await new Promise<Uint8Array | null>((resolve, reject) => {
        resolveLastRead = resolve;
        TlsSocket.readBytes(connectionId).then(resolve, reject);
      });
      if (bytes === null) close();
      return bytes;
    },
    write(bytes) {
      if (isClosed) return Promise.reject(createClosedError());
      return new Promise((resolve, reject) => {
        rejectLastWrite = reject;
        TlsSocket.writeBytes(connectionId, bytes).then(resolve, reject);
      });
    },
    close,
  };
}

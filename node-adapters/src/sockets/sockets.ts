import { constants } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import {
  DEFAULT_TIMING,
  type KeyValueStore,
  type Listener,
  type SocketAdapter,
  type TlsConnection,
} from '@crosslane/core';
import { getFingerprint } from '../identity.ts';
import { LOOPBACK_ADDRESS } from '../network.ts';
import { createSocketStream } from './socket-stream.ts';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/;
const TLS_OPTIONS: tls.SecureContextOptions = {
  minVersion: 'TLSv1.3',
  ciphers: 'TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384:TLS_CHACHA20_POLY1305_SHA256',
  // Node keeps no session cache, so a server without stateless tickets resumes no session.
  secureOptions: constants.SSL_OP_NO_TICKET,
};

export interface SocketOptions {
  /** Holds the PEM bundle under each `keyPairRef`. */
  secureStore: KeyValueStore;
  /** True binds every listener to 127.0.0.1, whatever `listenTls` is asked for. */
  isLoopbackOnly?: boolean;
}

export function createSocketAdapter({ secureStore, isLoopbackOnly = false }: SocketOptions): SocketAdapter {
  const clientContexts = new Map<string, tls.SecureContext>();

  async function loadContextOptions(keyPairRef: string): Promise<tls.SecureContextOptions> {
    const pemBundle = await secureStore.getItem(keyPairRef);
    if (pemBundle === null) throw new Error(`keyPairRef ${keyPairRef} is not in the secure store`);
    return { ...TLS_OPTIONS, key: pemBundle, cert: pemBundle };
  }

  async function getClientContext(keyPairRef: string): Promise<tls.SecureContext> {
    const context = clientContexts.get(keyPairRef) ?? tls.createSecureContext(await loadContextOptions(keyPairRef));
    clientContexts.set(keyPairRef, context);
    return context;
  }

  // Certificates are self-signed, so `rejectUnauthorized` is off. The core compares each fingerprint with its pin.
  return {
    async listenTls(options) {
      const server = tls.createServer({
        ...(await loadContextOptions(options.keyPairRef)),
        requestCert: true,
        rejectUnauthorized: false,
        handshakeTimeout: DEFAULT_TIMING.handshakeTimeoutMs,
        noDelay: true,
      });
      server.on('tlsClientError', (_error, socket) => socket.destroy());
      server.on('secureConnection', (socket) => {
        const connection = createTlsConnection(socket);
        if (connection && server.listening) options.onConnection(connection);
        else socket.destroy();
      });
      return bindServer(server, options.port, isLoopbackOnly || options.isLoopbackOnly ? LOOPBACK_ADDRESS : undefined);
    },
    async connectTls({ keyPairRef, host, port, timeoutMs }) {
      const secureContext = await getClientContext(keyPairRef);
      const socket = tls.connect({ host, port, secureContext, rejectUnauthorized: false }).setNoDelay(true);
      try {
        await once(socket, 'secureConnect', { signal: AbortSignal.timeout(timeoutMs) });
        const connection = createTlsConnection(socket);
        if (!connection) throw new Error(`host ${host} port ${port} presented no certificate`);
        return connection;
      } catch (error) {
        socket.destroy();
        throw new Error(`TLS connection to host ${host} port ${port} failed`, { cause: error });
      }
    },
    listenLoopback(onConnection) {
      const server = net.createServer((socket) => onConnection(createSocketStream(socket)));
      return bindServer(server, 0, LOOPBACK_ADDRESS);
    },
    async connectLoopback(port) {
      const socket = net.connect(port, LOOPBACK_ADDRESS);
      await once(socket, 'connect');
      return createSocketStream(socket);
    },
  };
}

/** Returns null when the peer presented no certificate or has already disconnected. */
function createTlsConnection(socket: tls.TLSSocket): TlsConnection | null {
  const certificate = socket.getPeerX509Certificate();
  if (!certificate || socket.remoteAddress === undefined) return null;
  return {
    ...createSocketStream(socket),
    peerFingerprint: getFingerprint(certificate),
    remoteAddress: socket.remoteAddress.replace(IPV4_MAPPED_PREFIX, ''),
  };
}

/** Without `host`, Node binds a dual-stack socket, or an IPv4 one where IPv6 is unavailable. */
async function bindServer(server: net.Server, port: number, host: string | undefined): Promise<Listener> {
  await once(server.listen({ port, host }), 'listening');
  // A failed accept, such as EMFILE, loses one client, which retries. The server keeps listening.
  server.on('error', () => undefined);
  return {
    port: (server.address() as net.AddressInfo).port,
    // The port is released synchronously; the callback of `close` would also wait for accepted connections.
    close: async () => void server.close(),
  };
}

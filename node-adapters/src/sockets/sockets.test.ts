import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import type { TlsConnection } from '@crosslane/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFileStore } from '../file-store.ts';
import { createIdentityAdapter } from '../identity.ts';
import { testSocketContract } from '../testing/index.ts';
import { createTemporaryDirectory } from '../testing/temporary-directory.ts';
import { createSocketAdapter } from './sockets.ts';

async function createDevice() {
  const secureStore = createFileStore(createTemporaryDirectory());
  const identity = await createIdentityAdapter(secureStore).loadIdentity();
  const pemBundle = (await secureStore.getItem(identity.keyPairRef))!;
  return { sockets: createSocketAdapter({ secureStore }), identity, pemBundle };
}

async function startListener() {
  const { sockets, identity, pemBundle } = await createDevice();
  const { keyPairRef } = identity;
  const connections: TlsConnection[] = [];
  const onConnection = (connection: TlsConnection) => connections.push(connection);
  const listener = await sockets.listenTls({ keyPairRef, port: 0, isLoopbackOnly: true, onConnection });
  onTestFinished(() => {
    connections.forEach((connection) => connection.close());
    return listener.close();
  });
  const address = { host: '127.0.0.1', port: listener.port };
  return {
    connections,
    clientOptions: { ...address, key: pemBundle, cert: pemBundle, rejectUnauthorized: false },
    connectClient: () => sockets.connectTls({ ...address, keyPairRef, timeoutMs: 10_000 }),
  };
}

type ClientOptions = Awaited<ReturnType<typeof startListener>>['clientOptions'];

testSocketContract({ test, expect }, createDevice);

test.each<[string, (options: ClientOptions) => net.Socket]>([
  ['a TLS 1.2 client', (options) => tls.connect({ ...options, maxVersion: 'TLSv1.2' })],
  ['a client without a certificate', ({ host, port }) => tls.connect({ host, port, rejectUnauthorized: false })],
  ['a client that sends garbage', ({ host, port }) => net.connect({ host, port })],
])('disconnects %s and keeps serving', async (_description, connectInvalidClient) => {
  const { connections, clientOptions, connectClient } = await startListener();

  const invalidClient = connectInvalidClient(clientOptions).on('error', vi.fn()).resume();
  invalidClient.write('GET / HTTP/1.1\r\n\r\n');
  await vi.waitUntil(() => invalidClient.closed, 10_000);

  expect(connections).toHaveLength(0);
  await connectClient();
  await expect.poll(() => connections, { timeout: 10_000 }).toHaveLength(1);
});

test('does not resume a TLS session', async () => {
  const { clientOptions } = await startListener();
  const [session] = await once(tls.connect(clientOptions).resume(), 'session');

  const secondClient = tls.connect({ ...clientOptions, session }).resume();
  await once(secondClient, 'secureConnect');

  expect(secondClient.isSessionReused()).toBe(false);
  secondClient.destroy();
});

test('a write stays pending while the peer does not read, and rejects on close', async () => {
  const { connections, connectClient } = await startListener();
  const client = await connectClient();
  const server = await vi.waitUntil(() => connections[0], 10_000);

  const write = client.write(new Uint8Array(64 * 1024 * 1024));
  for (let roundTripCount = 0; roundTripCount < 200; roundTripCount++) {
    await Promise.all([server.write(new Uint8Array(1)), client.read()]);
  }
  client.close();

  await expect(write).rejects.toThrow('stream closed during write');
});

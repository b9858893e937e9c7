import type { ByteStream, DeviceIdentity, Listener, SocketAdapter, TlsConnection } from '@crosslane/core';
import { encodeText, readText } from './bytes.ts';
import { createDeferred } from './deferred.ts';
import type { SubjectFactory, TestApi } from './test-api.ts';

/** One device. Each call of the factory returns another identity. */
export interface SocketSubject {
  sockets: SocketAdapter;
  identity: DeviceIdentity;
}

/** The dialer's end and the listener's end. */
type StreamPair<Stream = ByteStream> = [Stream, Stream];

function listenTls(
  { sockets, identity }: SocketSubject,
  port: number,
  onConnection = (connection: TlsConnection): void => connection.close(),
): Promise<Listener> {
  return sockets.listenTls({ keyPairRef: identity.keyPairRef, port, isLoopbackOnly: true, onConnection });
}

function connectTls({ sockets, identity }: SocketSubject, port: number, timeoutMs = 10_000): Promise<TlsConnection> {
  return sockets.connectTls({ keyPairRef: identity.keyPairRef, host: '127.0.0.1', port, timeoutMs });
}

/** Closes the listener before it returns, so every stream test also shows that accepted connections outlive it. */
async function connectPair<Stream>(
  listen: (onConnection: (stream: Stream) => void) => Promise<Listener>,
  connect: (port: number) => Promise<Stream>,
): Promise<StreamPair<Stream>> {
  const accepted = createDeferred<Stream>();
  const listener = await listen(accepted.resolve);
  return Promise.all([connect(listener.port), accepted.promise]).finally(() => listener.close());
}

function connectTlsPair(client: SocketSubject, server: SocketSubject): Promise<StreamPair<TlsConnection>> {
  return connectPair(
    (onConnection) => listenTls(server, 0, onConnection),
    (port) => connectTls(client, port),
  );
}

export function testSocketContract(api: TestApi, createDevice: SubjectFactory<SocketSubject>): void {
  const { test, expect } = api;

  test("reports each side's fingerprint and address to the other", async () => {
    const [client, server] = [await createDevice(), await createDevice()];

    const pair = await connectTlsPair(client, server);
    for (const connection of pair) connection.close();

    expect(pair.map(({ peerFingerprint, remoteAddress }) => [peerFingerprint, remoteAddress])).toEqual([
      [server.identity.certFingerprint, '127.0.0.1'],
      [client.identity.certFingerprint, '127.0.0.1'],
    ]);
  });

  test('listenTls rejects a port that is in use', async () => {
    const device = await createDevice();
    const listener = await listenTls(device, 0);

    await expect(listenTls(device, listener.port).finally(() => listener.close())).rejects.toThrow();
  });

  test('connectTls rejects after the listener was closed, even twice', async () => {
    const device = await createDevice();
    const listener = await listenTls(device, 0);

    await listener.close();
    await listener.close();

    await expect(connectTls(device, listener.port)).rejects.toThrow();
  });

  test('connectTls rejects after timeoutMs when the handshake gets no answer', async () => {
    const device = await createDevice();
    const listener = await device.sockets.listenLoopback((stream) => void readText(stream).then(() => stream.close()));

    await expect(connectTls(device, listener.port, 50).finally(() => listener.close())).rejects.toThrow();
  });

  testByteStream(api, 'TLS', async () => connectTlsPair(await createDevice(), await createDevice()));
  testByteStream(api, 'loopback', async () => {
    const { sockets } = await createDevice();
    return connectPair(
      (onConnection) => sockets.listenLoopback(onConnection),
      (port) => sockets.connectLoopback(port),
    );
  });
}

function testByteStream({ test, expect }: TestApi, streamKind: string, createPair: () => Promise<StreamPair>): void {
  function testWithPair(title: string, run: (...pair: StreamPair) => Promise<void>): void {
    test(`a ${streamKind} stream ${title}`, async () => {
      const pair = await createPair();
      await run(...pair).finally(() => pair.forEach((stream) => stream.close()));
    });
  }

  testWithPair('carries bytes in both directions', async (client, server) => {
    await client.write(encodeText('ping'));
    await server.write(encodeText('-pong-').subarray(1, 5));

    expect([await readText(server, 4), await readText(client, 4)]).toEqual(['ping', 'pong']);
  });

  testWithPair('delivers a large write in order although the writer closes', async (client, server) => {
    const text = Array.from({ length: 300_000 }, (_, index) => index).join();
    const receivedText = readText(server);

    await client.write(encodeText(text));
    client.close();

    expect((await receivedText) === text).toBe(true);
  });

  testWithPair('resolves a pending read with null when it is closed', async (client) => {
    const pendingRead = client.read();

    client.close();

    expect(await pendingRead).toBe(null);
  });

  testWithPair('resolves every read with null after the peer has closed', async (client, server) => {
    server.close();

    expect([await client.read(), await client.read()]).toEqual([null, null]);
  });

  testWithPair('rejects a write after it is closed', async (client) => {
    client.close();

    await expect(client.write(encodeText('late'))).rejects.toThrow();
  });
}

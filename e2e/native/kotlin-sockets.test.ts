import { spawn } from 'node:child_process';
import { createHash, hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import net from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';
import type { ByteStream, TlsConnection } from '@crosslane/core';
import { createFileStore, createIdentityAdapter, createSocketAdapter } from '@crosslane/node-adapters';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createSuiteDirectory, findModuleFiles, MODULES_DIRECTORY, runProgram } from './mobile-project.ts';

const HOST = '127.0.0.1';
const TIMEOUT_MS = 60_000;
const MB = 1_000_000;

const directory = await createSuiteDirectory();
const jarPath = join(directory, 'echo-peer.jar');
const kotlinDevice = await createDevice('kotlin');
const nodeDevice = await createDevice('node');
const nodeTlsOptions = { key: nodeDevice.pemBundle, cert: nodeDevice.pemBundle, rejectUnauthorized: false };

async function createDevice(name: string) {
  const secureStore = createFileStore(join(directory, name));
  const identity = await createIdentityAdapter(secureStore).loadIdentity();
  const pemBundle = (await secureStore.getItem(identity.keyPairRef))!;
  const pemPath = join(directory, `${name}.pem`);
  await writeFile(pemPath, pemBundle);
  return { ...identity, pemBundle, pemPath, sockets: createSocketAdapter({ secureStore }) };
}

/** Returns the function that reads the next line of the peer's output. */
function startKotlinPeer(...peerArguments: (string | number)[]) {
  const peer = spawn('java', ['-jar', jarPath, kotlinDevice.pemPath, ...peerArguments.map(String)]);
  onTestFinished(() => void peer.kill());
  const lines = createInterface(peer.stdout)[Symbol.asyncIterator]();
  return async (): Promise<string> => (await lines.next()).value;
}

async function startKotlinListener(...peerArguments: (string | number)[]) {
  const readLine = startKotlinPeer(...peerArguments);
  return { port: Number(await readLine()), readLine };
}

async function dialFromNode(port: number) {
  const { sockets, keyPairRef } = nodeDevice;
  const connection = await sockets.connectTls({ keyPairRef, host: HOST, port, timeoutMs: TIMEOUT_MS });
  onTestFinished(() => connection.close());
  return connection;
}

async function connectToKotlinListener() {
  const { port, readLine } = await startKotlinListener('listen');
  return { connection: await dialFromNode(port), readLine };
}

async function acceptKotlinDialer() {
  const { sockets, keyPairRef } = nodeDevice;
  const { promise, resolve } = Promise.withResolvers<TlsConnection>();
  const listener = await sockets.listenTls({ keyPairRef, port: 0, isLoopbackOnly: true, onConnection: resolve });
  const readLine = startKotlinPeer('connect', listener.port, TIMEOUT_MS);
  return { connection: await promise.finally(() => listener.close()), readLine };
}

async function startServer(server: net.Server) {
  await once(server.listen(0, HOST), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as net.AddressInfo).port;
}

async function hashInput(stream: ByteStream, byteCount: number) {
  const inputHash = createHash('sha256');
  for (let receivedCount = 0; receivedCount < byteCount;) {
    const bytes = (await stream.read())!;
    inputHash.update(bytes);
    receivedCount += bytes.length;
  }
  return inputHash.digest('hex');
}

beforeAll(async () => {
  const sourcePaths = [...findModuleFiles('tls-socket/**/sockets/*.kt'), join(import.meta.dirname, 'EchoPeer.kt')];
  await runProgram('kotlinc', [...sourcePaths, '-Werror', '-include-runtime', '-d', jarPath], {
    cwd: MODULES_DIRECTORY,
  });
});

describe.each([
  ['listener', connectToKotlinListener],
  ['dialer', acceptKotlinDialer],
])('the Kotlin %s, against the Node adapter', (_role, connectPeers) => {
  test('presents its certificate', async () => {
    const { connection } = await connectPeers();

    expect(connection.peerFingerprint).toBe(kotlinDevice.certFingerprint);
  });

  test("reports the peer's fingerprint", async () => {
    const { readLine } = await connectPeers();

    expect(await readLine()).toBe(nodeDevice.certFingerprint);
  });

  test('echoes 100 MB intact', async () => {
    const { connection } = await connectPeers();
    const content = randomBytes(100 * MB);

    const [echoHash] = await Promise.all([hashInput(connection, content.length), connection.write(content)]);

    expect(echoHash).toBe(hash('sha256', content));
  });
});

test('the Kotlin listener refuses TLS 1.2', async () => {
  const { port } = await startKotlinListener('listen');

  const client = tls.connect({ ...nodeTlsOptions, host: HOST, port, maxVersion: 'TLSv1.2' });

  await expect(once(client, 'secureConnect')).rejects.toMatchObject({ code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION' });
});

test('the Kotlin dialer refuses TLS 1.2', async () => {
  const port = await startServer(tls.createServer({ ...nodeTlsOptions, maxVersion: 'TLSv1.2' }));

  const readLine = startKotlinPeer('connect', port, TIMEOUT_MS);

  expect(await readLine()).toContain('protocol_version');
});

test('the Kotlin listener refuses a client without a certificate', async () => {
  const { port } = await startKotlinListener('listen');

  const client = tls.connect({ host: HOST, port, rejectUnauthorized: false });

  await expect(buffer(client)).rejects.toThrow();
});

test('the Kotlin listener serves a client while another handshake is stalled', async () => {
  const { port } = await startKotlinListener('listen');
  const stalledClient = net.connect(port, HOST).resume();
  onTestFinished(() => void stalledClient.destroy());
  await once(stalledClient, 'connect');

  await dialFromNode(port);

  expect(stalledClient.readyState).toBe('open');
});

test('the Kotlin dialer times out when the handshake gets no answer', async () => {
  const port = await startServer(net.createServer((socket) => socket.resume()));

  const readLine = startKotlinPeer('connect', port, 500);

  expect(await readLine()).toContain('SocketTimeoutException');
});

test('closing a Kotlin connection with unread input still delivers its written bytes', async () => {
  const { port } = await startKotlinListener('send', 20 * MB);
  const client = tls.connect({ ...nodeTlsOptions, host: HOST, port });

  client.write(Buffer.alloc(4 * MB));

  expect((await buffer(client)).length).toBe(20 * MB);
});

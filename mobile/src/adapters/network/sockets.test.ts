import '../testing/native-mocks.ts';
import { generateKeyPairSync, hash, sign, X509Certificate } from 'node:crypto';
import { createSocketAdapter as createNodeSocketAdapter } from '@crosslane/node-adapters';
import { testSocketContract } from '@crosslane/node-adapters/testing';
import { TlsSocket } from '../../../modules/tls-socket/index.ts';
import { createSelfSignedCertificate } from '../identity/certificate.ts';
import { createSocketAdapter } from './sockets.ts';

const nativeModule = jest.mocked(TlsSocket);

/** The `keyPairRef` is the PEM bundle itself, with the certificate that the app assembles on iOS. */
async function createDevice() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const point = publicKey.export({ type: 'spki', format: 'der' }).subarray(-65);
  const der = await createSelfSignedCertificate(point, async (message) => sign('sha256', message, privateKey));
  const keyPairRef = `${new X509Certificate(der)}${privateKey.export({ type: 'pkcs8', format: 'pem' })}`;
  return { sockets: createSocketAdapter(jest.fn()), identity: { keyPairRef, certFingerprint: hash('sha256', der) } };
}

function implementModuleOnNodeSockets() {
  const nodeSockets = createNodeSocketAdapter({ secureStore: { getItem: async (keyPairRef) => keyPairRef } });
  const streams = [];
  const listeners = [];

  function registerStream(stream) {
    const { peerFingerprint = '', remoteAddress = '' } = stream;
    return { connectionId: streams.push(stream) - 1, peerFingerprint, remoteAddress };
  }

  nativeModule.openListener.mockImplementation(async (keyPairRef, port, isLoopbackOnly) => {
    const state = {};
    const onConnection = (stream) => state.resolveAccept(registerStream(stream));
    state.listener = await (keyPairRef
      ? nodeSockets.listenTls({ keyPairRef, port, isLoopbackOnly, onConnection })
      : nodeSockets.listenLoopback(onConnection));
    return { listenerId: listeners.push(state) - 1, port: state.listener.port };
  });
  nativeModule.acceptConnection.mockImplementation(
    (listenerId) => new Promise((resolve) => (listeners[listenerId].resolveAccept = resolve)),
  );
  nativeModule.closeListener.mockImplementation((listenerId) => listeners[listenerId].listener.close());
  nativeModule.openConnection.mockImplementation(async (keyPairRef, host, port, timeoutMs) =>
    registerStream(
      await (keyPairRef
        ? nodeSockets.connectTls({ keyPairRef, host, port, timeoutMs })
        : nodeSockets.connectLoopback(port)),
    ),
  );
  nativeModule.readBytes.mockImplementation((connectionId) => streams[connectionId].read());
  nativeModule.writeBytes.mockImplementation((connectionId, bytes) => streams[connectionId].write(bytes));
  nativeModule.closeConnection.mockImplementation(async (connectionId) => streams[connectionId].close());
}

/** Its native reads and writes never settle. */
function openStalledConnection(remoteAddress = '192.168.1.2') {
  nativeModule.openConnection.mockResolvedValue({ connectionId: 1, peerFingerprint: '', remoteAddress });
  nativeModule.readBytes.mockReturnValue(new Promise(() => {}));
  nativeModule.writeBytes.mockReturnValue(new Promise(() => {}));
  nativeModule.closeConnection.mockResolvedValue();
  return createSocketAdapter(jest.fn()).connectTls({ keyPairRef: 'key', host: remoteAddress, port: 1, timeoutMs: 1 });
}

describe('over real sockets', () => {
  beforeAll(implementModuleOnNodeSockets);

  testSocketContract({ test, expect }, createDevice);
});

test('close resolves a read that the native socket leaves pending', async () => {
  const connection = await openStalledConnection();
  const read = connection.read();

  connection.close();

  expect(await read).toBeNull();
});

test('close rejects a write that the native socket leaves pending', async () => {
  const connection = await openStalledConnection();
  const write = connection.write(Uint8Array.of(1));

  connection.close();

  await expect(write).rejects.toThrow('closed');
});

test('releases the native socket once when the peer and the app both close it', async () => {
  const connection = await openStalledConnection();
  nativeModule.readBytes.mockResolvedValue(null);

  await connection.read();
  connection.close();
  connection.close();

  expect(nativeModule.closeConnection).toHaveBeenCalledTimes(1);
});

test.each([
  ['::ffff:192.168.1.2', '192.168.1.2'],
  ['192.168.1.2%en0', '192.168.1.2'],
  ['2001:db8::1%en0', '2001:db8::1'],
  ['fe80::1%en0', 'fe80::1%en0'],
])('reports the remote address %s as %s', async (nativeAddress, expectedAddress) => {
  expect((await openStalledConnection(nativeAddress)).remoteAddress).toBe(expectedAddress);
});

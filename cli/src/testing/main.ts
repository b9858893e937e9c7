// The entry point of the tests: loopback only, without mDNS. With KILL_AFTER_BYTES set, the process ends by SIGKILL
// once that many bytes have crossed its TLS connections.
import type { SocketAdapter, TlsConnection } from '@crosslane/core';
import { createMemoryDiscoveryNetwork } from '@crosslane/dev/memory-discovery.ts';
import { createNodeAdapters } from '@crosslane/node-adapters';
import { runCli } from '../run-cli.ts';

function killAfterBytes(sockets: SocketAdapter, byteLimit: number): SocketAdapter {
  let byteCount = 0;

  function countBytes<Bytes extends Uint8Array | null>(bytes: Bytes): Bytes {
    byteCount += bytes?.length ?? 0;
    if (byteCount >= byteLimit) process.kill(process.pid, 'SIGKILL');
    return bytes;
  }

  function wrapConnection(connection: TlsConnection): TlsConnection {
    return {
      ...connection,
      read: () => connection.read().then(countBytes),
      write: (bytes) => connection.write(bytes).then(() => void countBytes(bytes)),
    };
  }

  return {
    ...sockets,
    connectTls: (options) => sockets.connectTls(options).then(wrapConnection),
    listenTls: (options) =>
      sockets.listenTls({ ...options, onConnection: (connection) => options.onConnection(wrapConnection(connection)) }),
  };
}

await runCli(async (options) => {
  const adapters = await createNodeAdapters({ ...options, isLoopbackOnly: true });
  return {
    ...adapters,
    discovery: createMemoryDiscoveryNetwork().createAdapter(),
    sockets: killAfterBytes(adapters.sockets, Number(process.env.KILL_AFTER_BYTES ?? Infinity)),
  };
});

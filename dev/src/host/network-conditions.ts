import type { EngineAdapters, TlsConnection } from '@crosslane/core';
import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { NetworkMode } from '../forwarding/host-api.ts';
import { createResourceScope } from './resource-scope.ts';

const SLOW_BYTES_PER_MS = 2_000;

export interface NetworkConditions {
  getMode: () => NetworkMode;
  /** `slow` limits each TLS connection to 2 MB/s. `offline` closes them all and removes the LAN addresses. */
  setMode: (mode: NetworkMode) => Promise<void>;
  /** Returns `adapters` with sockets and a network state that follow the mode. */
  wrapAdapters: (adapters: EngineAdapters) => EngineAdapters;
}

export function createNetworkConditions(): NetworkConditions {
  const events = new EventEmitter<{ change: [] }>();
  let mode: NetworkMode = 'fast';
  let connections = createResourceScope();

  async function delayBytes(bytes: Uint8Array | null): Promise<void> {
    if (bytes && mode === 'slow') await setTimeout(bytes.length / SLOW_BYTES_PER_MS);
  }

  function wrapConnection(connection: TlsConnection): TlsConnection {
    return connections.addResource({
      ...connection,
      async read() {
        const bytes = await connection.read();
        await delayBytes(bytes);
        return bytes;
      },
      async write(bytes: Uint8Array) {
        await delayBytes(bytes);
        await connection.write(bytes);
      },
    });
  }

  return {
    getMode: () => mode,
    async setMode(newMode) {
      if (mode === 'offline') connections = createResourceScope();
      mode = newMode;
      if (mode === 'offline') await connections.close();
      events.emit('change');
    },
    wrapAdapters: ({ network, sockets, ...otherAdapters }) => ({
      ...otherAdapters,
      network: {
        getNetworkState: async () =>
          mode === 'offline' ? { lanAddresses: [], isCellular: false } : network.getNetworkState(),
        subscribe(listener) {
          const unsubscribe = network.subscribe(listener);
          events.on('change', listener);
          return () => {
            unsubscribe();
            events.off('change', listener);
          };
        },
      },
      sockets: {
        ...sockets,
        connectTls: (options) => sockets.connectTls(options).then(wrapConnection),
        listenTls: (options) =>
          sockets.listenTls({
            ...options,
            onConnection: (connection) => options.onConnection(wrapConnection(connection)),
          }),
      },
    }),
  };
}

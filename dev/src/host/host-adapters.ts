import { INBOX_ROOT, type EngineAdapters, type SocketAdapter } from '@crosslane/core';
import type { HostAdapters } from '../forwarding/host-api.ts';
import type { ResourceScope } from './resource-scope.ts';

function createScopedSockets(sockets: SocketAdapter, { addResource }: ResourceScope): SocketAdapter {
  return {
    listenTls: (options) =>
      sockets
        .listenTls({ ...options, onConnection: (connection) => options.onConnection(addResource(connection)) })
        .then(addResource),
    connectTls: (options) => sockets.connectTls(options).then(addResource),
    listenLoopback: (onConnection) =>
      sockets.listenLoopback((stream) => onConnection(addResource(stream))).then(addResource),
    connectLoopback: (port) => sockets.connectLoopback(port).then(addResource),
  };
}

/** Adds everything that a page opens through `adapters` to `scope`, because a page that reloads closes nothing. */
export function createHostAdapters(adapters: EngineAdapters, scope: ResourceScope): HostAdapters {
  const { addResource } = scope;
  const { dataChannels, discovery, fileSystem, network, sources, webSockets } = adapters;
  addResource({ close: () => discovery.stopDiscovery() });

  return {
    discovery,
    identity: adapters.identity,
    keyValueStore: adapters.keyValueStore,
    secureStore: adapters.secureStore,
    database: addResource(adapters.database),
    dataChannels: { openDataChannel: async (options) => addResource(dataChannels.openDataChannel(options)) },
    fileNameRules: fileSystem.getNameRules(INBOX_ROOT),
    fileSystem: {
      ...fileSystem,
      openReader: (location) => fileSystem.openReader(location).then(addResource),
      openWriter: (location) => fileSystem.openWriter(location).then(addResource),
    },
    network: { ...network, subscribe: async (listener) => addResource({ close: network.subscribe(listener) }).close },
    sockets: createScopedSockets(adapters.sockets, scope),
    sources: { ...sources, openSource: (uri) => sources.openSource(uri).then(addResource) },
    webSockets: { openWebSocket: async (...parameters) => addResource(webSockets.openWebSocket(...parameters)) },
  };
}

import type { EngineAdapters } from '@crosslane/core';
import type { HostAdapters } from './host-api.ts';
import { getFileUrl } from './host-connection.ts';
import { portableCrypto } from './portable-crypto.ts';

/** Subscribes across RPC. The returned function silences `listener` at once, without waiting for the host. */
export function forwardSubscription<Parameters extends unknown[]>(
  subscribe: (listener: (...parameters: Parameters) => void) => Promise<() => void>,
  listener: (...parameters: Parameters) => void,
): () => void {
  let isSubscribed = true;
  const subscription = subscribe((...parameters) => {
    if (isSubscribed) listener(...parameters);
  });
  return () => {
    isSubscribed = false;
    void subscription.then((unsubscribe) => void unsubscribe());
  };
}

/** Adds the methods that the engine calls synchronously to the host's adapters. */
export function createForwardingAdapters(host: HostAdapters, hostUrl: string): EngineAdapters {
  return {
    ...host,
    crypto: portableCrypto,
    fileSystem: {
      ...host.fileSystem,
      getNameRules: () => host.fileNameRules,
      getUri: (location) => getFileUrl(hostUrl, location),
    },
    network: { ...host.network, subscribe: (listener) => forwardSubscription(host.network.subscribe, listener) },
    dataChannels: {
      openDataChannel(options) {
        const opening = host.dataChannels.openDataChannel(options);
        return {
          applySignal: (signal) => void opening.then((channel) => void channel.applySignal(signal)),
          send: (data) => void opening.then((channel) => void channel.send(data)),
          close: () => void opening.then((channel) => void channel.close()),
        };
      },
    },
    webSockets: {
      openWebSocket(url, headers, handlers) {
        const opening = host.webSockets.openWebSocket(url, headers, handlers);
        return {
          send: (data) => void opening.then((socket) => void socket.send(data)),
          close: () => void opening.then((socket) => void socket.close()),
        };
      },
    },
  };
}

import type { EngineAdapters } from '../adapters/index.ts';
import { createInboxService } from '../inbox/inbox-service.ts';
import { createPeerService } from '../peers/peer-service.ts';
import { migrateDatabase } from '../storage/migrations.ts';
import { createTransferService } from '../transfer/transfer-service.ts';
import { createComponents } from './create-components.ts';
import { createContext } from './create-context.ts';
import { EngineLifecycle } from './engine-lifecycle.ts';
import type { Engine, EngineEvents, EngineOptions } from './types.ts';

/** Loads the identity, settings, peers and history. The engine touches the network only after `start`. */
export async function createEngine(adapters: EngineAdapters, options: EngineOptions): Promise<Engine> {
  await migrateDatabase(adapters.database);
  const { context, settings } = await createContext(adapters, options);
  const components = await createComponents(context, settings, options);
  const { directory, history, incoming, localNetwork, outgoing, prober, remote } = components;
  const lifecycle = new EngineLifecycle(context, components, options);
  await lifecycle.restoreState();

  /** A listener that throws must not break the transfer that emitted the event. */
  function subscribe(eventName: keyof EngineEvents, listener: (...values: never[]) => void): () => void {
    const callListener = (...values: unknown[]): void => {
      try {
        listener(...(values as never[]));
      } catch (error) {
        options.onError(error);
      }
    };
    context.events.on(eventName, callListener);
    return () => context.events.off(eventName, callListener);
  }

  return {
    settings,
    peers: createPeerService(context, directory, prober),
    transfers: createTransferService(context, history, outgoing, incoming),
    inbox: createInboxService(context),
    account: remote,
    getLocalDevice: context.getLocalDevice,
    getNetworkStatus: () => localNetwork.getStatus(),
    start: () => lifecycle.start(),
    refreshNetwork: () => localNetwork.restart(),
    stop: () => lifecycle.stop(),
    subscribe,
  };
}

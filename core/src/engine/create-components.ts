import { LocalNetwork } from '../discovery/local-network.ts';
import { Prober } from '../discovery/prober.ts';
import { PeerConnector } from '../peers/peer-connector.ts';
import { PeerDirectory } from '../peers/peer-directory.ts';
import { DEFAULT_PORT } from '../protocol/limits.ts';
import { createRemoteClient } from '../remote/remote-client.ts';
import type { AccountState, RemoteClient } from '../remote/types.ts';
import type { SettingsService } from '../settings/types.ts';
import { ConnectionAcceptor } from '../transfer/incoming/connection-acceptor.ts';
import { IncomingTransfers } from '../transfer/incoming/incoming-transfers.ts';
import { OutgoingTransfers } from '../transfer/outgoing/outgoing-transfers.ts';
import { TransferHistory } from '../transfer/transfer-history.ts';
import type { EngineContext } from './context.ts';
import type { EngineOptions } from './types.ts';

export interface EngineComponents {
  acceptor: ConnectionAcceptor;
  connector: PeerConnector;
  directory: PeerDirectory;
  history: TransferHistory;
  incoming: IncomingTransfers;
  localNetwork: LocalNetwork;
  outgoing: OutgoingTransfers;
  prober: Prober;
  remote: RemoteClient;
}

/** Connects the parts of an engine to each other. No callback runs before the engine is used. */
export async function createComponents(
  context: EngineContext,
  settings: SettingsService,
  options: EngineOptions,
): Promise<EngineComponents> {
  const { isReceivingEnabled = true, port = DEFAULT_PORT } = options;
  const getListenerPort = (): number | null => localNetwork.port;

  const directory = new PeerDirectory(context);
  const history = new TransferHistory(context);
  const connector = new PeerConnector(context, directory, {
    getListenerPort,
    connectThroughTunnel: (deviceId) => remote.connectToDevice(deviceId),
  });
  const outgoing = new OutgoingTransfers(context, history, directory, connector);
  const incoming = new IncomingTransfers(context, history, directory);
  const prober = new Prober(context, directory, connector, {
    hasUnfinishedTransfer: (peerId) => outgoing.listControllers(peerId).some(({ transfer }) => !transfer.isFinished),
    onPeerAppeared: retryTransfers,
  });
  const acceptor = new ConnectionAcceptor(context, {
    directory,
    transfers: incoming,
    getListenerPort,
    onAddressHint: (hint) => prober.addHint(hint),
  });
  const localNetwork = new LocalNetwork(context, await context.adapters.network.getNetworkState(), {
    preferredPort: isReceivingEnabled ? port : null,
    onConnection: (socket) => acceptor.acceptConnection(socket, null),
    onAddressHint: (hint) => prober.addHint(hint),
    onRestart: () => {
      prober.restart();
      remote.start();
      retryTransfers();
    },
  });
  const remote: RemoteClient = await createRemoteClient({
    adapters: context.adapters,
    defaultServerUrl: options.defaultServerUrl ?? null,
    isReceivingEnabled,
    initialRetryDelayMs: context.timing.initialRetryDelayMs,
    getLocalDevice: context.getLocalDevice,
    renameLocalDevice: (deviceName) => settings.updateSettings({ deviceName }),
    onConnection: (socket, deviceId) => acceptor.acceptConnection(socket, deviceId),
    onChange: applyAccountState,
    onError: context.onError,
  });

  function retryTransfers(peerId?: string): void {
    for (const controller of outgoing.listControllers(peerId)) controller.retryNow();
  }

  function applyAccountState(state: AccountState): void {
    const devices = state.devices ?? [];
    const appearedDevices = devices.filter(({ deviceId, isOnline }) => isOnline && !directory.isRemoteOnline(deviceId));
    directory.setLinkedDevices(devices);
    for (const { deviceId } of appearedDevices) retryTransfers(deviceId);
    context.events.emit('accountChanged', state);
  }

  applyAccountState(remote.getAccountState());
  return { acceptor, connector, directory, history, incoming, localNetwork, outgoing, prober, remote };
}

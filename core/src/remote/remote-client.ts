import { EngineError } from '../engine/engine-error.ts';
import { createAccountClient } from './account-client.ts';
import { loadAccountStore } from './account-store.ts';
import { connectSignaling, type SignalingClient } from './signaling-client.ts';
import type { ServerMessage } from './signaling-schemas.ts';
import { createTunnelManager, type TunnelManager } from './tunnel-manager.ts';
import type { LinkedDevice, RemoteClient, RemoteClientOptions } from './types.ts';

function getDeviceIds(devices: LinkedDevice[]): string[] {
  return devices.map(({ deviceId }) => deviceId);
}

/** Reads the stored session. Makes no network call before `start` or an account method. */
export async function createRemoteClient(options: RemoteClientOptions): Promise<RemoteClient> {
  const store = await loadAccountStore(options);
  const account = createAccountClient(options, store, () => void restartSignaling());
  let isStarted = false;
  /** Exists while started and signed in. */
  let signaling: SignalingClient | null = null;
  /** Exists while signaling is connected, so a signaling drop interrupts the remote transfers. */
  let tunnels: TunnelManager | null = null;

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'pong':
        break;
      case 'welcome':
        tunnels ??= createTunnelManager(options, message.stunUrls, (request) => signaling?.send(request));
        void account.publishLocalDevice();
        break;
      case 'devices':
        tunnels?.retainDevices(getDeviceIds(message.devices));
        store.update({
          devices: message.devices,
          onlineDeviceIds: getDeviceIds(message.devices.filter(({ isOnline }) => isOnline)),
        });
        void account.adoptRegistryName();
        break;
      default:
        tunnels?.handleSignaling(message);
    }
  }

  async function closeTunnels(): Promise<void> {
    const closingTunnels = tunnels;
    tunnels = null;
    if (store.getState().isSignalingConnected) store.update({ onlineDeviceIds: null });
    await closingTunnels?.close();
  }

  function handleDisconnect(): void {
    void closeTunnels();
    // A WebSocket does not expose the status of a refused handshake, so an HTTP request checks for 401.
    void account.checkSession();
  }

  /** Resolves when the tunnels of the previous connection are closed. */
  function restartSignaling(): Promise<void> {
    const session = store.getSession();
    signaling?.close();
    signaling = null;
    if (isStarted && session) {
      signaling = connectSignaling({
        webSockets: options.adapters.webSockets,
        session,
        isReceivingEnabled: options.isReceivingEnabled,
        initialRetryDelayMs: options.initialRetryDelayMs,
        onMessage: handleMessage,
        onDisconnect: handleDisconnect,
      });
    }
    return closeTunnels();
  }

  return {
    ...account,

    start() {
      isStarted = true;
      if (signaling) signaling.checkConnection();
      else void restartSignaling();
    },

    async stop() {
      isStarted = false;
      // Tunnels close first, because the server ends a relay together with the signaling socket that requested it.
      await closeTunnels();
      await restartSignaling();
    },

    async connectToDevice(deviceId) {
      if (!tunnels)
        throw new EngineError('unreachable', `signaling is disconnected; cannot reach deviceId ${deviceId}`);
      return tunnels.connectToDevice(deviceId);
    },
  };
}

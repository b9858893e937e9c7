import { createEngine, type Engine, type EngineOptions, type IncomingPrompt } from '@crosslane/core';
import { DEVICE_ID_KEY } from '@crosslane/node-adapters';
import { rm } from 'node:fs/promises';
import { getDeviceDirectories, type DevNetwork } from '../host/dev-network.ts';
import type { PeerProfile } from './profiles.ts';

export interface SamplePeerOptions extends PeerProfile, Pick<EngineOptions, 'defaultServerUrl' | 'timing' | 'onError'> {
  directory: string;
  network: DevNetwork;
}

/** A real engine on Node. */
export interface SamplePeer extends PeerProfile {
  /** Replaced each time the peer comes online. */
  engine: Engine;
  inboxDirectory: string;
  isOnline: boolean;
  /** Initially true. False leaves offers for the caller to answer. */
  isAutoAcceptEnabled: boolean;
  /** Stops the engine, or starts a new one on the same data and port. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Deletes the key, settings and history, and keeps the device ID, as reinstalling the app does. */
  reinstallApp: () => Promise<void>;
}

export async function startSamplePeer(options: SamplePeerOptions): Promise<SamplePeer> {
  const { directory, network, name, platform, formFactor, isRemote } = options;
  const { dataDirectory, inboxDirectory } = getDeviceDirectories(directory);
  let port = 0;

  async function loadEngine(deviceId?: string): Promise<Engine> {
    const adapters = await network.createAdapters(directory);
    if (deviceId) await adapters.secureStore.setItem(DEVICE_ID_KEY, deviceId);
    return createEngine(adapters, { ...options, defaultName: name, port });
  }

  function acceptOldestPrompt([prompt]: IncomingPrompt[]): void {
    if (prompt && peer.isAutoAcceptEnabled) peer.engine.transfers.acceptPrompt(prompt.transferId);
  }

  async function startEngine(): Promise<void> {
    peer.engine.subscribe('promptsChanged', acceptOldestPrompt);
    await peer.engine.start();
    port = peer.engine.getNetworkStatus().port ?? 0;
  }

  const peer: SamplePeer = {
    name,
    platform,
    formFactor,
    isRemote,
    inboxDirectory,
    engine: await loadEngine(),
    isOnline: true,
    isAutoAcceptEnabled: true,
    async setOnline(isOnline) {
      if (isOnline === peer.isOnline) return;
      peer.isOnline = isOnline;
      if (!isOnline) return peer.engine.stop();
      peer.engine = await loadEngine(peer.engine.getLocalDevice().id);
      await startEngine();
    },
    async reinstallApp() {
      await peer.setOnline(false);
      await rm(dataDirectory, { recursive: true });
      await peer.setOnline(true);
    },
  };
  await startEngine();
  return peer;
}

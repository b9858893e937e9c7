import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import {
  createEngine,
  isFinishedState,
  PRIVATE_ROOT,
  type Engine,
  type EngineAdapters,
  type EngineOptions,
  type IncomingPrompt,
  type Peer,
  type Transfer,
  type TransferItem,
  type TransferState,
} from '@crosslane/core';
import { createMemoryDiscoveryNetwork, type MemoryDiscoveryNetwork } from '@crosslane/dev/memory-discovery.ts';
import { collectSourceFiles, createNodeAdapters, DEVICE_ID_KEY } from '@crosslane/node-adapters';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { expect, onTestFinished, vi } from 'vitest';
import { TestLink } from './test-link.ts';

const FAST_TIMING = {
  probeIntervalMs: 500,
  fastProbeIntervalMs: 200,
  initialRetryDelayMs: 20,
  checkpointIntervalMs: 50,
};

export interface TestDeviceOptions {
  name?: string;
  /** Devices on one discovery network find each other. Default: a network of its own. */
  discoveryNetwork?: MemoryDiscoveryNetwork;
  /** Default true: every prompt is accepted. */
  acceptsPrompts?: boolean;
  engineOptions?: Partial<EngineOptions>;
  /** Returns the adapters to replace, given the real ones. */
  overrideAdapters?: (adapters: EngineAdapters) => Partial<EngineAdapters>;
}

export function waitUntil<Value>(getValue: () => Value | Promise<Value>): ReturnType<typeof vi.waitUntil<Value>> {
  return vi.waitUntil(getValue, { timeout: 45_000, interval: 5 });
}

/** A real engine on loopback TLS sockets and temporary directories. An unexpected engine error fails the test. */
export class TestDevice {
  engine!: Engine;
  adapters!: EngineAdapters;
  readonly link = new TestLink();
  readonly dataDirectory = createTemporaryDirectory();
  readonly inboxDirectory = createTemporaryDirectory();
  readonly errors: unknown[] = [];
  readonly options: TestDeviceOptions;

  constructor(options: TestDeviceOptions) {
    this.options = options;
  }

  get id(): string {
    return this.engine.getLocalDevice().id;
  }

  async start(deviceId?: string): Promise<void> {
    const { name = 'Test device', discoveryNetwork = createMemoryDiscoveryNetwork(), engineOptions } = this.options;
    const { dataDirectory, inboxDirectory } = this;
    const nodeAdapters = await createNodeAdapters({ dataDirectory, inboxDirectory, isLoopbackOnly: true });
    if (deviceId) await nodeAdapters.secureStore.setItem(DEVICE_ID_KEY, deviceId);
    const sockets = this.link.wrapSockets(nodeAdapters.sockets);
    const adapters = { ...nodeAdapters, sockets, discovery: discoveryNetwork.createAdapter() };
    this.adapters = { ...adapters, ...this.options.overrideAdapters?.(adapters) };
    const engine = await createEngine(this.adapters, {
      defaultName: name,
      platform: 'linux',
      formFactor: 'laptop',
      port: 0,
      onError: (error) => this.errors.push(error),
      ...engineOptions,
      timing: { ...FAST_TIMING, ...engineOptions?.timing },
    });
    engine.subscribe('promptsChanged', ([prompt]) => {
      if (prompt && this.options.acceptsPrompts !== false) engine.transfers.acceptPrompt(prompt.transferId);
    });
    this.engine = engine;
    await engine.start();
  }

  /** The new engine listens on another port. */
  async restart(): Promise<void> {
    await this.engine.stop();
    await this.start();
  }

  /** Keeps the device ID and replaces the key and all other data. */
  async reinstall(): Promise<void> {
    await this.engine.stop();
    rmSync(this.dataDirectory, { recursive: true });
    await this.start(this.id);
  }

  findPeer(other: { id: string }): Peer | undefined {
    return this.engine.peers.listPeers().find((peer) => peer.id === other.id);
  }

  /** Waits until `other` is online. */
  waitForPeer(other: { id: string }): Promise<Peer> {
    return waitUntil(() => this.engine.peers.listPeers().find((peer) => peer.id === other.id && peer.route));
  }

  async sendPaths(receiver: { id: string }, paths: string[]): Promise<Transfer> {
    const [transfer] = await this.engine.transfers.sendFiles([receiver.id], await collectSourceFiles(paths));
    return transfer as Transfer;
  }

  /** Sends and resolves with the finished transfer. */
  async transferPaths(receiver: { id: string }, paths: string[]): Promise<Transfer> {
    return this.waitUntilFinished((await this.sendPaths(receiver, paths)).id);
  }

  waitForTransfer(isMatch: (transfer: Transfer) => boolean): Promise<Transfer> {
    return waitUntil(() => this.engine.transfers.listTransfers().find(isMatch));
  }

  waitForState(state: TransferState): Promise<Transfer> {
    return this.waitForTransfer((transfer) => transfer.state === state);
  }

  /** Without `transferId`, waits for any transfer. */
  waitUntilFinished(transferId?: string): Promise<Transfer> {
    return this.waitForTransfer(({ id, state }) => id === (transferId ?? id) && isFinishedState(state));
  }

  waitForPrompt(): Promise<IncomingPrompt> {
    return waitUntil(() => this.engine.transfers.listPrompts()[0]);
  }

  /** Waits for a transfer to finish and returns its failed items. */
  async listItemErrors(): Promise<Pick<TransferItem, 'name' | 'error'>[]> {
    const items = await this.engine.transfers.listItems((await this.waitUntilFinished()).id);
    return items.filter(({ error }) => error).map(({ name, error }) => ({ name, error }));
  }

  /** Returns the sorted relative paths of all received files, hidden ones included. */
  listReceivedPaths(): string[] {
    return listFilePaths(this.inboxDirectory);
  }

  listPartialPaths(): string[] {
    return listFilePaths(this.adapters.fileSystem.getUri({ root: PRIVATE_ROOT, path: '' }));
  }

  readReceivedText(path: string): string {
    return readFileSync(join(this.inboxDirectory, path), 'utf8');
  }
}

/** Starts a device that puts received files directly in its `inboxDirectory`, and stops it after the test. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const device = new TestDevice(options);
  await device.start();
  onTestFinished(async () => {
    await device.engine.stop();
    expect(device.errors).toEqual([]);
  });
  await device.engine.settings.updateSettings({ downloadLayout: 'single' });
  return device;
}

/** Starts two devices that have discovered each other. */
export async function createDevicePair(
  options: { sender?: TestDeviceOptions; receiver?: TestDeviceOptions } = {},
): Promise<{ sender: TestDevice; receiver: TestDevice; discoveryNetwork: MemoryDiscoveryNetwork }> {
  const discoveryNetwork = createMemoryDiscoveryNetwork();
  const sender = await createTestDevice({ name: 'Sender', discoveryNetwork, ...options.sender });
  const receiver = await createTestDevice({ name: 'Receiver', discoveryNetwork, ...options.receiver });
  await Promise.all([sender.waitForPeer(receiver), receiver.waitForPeer(sender)]);
  return { sender, receiver, discoveryNetwork };
}

function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

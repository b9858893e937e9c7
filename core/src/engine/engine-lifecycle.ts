import { PRIVATE_ROOT } from '../adapters/file-system.ts';
import { TaskGroup } from '../concurrency/task-group.ts';
import type { EngineContext } from './context.ts';
import type { EngineComponents } from './create-components.ts';
import type { EngineOptions } from './types.ts';

const MAX_EXPIRY_INTERVAL_MS = 60 * 60 * 1_000;
/** Where archives are extracted before they enter the Inbox. */
const STAGING_DIRECTORY = { root: PRIVATE_ROOT, path: 'staging' };

/** Restores, starts and stops the components in the order that they depend on. */
export class EngineLifecycle {
  private readonly context: EngineContext;
  private readonly components: EngineComponents;
  private readonly ownsIncoming: boolean;
  private readonly ownsOutgoing: boolean;
  private readonly tasks: TaskGroup;
  private expiryTimer: ReturnType<typeof setInterval> | undefined;
  private stopped: Promise<void> | null = null;

  constructor(context: EngineContext, components: EngineComponents, options: EngineOptions) {
    this.context = context;
    this.components = components;
    this.ownsIncoming = options.isReceivingEnabled ?? true;
    this.ownsOutgoing = options.isOutgoingResumeEnabled ?? true;
    this.tasks = new TaskGroup(context.onError);
    this.watchSettings();
  }

  async restoreState(): Promise<void> {
    const { directory, history, incoming, outgoing } = this.components;
    const { adapters, onError } = this.context;
    await directory.pins.reloadPeers();
    await history.loadRecords();
    if (this.ownsOutgoing) await outgoing.restoreTransfers();
    if (this.ownsIncoming) {
      await incoming.restoreTransfers();
      await adapters.fileSystem.deleteLocation(STAGING_DIRECTORY).catch(onError);
    }
    await this.expireTransfers().catch(onError);
  }

  async start(): Promise<void> {
    if (this.stopped) return;
    const intervalMs = Math.min(this.context.timing.transferExpiryMs, MAX_EXPIRY_INTERVAL_MS);
    this.expiryTimer ??= setInterval(() => this.tasks.addTask(this.expireTransfers()), intervalMs);
    await this.components.localNetwork.start();
    if (!this.stopped) this.components.outgoing.start();
  }

  stop(): Promise<void> {
    return (this.stopped ??= this.stopComponents());
  }

  private async stopComponents(): Promise<void> {
    const { acceptor, connector, directory, incoming, localNetwork, outgoing, prober, remote } = this.components;
    clearInterval(this.expiryTimer);
    connector.stop();
    await Promise.all([outgoing.stop(), acceptor.stop(), localNetwork.stop().catch(this.context.onError)]);
    prober.stop();
    await remote.stop();
    await Promise.all([this.tasks.waitUntilIdle(), incoming.waitUntilIdle(), directory.pins.waitUntilIdle()]);
    await this.context.adapters.database.close();
  }

  private async expireTransfers(): Promise<void> {
    const { history, incoming, outgoing } = this.components;
    const deadline = Date.now() - this.context.timing.transferExpiryMs;
    if (this.ownsOutgoing) await outgoing.expireTransfers(deadline);
    if (this.ownsIncoming) await incoming.expireTransfers(deadline);
    await history.deleteHiddenRecords(deadline);
  }

  private watchSettings(): void {
    let previous = this.context.getSettings();
    this.context.events.on('settingsChanged', (settings) => {
      const { localNetwork, remote } = this.components;
      const isRenamed = settings.deviceName !== previous.deviceName;
      if (isRenamed) void remote.publishLocalDevice();
      if (isRenamed || settings.visibility !== previous.visibility)
        this.tasks.addTask(localNetwork.updateAnnouncement());
      previous = settings;
    });
  }
}

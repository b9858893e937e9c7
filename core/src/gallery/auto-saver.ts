import type { Engine } from '../engine/types.ts';
import type { InboxEntry } from '../inbox/types.ts';
import { getItemFiles } from '../motion-photo/index.ts';
import { isFinishedState } from '../transfer/transfer-states.ts';
import type { Transfer } from '../transfer/types.ts';
import { AutoSaveQueue } from './auto-save-queue.ts';
import type { AutoSaveJob } from './auto-save-queue.ts';
import { BackgroundTask } from './background-task.ts';
import type { ItemSaver } from './item-saver.ts';
import type { MediaInspector } from './media-inspector.ts';
import type { GalleryAdapters, MediaItem, SaveOutcome, SaveSummary } from './types.ts';

export interface AutoSaverOptions {
  engine: Engine;
  adapters: GalleryAdapters;
  inspector: MediaInspector;
  itemSaver: ItemSaver;
  /** Resolves with false when gallery access is denied. The jobs then wait for `resume`. */
  ensureAccess: () => Promise<boolean>;
  onFinished: (summary: SaveSummary) => void;
}

const COMPLETE_OUTCOMES: readonly SaveOutcome[] = ['saved', 'saved_as_two_files', 'already_saved'];

/** Saves each photo and video of the transfers that run while `autoSaveToGallery` is on, as the files arrive. */
export class AutoSaver {
  private readonly options: AutoSaverOptions;
  private readonly queue: AutoSaveQueue;
  private readonly task: BackgroundTask;
  private readonly unsubscribe: () => void;

  constructor(options: AutoSaverOptions) {
    const { engine, adapters } = options;
    this.options = options;
    this.queue = new AutoSaveQueue(adapters);
    this.task = new BackgroundTask(() => this.runJobs(), adapters.logError);
    this.unsubscribe = engine.subscribe('transferChanged', (transfer) => this.trackTransfer(transfer));
    for (const transfer of engine.transfers.listTransfers()) {
      if (!isFinishedState(transfer.state)) this.trackTransfer(transfer);
    }
    this.task.requestRun();
  }

  async resume(): Promise<void> {
    for (const job of await this.queue.listJobs()) job.passedStage = null;
    this.task.requestRun();
  }

  async stop(): Promise<void> {
    this.unsubscribe();
    await this.task.stop();
    await this.queue.listJobs();
  }

  private isEnabled(): boolean {
    return this.options.engine.settings.getSettings().autoSaveToGallery;
  }

  private trackTransfer(transfer: Transfer): void {
    if (!this.isEnabled() || transfer.direction !== 'in' || transfer.fileCount === 0) return;
    this.queue.trackTransfer(transfer);
    this.task.requestRun();
  }

  private async runJobs(): Promise<void> {
    for (const job of await this.queue.listJobs()) {
      if (this.task.isStopped) return;
      if (!this.isEnabled()) this.queue.removeJob(job);
      else if (job.passedStage !== job.stage) await this.runPass(job);
    }
  }

  private async runPass(job: AutoSaveJob): Promise<void> {
    const { engine, inspector, ensureAccess, onFinished } = this.options;
    job.passedStage = job.stage;
    // The state is read before the entries, so that the listing of an ended transfer is complete.
    const state = engine.transfers.listTransfers().find(({ id }) => id === job.transferId)?.state;
    const hasEnded = state === undefined || isFinishedState(state);
    const isPending = (entry: InboxEntry): boolean => !entry.savedToGallery && !job.attemptedEntryIds.has(entry.id);
    const items = await inspector.resolveItems((await engine.inbox.listEntries(job.transferId)).filter(isPending));
    if (items.length > 0 && !(await ensureAccess())) return;

    for (const item of items.filter((candidate) => getItemFiles(candidate).some(isPending))) {
      // When the setting was turned off, the next run removes the job.
      if (this.task.isStopped || !this.isEnabled()) return this.task.requestRun();
      const isIncomplete = await inspector.isIncompletePair(item);
      // A retry of a failed or canceled transfer can still deliver the other half.
      const canBeCompleted = isIncomplete && state !== 'completed';
      if (hasEnded || !isIncomplete) await this.saveItem(job, item, canBeCompleted);
    }
    if (hasEnded && job.passedStage === job.stage) {
      this.queue.removeJob(job);
      onFinished(job.summary);
    }
  }

  private async saveItem(job: AutoSaveJob, item: MediaItem, shouldKeep: boolean): Promise<void> {
    const { engine, adapters, itemSaver } = this.options;
    const entryIds = getItemFiles(item).map(({ id }) => id);
    const outcome = await itemSaver.saveItem(item);
    for (const entryId of entryIds) job.attemptedEntryIds.add(entryId);
    job.summary[outcome] = (job.summary[outcome] ?? 0) + 1;

    // A Live Photo has no place for the vendor data of a motion photo, such as Samsung's depth map.
    const isOnlyFullCopy = item.file.kind === 'motion_photo' && adapters.gallery.motionFormat === 'live_photo';
    const isRedundant = COMPLETE_OUTCOMES.includes(outcome) && !isOnlyFullCopy && !shouldKeep;
    if (isRedundant && engine.settings.getSettings().deleteAfterAutoSave) await engine.inbox.deleteEntries(entryIds);
  }
}

import pLimit from 'p-limit';
import type { Transfer } from '../transfer/types.ts';
import type { GalleryAdapters, SaveSummary } from './types.ts';

/** An incoming transfer that auto-save has not finished with. Its ID is that of its Inbox group. */
export interface AutoSaveJob {
  transferId: string;
  /** A pass lists the whole group, so it runs only when `stage` differs from `passedStage`. */
  stage: string;
  passedStage: string | null;
  attemptedEntryIds: Set<string>;
  summary: SaveSummary;
}

const STORE_KEY = 'auto-save-transfer-ids';
const ID_SEPARATOR = ' ';
const PROGRESS_STAGE_COUNT = 20;

/** Stores the IDs of its jobs, so that a restart continues them and leaves older transfers alone. */
export class AutoSaveQueue {
  private readonly adapters: GalleryAdapters;
  private readonly jobs = new Map<string, AutoSaveJob>();
  private readonly runInOrder = pLimit(1);

  constructor(adapters: GalleryAdapters) {
    this.adapters = adapters;
    this.runInOrder(async () => {
      const storedIds = await adapters.keyValueStore.getItem(STORE_KEY);
      for (const transferId of storedIds ? storedIds.split(ID_SEPARATOR) : []) this.addJob(transferId);
    }).catch(adapters.logError);
  }

  /** Resolves once the stored jobs are loaded and the current ones are stored. */
  listJobs(): Promise<AutoSaveJob[]> {
    return this.runInOrder(() => [...this.jobs.values()]);
  }

  trackTransfer({ id, state, doneFileCount, fileCount }: Transfer): void {
    if (!this.jobs.has(id)) this.storeJobs();
    this.addJob(id).stage = `${state} ${Math.ceil((doneFileCount / fileCount) * PROGRESS_STAGE_COUNT)}`;
  }

  removeJob(job: AutoSaveJob): void {
    this.jobs.delete(job.transferId);
    this.storeJobs();
  }

  private addJob(transferId: string): AutoSaveJob {
    const job = this.jobs.get(transferId) ?? {
      transferId,
      stage: '',
      passedStage: null,
      attemptedEntryIds: new Set(),
      summary: {},
    };
    this.jobs.set(transferId, job);
    return job;
  }

  private storeJobs(): void {
    const { keyValueStore, logError } = this.adapters;
    this.runInOrder(() => keyValueStore.setItem(STORE_KEY, [...this.jobs.keys()].join(ID_SEPARATOR))).catch(logError);
  }
}

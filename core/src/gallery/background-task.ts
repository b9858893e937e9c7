/** Runs `work` once at a time. Requests that arrive during a run cause one further run. */
export class BackgroundTask {
  private readonly work: () => Promise<void>;
  private readonly onError: (error: unknown) => void;
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  isStopped = false;

  constructor(work: () => Promise<void>, onError: (error: unknown) => void) {
    this.work = work;
    this.onError = onError;
  }

  requestRun(): void {
    if (this.isStopped) return;
    this.isRequested = true;
    this.currentRun ??= this.runWhileRequested();
  }

  /** Resolves when the current run has ended. Long work checks `isStopped` between its steps. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.currentRun;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      await this.work().catch(this.onError);
    }
    this.currentRun = null;
  }
}

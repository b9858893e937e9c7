/** Tracks background tasks so that their owner can wait for them before it releases resources. */
export class TaskGroup {
  private readonly tasks = new Set<Promise<void>>();
  private readonly onError: (error: unknown) => unknown;

  /** A task stays pending until the promise that `onError` may return has resolved. */
  constructor(onError: (error: unknown) => unknown) {
    this.onError = onError;
  }

  addTask(task: Promise<unknown>): void {
    const trackedTask: Promise<void> = task.catch(this.onError).then(() => {
      this.tasks.delete(trackedTask);
    });
    this.tasks.add(trackedTask);
  }

  /** Also waits for the tasks that are added meanwhile. */
  async waitUntilIdle(): Promise<void> {
    while (this.tasks.size > 0) await Promise.all(this.tasks);
  }
}

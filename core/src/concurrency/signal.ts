/** An event that happens at most once. */
export class Signal {
  isTriggered = false;
  private resolvePromise: (() => void) | undefined;
  readonly promise: Promise<void>;

  constructor() {
    this.promise = new Promise((resolve) => {
      this.resolvePromise = resolve;
    });
  }

  trigger(): void {
    this.isTriggered = true;
    this.resolvePromise?.();
  }

  /** Resolves on the trigger or after `timeoutMs`, whichever comes first. */
  waitWithTimeout(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      void this.promise.then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
}

interface Waiter {
  amount: number;
  minAvailable: number;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** A weighted semaphore that serves requests in order. */
export class Budget {
  private available: number;
  private readonly waiters: Waiter[] = [];
  private abortError: Error | null = null;

  constructor(capacity: number) {
    this.available = capacity;
  }

  /** Takes `amount` once `minAvailable` is free. A `minAvailable` below `amount` allows an overdraft. */
  acquire(amount: number, minAvailable = amount): Promise<void> {
    if (this.abortError) return Promise.reject(this.abortError);
    return new Promise((resolve, reject) => {
      this.waiters.push({ amount, minAvailable, resolve, reject });
      this.serveWaiters();
    });
  }

  release(amount: number): void {
    this.available += amount;
    this.serveWaiters();
  }

  /** Rejects the waiting requests and all later ones. */
  abort(error: Error): void {
    this.abortError = error;
    for (const waiter of this.waiters.splice(0)) waiter.reject(error);
  }

  private serveWaiters(): void {
    for (let waiter = this.waiters[0]; waiter && waiter.minAvailable <= this.available; waiter = this.waiters[0]) {
      this.waiters.shift();
      this.available -= waiter.amount;
      waiter.resolve();
    }
  }
}

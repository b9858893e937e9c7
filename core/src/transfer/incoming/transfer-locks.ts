import type { FrameConnection } from '../../protocol/frame-connection.ts';

interface LockHolder {
  connection: FrameConnection | null;
  released: Promise<unknown>;
}

/** Runs one task at a time for each incoming transfer. A new task closes the connection of the one before it. */
export class TransferLocks {
  private readonly lastHolders = new Map<string, LockHolder>();

  async runExclusively(key: string, connection: FrameConnection | null, task: () => Promise<void>): Promise<void> {
    const previous = this.lastHolders.get(key);
    previous?.connection?.close();
    const result = Promise.resolve(previous?.released).then(task);
    const holder = { connection, released: result.catch(() => undefined) };
    this.lastHolders.set(key, holder);
    try {
      await result;
    } finally {
      if (this.lastHolders.get(key) === holder) this.lastHolders.delete(key);
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(Array.from(this.lastHolders.values(), (holder) => holder.released));
  }
}

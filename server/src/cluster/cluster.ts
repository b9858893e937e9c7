import { Client } from 'pg';
import { DATABASE_TIMEOUTS } from '../database/database.ts';
import { HttpError } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { EVENT_CHANNEL, type ClusterEvent } from './events.ts';
import { deleteExpiredRows, deleteInstance, insertInstance, renewLease } from './instances.ts';

const HEARTBEAT_INTERVAL_MS = 3_000;

export interface ClusterSubscriber {
  handleEvent(event: ClusterEvent): void;
  /** Called when events may have been lost, which includes revocations. */
  closeConnections(): void;
}

/** This instance's membership among the instances that share the database. */
export interface Cluster {
  /** Throws `unavailable` while the instance receives no events. */
  getInstanceId(): string;
  leave(): Promise<void>;
}

export async function joinCluster(
  { config, database, logger }: Services,
  subscriber: ClusterSubscriber,
): Promise<Cluster> {
  let membership: { instanceId: string; listener: Client } | null = null;
  let pendingHeartbeat: Promise<void> | null = null;

  function dropMembership(error: unknown): void {
    logger.warn({ err: error }, 'instance is disconnected from the database');
    void membership?.listener.end();
    membership = null;
    subscriber.closeConnections();
  }

  async function createMembership(): Promise<void> {
    const listener = new Client({ connectionString: config.databaseUrl, ...DATABASE_TIMEOUTS });
    listener.on('error', (error) => {
      if (membership?.listener === listener) dropMembership(error);
    });
    listener.on('notification', ({ payload }) => {
      if (payload) subscriber.handleEvent(JSON.parse(payload) as ClusterEvent);
    });
    try {
      await listener.connect();
      await listener.query(`LISTEN ${EVENT_CHANNEL}`);
      membership = { instanceId: await insertInstance(database), listener };
    } catch (error) {
      await listener.end();
      throw error;
    }
  }

  async function renewMembership(): Promise<void> {
    if (!membership) return createMembership();
    const { instanceId, listener } = membership;
    // A connection that only listens would not notice a silent network failure.
    await listener.query('SELECT 1');
    await renewLease(database, instanceId);
  }

  async function runHeartbeat(): Promise<void> {
    await renewMembership().catch(dropMembership);
    await deleteExpiredRows(database).catch((error: unknown) => logger.warn({ err: error }, 'cleanup failed'));
    pendingHeartbeat = null;
  }

  await createMembership();
  const timer = setInterval(() => {
    pendingHeartbeat ??= runHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    getInstanceId() {
      if (!membership) throw new HttpError('unavailable', 'instance is disconnected from the database');
      return membership.instanceId;
    },
    async leave() {
      clearInterval(timer);
      await pendingHeartbeat;
      if (!membership) return;
      const { instanceId, listener } = membership;
      await listener.end();
      await deleteInstance(database, instanceId);
    },
  };
}

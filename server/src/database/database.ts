import type { DevicePlatform, FormFactor } from '@crosslane/core';
import { CamelCasePlugin, Kysely, PostgresDialect, sql, type Generated, type RawBuilder } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from '../logger.ts';

export const DATABASE_TIMEOUTS = { connectionTimeoutMillis: 10_000, query_timeout: 10_000 };

interface Tables {
  users: { userId: Generated<string>; emailHash: string };
  devices: {
    userId: string;
    deviceId: string;
    name: string;
    platform: DevicePlatform;
    formFactor: FormFactor;
    fingerprint: string;
    tokenHash: string;
    lastSeenAt: Date;
  };
  signInCodes: { emailHash: string; salt: Buffer; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  instances: { instanceId: string; expiresAt: Date };
  presence: {
    connectionId: string;
    instanceId: string;
    userId: string;
    deviceId: string;
    connectedAt: Generated<Date>;
  };
  /** The layout that rate-limiter-flexible requires. `expire` is in Unix milliseconds. */
  rateLimits: { key: string; points: number; expire: number };
}

export type Database = Kysely<Tables>;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({ connectionString: databaseUrl, ...DATABASE_TIMEOUTS });
  // An idle client reports a lost connection to the pool, and a client in a transaction to its own listeners.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** Uses the database's clock, which every instance shares. */
export function getDatabaseTime(offsetSeconds = 0): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${offsetSeconds})`;
}

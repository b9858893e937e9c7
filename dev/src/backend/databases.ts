import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const DEV_DATABASE_NAME = 'crosslane_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/**
 * Returns `DATABASE_URL`. The default connects as `psql` does, under the OS user's name: through the socket on Linux,
 * where TCP needs a password, and through localhost elsewhere.
 */
export function getDevDatabaseUrl(): string {
  const host = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? LINUX_SOCKET_DIRECTORY : 'localhost';
  const user = process.env.PGUSER ?? userInfo().username;
  const defaultUrl = `postgresql://${encodeURIComponent(user)}@${encodeURIComponent(host)}/${DEV_DATABASE_NAME}`;
  return process.env.DATABASE_URL || defaultUrl;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(databaseUrl: string, sql: string, parameters?: unknown[]): Promise<unknown[]> {
  return queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql, parameters);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Returns every row of every table as XML text. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const rows = await queryDatabase<{ xml: string }>(
    databaseUrl,
    "SELECT schema_to_xml('public', true, true, '') AS xml",
  );
  return rows.map(({ xml }) => xml).join('');
}

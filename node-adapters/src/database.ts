import { open, type FileHandle } from 'node:fs/promises';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { DatabaseAdapter, SqlStatement } from '@crosslane/core';
import pLimit from 'p-limit';

/** How long a statement waits for the write lock of another process. */
const BUSY_TIMEOUT_MS = 30_000;

/**
 * Opens or creates the SQLite database at `databasePath`, which several processes may share.
 *
 * `synchronous = FULL` differs from `NORMAL` only by an fsync of the write-ahead log after each commit. `node:sqlite`
 * would block the event loop for it, so the adapter performs that fsync on the thread pool.
 */
export function createDatabaseAdapter(databasePath: string): DatabaseAdapter {
  const database = new DatabaseSync(databasePath, { timeout: BUSY_TIMEOUT_MS });
  enableWriteAheadLog(database);
  database.exec('PRAGMA synchronous = NORMAL');
  const runInOrder = pLimit(1);
  let logFile: FileHandle | undefined;

  return {
    queryRows: <Row>({ sql, parameters = [] }: SqlStatement) =>
      runInOrder(() => database.prepare(sql).all(...parameters) as Row[]),
    runTransaction: (statements) =>
      runInOrder(async () => {
        commitStatements(database, statements);
        logFile ??= await open(`${databasePath}-wal`, 'r+');
        await logFile.datasync();
      }),
    close: () =>
      runInOrder(async () => {
        await logFile?.close();
        if (database.isOpen) database.close();
      }),
  };
}

export function isDatabaseBusyError(error: unknown): boolean {
  const SQLITE_BUSY = 5;
  return error instanceof Error && 'errcode' in error && error.errcode === SQLITE_BUSY;
}

/** When two processes convert a new database at once, SQLite fails one of them without applying the busy timeout. */
function enableWriteAheadLog(database: DatabaseSync): void {
  const deadline = Date.now() + BUSY_TIMEOUT_MS;
  for (;;) {
    try {
      return database.exec('PRAGMA journal_mode = WAL');
    } catch (error) {
      if (!isDatabaseBusyError(error) || Date.now() > deadline) throw error;
    }
  }
}

function commitStatements(database: DatabaseSync, statements: readonly SqlStatement[]): void {
  const preparedStatements = new Map<string, StatementSync>();
  database.exec('BEGIN IMMEDIATE');
  try {
    for (const { sql, parameters = [] } of statements) {
      const preparedStatement = preparedStatements.get(sql) ?? database.prepare(sql);
      preparedStatements.set(sql, preparedStatement);
      preparedStatement.run(...parameters);
    }
    database.exec('COMMIT');
  } catch (error) {
    if (database.isTransaction) database.exec('ROLLBACK');
    throw error;
  }
}

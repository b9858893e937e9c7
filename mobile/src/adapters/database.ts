import type { DatabaseAdapter, SqlStatement } from '@crosslane/core';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import pLimit from 'p-limit';

const DATABASE_NAME = 'crosslane.db';

export async function createDatabaseAdapter(directoryUri: string): Promise<DatabaseAdapter> {
  const database = await openDatabaseAsync(DATABASE_NAME, {}, directoryUri);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  // expo-sqlite runs every query that overlaps a transaction inside that transaction.
  const runSerially = pLimit(1);
  return {
    queryRows: <Row>({ sql, parameters = [] }: SqlStatement) =>
      runSerially(() => database.getAllAsync<Row>(sql, [...parameters])),
    runTransaction: (statements) =>
      runSerially(() => database.withTransactionAsync(() => executeStatements(database, statements))),
    close: () => runSerially(() => database.closeAsync()),
  };
}

/** Prepares each distinct SQL text once, so that a repeated statement costs one native call instead of three. */
async function executeStatements(database: SQLiteDatabase, statements: readonly SqlStatement[]): Promise<void> {
  const preparedStatements = new Map<string, SQLiteStatement>();
  try {
    for (const { sql, parameters = [] } of statements) {
      const preparedStatement = preparedStatements.get(sql) ?? (await database.prepareAsync(sql));
      preparedStatements.set(sql, preparedStatement);
      await preparedStatement.executeAsync([...parameters]);
    }
  } finally {
    // Finalizing a failed statement repeats its error.
    await Promise.allSettled(Array.from(preparedStatements.values(), (statement) => statement.finalizeAsync()));
  }
}

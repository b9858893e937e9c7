import type { DatabaseAdapter, SqlStatement, SqlValue } from '@crosslane/core';
import type { SubjectFactory, TestApi } from './test-api.ts';

const SELECT_VALUES = { sql: 'SELECT value FROM entries ORDER BY id' };

function createInsert(id: number, value: SqlValue): SqlStatement {
  return { sql: 'INSERT INTO entries VALUES (?, ?)', parameters: [id, value] };
}

export function testDatabaseContract({ test, expect }: TestApi, createDatabase: SubjectFactory<DatabaseAdapter>): void {
  function testWithTable(title: string, run: (database: DatabaseAdapter) => Promise<void>): void {
    test(title, async () => {
      const database = await createDatabase();
      await database.runTransaction([{ sql: 'CREATE TABLE entries (id INTEGER PRIMARY KEY, value)' }]);
      await run(database).finally(() => database.close());
    });
  }

  for (const value of ["it's 사진 📷", 2 ** 40 + 1, 0.5, null]) {
    testWithTable(`returns the parameter ${value} unchanged`, async (database) => {
      await database.runTransaction([createInsert(1, value)]);

      const rows = await database.queryRows({ sql: 'SELECT value FROM entries WHERE id = ?', parameters: [1] });

      expect(rows).toEqual([{ value }]);
    });
  }

  testWithTable('applies no statement of a failed transaction', async (database) => {
    await expect(database.runTransaction([createInsert(1, 'first'), createInsert(1, 'duplicate')])).rejects.toThrow();

    expect(await database.queryRows(SELECT_VALUES)).toEqual([]);
  });

  testWithTable('a failed transaction does not affect an overlapping one', async (database) => {
    await Promise.allSettled([
      database.runTransaction([createInsert(1, 'first'), createInsert(1, 'duplicate')]),
      database.runTransaction([createInsert(2, 'kept')]),
    ]);

    expect(await database.queryRows(SELECT_VALUES)).toEqual([{ value: 'kept' }]);
  });

  testWithTable('runs overlapping calls in call order', async (database) => {
    const [, rows] = await Promise.all([
      database.runTransaction([createInsert(1, 'before')]),
      database.queryRows(SELECT_VALUES),
      database.runTransaction([createInsert(2, 'after')]),
    ]);

    expect(rows).toEqual([{ value: 'before' }]);
  });

  testWithTable('stores the schema version in a transaction', async (database) => {
    await database.runTransaction([{ sql: 'PRAGMA user_version = 3' }]);

    expect(await database.queryRows({ sql: 'PRAGMA user_version' })).toEqual([{ user_version: 3 }]);
  });
}

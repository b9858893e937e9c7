import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseAdapter } from './database.ts';
import { testDatabaseContract } from './testing/index.ts';
import { createTemporaryDirectory } from './testing/temporary-directory.ts';

function openDatabase(directory = createTemporaryDirectory()) {
  const database = createDatabaseAdapter(join(directory, 'test.sqlite'));
  onTestFinished(() => database.close());
  return database;
}

testDatabaseContract({ test, expect }, openDatabase);

test("two connections to one file see each other's commits", async () => {
  const directory = createTemporaryDirectory();
  const [first, second] = [openDatabase(directory), openDatabase(directory)];

  await first.runTransaction([{ sql: 'CREATE TABLE entries (value)' }]);
  await second.runTransaction([{ sql: 'INSERT INTO entries VALUES (1)' }]);

  expect(await first.queryRows({ sql: 'SELECT value FROM entries' })).toEqual([{ value: 1 }]);
});

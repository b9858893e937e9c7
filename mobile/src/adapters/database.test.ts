import './testing/native-mocks.ts';
import { testDatabaseContract } from '@crosslane/node-adapters/testing';
import { SQLiteDatabase } from 'expo-sqlite';
import { createDatabaseAdapter } from './database.ts';

testDatabaseContract({ test, expect }, () => createDatabaseAdapter('file:///app/'));

test('prepares a repeated statement once per transaction', async () => {
  const database = await createDatabaseAdapter('file:///app/');
  const prepareAsync = jest.spyOn(SQLiteDatabase.prototype, 'prepareAsync');

  await database.runTransaction([1, 2, 3].map((value) => ({ sql: 'SELECT ?', parameters: [value] })));

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

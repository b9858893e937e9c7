import type { SqlValue } from '@crosslane/core';
import { jest } from '@jest/globals';

interface NodeDatabase {
  exec(sql: string): void;
  prepare(sql: string): { all(...parameters: SqlValue[]): unknown[] };
  close(): void;
}

interface PreparedStatement {
  executeAsync(parameters: SqlValue[]): Promise<unknown>;
  finalizeAsync(): Promise<void>;
}

const { DatabaseSync } = jest.requireActual<{ DatabaseSync: new (path: string) => NodeDatabase }>('node:sqlite');

/** An in-memory database. Like expo-sqlite, it does not isolate a transaction from overlapping calls. */
export class SQLiteDatabase {
  private readonly database = new DatabaseSync(':memory:');

  async execAsync(sql: string): Promise<void> {
    this.database.exec(sql);
  }

  async getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]> {
    return this.database.prepare(sql).all(...parameters);
  }

  async prepareAsync(sql: string): Promise<PreparedStatement> {
    return { executeAsync: (parameters) => this.getAllAsync(sql, parameters), finalizeAsync: async () => undefined };
  }

  async withTransactionAsync(task: () => Promise<void>): Promise<void> {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }

  async closeAsync(): Promise<void> {
    this.database.close();
  }
}

export async function openDatabaseAsync(): Promise<SQLiteDatabase> {
  return new SQLiteDatabase();
}

import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { isDatabaseBusyError } from './database.ts';
import { OWNER_ONLY_DIRECTORY_MODE } from './file-store.ts';

export type FileLockMode = 'shared' | 'exclusive';

const LOCK_STATEMENTS: Record<FileLockMode, string> = {
  shared: 'BEGIN; SELECT count(*) FROM sqlite_schema',
  exclusive: 'PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE',
};

/**
 * Returns the function that releases the lock, or null when a conflicting lock is held. Node has no `flock`, so the
 * lock is an open transaction on an empty SQLite database. The OS releases it when the process ends, also on SIGKILL.
 */
export function acquireFileLock(lockPath: string, mode: FileLockMode): (() => void) | null {
  mkdirSync(dirname(lockPath), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  const database = new DatabaseSync(lockPath);
  try {
    database.exec(LOCK_STATEMENTS[mode]);
    return () => database.close();
  } catch (error) {
    database.close();
    if (isDatabaseBusyError(error)) return null;
    throw error;
  }
}

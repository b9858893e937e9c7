import { randomBytes } from 'node:crypto';
import { dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from './databases.ts';
import { startDevBackend, type DevBackend, type DevBackendOptions } from './dev-backend.ts';

const PINO_ERROR_LEVEL = 50;

export interface TestBackend extends DevBackend {
  readonly logLines: string[];
}

/** Returns the URL of a database that does not exist yet, on the development server. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(getDevDatabaseUrl(), `crosslane_test_${randomBytes(8).toString('hex')}`);
}

/** Starts a backend with its own database. `stop` drops that database, and rejects if the server logged an error. */
export async function startTestBackend(
  options: Omit<DevBackendOptions, 'databaseUrl' | 'onLogLine'> = {},
): Promise<TestBackend> {
  const databaseUrl = createTestDatabaseUrl();
  const logLines: string[] = [];
  const backend = await startDevBackend({ ...options, databaseUrl, onLogLine: (line) => logLines.push(line) }).catch(
    async (error: unknown) => {
      await dropDatabase(databaseUrl);
      throw error;
    },
  );
  return {
    ...backend,
    logLines,
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
      const errorLines = logLines.filter((line) => (JSON.parse(line) as { level: number }).level >= PINO_ERROR_LEVEL);
      if (errorLines.length > 0) throw new Error(`server logged errors:\n${errorLines.join('')}`);
    },
  };
}

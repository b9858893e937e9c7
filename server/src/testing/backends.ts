import { startDevBackend, type DevBackend } from '@crosslane/dev/backend/dev-backend.ts';
import { startTestBackend, type TestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { afterAll, onTestFinished } from 'vitest';

/** Starts a backend for all tests of the calling file. */
export async function startSharedBackend(environment?: Record<string, string>): Promise<TestBackend> {
  const backend = await startTestBackend({ environment });
  afterAll(() => backend.stop());
  return backend;
}

/** Starts another instance on the database of `backend`, for the current test. */
export async function startSecondInstance(
  backend: TestBackend,
  environment?: Record<string, string>,
): Promise<DevBackend> {
  const { databaseUrl, logLines } = backend;
  const instance = await startDevBackend({ databaseUrl, environment, onLogLine: (line) => logLines.push(line) });
  onTestFinished(() => instance.stop());
  return instance;
}

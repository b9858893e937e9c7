import { execFile } from 'node:child_process';
import { globSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');
export const MODULES_DIRECTORY = join(MOBILE_DIRECTORY, 'modules');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const runProgram = promisify(execFile);

/** Runs one of Expo's commands without network access, and returns its standard output. */
export async function runExpoCommand(
  [command, ...commandArguments]: [string, ...string[]],
  projectDirectory: string,
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await runProgram(join(ROOT_DIRECTORY, 'node_modules/.bin', command), commandArguments, {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', ...OFFLINE_ENVIRONMENT, ...environment },
  });
  return stdout;
}

/** Returns paths relative to `MODULES_DIRECTORY`. */
export function findModuleFiles(pattern: string): string[] {
  const paths = globSync(pattern, { cwd: MODULES_DIRECTORY });
  if (paths.length === 0) throw new Error(`no module file matches the pattern ${pattern}`);
  return paths;
}

/** Creates a temporary directory that is deleted after the current test file. */
export async function createSuiteDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'crosslane-native-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}

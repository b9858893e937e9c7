import { hostname } from 'node:os';
import { join } from 'node:path';
import {
  createEngine,
  MAX_DEVICE_NAME_LENGTH,
  type DevicePlatform,
  type Engine,
  type EngineAdapters,
  type EngineOptions,
} from '@crosslane/core';
import { acquireFileLock, type FileLockMode, type NodeAdapterOptions } from '@crosslane/node-adapters';
import { CliError, toCliError } from './cli-error.ts';
import type { Output } from './output/output.ts';

const DEVICE_PLATFORMS: Partial<Record<NodeJS.Platform, DevicePlatform>> = { darwin: 'macos', win32: 'windows' };

export type AdapterFactory = (options: NodeAdapterOptions) => Promise<EngineAdapters>;

export interface Runtime {
  createAdapters: AdapterFactory;
  output: Output;
  /** Aborted by SIGINT and SIGTERM. */
  signal: AbortSignal;
}

export interface GlobalOptions {
  dataDirectory: string;
  name?: string;
}

export interface CommandContext extends Runtime, GlobalOptions {}

export interface Session extends CommandContext {
  adapters: EngineAdapters;
  engine: Engine;
}

interface SessionOptions extends Pick<EngineOptions, 'port' | 'isReceivingEnabled' | 'isOutgoingResumeEnabled'> {
  inboxDirectory?: string;
}

/**
 * Calls `run` with an engine that is not started, and stops the engine afterwards. By default the engine touches no
 * stored transfer, so that it can run beside other commands on the same data directory.
 */
export async function runSession(
  context: CommandContext,
  { inboxDirectory = context.dataDirectory, ...engineOptions }: SessionOptions,
  run: (session: Session) => Promise<void>,
): Promise<void> {
  const adapters = await context.createAdapters({ dataDirectory: context.dataDirectory, inboxDirectory });
  const engine = await createEngine(adapters, {
    defaultName: hostname().split('.')[0]?.slice(0, MAX_DEVICE_NAME_LENGTH) || 'Computer',
    platform: DEVICE_PLATFORMS[process.platform] ?? 'linux',
    formFactor: 'laptop',
    isReceivingEnabled: false,
    isOutgoingResumeEnabled: false,
    onError: (error) => context.output.printError(toCliError(error)),
    ...engineOptions,
  });
  try {
    if (context.name !== undefined && context.name !== engine.getLocalDevice().name) {
      await engine.settings.updateSettings({ deviceName: context.name });
    }
    await run({ ...context, adapters, engine });
  } finally {
    await engine.stop();
  }
}

/** Returns the function that releases the lock. Throws when the command `conflictingCommand` holds it. */
export function lockDataDirectory(
  { dataDirectory }: CommandContext,
  lock: { name: string; mode: FileLockMode; conflictingCommand: string },
): () => void {
  const releaseLock = acquireFileLock(join(dataDirectory, 'locks', lock.name), lock.mode);
  if (releaseLock) return releaseLock;
  throw new CliError(
    'already_running',
    `"crosslane ${lock.conflictingCommand}" is already running on the data directory ${dataDirectory}. Stop it first.`,
  );
}

import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory that is deleted when the current test ends. */
export function createTemporaryDirectory(parentDirectory = tmpdir()): string {
  const directory = mkdtempSync(join(parentDirectory, 'crosslane-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

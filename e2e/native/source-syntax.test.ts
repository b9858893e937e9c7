import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { findModuleFiles, MODULES_DIRECTORY, runProgram } from './mobile-project.ts';

/** Runs in a child process with `--liftoff-only`, because V8's optimizing compiler crashes on the Swift grammar. */
async function parseSwift(source: string) {
  const scriptPath = join(import.meta.dirname, 'parse-swift.ts');
  return (await runProgram(process.execPath, ['--liftoff-only', scriptPath, source])).stdout;
}

test.each(findModuleFiles('*/ios/*.swift'))('%s parses', async (path) => {
  expect(await parseSwift(readFileSync(join(MODULES_DIRECTORY, path), 'utf8'))).toBe('valid');
});

test('the Swift parser detects a syntax error', async () => {
  expect(await parseSwift('func getValue( -> Int { return 1 }')).toContain('syntax error');
});

test('ktlint accepts every Kotlin file', async () => {
  const paths = findModuleFiles('*/android/src/**/*.kt');

  const result = runProgram('ktlint', ['--relative', '--log-level=error', ...paths], { cwd: MODULES_DIRECTORY });

  await expect(result).resolves.toMatchObject({ stdout: '' });
});

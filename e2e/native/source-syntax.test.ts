import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { expect, test } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';
import { findModuleFiles, MODULES_DIRECTORY, runProgram } from './mobile-project.ts';

// V8's optimizing compiler runs out of memory on the Swift grammar.
setFlagsFromString('--liftoff-only');
await Parser.init();
const grammarPath = createRequire(import.meta.url).resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm');
const swiftParser = new Parser().setLanguage(await Language.load(grammarPath));

function parseSwift(source: string) {
  const { rootNode } = swiftParser.parse(source)!;
  const errorLines = rootNode.descendantsOfType('ERROR').map((node) => node!.startPosition.row + 1);
  return { hasError: rootNode.hasError, errorLines };
}

test.each(findModuleFiles('*/ios/*.swift'))('%s parses', (path) => {
  const source = readFileSync(join(MODULES_DIRECTORY, path), 'utf8');

  expect(parseSwift(source)).toEqual({ hasError: false, errorLines: [] });
});

test('the Swift parser detects a syntax error', () => {
  expect(parseSwift('func getValue( -> Int { return 1 }').hasError).toBe(true);
});

test('ktlint accepts every Kotlin file', async () => {
  const paths = findModuleFiles('*/android/src/**/*.kt');

  const result = runProgram('ktlint', ['--relative', '--log-level=error', ...paths], { cwd: MODULES_DIRECTORY });

  await expect(result).resolves.toMatchObject({ stdout: '' });
});

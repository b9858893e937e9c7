import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSuiteDirectory, MOBILE_DIRECTORY, runExpoCommand } from './mobile-project.ts';

const EXPORT_TIMEOUT_MS = 30 * 60_000;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const PRODUCT_SOURCE = /^\/(core|mobile)\//;
const NON_PRODUCT_SOURCE = /^\/(dev|node-adapters|cli|server|e2e|bench)\/|\/node_modules\/react-native-web\//;

const outputDirectory = await createSuiteDirectory();

function readOutputFile(path: string) {
  return readFileSync(join(outputDirectory, path));
}

beforeAll(async () => {
  await runExpoCommand(['expo', 'export', '--source-maps', '--output-dir', outputDirectory], MOBILE_DIRECTORY);
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function readMetadata() {
    return JSON.parse(readOutputFile('metadata.json').toString()).fileMetadata[platform];
  }

  /** Returns paths from the repository root. */
  function listSourcePaths(): string[] {
    return JSON.parse(readOutputFile(`${readMetadata().bundle}.map`).toString()).sources;
  }

  test('is Hermes bytecode', () => {
    expect(readOutputFile(readMetadata().bundle).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('contains the release entry point and the engine', () => {
    expect(listSourcePaths()).toEqual(
      expect.arrayContaining(['/mobile/index.tsx', '/core/src/engine/create-engine.ts']),
    );
  });

  test('contains nothing from dev/, node-adapters/ or react-native-web', () => {
    expect(listSourcePaths().filter((path) => NON_PRODUCT_SOURCE.test(path))).toEqual([]);
  });

  test('contains no test helper', () => {
    expect(listSourcePaths().filter((path) => PRODUCT_SOURCE.test(path) && path.includes('/testing/'))).toEqual([]);
  });

  test("ships 7-Zip's WebAssembly as an asset", () => {
    expect(readMetadata().assets).toContainEqual(expect.objectContaining({ ext: 'wasm' }));
  });
});

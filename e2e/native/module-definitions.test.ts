import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { findModuleFiles, MODULES_DIRECTORY } from './mobile-project.ts';

const PLATFORMS = {
  apple: { interfaceName: 'IosFunctions', definitionPattern: 'ios/*Module.swift' },
  android: { interfaceName: 'AndroidFunctions', definitionPattern: 'android/src/**/*Module.kt' },
};

/** Captures the name, the parameters and the `Promise` of `name(parameters): Promise<…>`. */
const DECLARED_FUNCTION = /^ {2}(\w+)\(([^)]*)\): (Promise)?/gm;
/** Captures `Async`, the name, and the parameters in Swift's `{ (…)` or in Kotlin's `{ … ->`. */
const DEFINED_FUNCTION = /^ +(Async)?Function(?:<.*>)?\("(\w+)"\) \{(?: \((.*?)\)| (.*) ->)?/gm;

function readModuleFile(path: string) {
  return readFileSync(join(MODULES_DIRECTORY, path), 'utf8');
}

/** Returns a form such as `async openListener(keyPairRef?, port)`, where `?` marks a nullable parameter. */
function formatSignature(isAsync: boolean, name: string, parameterList = '') {
  const parameters = Array.from(parameterList.matchAll(/(\w+): ([^,]+)/g))
    .filter(([, , type]) => type !== 'Promise')
    .map(([, parameterName, type]) => (/(\?|\| null)$/.test(type!) ? `${parameterName}?` : parameterName));
  return `${isAsync ? 'async ' : ''}${name}(${parameters.join(', ')})`;
}

function listDeclaredFunctions(source: string, platformInterfaceName: string) {
  const interfaces = source.match(new RegExp(`^interface (SharedFunctions|${platformInterfaceName}) {.*?^}`, 'gms'))!;
  return Array.from(interfaces.join('\n').matchAll(DECLARED_FUNCTION), ([, name, parameters, promise]) =>
    formatSignature(promise !== undefined, name!, parameters),
  ).sort();
}

function listDefinedFunctions(source: string) {
  return Array.from(source.matchAll(DEFINED_FUNCTION), ([, async, name, swiftParameters, kotlinParameters]) =>
    formatSignature(async !== undefined, name!, swiftParameters ?? kotlinParameters),
  ).sort();
}

const implementations = findModuleFiles('*/expo-module.config.json').flatMap((path) => {
  const platforms: (keyof typeof PLATFORMS)[] = JSON.parse(readModuleFile(path)).platforms;
  return platforms.map((platform) => ({ moduleName: dirname(path), platform, ...PLATFORMS[platform] }));
});

describe.each(implementations)('$moduleName on $platform', ({ moduleName, interfaceName, definitionPattern }) => {
  const declaration = readModuleFile(`${moduleName}/index.ts`);
  const definition = readModuleFile(findModuleFiles(`${moduleName}/${definitionPattern}`)[0]!);

  test('has the name that TypeScript requires', () => {
    const [, name] = /requireNativeModule<\w+>\('(\w+)'\)/.exec(declaration)!;

    expect(definition).toContain(`Name("${name}")`);
  });

  test('defines exactly the declared functions and parameters', () => {
    const declaredFunctions = listDeclaredFunctions(declaration, interfaceName);

    expect(declaredFunctions).not.toHaveLength(0);
    expect(listDefinedFunctions(definition)).toEqual(declaredFunctions);
  });

  test('defines no event or property, since TypeScript declares only functions', () => {
    expect(definition).not.toMatch(/\b(Events|Constants?|Property)\(/);
  });
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifyEntry } from './entry-rules.ts';

test.each([
  '../a',
  'a/../../b',
  'a/../b',
  '..\\a',
  'a/..\\..\\b',
  '/etc/hosts',
  '\\\\host\\share',
  'C:\\a',
  'c:/a',
  'a\0b',
  '',
])('rejects the path %j', (path) => {
  expect(classifyEntry({ path, type: 'file' })).toEqual({ status: 'rejected', reason: 'unsafe_path' });
});

test.each([
  ['a\\b.txt', 'a/b.txt'],
  ['./a//b.txt', 'a/b.txt'],
  ['a..b.txt', 'a..b.txt'],
  ['e\u0301.txt', 'é.txt'],
  ['\uFFFD\\.txt', '\uFFFD\\.txt'],
])('accepts the path %j as %j', (path, expectedPath) => {
  expect(classifyEntry({ path, type: 'file' })).toEqual({ status: 'accepted', path: expectedPath });
});

test('rejects a link', () => {
  expect(classifyEntry({ path: 'a', type: 'link' })).toEqual({ status: 'rejected', reason: 'link' });
});

test('rejects a path of more than 64 segments', () => {
  expect(classifyEntry({ path: 'a/'.repeat(65), type: 'file' })).toEqual({
    status: 'rejected',
    reason: 'path_too_long',
  });
});

test.each([
  ['__MACOSX/._a', 'file'],
  ['./', 'directory'],
] as const)('hides %j', (path, type) => {
  expect(classifyEntry({ path, type })).toEqual({ status: 'hidden' });
});

test('accepts only paths that resolve to themselves below the output directory', () => {
  const paths = fc.string({ unit: fc.constantFrom('a', '.', '..', '/', '\\', 'C:') });

  fc.assert(
    fc.property(paths, (path) => {
      const verdict = classifyEntry({ path, type: 'file' });
      fc.pre(verdict.status === 'accepted');
      expect(new URL(`http://host/output/${verdict.path}`).pathname).toBe(`/output/${verdict.path}`);
    }),
    { seed: 1 },
  );
});

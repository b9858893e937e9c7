import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getUtf8Length } from '../text/utf8.ts';
import { findPathViolation, getCollisionKey, NameAllocator, sanitizeFileName } from './file-names.ts';

const rulesArbitrary = fc.constantFrom('posix', 'fat', 'windows');
const nameArbitrary = fc
  .string({
    unit: fc.oneof(fc.constantFrom('.', ' ', '\\', ':', 'con'), fc.string({ unit: 'binary' })),
    maxLength: 40,
    size: 'max',
  })
  .filter((name) => !name.includes('/') && findPathViolation(name) === null);

test.each(['photo [1].jpg', '100%.txt', 'a#b.txt', 'a..b.txt', '.env', 'README', '🎉 مرحبا.txt'])(
  'the name %j is unchanged even on Windows',
  (name) => {
    expect(sanitizeFileName(name, 'windows')).toBe(name);
  },
);

test.each([
  ['scan 09:41.pdf', 'posix', 'scan 09:41.pdf'],
  ['scan 09:41.pdf', 'fat', 'scan 09_41.pdf'],
  ['a<b>.txt', 'windows', 'a_b_.txt'],
  ['what?.txt', 'fat', 'what_.txt'],
  ['..\\up.txt', 'windows', '.._up.txt'],
  ['con.txt', 'windows', '_con.txt'],
  ['con.txt', 'fat', 'con.txt'],
  ['notes.', 'windows', 'notes_'],
  ['draft ', 'windows', 'draft_'],
] as const)('the name %j under %s rules is %j', (name, rules, expected) => {
  expect(sanitizeFileName(name, rules)).toBe(expected);
});

test('a decomposed name becomes NFC', () => {
  expect(sanitizeFileName('한글 café.txt'.normalize('NFD'), 'posix')).toBe('한글 café.txt');
});

test('a long name is cut at a character boundary and keeps its extension', () => {
  expect(sanitizeFileName(`${'🎉'.repeat(100)}.tar.gz`, 'posix')).toBe(`${'🎉'.repeat(59)}.tar.gz`);
});

test.each(['..', 'a/../b', '/absolute', 'a//b', 'a/./b', 'a\0b', ''])('the path %j is unsafe', (path) => {
  expect(findPathViolation(path)).toBe('unsafe_path');
});

test.each([
  [['report.pdf'], 'report.pdf', 'report (2).pdf'],
  [['report.pdf', 'report (2).pdf'], 'report.pdf', 'report (3).pdf'],
  [['REPORT.PDF'], 'report.pdf', 'report (2).pdf'],
  [['café'.normalize('NFD')], 'café', 'café (2)'],
  [['.env'], '.env', '.env (2)'],
  [['backup.tar.gz'], 'backup.tar.gz', 'backup (2).tar.gz'],
  [['PXL_1.MP.jpg'], 'PXL_1.MP.jpg', 'PXL_1 (2).MP.jpg'],
])('beside %j, the file %j is named %j', (existingNames, name, expected) => {
  expect(new NameAllocator(existingNames).allocateName(name, 'file')).toBe(expected);
});

test('a directory gets its suffix after any dot', () => {
  expect(new NameAllocator(['v1.2']).allocateName('v1.2', 'directory')).toBe('v1.2 (2)');
});

test('a sanitized name is one safe path segment', () => {
  fc.assert(
    fc.property(nameArbitrary, rulesArbitrary, (name, rules) => {
      const sanitized = sanitizeFileName(name, rules);
      expect([findPathViolation(sanitized), sanitized.includes('/')]).toEqual([null, false]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a sanitized name fits in 255 bytes with a suffix', () => {
  fc.assert(
    fc.property(nameArbitrary, rulesArbitrary, (name, rules) => {
      expect(getUtf8Length(`${sanitizeFileName(name, rules)} (9999999)`)).toBeLessThanOrEqual(255);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('allocated names never collide', () => {
  const similarNames = fc.array(fc.constantFrom('a.txt', 'A.txt', 'a (2).txt', 'a (3).TXT', 'a (2) (2).txt'));
  fc.assert(
    fc.property(similarNames, (names) => {
      const allocator = new NameAllocator([]);
      const keys = names.map((name) => getCollisionKey(allocator.allocateName(name, 'file')));
      expect(new Set(keys).size).toBe(names.length);
    }),
    { seed: 1 },
  );
});

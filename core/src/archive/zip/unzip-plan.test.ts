import { expect, test } from 'vitest';
import { createEntries } from '../testing/create-entries.ts';
import { planUnzip } from './unzip-plan.ts';

function planSelection(selectedPaths: string[], otherPaths: string[]) {
  const entries = createEntries([...selectedPaths, ...otherPaths]);
  return planUnzip(entries, entries.slice(0, selectedPaths.length));
}

test('passes no selection when every file is selected', () => {
  expect(planSelection(['a/b.txt', 'c.txt'], ['a/'])).toEqual({ entryPaths: null });
});

test.each(['b.txt', '../b.txt', 'x/../a.txt', '../directory/'])('leaves the unselected entry %s out', (otherPath) => {
  expect(planSelection(['a.txt'], [otherPath])).toEqual({ entryPaths: ['a.txt'] });
});

test.each([
  ['two selected files have one name', ['a', 'a'], []],
  ['an unselected file has the name of a selected one', ['a'], ['a']],
  ['names differ only in letter case', ['a', 'A'], []],
  ['a file has the name of a directory', ['a', 'a/b'], []],
  ['a selected name is the prefix of an unsafe path', ['a', 'b'], ['a/../b']],
  ['a selected name is the prefix of a path with backslashes', ['a', 'b'], ['a\\..\\b']],
  ['a name has a backslash', ['a\\b'], []],
  ['a name has a "." segment', ['./a'], []],
  ['a name was not valid UTF-8', ['\uFFFD.txt'], []],
  ['a name is too long for the file system', ['a'.repeat(300)], []],
])('finds no plan when %s', (_, selectedPaths, otherPaths) => {
  expect(planSelection(selectedPaths, otherPaths)).toBeNull();
});

test('finds no plan for a selection that the library would match in quadratic time', () => {
  const selectedPaths = Array.from({ length: 2_000 }, (_, index) => `${index}.txt`);

  expect(planSelection(selectedPaths, ['other.txt'])).toBeNull();
});

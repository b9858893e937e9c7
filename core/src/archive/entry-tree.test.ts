import { expect, test } from 'vitest';
import { buildTree, getFileTotals, listLeaves } from './entry-tree.ts';
import { createEntries } from './testing/create-entries.ts';

const buildTreeOf = (paths: string[]) => buildTree(createEntries(paths));
const createPaths = (count: number, suffix = '') => Array.from({ length: count }, (_, index) => `${index}${suffix}`);

test('creates the directories that paths imply', () => {
  expect(buildTreeOf(['a/b/c.txt']).root.children).toMatchObject([
    { path: 'a', children: [{ path: 'a/b', children: [{ name: 'c.txt' }] }] },
  ]);
});

test('sorts directories first, and numbers by value', () => {
  const { root } = buildTreeOf(['10.txt', '2.txt', 'z/']);

  expect(root.children.map((node) => node.name)).toEqual(['z', '2.txt', '10.txt']);
});

test('keeps two files with one name as distinct nodes', () => {
  const { root } = buildTreeOf(['a.txt', 'a.txt']);

  expect(new Set(root.children.map((node) => node.id)).size).toBe(2);
});

test('reports a rejected entry and keeps the others', () => {
  expect(buildTreeOf(['../a.txt', 'b.txt'])).toMatchObject({
    root: { children: [{ name: 'b.txt' }] },
    rejectedEntries: [{ entry: { path: '../a.txt' }, reason: 'unsafe_path' }],
  });
});

test('lists files and empty directories as leaves', () => {
  const { root } = buildTreeOf(['a/', 'a/b.txt', 'empty/']);

  expect(listLeaves([root]).map((node) => node.path)).toEqual(['a/b.txt', 'empty']);
});

test('accepts 10,000 entries', () => {
  expect(getFileTotals([buildTreeOf(createPaths(10_000)).root])).toEqual({ fileCount: 10_000, totalBytes: 10_000 });
});

test.each([
  ['10,001 entries', createPaths(10_001)],
  ['paths that imply more than 10,000 directories', createPaths(4_000, '/a/b/c.txt')],
])('refuses %s', (_, paths) => {
  expect(() => buildTreeOf(paths)).toThrow(expect.objectContaining({ code: 'too_many_entries' }));
});

import { expect, test } from 'vitest';
import { buildTree, listLeaves } from './entry-tree.ts';
import { getSelectionState, toggleSelection } from './selection.ts';
import { createEntries } from './testing/create-entries.ts';

const { root } = buildTree(createEntries(['maps/trails/a.gpx', 'maps/b.png', 'notes.txt']));
const directory = root.children[0];
const [nestedFile, directFile, outsideFile] = listLeaves([root]);

test('selects every file below a directory', () => {
  expect(toggleSelection(new Set(), directory)).toEqual(new Set([nestedFile, directFile]));
});

test('completes a partly selected directory', () => {
  expect(toggleSelection(new Set([nestedFile]), directory)).toEqual(new Set([nestedFile, directFile]));
});

test('deselects only the files below a directory', () => {
  expect(toggleSelection(new Set([nestedFile, directFile, outsideFile]), directory)).toEqual(new Set([outsideFile]));
});

test.each([
  ['none', [outsideFile]],
  ['partial', [nestedFile]],
  ['all', [nestedFile, directFile]],
])('derives the directory state %s from its files', (expectedState, selectedFiles) => {
  expect(getSelectionState(new Set(selectedFiles), directory)).toBe(expectedState);
});

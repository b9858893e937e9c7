import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ListingParser } from './listing-parser.ts';

function parseEntries(lines: string[]) {
  const parser = new ListingParser();
  for (const line of ['Path = /archive', 'Type = 7z', '', '----------', ...lines]) parser.parseLine(line);
  return parser.getEntries();
}

test('parses the properties of an entry', () => {
  const modifiedAt = Date.UTC(2024, 5, 14, 8, 15, 30, 123);

  expect(
    parseEntries(['Path = a.txt', 'Size = 5000000000', 'Modified = 2024-06-14 08:15:30.1234567Z', 'Encrypted = +']),
  ).toEqual([{ index: 0, path: 'a.txt', type: 'file', size: 5_000_000_000, modifiedAt, isEncrypted: true }]);
});

test.each([
  ['Folder = +', 'directory'],
  ['Attributes = RD drwx------', 'directory'],
  ['Attributes = A -rw-r--r--', 'file'],
  ['Symbolic Link = ', 'file'],
  ['Attributes = A lrwxrwxrwx', 'link'],
  ['Mode = prw-r--r--', 'link'],
  ['Hard Link = b', 'link'],
])('derives from %j the type %s', (line, type) => {
  expect(parseEntries(['Path = a', line])).toMatchObject([{ type }]);
});

test('ignores entries that an archive comment imitates', () => {
  expect(parseEntries(['Path = comment', '----------', 'Path = a'])).toMatchObject([{ index: 0, path: 'a' }]);
});

test('collects an error property as a message, but not a path', () => {
  const parser = new ListingParser();

  for (const line of ['ERROR = Missing volume : a.z02', '----------', 'Path = Wrong password']) parser.parseLine(line);

  expect(parser.messages).toEqual(['ERROR = Missing volume : a.z02']);
});

test('stops at the 10,001st entry', () => {
  expect(() => parseEntries(new Array(10_001).fill('Path = a'))).toThrow(
    expect.objectContaining({ code: 'too_many_entries' }),
  );
});

test('keeps any path intact', () => {
  const paths = fc.string({ unit: fc.constantFrom('a', ' ', ' = ', '----------', 'Size', '\r', '\u2028', '世') });

  fc.assert(
    fc.property(paths, (path) => {
      expect(parseEntries([`Path = ${path}`])).toMatchObject([{ path }]);
    }),
    { seed: 1 },
  );
});

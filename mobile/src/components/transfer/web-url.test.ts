import { findWebUrl } from './web-url.ts';

test.each([
  ['https://example.com/a?b=c', 'https://example.com/a?b=c'],
  ['  HTTP://Example.com/Path\n', 'http://example.com/Path'],
  ['See https://example.com/a.', 'https://example.com/a'],
  ['https://example.com/Inc.', 'https://example.com/Inc.'],
])('finds the link in %j', (text, expected) => {
  expect(findWebUrl(text)?.href).toBe(expected);
});

test.each([
  'plain text',
  'https://',
  'javascript:alert(1)//https://example.com',
  'file:///notes.txt',
  'tel:123',
  'crosslane://pair?id=1',
])('finds no link in %j', (text) => {
  expect(findWebUrl(text)).toBeNull();
});

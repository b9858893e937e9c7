import { expect, test } from 'vitest';
import { toDisplayText, toMultilineDisplayText } from './display-text.ts';

test.each([
  ['a terminal escape', '\u001b[2Jname', '\uFFFD[2Jname'],
  ['a bidirectional override', 'photo\u202Egpj.exe', 'photo\uFFFDgpj.exe'],
  ['a line break', 'a\nb', 'a\uFFFDb'],
])('%s in a name is replaced', (_description, text, expected) => {
  expect(toDisplayText(text)).toBe(expected);
});

test('joined emoji and right-to-left script are kept', () => {
  expect(toDisplayText('👩‍👧 שלום')).toBe('👩‍👧 שלום');
});

test('multiline text keeps line breaks and tabs', () => {
  expect(toMultilineDisplayText('a\r\n\tb\u0007')).toBe('a\n\tb\uFFFD');
});

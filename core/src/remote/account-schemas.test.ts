import { expect, test } from 'vitest';
import { codeSchema, emailSchema } from './account-schemas.ts';

test.each([
  [' Ana.Silva+Files@Example.TEST\n', 'ana.silva+files@example.test'],
  ["o'brien@example.test", "o'brien@example.test"],
  ['Jörg@Bücher.test', 'jörg@bücher.test'],
  ['ａｎａ＠ｅｘａｍｐｌｅ．ｔｅｓｔ', 'ana@example.test'],
])('normalizes the address %j to %j', (email, expected) => {
  expect(emailSchema.parse(email)).toBe(expected);
});

test.each(['', 'ana', 'ana@example', 'a b@example.test', 'a@example.test\r\nBcc: b@example.test', '<a@example.test>'])(
  'rejects the address %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test.each(['012345', ' 012 345\n', '012-345', '012\u00A0345', '０１２３４５'])('reads the code %j', (code) => {
  expect(codeSchema.parse(code)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the code %j', (code) => {
  expect(codeSchema.safeParse(code).success).toBe(false);
});

import { expect, test } from 'vitest';
import { getMediaType } from './media-type.ts';

test.each([
  ['IMG_1.HEIC', 'photo'],
  ['raw.dng', 'photo'],
  ['00001.MTS', 'video'],
  ['notes.pdf', null],
  ['Roof.DWG', null],
  ['index.ts', null],
])('classifies %s as %s', (name, expected) => {
  expect(getMediaType({ name })).toBe(expected);
});

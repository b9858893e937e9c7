import { expect, test } from 'vitest';
import { getMimeType } from './media-types.ts';

test.each([
  ['IMG_1.HEIC', undefined, 'image/heic'],
  ['photo.jpg', 'application/vnd.android.package-archive', 'image/jpeg'],
  ['1000004521', 'image/jpeg', 'image/jpeg'],
  ['update', 'application/vnd.android.package-archive', 'application/octet-stream'],
  ['pdf', undefined, 'application/octet-stream'],
])('the name %j with the claimed type %s has the type %s', (name, claimedMime, expected) => {
  expect(getMimeType(name, claimedMime)).toBe(expected);
});

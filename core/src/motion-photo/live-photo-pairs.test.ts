import { expect, test } from 'vitest';
import { groupLivePhotoPairs } from './live-photo-pairs.ts';

const still = { name: 'IMG_1.HEIC', pairKey: 'a' };
const video = { name: 'IMG_1.MOV', pairKey: 'a' };
const document = { name: 'notes.txt', pairKey: null };

test('joins a pair at the index of its still', () => {
  expect(groupLivePhotoPairs([video, document, still])).toEqual([
    { file: document, pairedVideo: null },
    { file: still, pairedVideo: video },
  ]);
});

test('keeps a video whose still is missing', () => {
  expect(groupLivePhotoPairs([video])).toEqual([{ file: video, pairedVideo: null }]);
});

test('gives a video to only one of two stills with its pairKey', () => {
  const items = groupLivePhotoPairs([still, { ...still }, video]);

  expect(items.map((item) => item.pairedVideo)).toEqual([video, null]);
});

test('keeps the second of two videos with one pairKey', () => {
  expect(groupLivePhotoPairs([still, video, { ...video }])).toHaveLength(2);
});

test('does not join halves from different Inbox groups', () => {
  const items = groupLivePhotoPairs([
    { ...still, groupId: 'first' },
    { ...video, groupId: 'second' },
  ]);

  expect(items).toHaveLength(2);
});

import { expect, test } from 'vitest';
import { PairMatcher } from './pair-matcher.ts';

function createMatcher(...names) {
  const matcher = new PairMatcher();
  for (const name of names) matcher.addEntry({ id: name, name, directoryPath: '' }, 'identifier');
  return matcher;
}

test('matches an edited copy with the video of its own name', () => {
  const pairs = createMatcher('IMG_1.HEIC', 'IMG_E1.HEIC', 'IMG_1.MOV', 'IMG_E1.MOV').takePairs();

  expect(pairs.map((pair) => pair.map(({ name }) => name))).toEqual([
    ['IMG_1.HEIC', 'IMG_1.MOV'],
    ['IMG_E1.HEIC', 'IMG_E1.MOV'],
  ]);
});

test('keeps the still waiting whose video went to a better match', () => {
  const matcher = createMatcher('IMG_E1.HEIC', 'IMG_1.HEIC', 'IMG_1.MOV');

  matcher.takePairs();

  expect([matcher.isWaiting('IMG_E1.HEIC'), matcher.isWaiting('IMG_1.HEIC')]).toEqual([true, false]);
});

test('does not pair two stills', () => {
  expect(createMatcher('IMG_1.HEIC', 'IMG_1.JPG').takePairs()).toEqual([]);
});

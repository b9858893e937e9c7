import { expect, test } from 'vitest';
import { getRetryDelayMs } from './retry-policy.ts';

test('the delay doubles from 2 s up to 60 s', () => {
  expect([0, 1, 2, 3, 4, 5, 5_000].map((index) => getRetryDelayMs(index) / 1_000)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

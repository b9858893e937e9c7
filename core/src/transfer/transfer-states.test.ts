import { expect, test } from 'vitest';
import { canTransition, getProgress, isFinishedState } from './transfer-states.ts';

const STATES = [
  'pending',
  'awaiting_accept',
  'active',
  'paused',
  'interrupted',
  'completed',
  'failed',
  'declined',
  'canceled',
] as const;

test('no state follows completed', () => {
  expect(STATES.filter((state) => canTransition('completed', state))).toEqual([]);
});

test.each(['failed', 'declined', 'canceled'] as const)('only a new attempt follows %s', (finishedState) => {
  expect(STATES.filter((state) => canTransition(finishedState, state))).toEqual(['pending']);
});

test('exactly the unfinished states can be canceled', () => {
  expect(STATES.filter((state) => canTransition(state, 'canceled'))).toEqual(
    STATES.filter((state) => !isFinishedState(state)),
  );
});

test('a transfer becomes active only after it was offered', () => {
  expect(STATES.filter((state) => canTransition(state, 'active'))).toEqual([
    'awaiting_accept',
    'paused',
    'interrupted',
  ]);
});

test.each([
  ['active', 1, 4, 0.25],
  ['active', 0, 0, 0],
  ['completed', 0, 0, 1],
] as const)(
  'a transfer that is %s with %d of %d bytes has the progress %d',
  (state, doneBytes, totalBytes, expected) => {
    expect(getProgress({ state, doneBytes, totalBytes })).toBe(expected);
  },
);

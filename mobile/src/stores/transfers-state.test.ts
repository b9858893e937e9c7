import { createTransfer } from '@crosslane/dev/scenarios/sample-data/transfers.ts';
import { applyTransferChange, applyTransferRemoval, createTransfersState } from './transfers-state.ts';

const active = createTransfer({ state: 'active', totalBytes: 1_000 });
const completed = createTransfer();
const initialState = createTransfersState([active, completed]);

test('applies progress without copying the history', () => {
  const state = applyTransferChange(initialState, { ...active, doneBytes: 500 });

  expect(state.ongoing.get(active.id)?.transfer.doneBytes).toBe(500);
  expect(state.history).toBe(initialState.history);
});

test('moves a finished transfer out of the ongoing ones', () => {
  const state = applyTransferChange(initialState, { ...active, state: 'completed' });

  expect(state.ongoing.size).toBe(0);
  expect(state.history.get(active.id)?.state).toBe('completed');
});

test('lists a new transfer first', () => {
  const transfer = createTransfer();

  expect([...applyTransferChange(initialState, transfer).history.keys()]).toEqual([
    transfer.id,
    active.id,
    completed.id,
  ]);
});

test('removes a transfer from the history', () => {
  expect([...applyTransferRemoval(initialState, completed.id).history.keys()]).toEqual([active.id]);
});

test('keeps a bounded number of speed samples that ends with the current speed', () => {
  let state = initialState;
  for (let doneBytes = 1; doneBytes <= 1_000; doneBytes++) {
    state = applyTransferChange(state, { ...active, doneBytes, bytesPerSecond: doneBytes });
  }

  const { speedSamples } = state.ongoing.get(active.id)!;
  expect(speedSamples).toHaveLength(50);
  expect(speedSamples.at(-1)).toBe(1_000);
});

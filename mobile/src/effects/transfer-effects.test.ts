import { createTransfer } from '@crosslane/dev/scenarios/sample-data/transfers.ts';
import { act } from '@testing-library/react-native';
import { findText } from '../testing/queries.ts';
import { renderApp } from '../testing/render-app.tsx';

async function startTransfer() {
  const { engine, adapters } = await renderApp();
  const transfer = createTransfer({ state: 'active', totalBytes: 1e6 });
  const spies = {
    setKeepAwake: jest.spyOn(adapters.keepAwake, 'setKeepAwake'),
    setStatus: jest.spyOn(adapters.backgroundExecution, 'setStatus'),
    playFeedback: jest.spyOn(adapters.haptics, 'playFeedback'),
  };
  await act(() => engine.addTransfer(transfer));
  return { ...spies, updateTransfer: (changes) => act(() => engine.updateTransfer(transfer.id, changes)) };
}

afterEach(() => jest.useRealTimers());

test.each(['completed', 'paused'])('keeps the screen awake until the transfer is %s', async (state) => {
  const { setKeepAwake, updateTransfer } = await startTransfer();

  await updateTransfer({ state });

  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('updates the background notification once per percent, and ends it with the transfer', async () => {
  const { setStatus, updateTransfer } = await startTransfer();

  await updateTransfer({ doneBytes: 500_000 });
  await updateTransfer({ doneBytes: 501_000 });
  await updateTransfer({ state: 'completed' });

  expect(setStatus.mock.calls.map(([status]) => status?.description ?? null)).toEqual([
    '0% of 1 MB',
    '50% of 1 MB',
    null,
  ]);
});

test('keeps running through an interruption for two minutes', async () => {
  const { setStatus, updateTransfer } = await startTransfer();
  jest.useFakeTimers();
  await updateTransfer({ state: 'interrupted' });

  await act(() => jest.advanceTimersByTime(119_000));
  expect(setStatus).not.toHaveBeenCalledWith(null);

  await act(() => jest.advanceTimersByTime(1_000));
  expect(setStatus).toHaveBeenLastCalledWith(null);
});

test.each([
  [{ state: 'completed' }, ['success']],
  [{ state: 'failed', error: 'items_failed' }, ['error']],
  [{ state: 'canceled', error: 'canceled_by_peer' }, ['error']],
  [{ state: 'canceled' }, []],
])('the result %j plays the haptics %j once', async (result, expectedFeedback) => {
  const { playFeedback, updateTransfer } = await startTransfer();

  await updateTransfer(result);
  await updateTransfer(result);

  expect(playFeedback.mock.calls.flat()).toEqual(expectedFeedback);
});

test('announces a transfer that completes while another screen is in front', async () => {
  const { updateTransfer } = await startTransfer();

  await updateTransfer({ state: 'completed' });

  expect(await findText('Received from Pixel 9')).toBeOnTheScreen();
});

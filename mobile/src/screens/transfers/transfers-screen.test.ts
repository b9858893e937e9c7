import { MACBOOK } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { createTransferState, TRIP_FILES } from '@crosslane/dev/scenarios/sample-data/transfer-content.ts';
import { createTransfer } from '@crosslane/dev/scenarios/sample-data/transfers.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { findControl, findText } from '../../testing/queries.ts';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';
import * as transferRow from './transfer-row.tsx';

const active = createTransfer({ state: 'active', totalBytes: 100 });

function openTransfers(state) {
  return renderScenario({ engine: () => state, steps: [{ press: 'Transfers' }] });
}

test('removes a transfer by its accessibility action and keeps its files', async () => {
  const { engine } = await openTransfers(createTransferState({}, TRIP_FILES, 1));

  await fireEvent(await findControl('From Pixel 9'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await pressControl('Remove');

  expect(await findText('No transfers yet')).toBeOnTheScreen();
  expect(await engine.inbox.listGroups()).toMatchObject([{ fileCount: 5 }]);
});

test('does not offer to remove an unfinished transfer', async () => {
  await openTransfers({ transfers: [active] });

  expect((await findControl('From Pixel 9')).props.accessibilityActions).toBeUndefined();
});

test('mounts fewer than 100 rows for 10,000 transfers', async () => {
  await openTransfers({ transfers: Array.from({ length: 10_000 }, () => createTransfer()) });

  expect((await screen.findAllByTestId('transfer-row')).length).toBeLessThan(100);
});

test('renders only the row of the transfer that progressed', async () => {
  const renderRow = jest.spyOn(transferRow, 'TransferRow');
  const { engine } = await openTransfers({
    transfers: [active, createTransfer({ state: 'active', peer: MACBOOK }), createTransfer()],
  });
  await findText('Completed');
  renderRow.mockClear();

  await act(() => engine.updateTransfer(active.id, { doneBytes: 40 }));

  expect(screen.getByText('40%')).toBeOnTheScreen();
  expect(renderRow.mock.calls.map(([{ transfer }]) => transfer.id)).toEqual([active.id]);
});

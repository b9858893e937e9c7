import { getFingerprintWords } from '@crosslane/core';
import { LOCAL_DEVICE } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import {
  createPhotoFiles,
  createTransferState,
  SAMPLE_TRANSFER_ID,
  TRIP_FILES,
} from '@crosslane/dev/scenarios/sample-data/transfer-content.ts';
import { act, screen } from '@testing-library/react-native';
import * as fileRow from '../../components/files/file-row.tsx';
import { findControl, findText } from '../../testing/queries.ts';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';

function openDetail(transfer, files = TRIP_FILES, progress = 1) {
  return renderScenario({
    engine: () => createTransferState(transfer, files, progress),
    steps: [{ press: 'Transfers' }, { press: transfer.direction === 'out' ? 'To Pixel 9' : 'From Pixel 9' }],
  });
}

test.each([
  [['Pause'], { state: 'active' }, 'paused'],
  [['Resume'], { state: 'paused', localPauseReason: 'not_enough_space' }, 'active'],
  [['Cancel', 'Cancel transfer'], { state: 'active' }, 'canceled'],
  [['Cancel', 'Keep going'], { state: 'active' }, 'active'],
  [['Retry'], { direction: 'out', state: 'declined' }, 'pending'],
  [['Retry now'], { direction: 'out', state: 'interrupted' }, 'active'],
])('pressing %j on %j leads to the state %s', async (labels, transfer, expectedState) => {
  const { engine } = await openDetail(transfer, TRIP_FILES, 0.5);

  for (const label of labels) await pressControl(label);

  expect(engine.transfers.listTransfers()).toMatchObject([{ state: expectedState }]);
});

test('does not offer to resume a pause of the peer', async () => {
  await openDetail({ state: 'paused', peerPauseReason: 'user' });

  expect(await findText('Paused by Pixel 9')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('shows a dash as the ETA at speed 0', async () => {
  await openDetail({ state: 'active' }, TRIP_FILES, 0);

  expect(await findText('—')).toBeOnTheScreen();
});

test('shows the words of this device while awaiting acceptance', async () => {
  await openDetail({ direction: 'out', state: 'awaiting_accept' }, TRIP_FILES, 0);

  expect(await screen.findByLabelText(getFingerprintWords(LOCAL_DEVICE.fingerprint).join(' '))).toBeOnTheScreen();
});

test('lists a Live Photo whose video failed first, with the reason', async () => {
  await openDetail({ state: 'failed', error: 'items_failed' }, [
    { name: 'arrived.pdf' },
    { name: 'live.heic', pairKey: 'a' },
    { name: 'live.mov', pairKey: 'a', error: 'source_unreadable' },
  ]);

  const labels = (await screen.findAllByTestId('file-row')).map(
    ({ props }) => props['aria-label'] ?? props.accessibilityLabel,
  );

  expect(labels).toEqual(['live.heic, The original could not be read', 'arrived.pdf, 2.4 MB, Verified']);
});

test('opens the only received file', async () => {
  const { adapters } = await openDetail({}, [{ name: 'Itinerary.pdf' }]);
  const openFile = jest.spyOn(adapters.sharing, 'openFile');

  await pressControl('Open');

  expect(openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Itinerary.pdf' }));
});

test('shares the file that the user chooses among several', async () => {
  const { adapters } = await openDetail({});
  const shareFile = jest.spyOn(adapters.sharing, 'shareFile');

  await pressControl('Share');
  await pressControl('Pine ridge.jpg');

  expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Pine ridge.jpg' }));
});

test('saves received photos to the gallery', async () => {
  await openDetail({}, createPhotoFiles(2));

  await pressControl('Save to gallery');

  expect(await findControl('Saved to gallery')).toBeOnTheScreen();
});

test('removes the transfer from the history with a button', async () => {
  await openDetail({});

  await pressControl('Remove from history');
  await pressControl('Remove');

  expect(await findText('No transfers yet')).toBeOnTheScreen();
});

describe('with 10,000 files', () => {
  test('mounts fewer than 100 rows', async () => {
    await openDetail({ state: 'active' }, createPhotoFiles(10_000), 0);

    expect((await screen.findAllByTestId('file-row')).length).toBeLessThan(100);
  });

  test('renders only the row of the item that progressed', async () => {
    const renderRow = jest.spyOn(fileRow, 'FileRow');
    const { engine } = await openDetail({ state: 'active' }, createPhotoFiles(10_000), 0);
    const [, item] = await engine.transfers.listItems(SAMPLE_TRANSFER_ID);
    await findText(item.name);
    const mountedNames = renderRow.mock.calls.map(([{ name }]) => name);
    renderRow.mockClear();

    await act(() =>
      engine.updateTransfer(SAMPLE_TRANSFER_ID, { doneBytes: 1e6 }, [{ ...item, state: 'active', doneBytes: 1e6 }]),
    );

    const updatedRows = renderRow.mock.calls.map(([props]) => props).filter(({ name }) => mountedNames.includes(name));
    expect(updatedRows).toMatchObject([{ name: item.name, detail: '1 MB of 3.8 MB' }]);
  });
});

import { EngineError, getFingerprintWords } from '@crosslane/core';
import { MACBOOK, OFFICE_PC, PIXEL } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { createSourceFile } from '@crosslane/dev/scenarios/sample-data/files.ts';
import { createAssets } from '@crosslane/dev/scenarios/sample-data/library.ts';
import { createTransferState } from '@crosslane/dev/scenarios/sample-data/transfer-content.ts';
import { createPickedSources, getPickerSteps } from '@crosslane/dev/scenarios/screens/picker.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { findControl, findText } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl, runSteps } from '../../testing/run-steps.ts';

async function openPicker({ targets = [MACBOOK], engine = {}, adapters = {} } = {}) {
  const fakes = await renderApp({ engine: () => ({ ...engine, peers: targets }), adapters: () => adapters });
  await runSteps(fakes, getPickerSteps(...targets));
  return { ...fakes, sendFiles: jest.spyOn(fakes.engine.transfers, 'sendFiles') };
}

function listSentNames(sendFiles) {
  return sendFiles.mock.calls.flatMap(([, { files }]) => files.map(({ name }) => name));
}

/** In Jest the grid has 6 columns in a list that is 400 points wide. */
async function dragAcross(...cells) {
  const points = cells.map(({ row, column }) => ({ x: ((column + 0.5) * 400) / 6, y: ((row + 0.5) * 400) / 6 }));
  await act(() => fireGestureHandler(getByGestureTestId('drag-selection'), points));
}

test('sends both halves of a Live Photo', async () => {
  const { sendFiles } = await openPicker();

  await pressControl('IMG_4016');
  await pressControl('Send');

  expect(listSentNames(sendFiles)).toEqual(['IMG_4016.HEIC', 'IMG_4016.MOV']);
});

test('opens Transfer Detail with a tab for each target', async () => {
  await openPicker({ targets: [PIXEL, MACBOOK] });

  await pressControl('IMG_4017');
  await pressControl('Send');
  await pressControl('Studio MacBook, Waiting to be accepted');

  expect(await findText('Tap Accept on Studio MacBook')).toBeOnTheScreen();
});

test('selects all of 20,000 assets while fewer than 100 tiles are mounted', async () => {
  await openPicker({ adapters: { assets: createAssets(20_000) } });

  await pressControl('Select all');

  expect(await findText('20,000 selected')).toBeOnTheScreen();
  expect(screen.getAllByTestId('media-tile').length).toBeLessThan(100);
});

test('limits Select all to the chosen album', async () => {
  await openPicker();

  await pressControl('All photos');
  await pressControl('Favorites');
  await pressControl('Select all');

  expect(await findText('14 selected')).toBeOnTheScreen();
});

test('selects the range between the ends of a drag', async () => {
  await openPicker();
  await findControl('IMG_4016');

  await dragAcross({ row: 0, column: 1 }, { row: 3, column: 4 }, { row: 1, column: 2 });

  expect(await screen.findByText('8 selected')).toBeOnTheScreen();
});

test('deselects with a drag that starts on a selected tile', async () => {
  await openPicker();
  await pressControl('Select all');

  await dragAcross({ row: 0, column: 0 }, { row: 0, column: 2 });

  expect(await findText('57 selected')).toBeOnTheScreen();
});

test('shows the library once access is allowed', async () => {
  await openPicker({ adapters: { libraryAccess: 'undetermined' } });

  await pressControl('Allow access');

  expect(await findControl('IMG_4016')).toBeOnTheScreen();
});

test('sends from the system picker without library access', async () => {
  const pickedMedia = [createSourceFile({ name: 'Pine ridge.jpg' })];
  const { sendFiles } = await openPicker({ adapters: { libraryAccess: 'denied', pickedMedia } });

  await pressControl('Choose photos');
  await pressControl('Send');

  expect(listSentNames(sendFiles)).toEqual(['Pine ridge.jpg']);
});

test('asks before sending without an asset that left the library', async () => {
  const { adapters, sendFiles } = await openPicker();
  await pressControl('IMG_4017');
  adapters.state.assets = [];

  await pressControl('IMG_4018');
  await pressControl('Send');
  await pressControl('Send the rest');

  expect(listSentNames(sendFiles)).toEqual(['IMG_4017.HEIC']);
});

test('sends a directory with its structure and empty directories', async () => {
  const sources = createPickedSources();
  const { sendFiles } = await openPicker({ adapters: sources });

  await pressControl('Files');
  await pressControl('Choose a folder');
  await pressControl('Send');

  const { files, emptyDirectories } = sources.pickedDirectory!;
  expect(sendFiles).toHaveBeenCalledWith([MACBOOK.id], { files, emptyDirectories });
});

test('opens the directory picker once the sheet from the Folder tile has appeared', async () => {
  const fakes = await renderApp({ engine: () => ({ peers: [MACBOOK] }), adapters: createPickedSources });
  await runSteps(fakes, [{ press: MACBOOK.name }, { press: 'Folder' }]);

  await fireEvent(await findText('Send any file or folder'), 'appear');

  expect(await findControl('Cabin plans')).toBeChecked();
});

test('names the entries of a directory that are skipped', async () => {
  await openPicker({ adapters: createPickedSources() });

  await pressControl('Files');
  await pressControl('Choose a folder');

  expect(await findText('Cabin plans/Latest drawings')).toBeOnTheScreen();
});

test('lists only the recent items that are still readable', async () => {
  const engine = createTransferState({ direction: 'out' }, [{ name: 'kept.pdf' }, { name: 'deleted.pdf' }], 1);
  await openPicker({ engine, adapters: { unavailableSourceUris: [engine.items[1].localUri] } });

  await pressControl('Recent');

  expect(await findText('kept.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('deleted.pdf')).toBeNull();
});

test('shows the fingerprint words of a first-time target', async () => {
  await openPicker({ targets: [{ ...MACBOOK, isPinned: false }] });

  expect(await screen.findByLabelText(getFingerprintWords(MACBOOK.fingerprint).join(' '))).toBeOnTheScreen();
});

test('keeps the selection when the engine refuses it', async () => {
  const { sendFiles } = await openPicker();
  sendFiles.mockRejectedValue(new EngineError('limit_exceeded', 'too many items'));

  await pressControl('IMG_4017');
  await pressControl('Send');

  expect(await findText('Try again with fewer items')).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

describe('on mobile data', () => {
  const engine = { network: { isCellular: true } };

  test.each([
    ['Cancel', []],
    ['Use mobile data', ['IMG_4019.MOV']],
  ])('the answer "%s" for over 100 MB to a remote device sends %j', async (answer, expectedNames) => {
    const { sendFiles } = await openPicker({ targets: [OFFICE_PC], engine });

    await pressControl('IMG_4019');
    await pressControl('Send');
    await pressControl(answer);

    expect(listSentNames(sendFiles)).toEqual(expectedNames);
  });

  test.each([
    ['a small file to a remote device', OFFICE_PC, 'IMG_4017.HEIC'],
    ['a large file to a device on the hotspot', MACBOOK, 'IMG_4019.MOV'],
  ])('sends %s without asking', async (_description, target, name) => {
    const { sendFiles } = await openPicker({ targets: [target], engine });

    await pressControl(name);
    await pressControl('Send');

    expect(listSentNames(sendFiles)).toEqual([name]);
  });
});

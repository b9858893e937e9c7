import {
  CAMERA_FILES,
  createPhotoFiles,
  createReceivedGroup,
  PROJECT_FILES,
  TRIP_FILES,
} from '@crosslane/dev/scenarios/sample-data/transfer-content.ts';
import { openInbox } from '@crosslane/dev/scenarios/screens/inbox.ts';
import { act, screen } from '@testing-library/react-native';
import { findControl, findText } from '../../testing/queries.ts';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';

const GROUP_ID = 'group';

function openFiles(files, ...steps) {
  return renderScenario(openInbox(() => [createReceivedGroup({ id: GROUP_ID }, files)], ...steps));
}

function openText(text) {
  return renderScenario(openInbox(() => [createReceivedGroup({ text }, [])], { waitFor: 'Copy' }));
}

async function listNames(engine) {
  return (await engine.inbox.listEntries(GROUP_ID)).map(({ name }) => name);
}

test('shows a group that arrives while the Inbox is open', async () => {
  const { engine } = await openFiles([]);
  const { groups, entries } = createReceivedGroup({}, TRIP_FILES);

  await act(() => engine.addInboxGroup(groups[0], entries));

  expect(await findText('Itinerary.pdf')).toBeOnTheScreen();
});

test('shows a Live Photo as one item', async () => {
  await openFiles(CAMERA_FILES.slice(0, 2));

  expect(await screen.findAllByTestId('media-tile')).toHaveLength(1);
});

test('browses nested directories', async () => {
  await openFiles(PROJECT_FILES, { press: 'Cabin plans' }, { press: 'Drawings' });

  expect(await findText('Ground floor.pdf')).toBeOnTheScreen();
});

test.each([
  ['Delete', ['b.pdf']],
  ['Cancel', ['a.pdf', 'b.pdf']],
])('the answer "%s" to a deletion leaves %j', async (answer, expectedNames) => {
  const { engine } = await openFiles(
    [{ name: 'a.pdf' }, { name: 'b.pdf' }],
    { longPress: 'a.pdf' },
    { press: 'Delete' },
  );

  await pressControl(answer);

  expect(await listNames(engine)).toEqual(expectedNames);
});

test('deletes both halves of a Live Photo when a search found only its still', async () => {
  const { engine } = await openFiles(
    CAMERA_FILES.slice(0, 3),
    { type: '4016.heic', into: 'Search files' },
    { longPress: 'IMG_4016.HEIC, Live Photo' },
    { press: 'Delete' },
  );

  await pressControl('Delete');

  expect(await listNames(engine)).toEqual(['IMG_4020.HEIC']);
});

test('selects the files of a group that its preview omits', async () => {
  await openFiles(createPhotoFiles(40), { press: 'Select' }, { press: 'Select all from Pixel 9' });

  expect(await findText('40 selected')).toBeOnTheScreen();
});

test('forwards a selected directory with its structure', async () => {
  const { engine } = await openFiles(
    PROJECT_FILES,
    { press: 'Cabin plans' },
    { longPress: 'Quotes' },
    { press: 'Forward' },
  );

  await pressControl('Select Studio MacBook');
  await pressControl('Send to 1 device');

  const [transfer] = engine.transfers.listTransfers();
  expect(await engine.transfers.listItems(transfer.id)).toMatchObject([
    { name: 'Timber.pdf', directoryPath: 'Quotes' },
  ]);
});

test('offers to remove an entry whose file is missing', async () => {
  const { engine, adapters } = await openFiles([{ name: 'a.pdf' }, { name: 'b.pdf' }]);
  adapters.state.missingPaths = ['a.pdf'];

  await pressControl('a.pdf');
  await pressControl('Remove');

  expect(await listNames(engine)).toEqual(['b.pdf']);
});

test('explains that no app opens a file', async () => {
  const { adapters } = await openFiles([{ name: 'Budget.xlsx' }]);
  jest.spyOn(adapters.sharing, 'openFile').mockResolvedValue(false);

  await pressControl('Budget.xlsx');

  expect(await findText('No app can open this file')).toBeOnTheScreen();
});

test('copies received text only when asked', async () => {
  const { adapters } = await openText('door code 4821');
  expect(adapters.state.clipboardText).toBe('');

  await pressControl('Copy');

  expect(adapters.state.clipboardText).toBe('door code 4821');
});

test('opens a received https link', async () => {
  const { adapters } = await openText('https://example.com/a');
  const openWebUrl = jest.spyOn(adapters.links, 'openWebUrl');

  await pressControl('Open');

  expect(openWebUrl).toHaveBeenCalledWith('https://example.com/a');
});

test('does not offer to open a link with another scheme', async () => {
  await openText('tel:5550100');

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('mounts fewer than 100 tiles for a directory of 10,000 photos', async () => {
  await openFiles(createPhotoFiles(10_000), { press: 'Show all 10,000 files' });
  await findControl('IMG_1010.HEIC');

  expect(screen.getAllByTestId('media-tile').length).toBeLessThan(100);
});

test('lists the files of fewer than 100 of 10,000 groups', async () => {
  const { engine } = await renderScenario({
    ...openInbox(() => Array.from({ length: 10_000 }, () => createReceivedGroup({}, [{ name: 'a.pdf' }])), {
      waitFor: 'a.pdf',
    }),
    prepare: (fakes) => jest.spyOn(fakes.engine.inbox, 'listDirectory'),
  });

  expect(engine.inbox.listDirectory.mock.calls.length).toBeLessThan(100);
});

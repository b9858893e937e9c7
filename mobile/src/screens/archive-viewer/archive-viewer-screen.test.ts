import { createArchiveScenario, TRIP_ENTRIES } from '@crosslane/dev/scenarios/screens/archive-viewer.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { findControl, findText } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl, runSteps, typeText } from '../../testing/run-steps.ts';

const password = 'lighthouse';

async function openViewer(archive = {}) {
  const scenario = createArchiveScenario('test', '', archive);
  const fakes = await renderApp(scenario);
  const importExtraction = jest.spyOn(fakes.engine.inbox, 'importExtraction');
  const extractEntries = jest.spyOn(fakes.adapters.archives.reader, 'extractEntries');
  const listEntries = jest.spyOn(fakes.adapters.archives.reader, 'listEntries');
  await runSteps(fakes, scenario.steps);
  return { ...fakes, importExtraction, extractEntries, listEntries };
}

async function submitPassword(text: string) {
  await typeText('Archive password', text);
  await pressControl('Unlock');
}

test('extracts only the selected files', async () => {
  const { importExtraction } = await openViewer();
  await pressControl('Ferry tickets.pdf');

  await pressControl('Extract selected');

  await findText('1 file extracted');
  expect(importExtraction.mock.calls[0][0].files).toMatchObject([
    { directoryPath: 'Bookings', name: 'Ferry tickets.pdf' },
  ]);
});

test('marks a directory as mixed when some of its files are selected', async () => {
  await openViewer();

  await pressControl('North coast.png');

  expect(await findControl('Select Maps')).toBePartiallyChecked();
});

test('selects every file with Select all', async () => {
  await openViewer();

  await pressControl('Select all');

  expect(await findText('18 selected')).toBeOnTheScreen();
});

test('opens the extracted files in the Inbox', async () => {
  await openViewer();
  await pressControl('Extract all');

  await pressControl('Show files');

  expect(await screen.findByRole('button', { name: /^Packing list\.txt/ })).toBeOnTheScreen();
});

test('offers a new extraction when the selection changes after a completed one', async () => {
  await openViewer();
  await pressControl('Extract all');
  await findText('18 files extracted');

  await pressControl('Select Bookings');

  expect(await findControl('Extract selected')).toBeOnTheScreen();
});

test('extracts after a wrong password is corrected', async () => {
  await openViewer({ password });
  await pressControl('Extract all');
  await submitPassword('harbor');
  await findText('Wrong password');

  await submitPassword(password);

  expect(await findText('18 files extracted')).toBeOnTheScreen();
});

test('extracts with the password that unlocked the listing', async () => {
  await openViewer({ password, hasEncryptedHeaders: true });
  await submitPassword(password);

  await pressControl('Extract all');

  expect(await findText('18 files extracted')).toBeOnTheScreen();
});

test('adds nothing to the Inbox when the extraction is canceled', async () => {
  const { importExtraction } = await openViewer({ extractionResult: 'pending' });
  await pressControl('Extract all');

  await pressControl('Cancel');

  await findControl('Extract all');
  expect(importExtraction).not.toHaveBeenCalled();
});

test('cancels the extraction when the user confirms leaving', async () => {
  const { extractEntries } = await openViewer({ extractionResult: 'pending' });
  await pressControl('Extract all');
  await pressControl('Back');

  await pressControl('Stop');

  await waitFor(() => expect(extractEntries.mock.calls[0][1].signal.aborted).toBe(true));
});

test('cancels the listing when the user leaves', async () => {
  const { listEntries } = await openViewer({ listingResult: 'pending' });

  await pressControl('Back');

  await waitFor(() => expect(listEntries.mock.calls[0][1].signal.aborted).toBe(true));
});

test('keeps the screen awake while extracting', async () => {
  const { adapters } = await openViewer({ extractionResult: 'pending' });
  const setKeepAwake = jest.spyOn(adapters.keepAwake, 'setKeepAwake');

  await pressControl('Extract all');

  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
});

test('lists the archive on a retry after its missing part has arrived', async () => {
  const { listEntries } = await openViewer({ listingResult: 'missing_volume' });
  await findText('A part is missing');
  listEntries.mockResolvedValue([{ index: 0, path: 'Notes.txt', type: 'file', size: 1 }]);

  await pressControl('Retry');

  expect(await findText('Notes.txt')).toBeOnTheScreen();
});

test('shows a long list of blocked items on request', async () => {
  await openViewer({ entries: [...TRIP_ENTRIES, ...['a', 'b', 'c', 'd'].map((name) => ({ path: `../${name}` }))] });

  await pressControl('Show blocked items');

  expect(await findText('../d')).toBeOnTheScreen();
});

test('shows a bidirectional override in a name as inert text', async () => {
  await openViewer({ entries: [{ path: 'photo\u202Egpj.exe' }] });

  expect(await findText('photo\uFFFDgpj.exe')).toBeOnTheScreen();
});

test('mounts fewer than 100 rows for 10,000 files', async () => {
  await openViewer({ entries: Array.from({ length: 10_000 }, (_, index) => ({ path: `${index}.jpg` })) });

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(100);
});

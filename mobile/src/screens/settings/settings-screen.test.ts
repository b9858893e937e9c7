import { LOCAL_DEVICE, MACBOOK } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { findText, findTextInput } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl, typeText } from '../../testing/run-steps.ts';

async function openSettings(setup) {
  const fakes = await renderApp(setup);
  await pressControl('Settings');
  return fakes;
}

async function submitName(name) {
  await pressControl('Device name');
  await typeText('Device name', name);
  await pressControl('Save');
}

test.each([
  ['  Kitchen tablet ', 'Kitchen tablet'],
  ['📱'.repeat(40), '📱'.repeat(40)],
])('saves the device name %j', async (typedName, expectedName) => {
  const { engine } = await openSettings();

  await submitName(typedName);

  expect(engine.settings.getSettings().deviceName).toBe(expectedName);
});

test.each(['   ', 'x'.repeat(41)])('refuses the device name %j', async (name) => {
  await openSettings();

  await submitName(name);

  expect(await findText('Use 1 to 40 characters.')).toBeOnTheScreen();
});

test('keeps the typed name when saving fails', async () => {
  const { engine } = await openSettings({
    prepare({ adapters }) {
      adapters.logError = jest.fn();
    },
  });
  jest.spyOn(engine.settings, 'updateSettings').mockRejectedValue(new Error('disk is full'));

  await submitName('Kitchen tablet');

  await findText('That didn’t work');
  expect(await findTextInput('Device name')).toHaveDisplayValue('Kitchen tablet');
});

test.each([
  ['Download folder', 'One per sender', { downloadLayout: 'per_sender' }],
  ['Visible to', 'Trusted devices only', { visibility: 'trusted' }],
  ['Auto-save media to gallery', 'Remove Inbox copy', { autoSaveToGallery: true, deleteAfterAutoSave: true }],
])('saves the choice of %s, then %s', async (firstLabel, secondLabel, expectedSettings) => {
  const { engine } = await openSettings();

  await pressControl(firstLabel);
  await pressControl(secondLabel);

  expect(engine.settings.getSettings()).toMatchObject(expectedSettings);
});

test('saves a picked output directory', async () => {
  const directory = { uri: 'content://documents', name: 'Documents' };
  const { engine } = await openSettings({
    prepare({ adapters }) {
      adapters.pickers.pickOutputDirectory = async () => directory;
    },
  });
  await pressControl('Download folder');

  await pressControl('Choose a folder');

  expect(engine.settings.getSettings().outputDirectory).toEqual(directory);
});

test('leaves auto-save off when gallery access is denied', async () => {
  const { engine } = await openSettings({ adapters: () => ({ hasGalleryAccess: false }) });

  await pressControl('Auto-save media to gallery');

  await findText('Gallery access is off');
  expect(engine.settings.getSettings().autoSaveToGallery).toBe(false);
});

test('keeps the pin of a device that is removed from the trusted list', async () => {
  const { engine } = await openSettings({ engine: () => ({ peers: [{ ...MACBOOK, trusted: true }] }) });

  await pressControl('Remove Studio MacBook');
  await pressControl('Remove');

  expect(engine.peers.listPeers()).toMatchObject([{ trusted: false, isPinned: true }]);
});

test.each([
  ['Clear', 0],
  ['Cancel', 5000],
])('answering %s to "Clear partial data" leaves %i bytes', async (answer, expectedBytes) => {
  const { engine } = await openSettings({ engine: () => ({ partialBytes: 5000 }) });
  await pressControl('Clear partial data');

  await pressControl(answer);

  expect(engine.transfers.getPartialBytes()).toBe(expectedBytes);
});

test('copies the full fingerprint', async () => {
  const { adapters } = await openSettings();
  await pressControl('Fingerprint');

  await pressControl('Copy fingerprint');

  expect(adapters.state.clipboardText).toBe(LOCAL_DEVICE.fingerprint);
});

test('restores the default server when the address is emptied', async () => {
  const { engine } = await openSettings({
    engine: () => ({ account: { serverUrl: 'https://home.example.com', isCustomServer: true } }),
  });
  await pressControl('Server');

  await typeText('Server address', ' ');
  await pressControl('Save');

  expect(engine.account.getAccountState().isCustomServer).toBe(false);
});

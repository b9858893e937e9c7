import { LOCAL_DEVICE, PIXEL } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { createPairingUrl } from '@crosslane/dev/scenarios/sample-data/pairing.ts';
import { act } from '@testing-library/react-native';
import { emitAppState } from '../../testing/app-state.ts';
import { findText } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl } from '../../testing/run-steps.ts';

const PIXEL_URL = createPairingUrl(PIXEL);

async function openScanner(setup) {
  const fakes = await renderApp(setup);
  await pressControl('Scan');
  return fakes;
}

test('pairs once when the scanner reports a code repeatedly', async () => {
  const { engine, adapters } = await openScanner();
  const pairPeer = jest.spyOn(engine.peers, 'pairPeer');

  await act(() => {
    adapters.emitScan(PIXEL_URL);
    adapters.emitScan(PIXEL_URL);
  });

  expect(pairPeer).toHaveBeenCalledTimes(1);
});

test('keeps scanning after a code that is not a pairing URL', async () => {
  const { adapters } = await openScanner();
  await act(() => adapters.emitScan('WIFI:S:Cafe;;'));

  await act(() => adapters.emitScan(PIXEL_URL));

  expect(await findText('Paired with Pixel 9')).toBeOnTheScreen();
});

test('refuses the code of this device', async () => {
  const { adapters } = await openScanner();

  await act(() => adapters.emitScan(createPairingUrl(LOCAL_DEVICE)));

  expect(await findText('That’s this device’s code')).toBeOnTheScreen();
});

test('connects on Retry to a device that was unreachable', async () => {
  const { engine, adapters } = await openScanner();
  jest.spyOn(engine.peers, 'pairPeer').mockResolvedValueOnce({ ...PIXEL, route: null });
  await act(() => adapters.emitScan(PIXEL_URL));

  await pressControl('Retry');

  expect(await findText('Paired with Pixel 9')).toBeOnTheScreen();
});

test('starts scanning when the user returns from Settings with camera access', async () => {
  const { adapters } = await openScanner({ adapters: () => ({ hasCameraAccess: false }) });
  await pressControl('Open settings');
  adapters.state.hasCameraAccess = true;

  await emitAppState('active');

  expect(await findText('hold its code in the frame')).toBeOnTheScreen();
});

test.each([
  ['Pair', 1],
  ['Cancel', 0],
])('answering %s to a pairing link pins %i devices', async (answer, expectedCount) => {
  const { engine, adapters } = await renderApp();
  await act(() => adapters.emitUrl(PIXEL_URL));

  await pressControl(answer);

  expect(engine.peers.listPeers()).toHaveLength(expectedCount);
});

test('explains a truncated pairing link', async () => {
  const { adapters } = await renderApp();

  await act(() => adapters.emitUrl(PIXEL_URL.slice(0, 60)));

  expect(await findText('That pairing link is incomplete')).toBeOnTheScreen();
});

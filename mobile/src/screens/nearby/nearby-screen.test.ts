import { IPAD, MACBOOK, PIXEL, SAMPLE_PEERS, WORKSHOP_LAPTOP } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { NO_NETWORK, REINSTALLED_PIXEL } from '@crosslane/dev/scenarios/sample-data/pairing.ts';
import { createTransfer } from '@crosslane/dev/scenarios/sample-data/transfers.ts';
import { act, screen } from '@testing-library/react-native';
import { findControl, findText } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl } from '../../testing/run-steps.ts';

function renderNearby(state) {
  return renderApp({ engine: () => state });
}

test('toggles a tapped row while a selection exists', async () => {
  await renderNearby({ peers: SAMPLE_PEERS });
  await pressControl('Select Pixel 9');

  await pressControl('Studio MacBook');

  expect(await findControl('Select Studio MacBook')).toBeChecked();
});

test('opens the Picker for the selected devices', async () => {
  await renderNearby({ peers: SAMPLE_PEERS });
  await pressControl('Select Pixel 9');
  await pressControl('Select Studio MacBook');

  await pressControl('Send to 2 devices');

  expect(await findText('Pixel 9, Studio MacBook')).toBeOnTheScreen();
});

test.each([
  ['disappears', [MACBOOK]],
  ['changes its identity', [REINSTALLED_PIXEL, MACBOOK]],
])('deselects a device that %s', async (_change, nextPeers) => {
  const { engine } = await renderNearby({ peers: [PIXEL, MACBOOK] });
  await pressControl('Select Pixel 9');
  await pressControl('Select Studio MacBook');

  await act(() => engine.setPeers(nextPeers));

  expect(await findControl('Send to 1 device')).toBeOnTheScreen();
});

test('lets a known offline device be selected', async () => {
  await renderNearby({ peers: [WORKSHOP_LAPTOP] });

  await pressControl('Select Workshop laptop');

  expect(await findControl('Send to 1 device')).toBeOnTheScreen();
});

test('replaces the list with hotspot guidance when there is no network interface', async () => {
  await renderNearby({ peers: [WORKSHOP_LAPTOP], network: NO_NETWORK });

  await findText('No Wi-Fi? Use a hotspot');

  expect(screen.queryByText('Workshop laptop')).toBeNull();
});

test('keeps searching on a hotspot host, whose internet route is cellular', async () => {
  await renderNearby({ network: { lanAddresses: ['172.20.10.1'], isCellular: true } });

  expect(await findText('No devices found')).toBeOnTheScreen();
});

test('opens the app settings from the permission banner', async () => {
  const { adapters } = await renderNearby({ network: { isLocalNetworkDenied: true } });
  const openSettings = jest.spyOn(adapters.links, 'openSettings');

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalledWith('app');
});

test('shows a bidirectional override in a device name as inert text', async () => {
  await renderNearby({ peers: [{ ...PIXEL, name: 'Pixel\u202E9' }] });

  expect(await findText('Pixel\uFFFD9')).toBeOnTheScreen();
});

test('shows catalog syntax in a device name literally', async () => {
  const name = '$t(common.send) {{name}}';
  await renderNearby({ peers: [{ ...PIXEL, name }] });

  expect(await findControl(`Select ${name}`)).toBeOnTheScreen();
});

test('counts ongoing transfers on the Transfers tab', async () => {
  await renderNearby({ transfers: [createTransfer({ peer: IPAD, state: 'active' })] });

  expect(await findControl('Transfers, 1 in progress')).toBeOnTheScreen();
});

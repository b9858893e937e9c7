import { MACBOOK, PIXEL } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import {
  createPairingUrl,
  NEW_PIXEL_FINGERPRINT,
  REINSTALLED_PIXEL,
} from '@crosslane/dev/scenarios/sample-data/pairing.ts';
import { act, screen } from '@testing-library/react-native';
import { findText } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl } from '../../testing/run-steps.ts';

async function openPeer(peer) {
  const fakes = await renderApp({
    engine: () => ({ peers: [peer] }),
    prepare({ adapters }) {
      adapters.logError = jest.fn();
    },
  });
  await pressControl(peer.name);
  return fakes;
}

test('trusts the device when its switch is turned on', async () => {
  const { engine } = await openPeer(PIXEL);

  await pressControl('Trust this device');

  expect(engine.peers.listPeers()).toMatchObject([{ trusted: true }]);
});

test('reports an unexpected failure without its technical message', async () => {
  const { engine } = await openPeer(PIXEL);
  jest.spyOn(engine.peers, 'setTrusted').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('Trust this device');

  expect(await findText('That didn’t work')).toBeOnTheScreen();
  expect(screen.queryByText(/SQLITE_FULL/)).toBeNull();
});

test.each([
  ['Forget', false],
  ['Cancel', true],
])('answering %s to "Forget this device" leaves isPinned %s', async (answer, isPinned) => {
  const { engine } = await openPeer(PIXEL);
  await pressControl('Forget this device');

  await pressControl(answer);

  expect(engine.peers.listPeers()).toMatchObject([{ isPinned }]);
});

test.each([
  ['Re-pair', 'new', NEW_PIXEL_FINGERPRINT],
  ['Cancel', 'old', PIXEL.fingerprint],
])('answering %s to the word comparison leaves the %s fingerprint pinned', async (answer, _age, fingerprint) => {
  const { engine } = await openPeer(REINSTALLED_PIXEL);
  await pressControl('Words match');

  await pressControl(answer);

  expect(engine.peers.listPeers()).toMatchObject([{ fingerprint }]);
});

test('pins the fingerprint that the user saw when another one appears during the confirmation', async () => {
  const { engine } = await openPeer(REINSTALLED_PIXEL);
  const replacePin = jest.spyOn(engine.peers, 'replacePin');
  await pressControl('Words match');
  await act(() => engine.setPeers([{ ...REINSTALLED_PIXEL, changedFingerprint: MACBOOK.fingerprint }]));

  await pressControl('Re-pair');

  expect(replacePin).toHaveBeenCalledWith(PIXEL.id, NEW_PIXEL_FINGERPRINT);
});

test('refuses the code of another device while re-pairing', async () => {
  const { engine, adapters } = await openPeer(REINSTALLED_PIXEL);
  await pressControl('Scan to re-pair');

  await act(() => adapters.emitScan(createPairingUrl(MACBOOK)));

  expect(await findText('That code is from another device')).toBeOnTheScreen();
  expect(engine.peers.listPeers()).toEqual([REINSTALLED_PIXEL]);
});

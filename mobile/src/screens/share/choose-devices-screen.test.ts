import { PIXEL, WORKSHOP_LAPTOP } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { createSourceFile } from '@crosslane/dev/scenarios/sample-data/files.ts';
import { act } from '@testing-library/react-native';
import { findControl, findText } from '../../testing/queries.ts';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';

const files = [createSourceFile({ name: 'Itinerary.pdf' })];

function receiveShare(share) {
  return renderScenario({
    engine: () => ({ peers: [PIXEL, WORKSHOP_LAPTOP] }),
    steps: [{ run: ({ adapters }) => adapters.emitShare(share) }],
  });
}

test('sends shared files to the chosen device', async () => {
  const { engine } = await receiveShare({ files, text: null });
  const sendFiles = jest.spyOn(engine.transfers, 'sendFiles');

  await pressControl('Select Pixel 9');
  await pressControl('Send to 1 device');

  expect(sendFiles).toHaveBeenCalledWith([PIXEL.id], { files });
});

test('queues shared text for a device that is offline', async () => {
  await receiveShare({ files: [], text: 'hello' });

  await pressControl('Select Workshop laptop');
  await pressControl('Send to 1 device');

  expect(await findText('Workshop laptop is offline')).toBeOnTheScreen();
});

test('drops a chosen device whose identity changes', async () => {
  const { engine } = await receiveShare({ files, text: null });
  await pressControl('Select Pixel 9');

  await act(() => engine.setPeers([{ ...PIXEL, changedFingerprint: WORKSHOP_LAPTOP.fingerprint }]));

  expect(await findControl('Send')).toBeDisabled();
});

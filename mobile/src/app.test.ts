import { PIXEL } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { act, screen } from '@testing-library/react-native';
import { emitAppState } from './testing/app-state.ts';
import { findText } from './testing/queries.ts';
import { renderApp } from './testing/render-app.tsx';
import { pressControl } from './testing/run-steps.ts';

function renderFirstLaunch() {
  return renderApp({
    engine: () => ({ settings: { hasCompletedOnboarding: false } }),
    prepare({ engine }) {
      jest.spyOn(engine, 'start');
      jest.spyOn(engine, 'refreshNetwork');
    },
  });
}

test('does not use the network before onboarding is complete', async () => {
  const { engine } = await renderFirstLaunch();

  await emitAppState('active');

  expect(engine.start).not.toHaveBeenCalled();
  expect(engine.refreshNetwork).not.toHaveBeenCalled();
});

test('starts the engine and opens Nearby after Continue', async () => {
  const { engine } = await renderFirstLaunch();

  await pressControl('Continue');

  expect(await findText('No devices found')).toBeOnTheScreen();
  expect(engine.start).toHaveBeenCalledTimes(1);
});

test('refreshes the network when the app returns to the foreground', async () => {
  const { engine } = await renderApp();
  const refreshNetwork = jest.spyOn(engine, 'refreshNetwork');

  await emitAppState('background');
  await emitAppState('active');

  expect(refreshNetwork).toHaveBeenCalledTimes(1);
});

test('loads the engine again on Retry after a startup failure', async () => {
  await renderApp({
    prepare(fakes) {
      fakes.loadEngine = jest.fn(fakes.loadEngine).mockRejectedValueOnce(new Error('database is locked'));
      fakes.adapters.logError = jest.fn();
    },
  });

  await pressControl('Retry');

  expect(await findText('No devices found')).toBeOnTheScreen();
});

test('stops an engine that fails to start before offering Retry', async () => {
  const { engine } = await renderApp({
    prepare(fakes) {
      jest.spyOn(fakes.engine, 'start').mockRejectedValue(new Error('listener failed'));
      jest.spyOn(fakes.engine, 'stop');
      fakes.adapters.logError = jest.fn();
    },
  });

  await findText('Crosslane couldn’t start');

  expect(engine.stop).toHaveBeenCalledTimes(1);
});

test('stops the engine on unmount', async () => {
  const { engine } = await renderApp();
  const stop = jest.spyOn(engine, 'stop');

  await screen.unmount();

  expect(stop).toHaveBeenCalledTimes(1);
});

test('recovers from a render error without stopping the engine', async () => {
  const { engine } = await renderApp();
  const stop = jest.spyOn(engine, 'stop');
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await act(() => engine.setPeers([{ ...PIXEL, fingerprint: 'not hexadecimal' }]));
  await pressControl('Pixel 9');
  await findText('This screen stopped working');
  logError.mockRestore();

  await pressControl('Retry');

  expect(await findText('1 online')).toBeOnTheScreen();
  expect(stop).not.toHaveBeenCalled();
});

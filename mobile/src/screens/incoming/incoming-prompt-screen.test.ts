import { MACBOOK } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { createPrompt } from '@crosslane/dev/scenarios/sample-data/transfers.ts';
import { composeText } from '@crosslane/dev/scenarios/screens/text.ts';
import { act, screen } from '@testing-library/react-native';
import { findControl, findText, findTextInput } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';

const first = createPrompt();
const second = createPrompt({ sender: MACBOOK });

async function showPrompts(...prompts) {
  const { engine } = await renderApp({ engine: () => ({ prompts }) });
  await findText('wants to send');
  return { engine, acceptPrompt: jest.spyOn(engine.transfers, 'acceptPrompt') };
}

test('opens Transfer Detail on Accept', async () => {
  await showPrompts(first);

  await pressControl('Accept');

  expect(await findControl('Pause')).toBeOnTheScreen();
});

test('declines the offer and closes on Decline', async () => {
  const { engine } = await showPrompts(first);

  await pressControl('Decline');

  expect(engine.transfers.listTransfers()).toMatchObject([{ state: 'declined' }]);
  expect(await findControl('Nearby')).toBeOnTheScreen();
});

test('applies the trust switch only to the prompt on which it was set', async () => {
  const { acceptPrompt } = await showPrompts(first, second);

  await pressControl('Trust this device');
  await pressControl('Accept');
  await pressControl('Accept');

  expect(acceptPrompt.mock.calls).toEqual([
    [first.transferId, { shouldTrust: true }],
    [second.transferId, { shouldTrust: false }],
  ]);
});

test('counts down to the expiry', async () => {
  await showPrompts(createPrompt({ expiresAt: Date.now() + 1_500 }));

  expect(await findText('Declines automatically in 0 s')).toBeOnTheScreen();
});

test('closes when the engine times the prompt out', async () => {
  const { engine } = await showPrompts(first);

  await act(() => engine.transfers.declinePrompt(first.transferId));

  expect(await findControl('Nearby')).toBeOnTheScreen();
});

test('shows a notice between a withdrawn prompt and the next one', async () => {
  const { engine } = await showPrompts(first, second);

  await act(() => engine.withdrawPrompt(first.transferId));

  expect(screen.getByText('Request withdrawn')).toBeOnTheScreen();
  expect(await findText('Compare with Settings on Studio MacBook')).toBeOnTheScreen();
});

test('keeps the shown prompt when a queued one is withdrawn', async () => {
  const { engine } = await showPrompts(first, second);

  await act(() => engine.withdrawPrompt(second.transferId));

  expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
});

test('returns to unfinished input after Accept', async () => {
  const { engine } = await renderScenario(composeText('draft'));
  await act(() => engine.addPrompt(first));

  await pressControl('Accept');

  expect(await findTextInput('Text or link')).toHaveDisplayValue('draft');
});

async function receiveOfferDuringRename() {
  const { engine } = await renderScenario({ steps: [{ press: 'Settings' }, { press: 'Device name' }] });
  await act(async () => engine.addPrompt(first));
}

test('shows a toast instead of the prompt while a dialog is open', async () => {
  await receiveOfferDuringRename();

  await findText('is waiting for your answer');

  expect(screen.queryByText('wants to send', { exact: false })).toBeNull();
});

test('presents a deferred prompt when the dialog closes', async () => {
  await receiveOfferDuringRename();

  await pressControl('Cancel');

  expect(await findText('wants to send')).toBeOnTheScreen();
});

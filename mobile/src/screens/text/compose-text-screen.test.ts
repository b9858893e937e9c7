import { MAX_TEXT_BYTES } from '@crosslane/core';
import { composeText } from '@crosslane/dev/scenarios/screens/text.ts';
import { findControl, findText, findTextInput } from '../../testing/queries.ts';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';

test('sends the text exactly as typed', async () => {
  const { engine } = await renderScenario(composeText('  héllo\n世界 '));

  await pressControl('Send');

  expect(await findText('Waiting to be accepted')).toBeOnTheScreen();
  expect(engine.transfers.listTransfers()).toMatchObject([{ text: '  héllo\n世界 ' }]);
});

test('accepts exactly 64 KiB', async () => {
  await renderScenario(composeText('é'.repeat(MAX_TEXT_BYTES / 2)));

  expect(await findControl('Send')).toBeEnabled();
});

test.each([
  ['blank text', ' \n'],
  ['one byte over 64 KiB', `${'é'.repeat(MAX_TEXT_BYTES / 2)}a`],
])('refuses %s', async (_description, text) => {
  await renderScenario(composeText(text));

  expect(await findControl('Send')).toBeDisabled();
});

test('pastes after the typed text', async () => {
  await renderScenario({ ...composeText('typed'), adapters: () => ({ clipboardText: 'pasted' }) });

  await pressControl('Paste');

  expect(await findTextInput('Text or link')).toHaveProp('value', 'typed\npasted');
});

test('keeps the text when the user cancels discarding it', async () => {
  await renderScenario(composeText('draft'));

  await pressControl('Close');
  await pressControl('Cancel');

  expect(await findTextInput('Text or link')).toHaveDisplayValue('draft');
});

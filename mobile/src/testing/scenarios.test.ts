import { scenarios } from '@crosslane/dev/scenarios/index.ts';
import { findText } from './queries.ts';
import { renderApp } from './render-app.tsx';
import { runSteps } from './run-steps.ts';

/** React logs this in tests only, when a timer of the tab navigator or of FlashList fires between two steps. */
const ACT_WARNING = 'not wrapped in act(';

test.each(scenarios)('$screen reaches the state $state without a console error', async (scenario) => {
  const logError = jest.spyOn(console, 'error');
  const fakes = await renderApp(scenario);

  await runSteps(fakes, scenario.steps);

  expect(await findText(scenario.expectedText)).toBeOnTheScreen();
  expect(logError.mock.calls.filter(([message]) => !String(message).includes(ACT_WARNING))).toEqual([]);
});

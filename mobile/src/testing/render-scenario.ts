import type { Fakes, Scenario, ScenarioSetup } from '@crosslane/dev/scenarios/scenario.ts';
import { renderApp } from './render-app.tsx';
import { runSteps } from './run-steps.ts';

/** Renders the app and performs the steps of `scenario`. */
export async function renderScenario(scenario: ScenarioSetup & Pick<Scenario, 'steps'>): Promise<Fakes> {
  const fakes = await renderApp(scenario);
  await runSteps(fakes, scenario.steps);
  return fakes;
}

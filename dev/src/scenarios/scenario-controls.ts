import type { Scenario } from './scenario.ts';

interface ScenarioControls {
  /** Remounts the app on new fakes, which is several times faster than loading the page again. */
  showScenario: (scenarioName: string) => void;
  /** Runs the `run` step at `stepIndex` of the current scenario. */
  runStep: (stepIndex: number) => Promise<void>;
}

declare global {
  /** Exists in a preview page that shows a scenario. */
  var scenarioControls: ScenarioControls;
}

export function getScenarioName({ screen, state }: Scenario): string {
  return `${screen}--${state}`;
}

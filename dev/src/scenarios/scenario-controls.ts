import type { Scenario } from './scenario.ts';

declare global {
  /** Runs the `run` step at `stepIndex` of the scenario that the preview page shows. */
  var runScenarioStep: (stepIndex: number) => Promise<void>;
}

export function getScenarioName({ screen, state }: Scenario): string {
  return `${screen}--${state}`;
}

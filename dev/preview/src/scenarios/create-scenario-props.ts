import { getScenarioName } from '@crosslane/dev/scenarios/scenario-controls.ts';
import { createFakes } from '@crosslane/dev/scenarios/create-fakes.ts';
import { scenarios } from '@crosslane/dev/scenarios/index.ts';
import type { AppProps } from '@crosslane/mobile/src/platform/app-adapters.ts';
import { ScannerView } from '../adapters/scanner-view.tsx';
import { nativeUi } from '../native-ui/index.ts';
import type { PreviewPlatform } from '../preview-options.ts';
import { getSampleMediaUri } from './sample-media.ts';

/** Creates the fakes of the scenario `scenarioName`, and lets the browser driver run its `run` steps. */
export function createScenarioProps(
  scenarioName: string,
  platform: PreviewPlatform,
): Pick<AppProps, 'adapters' | 'loadEngine'> {
  const scenario = scenarios.find((candidate) => getScenarioName(candidate) === scenarioName);
  if (!scenario) throw new Error(`scenario ${scenarioName} does not exist`);
  const fakes = createFakes(scenario, { platform, nativeUi, ScannerView, getSampleMediaUri });

  globalThis.runScenarioStep = async (stepIndex) => {
    const step = scenario.steps[stepIndex];
    if (!step || !('run' in step)) throw new Error(`step ${stepIndex} of ${scenarioName} is not a run step`);
    await step.run(fakes);
  };
  return { adapters: fakes.adapters, loadEngine: fakes.loadEngine };
}

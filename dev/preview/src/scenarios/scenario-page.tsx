import { createFakes } from '@crosslane/dev/scenarios/create-fakes.ts';
import { scenarios } from '@crosslane/dev/scenarios/index.ts';
import { getScenarioName } from '@crosslane/dev/scenarios/scenario-controls.ts';
import type { Fakes, ScenarioStep } from '@crosslane/dev/scenarios/scenario.ts';
import { App } from '@crosslane/mobile/src/app.tsx';
import type { NativeUi } from '@crosslane/mobile/src/platform/native-ui.ts';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { toast } from 'sonner-native';
import { ScannerView } from '../adapters/scanner-view.tsx';
import { nativeUi } from '../native-ui/index.ts';
import type { PreviewPlatform } from '../preview-options.ts';
import { getSampleMediaUri } from './sample-media.ts';

interface ScenarioPageProps {
  initialScenarioName: string;
  platform: PreviewPlatform;
  appVersion: string;
}

interface ScenarioRun {
  id: string;
  steps: ScenarioStep[];
  fakes: Fakes<NativeUi>;
}

function createRun(scenarioName: string, platform: PreviewPlatform): ScenarioRun {
  const scenario = scenarios.find((candidate) => getScenarioName(candidate) === scenarioName);
  if (!scenario) throw new Error(`scenario ${scenarioName} does not exist`);
  const fakes = createFakes(scenario, { platform, nativeUi, ScannerView, getSampleMediaUri });
  return { id: crypto.randomUUID(), steps: scenario.steps, fakes };
}

/** Renders the app on the fakes of a scenario, and publishes `scenarioControls` for the browser driver. */
export function ScenarioPage({ initialScenarioName, platform, appVersion }: ScenarioPageProps): ReactElement {
  const [{ id, steps, fakes }, setRun] = useState(() => createRun(initialScenarioName, platform));

  useLayoutEffect(() => {
    globalThis.scenarioControls = {
      showScenario(scenarioName) {
        // Toasts and dialogs outlive the app's component tree.
        toast.dismiss();
        document.querySelector('dialog')?.close();
        flushSync(() => setRun(createRun(scenarioName, platform)));
      },
      async runStep(stepIndex) {
        const step = steps[stepIndex];
        if (!step || !('run' in step)) throw new Error(`step ${stepIndex} is not a run step`);
        await step.run(fakes);
      },
    };
  }, [fakes, platform, steps]);

  return (
    <App
      key={id}
      adapters={fakes.adapters}
      loadEngine={fakes.loadEngine}
      themeVariant={platform}
      appVersion={appVersion}
    />
  );
}

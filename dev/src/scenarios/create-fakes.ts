import type { NativeUi, QrScanner } from '@crosslane/mobile/src/platform/native-ui.ts';
import { createFakeAdapters } from './fake-adapters/fake-adapters.ts';
import { createFakeEngine } from './fake-engine/fake-engine.ts';
import type { Fakes, ScenarioSetup } from './scenario.ts';

/** The parts of the fakes that differ between the browser and Jest. */
export interface FakeEnvironment {
  platform: 'ios' | 'android';
  nativeUi: NativeUi;
  /** Draws the camera image. `adapters.emitScan` delivers the codes. */
  ScannerView: QrScanner['ScannerView'];
  getSampleMediaUri: (fileName: string) => string;
}

export function createFakes(setup: ScenarioSetup, environment: FakeEnvironment): Fakes {
  const engine = createFakeEngine(setup.engine?.() ?? {}, environment);
  const adapters = createFakeAdapters(setup.adapters?.() ?? {}, environment);
  const fakes: Fakes = { engine, adapters, loadEngine: async () => engine };
  setup.prepare?.(fakes);
  return fakes;
}

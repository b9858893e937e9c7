import type { ComponentType } from 'react';
import { createFakeAdapters, type FakeScannerProps } from './fake-adapters/fake-adapters.ts';
import { createFakeEngine } from './fake-engine/fake-engine.ts';
import type { Fakes, ScenarioSetup } from './scenario.ts';

/**
 * The parts of the fakes that differ between the browser and Jest. `NativeUi` is a type parameter, because Node programs
 * import the scenarios and React Native's global types conflict with Node's.
 */
export interface FakeEnvironment<NativeUi = unknown> {
  platform: 'ios' | 'android';
  nativeUi: NativeUi;
  /** Draws the camera image. `adapters.emitScan` delivers the codes. */
  ScannerView: ComponentType<FakeScannerProps>;
  getSampleMediaUri: (fileName: string) => string;
}

export function createFakes<NativeUi>(setup: ScenarioSetup, environment: FakeEnvironment<NativeUi>): Fakes<NativeUi> {
  const engine = createFakeEngine(setup.engine?.() ?? {}, environment);
  const adapters = createFakeAdapters(setup.adapters?.() ?? {}, environment);
  const fakes: Fakes<NativeUi> = { engine, adapters, loadEngine: async () => engine };
  setup.prepare?.(fakes);
  return fakes;
}

import type { Engine } from '@crosslane/core';
import type { FakeAdapters } from './fake-adapters/fake-adapters.ts';
import type { FakeAdapterState } from './fake-adapters/state.ts';
import type { FakeEngine, FakeEngineState } from './fake-engine/fake-engine.ts';

export interface Fakes<NativeUi = unknown> {
  engine: FakeEngine;
  adapters: FakeAdapters<NativeUi>;
  loadEngine: () => Promise<Engine>;
}

/** A label matches a control's accessibility label exactly, or else as a prefix. A text matches as a substring. */
export type ScenarioStep =
  | { press: string }
  | { longPress: string }
  | { swipeLeft: string }
  | { type: string; into: string }
  | { waitFor: string }
  /** Something that the peer, the network or the OS does. */
  | { run: (fakes: Fakes) => void | Promise<void> };

/** The states are functions, so that importing every scenario builds none of their data. */
export interface ScenarioSetup {
  engine?: () => Partial<FakeEngineState>;
  adapters?: () => Partial<FakeAdapterState>;
  /** Runs before the app mounts, and may replace any method of the fakes. */
  prepare?: (fakes: Fakes) => void;
}

/** One state of one screen. Screenshots and component tests run the same scenarios. */
export interface Scenario extends ScenarioSetup {
  /** `screen` and `state` are kebab-case parts of the screenshot's file name. */
  screen: string;
  state: string;
  /** A main state is also captured at width 320, on a tablet and with 200% text. */
  isMain?: boolean;
  steps: ScenarioStep[];
  /** A text that is visible after the last step. */
  expectedText: string;
}

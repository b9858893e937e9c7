import type { EventEmitter } from 'eventemitter3';
import type { LimitFunction } from 'p-limit';
import type { EngineAdapters } from '../adapters/index.ts';
import type { LocalDevice } from '../identity/device.ts';
import type { Settings } from '../settings/types.ts';
import type { Timing } from './timing.ts';
import type { EngineEvents } from './types.ts';

/** What every part of one engine shares. */
export interface EngineContext {
  adapters: EngineAdapters;
  timing: Timing;
  events: EventEmitter<EngineEvents>;
  /** Held while names are chosen and files move into, or directories are deleted from, an output root. */
  lockOutputDirectories: LimitFunction;
  getLocalDevice: () => LocalDevice;
  getSettings: () => Settings;
  onError: (error: unknown) => void;
}

import { EventEmitter } from 'eventemitter3';
import pLimit from 'p-limit';
import type { EngineAdapters } from '../adapters/index.ts';
import { loadSettingsService } from '../settings/settings-service.ts';
import type { SettingsService } from '../settings/types.ts';
import type { EngineContext } from './context.ts';
import { DEFAULT_TIMING } from './timing.ts';
import type { EngineEvents, EngineOptions } from './types.ts';

export async function createContext(
  adapters: EngineAdapters,
  { defaultName, platform, formFactor, timing, onError }: EngineOptions,
): Promise<{ context: EngineContext; settings: SettingsService }> {
  const events = new EventEmitter<EngineEvents>();
  const { deviceId: id, certFingerprint, keyPairRef } = await adapters.identity.loadIdentity();
  const settings = await loadSettingsService(adapters.keyValueStore, defaultName, (newSettings) => {
    events.emit('settingsChanged', newSettings);
  });
  const context: EngineContext = {
    adapters,
    events,
    onError,
    timing: { ...DEFAULT_TIMING, ...timing },
    lockOutputDirectories: pLimit(1),
    getSettings: () => settings.getSettings(),
    getLocalDevice: () => ({
      id,
      name: settings.getSettings().deviceName,
      platform,
      formFactor,
      certFingerprint,
      keyPairRef,
    }),
  };
  return { context, settings };
}

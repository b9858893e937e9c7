import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStore } from '../adapters/key-value-store.ts';
import { EngineError } from '../engine/engine-error.ts';
import { MAX_DEVICE_NAME_LENGTH } from '../identity/device.ts';
import { readDocument, writeDocument } from '../storage/json-document.ts';
import { settingsSchema, type Settings, type SettingsService } from './types.ts';

const STORAGE_KEY = 'settings';

export async function loadSettingsService(
  store: KeyValueStore,
  defaultName: string,
  onChange: (settings: Settings) => void,
): Promise<SettingsService> {
  const deviceName = Array.from(defaultName.trim()).slice(0, MAX_DEVICE_NAME_LENGTH).join('');
  let settings = (await readDocument(store, STORAGE_KEY, settingsSchema)) ?? settingsSchema.parse({ deviceName });
  const runExclusively = pLimit(1);

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const result = settingsSchema.safeParse({ ...settings, ...changes });
    if (!result.success) throw new EngineError('invalid_input', z.prettifyError(result.error));
    await writeDocument(store, STORAGE_KEY, result.data);
    settings = result.data;
    onChange(settings);
  }

  return { getSettings: () => settings, updateSettings: (changes) => runExclusively(updateSettings, changes) };
}

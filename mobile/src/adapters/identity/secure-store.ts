import type { KeyValueStore } from '@crosslane/core';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

/** Holds the comma-separated keys of the installation's secrets, because the secure store cannot list its keys. */
const KEY_INDEX_KEY = 'installation-keys';

/** Items are readable while the phone is locked, and never move to another device through a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** On iOS, its items survive uninstallation. */
export const deviceSecureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

/** Returns a store whose items `clearInstallationSecrets` deletes. */
export function createInstallationSecureStore(): KeyValueStore {
  const runSerially = pLimit(1);
  return {
    getItem: (key) => runSerially(() => deviceSecureStore.getItem(key)),
    setItem: (key, value) => runSerially(() => setIndexedItem(key, value)),
    removeItem: (key) => runSerially(() => deviceSecureStore.removeItem(key)),
  };
}

export async function clearInstallationSecrets(): Promise<void> {
  for (const key of await readKeyIndex()) await deviceSecureStore.removeItem(key);
}

async function setIndexedItem(key: string, value: string): Promise<void> {
  const keys = await readKeyIndex();
  if (!keys.includes(key)) await deviceSecureStore.setItem(KEY_INDEX_KEY, [...keys, key].join(','));
  await deviceSecureStore.setItem(key, value);
}

async function readKeyIndex(): Promise<string[]> {
  return (await deviceSecureStore.getItem(KEY_INDEX_KEY))?.split(',') ?? [];
}

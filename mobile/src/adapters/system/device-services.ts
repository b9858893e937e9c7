import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Clipboard, Haptics, KeepAwake } from '../../platform/system.ts';

const KEEP_AWAKE_TAG = 'transfers';

export function createClipboard(): Clipboard {
  return {
    getText: () => getStringAsync(),
    async setText(text) {
      await setStringAsync(text);
    },
  };
}

export function createHaptics(onError: (error: unknown) => void): Haptics {
  const players = {
    selection: () => selectionAsync(),
    impact: () => impactAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    error: () => notificationAsync(NotificationFeedbackType.Error),
  };
  return { playFeedback: (type) => void players[type]().catch(onError) };
}

export function createKeepAwake(): KeepAwake {
  return {
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}

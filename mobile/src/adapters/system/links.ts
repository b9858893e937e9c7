import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Links } from '../../platform/system.ts';

/** expo-sharing and the development client use `expo-` hosts of the app's scheme for their own purposes. */
const APP_URL = /^crosslane:\/\/(?!expo-)/i;

export function createLinks(onError: (error: unknown) => void): Links {
  let isLaunchUrlDelivered = false;
  return {
    openSettings,
    async openWebUrl(url) {
      await Linking.openURL(url);
    },
    subscribeToUrls(listener) {
      function deliverUrl(url: string | null): void {
        if (url !== null && APP_URL.test(url)) listener(url);
      }

      if (!isLaunchUrlDelivered) Linking.getInitialURL().then(deliverUrl, onError);
      isLaunchUrlDelivered = true;
      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
      return () => subscription.remove();
    },
  };
}

/** iOS lets an app link only to its own page of Settings. */
async function openSettings(page: 'app' | 'wifi' | 'hotspot'): Promise<void> {
  if (Platform.OS === 'ios' || page === 'app') return Linking.openSettings();
  if (page === 'wifi') return Linking.sendIntent('android.settings.WIFI_SETTINGS');
  // Not every vendor exports the hotspot page.
  return Linking.sendIntent('android.settings.TETHER_SETTINGS').catch(() =>
    Linking.sendIntent('android.settings.WIRELESS_SETTINGS'),
  );
}

import { createEngine } from '@crosslane/core';
import { createForwardingAdapters } from '@crosslane/dev/forwarding/forwarding-adapters.ts';
import type { HostApi } from '@crosslane/dev/forwarding/host-api.ts';
import type { AppProps } from '@crosslane/mobile/src/platform/app-adapters.ts';
import axios from 'axios';
import type { PreviewPlatform } from '../preview-options.ts';
import { createAppAdapters } from './app-adapters.ts';
import { createAxiosAdapter } from './axios-adapter.ts';

const DEFAULT_DEVICE_NAMES = { ios: 'iPhone 16', android: 'Galaxy S25' };

/** Opens a session on the dev host, and returns the stand-ins with a loader of the real engine. */
export async function loadLiveProps(
  host: HostApi,
  hostUrl: string,
  platform: PreviewPlatform,
): Promise<Pick<AppProps, 'adapters' | 'loadEngine'>> {
  const session = await host.openSession();
  axios.defaults.adapter = createAxiosAdapter(session);
  const engineAdapters = createForwardingAdapters(session.adapters, hostUrl);
  const adapters = createAppAdapters(engineAdapters, session, platform);

  return {
    adapters,
    loadEngine: () =>
      createEngine(engineAdapters, {
        ...session.engineOptions,
        defaultName: DEFAULT_DEVICE_NAMES[platform],
        platform,
        formFactor: 'phone',
        onError: adapters.logError,
      }),
  };
}

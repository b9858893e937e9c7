import type { HostApi } from '@crosslane/dev/forwarding/host-api.ts';
import { connectToHost } from '@crosslane/dev/forwarding/host-connection.ts';
import { version } from '@crosslane/mobile/package.json';
import { App } from '@crosslane/mobile/src/app.tsx';
import type { AppProps } from '@crosslane/mobile/src/platform/app-adapters.ts';
import type { ReactElement } from 'react';
import { loadLiveProps } from './adapters/load-live-props.ts';
import { ControlPanel } from './controls/control-panel.tsx';
import { FramedPage } from './controls/framed-page.tsx';
import { emulateDevice } from './device/emulate-device.tsx';
import type { PreviewOptions } from './preview-options.ts';
import { createScenarioProps } from './scenarios/create-scenario-props.ts';

const MIN_FRAMED_WIDTH = 900;

function createAppPage(props: Pick<AppProps, 'adapters' | 'loadEngine'>, options: PreviewOptions): ReactElement {
  emulateDevice(options);
  return <App {...props} themeVariant={options.platform} appVersion={version} />;
}

/** Returns the app, or in a wide window the page that frames it. `onDisconnect` reports the loss of the dev host. */
export async function loadPage(options: PreviewOptions, onDisconnect: () => void): Promise<ReactElement> {
  const { hostUrl, platform, scenarioName } = options;
  const isFramed = options.isFrameAllowed && window.innerWidth >= MIN_FRAMED_WIDTH;
  if (scenarioName)
    return isFramed ? <FramedPage /> : createAppPage(createScenarioProps(scenarioName, platform), options);

  if (!hostUrl) throw new Error('the page has no dev host address; start it with npm run dev');
  const host = await connectToHost<HostApi>(hostUrl, onDisconnect);
  if (!isFramed) return createAppPage(await loadLiveProps(host, hostUrl, platform), options);
  return (
    <FramedPage>
      <ControlPanel controls={host.controls} options={options} />
    </FramedPage>
  );
}

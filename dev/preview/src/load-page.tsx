import type { HostApi } from '@crosslane/dev/forwarding/host-api.ts';
import { connectToHost } from '@crosslane/dev/forwarding/host-connection.ts';
import { version } from '@crosslane/mobile/package.json';
import { App } from '@crosslane/mobile/src/app.tsx';
import type { ReactElement } from 'react';
import { loadLiveProps } from './adapters/load-live-props.ts';
import { ControlPanel } from './controls/control-panel.tsx';
import { FramedPage } from './controls/framed-page.tsx';
import { emulateDevice } from './device/emulate-device.tsx';
import type { PreviewOptions } from './preview-options.ts';
import { ScenarioPage } from './scenarios/scenario-page.tsx';

const MIN_FRAMED_WIDTH = 900;

/** Returns the app, or in a wide window the page that frames it. `onDisconnect` reports the loss of the dev host. */
export async function loadPage(options: PreviewOptions, onDisconnect: () => void): Promise<ReactElement> {
  const { hostUrl, platform, scenarioName } = options;
  const isFramed = options.isFrameAllowed && window.innerWidth >= MIN_FRAMED_WIDTH;
  if (!isFramed) emulateDevice(options);

  if (scenarioName) {
    if (isFramed) return <FramedPage />;
    return <ScenarioPage initialScenarioName={scenarioName} platform={platform} appVersion={version} />;
  }

  if (!hostUrl) throw new Error('the page has no dev host address; start it with npm run dev');
  const host = await connectToHost<HostApi>(hostUrl, onDisconnect);
  if (isFramed) {
    return (
      <FramedPage>
        <ControlPanel controls={host.controls} options={options} />
      </FramedPage>
    );
  }
  const { adapters, loadEngine } = await loadLiveProps(host, hostUrl, platform);
  return <App adapters={adapters} loadEngine={loadEngine} themeVariant={platform} appVersion={version} />;
}

import type { ControlStatus, DevControls } from '@crosslane/dev/forwarding/host-api.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { getUrlWithOption, type PreviewOptions } from '../preview-options.ts';
import { OptionButtons } from './option-buttons.tsx';
import { PeerControls } from './peer-controls.tsx';

const STATUS_INTERVAL_MS = 250;

interface ControlPanelProps {
  controls: DevControls;
  options: PreviewOptions;
}

export function ControlPanel({ controls, options }: ControlPanelProps): ReactElement {
  const [status, setStatus] = useState<ControlStatus | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    const timer = setInterval(() => void controls.getStatus().then(setStatus), STATUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls]);

  function reportFailure(action: Promise<void>): void {
    setErrorMessage(null);
    action.catch((error: unknown) => setErrorMessage(String(error)));
  }

  return (
    <aside className="controls">
      <h1>Dev controls</h1>
      {errorMessage && <div role="alert">{errorMessage}</div>}
      <section aria-label="This phone">
        <h2>This phone</h2>
        {status?.account && (
          <p>
            Sign in as <b>{status.account.email}</b>. Mailed code: <b>{status.account.latestCode ?? 'none'}</b>
          </p>
        )}
        <div className="button-row">
          <OptionButtons
            labels={{ ios: 'iOS', android: 'Android' }}
            selectedValue={options.platform}
            onSelect={(platform) => location.assign(getUrlWithOption('theme', platform))}
          />
          <OptionButtons
            labels={{ '1': '100% text', '2': '200% text' }}
            selectedValue={String(options.fontScale)}
            onSelect={(fontScale) => location.assign(getUrlWithOption('fontScale', fontScale))}
          />
        </div>
        <div className="button-row">
          <OptionButtons
            labels={{ fast: 'Fast Wi-Fi', slow: 'Slow Wi-Fi', offline: 'No Wi-Fi' }}
            selectedValue={status?.networkMode}
            onSelect={(mode) => reportFailure(controls.setNetworkMode(mode))}
          />
        </div>
        <div className="button-row">
          <button onClick={() => reportFailure(controls.sharePhotos())}>Share photos from another app</button>
        </div>
      </section>
      {status?.peers.map((peer) => (
        <PeerControls key={peer.name} controls={controls} peer={peer} onAction={reportFailure} />
      ))}
    </aside>
  );
}

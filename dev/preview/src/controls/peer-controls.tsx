import type { ControlStatus, DevControls, SampleKind } from '@crosslane/dev/forwarding/host-api.ts';
import type { ReactElement } from 'react';
import { chooseFiles } from '../adapters/file-chooser.ts';
import { CAMERA_CHANNEL_NAME } from '../adapters/scanner-view.tsx';
import { OptionButtons } from './option-buttons.tsx';

const SAMPLE_LABELS: Record<SampleKind, string> = {
  photos: 'Photos',
  live_photo: 'Live Photo',
  motion_photo: 'Motion photo',
  text: 'Text',
  archives: 'Archives',
  large_file: 'Large file',
};

interface PeerControlsProps {
  controls: DevControls;
  peer: ControlStatus['peers'][number];
  /** Receives the promise of each action that the user starts. */
  onAction: (action: Promise<void>) => void;
}

export function PeerControls({ controls, peer, onAction }: PeerControlsProps): ReactElement {
  const { name, isOnline, isRemote } = peer;

  async function sendChosenFile(): Promise<void> {
    const [file] = await chooseFiles({});
    if (!file) return;
    const reader = file.stream().getReader();
    await controls.sendFile(name, file.name, async () => (await reader.read()).value ?? null);
  }

  async function showCodeToCamera(): Promise<void> {
    const image = new Blob([await controls.getPairingImage(name)]);
    new BroadcastChannel(CAMERA_CHANNEL_NAME).postMessage(image);
  }

  return (
    <section aria-label={name}>
      <h2>{name}</h2>
      <p>{isRemote ? 'On another network. Once the app is signed in, it sends:' : 'Accepts every offer. It sends:'}</p>
      <div className="button-row">
        <OptionButtons
          labels={SAMPLE_LABELS}
          isDisabled={!isOnline}
          onSelect={(kind) => onAction(controls.sendSample(name, kind))}
        />
        <button disabled={!isOnline} onClick={() => onAction(sendChosenFile())}>
          Choose a file…
        </button>
      </div>
      <div className="button-row">
        <button onClick={() => onAction(controls.setPeerOnline(name, !isOnline))}>
          {isOnline ? 'Go offline' : 'Go online'}
        </button>
        {!isRemote && <button onClick={() => onAction(controls.reinstallPeer(name))}>Reinstall</button>}
        <button disabled={!isOnline} onClick={() => onAction(showCodeToCamera())}>
          Show QR to camera
        </button>
      </div>
    </section>
  );
}

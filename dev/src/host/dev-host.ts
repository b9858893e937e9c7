import path from 'node:path';
import type { DevControls, DeviceSession, HostApi } from '../forwarding/host-api.ts';
import type { PeerProfile } from '../sample-peers/profiles.ts';
import { startSamplePeer, type SamplePeer } from '../sample-peers/sample-peer.ts';
import { createDevControls, type DevControlOptions } from './dev-controls.ts';
import { createLoopbackNetwork, type DevNetwork } from './dev-network.ts';
import { startHostServer } from './host-server.ts';
import { createPreviewDevice, type PreviewDevice } from './preview-device.ts';

export interface DevHostOptions extends Pick<DevControlOptions, 'getAccountStatus'> {
  /** Holds one subdirectory per device. */
  dataDirectory: string;
  network: DevNetwork;
  /** Applies to the previewed app and to every peer. */
  engineOptions: DeviceSession['engineOptions'];
  onPeerError: (error: unknown) => void;
}

/** The Node side of the preview: the previewed device, the sample peers and the server that the page talks to. */
export interface DevHost {
  url: string;
  device: PreviewDevice;
  controls: DevControls;
  startPeer: (profile: PeerProfile) => Promise<SamplePeer>;
  stop: () => Promise<void>;
}

export async function startDevHost(options: DevHostOptions): Promise<DevHost> {
  const { dataDirectory, network, engineOptions, getAccountStatus, onPeerError } = options;
  const peers: SamplePeer[] = [];
  const device = await createPreviewDevice({ directory: path.join(dataDirectory, 'preview'), network, engineOptions });
  const outboxDirectory = path.join(dataDirectory, 'outbox');
  const controls = await createDevControls({ device, peers, outboxDirectory, getAccountStatus });
  const server = await startHostServer({
    createApi: (scope): HostApi => ({ controls, openSession: () => device.openSession(scope) }),
    getFilePath: device.getFilePath,
  });

  return {
    url: server.url,
    device,
    controls,
    async startPeer(profile) {
      const peer = await startSamplePeer({
        ...profile,
        ...engineOptions,
        directory: path.join(dataDirectory, profile.name.toLowerCase().replaceAll(' ', '-')),
        network: profile.isRemote ? createLoopbackNetwork() : network,
        onError: onPeerError,
      });
      peers.push(peer);
      return peer;
    },
    async stop() {
      await server.stop();
      await Promise.all(peers.map((peer) => peer.setOnline(false)));
    },
  };
}

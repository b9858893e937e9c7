import { appendFile, mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toBuffer } from 'qrcode';
import type { ControlStatus, DevControls } from '../forwarding/host-api.ts';
import { createSampleFiles, SAMPLE_TEXT } from '../sample-peers/sample-files.ts';
import type { SamplePeer } from '../sample-peers/sample-peer.ts';
import type { PreviewDevice } from './preview-device.ts';
import { describeFile } from './source-files.ts';

export interface DevControlOptions {
  device: PreviewDevice;
  peers: SamplePeer[];
  /** Receives the files that the peers send. */
  outboxDirectory: string;
  getAccountStatus: () => ControlStatus['account'];
}

export async function createDevControls(options: DevControlOptions): Promise<DevControls> {
  const { device, peers, outboxDirectory, getAccountStatus } = options;
  await mkdir(outboxDirectory, { recursive: true });

  function getPeer(peerName: string): SamplePeer {
    const peer = peers.find(({ name }) => name === peerName);
    if (!peer) throw new Error(`no sample peer is named ${peerName}`);
    return peer;
  }

  return {
    getStatus: async () => ({
      networkMode: device.networkConditions.getMode(),
      peers: peers.map(({ name, isOnline, isRemote }) => ({ name, isOnline, isRemote })),
      account: getAccountStatus(),
    }),
    setNetworkMode: device.networkConditions.setMode,
    setPeerOnline: (peerName, isOnline) => getPeer(peerName).setOnline(isOnline),
    reinstallPeer: (peerName) => getPeer(peerName).reinstallApp(),
    async sharePhotos() {
      device.emitShare({ files: await createSampleFiles('photos', outboxDirectory), text: null });
    },
    async sendSample(peerName, kind) {
      const { transfers } = getPeer(peerName).engine;
      if (kind === 'text') await transfers.sendText([device.id], SAMPLE_TEXT);
      else await transfers.sendFiles([device.id], { files: await createSampleFiles(kind, outboxDirectory) });
    },
    async sendFile(peerName, fileName, readSlice) {
      const filePath = path.join(await mkdtemp(path.join(outboxDirectory, 'file-')), path.basename(fileName));
      await writeFile(filePath, '');
      for (let slice = await readSlice(); slice; slice = await readSlice()) await appendFile(filePath, slice);
      await getPeer(peerName).engine.transfers.sendFiles([device.id], { files: [describeFile(filePath)] });
    },
    async getPairingImage(peerName) {
      const { pairingUrl } = getPeer(peerName).engine.getNetworkStatus();
      if (!pairingUrl) throw new Error(`${peerName} has no pairing URL while it is offline`);
      return new Uint8Array(await toBuffer(pairingUrl));
    },
  };
}

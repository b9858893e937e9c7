import type { Prober } from '../discovery/prober.ts';
import type { EngineContext } from '../engine/context.ts';
import { EngineError } from '../engine/engine-error.ts';
import { dialEndpoints } from './dialer.ts';
import type { PeerDirectory } from './peer-directory.ts';
import type { PeerService } from './types.ts';

export function createPeerService(context: EngineContext, directory: PeerDirectory, prober: Prober): PeerService {
  function checkIsOtherDevice(deviceId: string): void {
    if (deviceId === context.getLocalDevice().id) {
      throw new EngineError('invalid_input', `deviceId ${deviceId} is this device`);
    }
  }

  return {
    listPeers: () => directory.listPeers(),

    setTrusted: async (peerId, trusted) => directory.pinDevice(directory.getPeer(peerId), { trusted }),

    unpairPeer: (peerId) => directory.deletePin(peerId),

    async pairPeer(info) {
      checkIsOtherDevice(info.id);
      const endpoints = info.addresses.map((host) => ({ host, port: info.port }));
      await directory.repinDevice(info, { isPairedByQr: true, endpoints });
      await prober.probeCandidate(directory.presence.addHint({ ...info, endpoints }));
      return directory.getPeer(info.id);
    },

    async replacePin(peerId, fingerprint) {
      await directory.repinDevice({ ...directory.getPeer(peerId), fingerprint });
      prober.addHint({ id: peerId, fingerprint, endpoints: directory.getEndpoints(peerId) });
    },

    async findPeerAtAddress(host, port) {
      const dial = dialEndpoints(context, [{ host, port }], null, context.timing.handshakeTimeoutMs);
      const { connection, device, endpoint } = await dial.catch((cause: unknown) => {
        throw new EngineError('unreachable', `no device answers at host ${host}, port ${port}`, { cause });
      });
      connection.close();
      checkIsOtherDevice(device.id);
      await prober.probeCandidate(directory.presence.addHint({ ...device, endpoints: [endpoint] }));
      return directory.getPeer(device.id);
    },
  };
}

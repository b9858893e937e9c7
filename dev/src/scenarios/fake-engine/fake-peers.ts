import { EngineError, type Peer, type PeerService } from '@crosslane/core';
import { createPeer } from '../sample-data/devices.ts';
import type { ObservableValue } from './observable-value.ts';

export function createFakePeerService(peers: ObservableValue<Peer[]>): PeerService {
  function updatePeer(peerId: string, changes: Partial<Peer>): void {
    peers.set(peers.get().map((peer) => (peer.id === peerId ? { ...peer, ...changes } : peer)));
  }

  return {
    listPeers: peers.get,
    setTrusted: async (peerId, trusted) => updatePeer(peerId, { trusted, isPinned: true }),
    unpairPeer: async (peerId) => updatePeer(peerId, { trusted: false, isPinned: false, isPairedByQr: false }),
    replacePin: async (peerId, fingerprint) =>
      updatePeer(peerId, { fingerprint, changedFingerprint: null, trusted: false, route: 'lan' }),
    async pairPeer({ addresses, port, ...device }) {
      const peer = createPeer(0, { ...device, lastIp: addresses[0] ?? null, lastPort: port, isPairedByQr: true });
      peers.set([...peers.get().filter(({ id }) => id !== peer.id), peer]);
      return peer;
    },
    async findPeerAtAddress(host, port) {
      const peer = peers.get().find(({ lastIp, lastPort }) => lastIp === host && lastPort === port);
      if (peer === undefined) throw new EngineError('unreachable', `no peer listens at host ${host}, port ${port}`);
      return peer;
    },
  };
}

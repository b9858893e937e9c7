import type { DeviceSummary } from '../identity/device.ts';
import type { PairingInfo } from './pairing-url.ts';

export type Route = 'lan' | 'remote';

export interface Peer extends DeviceSummary {
  /** Offers from a trusted peer are accepted without a prompt. */
  trusted: boolean;
  lastIp: string | null;
  lastPort: number | null;
  /** True when the peer is linked to the signed-in account. */
  remoteLinked: boolean;
  lastSeenAt: number;
  /** False until the user sends to, accepts from, trusts or scans the peer. */
  isPinned: boolean;
  isPairedByQr: boolean;
  /** The route that a transfer would take now, or null when the peer is offline. */
  route: Route | null;
  /** The fingerprint that answers under this device ID in place of the expected one. Null while that one answers. */
  changedFingerprint: string | null;
}

export interface PeerService {
  /** Returns the online, pinned and linked peers, each once, ordered by name. */
  listPeers(): Peer[];
  /** Trusting also pins the peer. */
  setTrusted(peerId: string, trusted: boolean): Promise<void>;
  /** Deletes the pin and the trust flag. */
  unpairPeer(peerId: string): Promise<void>;
  /**
   * Pins the device of a QR code and probes it; the result's `route` is null when it is unreachable. A different
   * stored pin is replaced, which clears trust.
   */
  pairPeer(info: PairingInfo): Promise<Peer>;
  /** Replaces the pin with the `changedFingerprint` that the user has confirmed, and clears trust. */
  replacePin(peerId: string, fingerprint: string): Promise<void>;
  /** Returns the device that listens at the address, without pinning it. Rejects with `unreachable`. */
  findPeerAtAddress(host: string, port: number): Promise<Peer>;
}

import { LanPresence, mergeEndpoints } from '../discovery/lan-presence.ts';
import type { EngineContext } from '../engine/context.ts';
import { EngineError } from '../engine/engine-error.ts';
import { toDeviceSummary, type DeviceSummary } from '../identity/device.ts';
import type { LinkedDevice } from '../remote/types.ts';
import type { Endpoint, PeerIdentity } from './dialer.ts';
import { PinStore, type PinnedPeer } from './pin-store.ts';
import type { Peer } from './types.ts';

/** A change of `lastSeenAt` alone is stored and published at most this often. */
const LAST_SEEN_PRECISION_MS = 60_000;
const MAX_STORED_ENDPOINTS = 4;

/** Merges the pins, the local network and the account's registry into one list of peers. */
export class PeerDirectory {
  readonly pins: PinStore;
  readonly presence = new LanPresence((deviceId) => this.pins.getPeer(deviceId) !== undefined);
  private readonly context: EngineContext;
  private readonly changedFingerprints = new Map<string, string>();
  private linkedDevices = new Map<string, LinkedDevice>();
  private publishedJson = '';

  constructor(context: EngineContext) {
    this.context = context;
    this.pins = new PinStore(context.adapters.keyValueStore);
  }

  listPeers(): Peer[] {
    const localPeerIds = [...this.pins.listPeers(), ...this.presence.listCandidates()].map(({ id }) => id);
    return [...new Set([...localPeerIds, ...this.linkedDevices.keys()])]
      .flatMap((peerId) => this.findPeer(peerId) ?? [])
      .sort((left, right) => left.name.localeCompare(right.name) || left.id.localeCompare(right.id));
  }

  getPeer(peerId: string): Peer {
    const peer = this.findPeer(peerId);
    if (!peer) throw new EngineError('not_found', `no peer has peerId ${peerId}`);
    return peer;
  }

  findPeer(peerId: string): Peer | null {
    const pinned = this.pins.getPeer(peerId);
    const candidate = this.presence.getCandidate(peerId);
    const linked = this.linkedDevices.get(peerId);
    const fingerprint = this.getExpectedFingerprint(peerId);
    const lanDevice = candidate?.device?.fingerprint === fingerprint ? candidate?.device : null;
    const device = linked ?? lanDevice ?? pinned;
    if (!device || !fingerprint) return null;
    const [endpoint] = this.getEndpoints(peerId);
    const changedFingerprint = this.changedFingerprints.get(peerId) ?? null;
    return {
      ...toDeviceSummary({ ...device, id: peerId, fingerprint }),
      trusted: pinned?.trusted ?? false,
      lastIp: endpoint?.host ?? null,
      lastPort: endpoint?.port ?? null,
      remoteLinked: linked !== undefined,
      lastSeenAt: Math.max(
        pinned?.lastSeenAt ?? 0,
        candidate?.lastSeenAt ?? 0,
        linked ? Date.parse(linked.lastSeenAt) : 0,
      ),
      isPinned: pinned !== undefined,
      isPairedByQr: pinned?.isPairedByQr ?? false,
      route: lanDevice ? 'lan' : linked?.isOnline ? 'remote' : null,
      changedFingerprint: changedFingerprint === fingerprint ? null : changedFingerprint,
    };
  }

  /** The pin, else the registry's fingerprint, else that of the discovered device while it is online. */
  getExpectedFingerprint(peerId: string): string | undefined {
    const source =
      this.pins.getPeer(peerId) ?? this.linkedDevices.get(peerId) ?? this.presence.getCandidate(peerId)?.device;
    return source?.fingerprint;
  }

  getEndpoints(peerId: string): Endpoint[] {
    return (this.presence.getCandidate(peerId) ?? this.pins.getPeer(peerId))?.endpoints ?? [];
  }

  isTrusted({ id, fingerprint }: PeerIdentity): boolean {
    const pinned = this.pins.getPeer(id);
    return pinned?.fingerprint === fingerprint && pinned.trusted;
  }

  isRemoteOnline(peerId: string): boolean {
    return this.linkedDevices.get(peerId)?.isOnline ?? false;
  }

  setLinkedDevices(devices: readonly LinkedDevice[]): void {
    this.linkedDevices = new Map(devices.map((device) => [device.deviceId, device]));
    this.linkedDevices.delete(this.context.getLocalDevice().id);
    this.publishPeers();
  }

  /** Pins the device and applies `changes`. Does nothing when another fingerprint is pinned under its ID. */
  pinDevice(device: DeviceSummary, changes: Partial<PinnedPeer> = {}): Promise<void> {
    return this.updatePin(device.id, (pinned = this.createPin(device)) =>
      pinned.fingerprint === device.fingerprint ? { ...pinned, ...changes } : pinned,
    );
  }

  /** Like `pinDevice`, but replaces another pin, and with it the trust flag. Only an explicit re-pair calls it. */
  repinDevice(device: DeviceSummary, changes: Partial<PinnedPeer> = {}): Promise<void> {
    return this.updatePin(device.id, (pinned) => ({
      ...(pinned?.fingerprint === device.fingerprint ? pinned : this.createPin(device)),
      ...changes,
    }));
  }

  deletePin(peerId: string): Promise<void> {
    return this.updatePin(peerId, () => undefined);
  }

  /** Records a `hello` that passed the identity check. `endpoint` is where this device dialed it, if on the LAN. */
  recordContact(device: DeviceSummary, endpoint: Endpoint | null): void {
    const now = Date.now();
    if (endpoint) this.presence.markOnline(device, endpoint, now);
    this.changedFingerprints.delete(device.id);
    this.publishPeers();
    const pinned = this.pins.getPeer(device.id);
    if (!pinned) return;
    const endpoints = mergeEndpoints(endpoint ? [endpoint] : [], pinned.endpoints).slice(0, MAX_STORED_ENDPOINTS);
    const hasNewEndpoint = mergeEndpoints(pinned.endpoints, endpoints).length > pinned.endpoints.length;
    if (!hasNewEndpoint && device.name === pinned.name && now - pinned.lastSeenAt < LAST_SEEN_PRECISION_MS) return;
    this.updatePin(device.id, (current) =>
      current?.fingerprint === device.fingerprint ? { ...current, ...device, endpoints, lastSeenAt: now } : current,
    ).catch(this.context.onError);
  }

  /** Keeps the unexpected fingerprint in memory for the re-pair screen. Stored state does not change. */
  recordIdentityChange(peerId: string, actualFingerprint: string): void {
    if (this.pins.getPeer(peerId) || this.linkedDevices.has(peerId)) {
      this.changedFingerprints.set(peerId, actualFingerprint);
    }
    this.publishPeers();
  }

  /** Emits `peersChanged` when the list differs from the last one emitted. */
  publishPeers(): void {
    const peers = this.listPeers();
    const json = JSON.stringify(
      peers.map((peer) => ({ ...peer, lastSeenAt: Math.floor(peer.lastSeenAt / LAST_SEEN_PRECISION_MS) })),
    );
    if (json === this.publishedJson) return;
    this.publishedJson = json;
    this.context.events.emit('peersChanged', peers);
  }

  private createPin(device: DeviceSummary): PinnedPeer {
    const endpoints = this.getEndpoints(device.id).slice(0, MAX_STORED_ENDPOINTS);
    return { ...toDeviceSummary(device), trusted: false, isPairedByQr: false, endpoints, lastSeenAt: Date.now() };
  }

  private async updatePin(peerId: string, update: Parameters<PinStore['updatePeer']>[1]): Promise<void> {
    await this.pins.updatePeer(peerId, update);
    this.publishPeers();
  }
}

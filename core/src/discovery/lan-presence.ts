import type { DeviceSummary } from '../identity/device.ts';
import type { Endpoint } from '../peers/dialer.ts';
import { MAX_PEER_ADDRESSES } from '../peers/pairing-url.ts';
import type { AddressHint } from './service-record.ts';

/** Bounds the memory and the probes that a flood of records can cause. */
const MAX_CANDIDATES = 256;

/** A device that may be on the local network. */
export interface LanCandidate extends AddressHint {
  /** What the device said in its last authenticated `hello`, or null while it is offline. */
  device: DeviceSummary | null;
  lastSeenAt: number;
  lastHintedAt: number;
  lastProbedAt: number;
  hasUnprobedHint: boolean;
  /** False from any failed dial until the next successful probe. */
  isAnswering: boolean;
}

/** Returns the distinct endpoints, earlier lists first. */
export function mergeEndpoints(...lists: (readonly Endpoint[])[]): Endpoint[] {
  const endpoints = new Map(lists.flat().map((endpoint) => [`${endpoint.host} ${endpoint.port}`, endpoint]));
  return [...endpoints.values()].slice(0, MAX_PEER_ADDRESSES);
}

/** The table of devices on the local network. It performs no I/O. */
export class LanPresence {
  private readonly candidates = new Map<string, LanCandidate>();
  private readonly isPinned: (deviceId: string) => boolean;

  constructor(isPinned: (deviceId: string) => boolean) {
    this.isPinned = isPinned;
  }

  listCandidates(): LanCandidate[] {
    return [...this.candidates.values()];
  }

  getCandidate(deviceId: string): LanCandidate | undefined {
    return this.candidates.get(deviceId);
  }

  /** A hint cannot displace the endpoint at which an online device answers. */
  addHint(hint: AddressHint): LanCandidate {
    const candidate = this.candidates.get(hint.id) ?? this.createCandidate(hint);
    const verifiedEndpoints = candidate.device ? candidate.endpoints.slice(0, 1) : [];
    candidate.endpoints = mergeEndpoints(verifiedEndpoints, hint.endpoints, candidate.endpoints);
    candidate.fingerprint = hint.fingerprint;
    candidate.lastHintedAt = Date.now();
    return candidate;
  }

  markOnline(device: DeviceSummary, endpoint: Endpoint, now: number): void {
    const candidate = this.candidates.get(device.id) ?? this.createCandidate(device);
    candidate.endpoints = mergeEndpoints([endpoint], candidate.endpoints);
    candidate.device = device;
    candidate.lastSeenAt = now;
  }

  /** A device stays listed until it expires, unless another key answers in its place. */
  markDialFailed(deviceId: string, isIdentityChanged: boolean): void {
    const candidate = this.candidates.get(deviceId);
    if (!candidate) return;
    candidate.isAnswering = false;
    if (isIdentityChanged) candidate.device = null;
  }

  /** Marks the devices that were last seen at or before `deadline` as offline. */
  expireDevices(deadline: number): void {
    for (const candidate of this.candidates.values()) {
      if (candidate.lastSeenAt <= deadline) candidate.device = null;
    }
  }

  /** Forgets the unpinned devices that have neither answered nor been announced since `deadline`. */
  deleteDepartedCandidates(deadline: number): void {
    for (const { id, lastSeenAt, lastHintedAt } of this.candidates.values()) {
      if (Math.max(lastSeenAt, lastHintedAt) < deadline && !this.isPinned(id)) this.candidates.delete(id);
    }
  }

  private createCandidate({ id, fingerprint }: Omit<AddressHint, 'endpoints'>): LanCandidate {
    if (this.candidates.size >= MAX_CANDIDATES) this.evictCandidate();
    const candidate = {
      id,
      fingerprint,
      endpoints: [],
      device: null,
      lastSeenAt: 0,
      lastHintedAt: 0,
      lastProbedAt: 0,
      hasUnprobedHint: false,
      isAnswering: false,
    };
    this.candidates.set(id, candidate);
    return candidate;
  }

  private evictCandidate(): void {
    const candidates = this.listCandidates().filter(({ id }) => !this.isPinned(id));
    const evicted = candidates.find((candidate) => !candidate.device) ?? candidates.at(-1);
    if (evicted) this.candidates.delete(evicted.id);
  }
}

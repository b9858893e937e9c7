import type { EngineContext } from '../engine/context.ts';
import type { PeerConnector } from '../peers/peer-connector.ts';
import type { PeerDirectory } from '../peers/peer-directory.ts';
import { isPeerFailure } from '../protocol/errors.ts';
import type { LanCandidate } from './lan-presence.ts';
import type { AddressHint } from './service-record.ts';

const TICKS_PER_FAST_PROBE = 4;
/** The lifetime of an mDNS record. Until it ends, the OS may not report a device that returns. */
const DEPARTURE_TIMEOUT_MS = 75 * 60 * 1_000;

export interface ProberOptions {
  hasUnfinishedTransfer: (peerId: string) => boolean;
  /** Called when a probe succeeds after a failed dial, or for the first time. */
  onPeerAppeared: (peerId: string) => void;
}

/** Phone APIs deliver no periodic announcement, so a successful probe counts as one. */
export class Prober {
  private readonly context: EngineContext;
  private readonly directory: PeerDirectory;
  private readonly connector: PeerConnector;
  private readonly options: ProberOptions;
  private readonly tickMs: number;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(context: EngineContext, directory: PeerDirectory, connector: PeerConnector, options: ProberOptions) {
    this.context = context;
    this.directory = directory;
    this.connector = connector;
    this.options = options;
    this.tickMs = context.timing.fastProbeIntervalMs / TICKS_PER_FAST_PROBE;
  }

  /** Probes every known address now, and periodically from then on. */
  restart(): void {
    this.stop();
    // Discovery has restarted too, and reports again the devices that are still there.
    this.directory.presence.deleteDepartedCandidates(Date.now() - this.context.timing.peerExpiryMs);
    for (const peer of this.directory.pins.listPeers()) this.directory.presence.addHint(peer);
    for (const candidate of this.directory.presence.listCandidates()) void this.probeCandidate(candidate);
    this.timer = setInterval(() => this.probeDueCandidates(), this.tickMs);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  /** Probes the device at once, or at the next tick when it was just probed. */
  addHint(hint: AddressHint): void {
    if (hint.id === this.context.getLocalDevice().id) return;
    const candidate = this.directory.presence.addHint(hint);
    if (Date.now() - candidate.lastProbedAt >= this.tickMs) void this.probeCandidate(candidate);
    else candidate.hasUnprobedHint = true;
  }

  async probeCandidate(candidate: LanCandidate): Promise<void> {
    candidate.lastProbedAt = Date.now();
    candidate.hasUnprobedHint = false;
    const fingerprint = this.directory.getExpectedFingerprint(candidate.id) ?? candidate.fingerprint;
    try {
      await this.connector.probePeer({ id: candidate.id, fingerprint });
    } catch (error) {
      if (!isPeerFailure(error)) this.context.onError(error);
      return;
    }
    if (candidate.isAnswering) return;
    candidate.isAnswering = true;
    this.options.onPeerAppeared(candidate.id);
  }

  /** Probes overlap on purpose: one that started during an outage waits for TCP's retransmission backoff. */
  private probeDueCandidates(): void {
    const { probeIntervalMs, fastProbeIntervalMs, peerExpiryMs } = this.context.timing;
    const now = Date.now();
    for (const candidate of this.directory.presence.listCandidates()) {
      const intervalMs = this.options.hasUnfinishedTransfer(candidate.id) ? fastProbeIntervalMs : probeIntervalMs;
      const isDue = Math.abs(now - candidate.lastProbedAt) > intervalMs - this.tickMs;
      if (isDue || candidate.hasUnprobedHint) void this.probeCandidate(candidate);
    }
    this.directory.presence.expireDevices(now - peerExpiryMs);
    this.directory.presence.deleteDepartedCandidates(now - DEPARTURE_TIMEOUT_MS);
    this.directory.publishPeers();
  }
}

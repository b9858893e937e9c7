export const DEFAULT_TIMING = {
  probeIntervalMs: 5_000,
  /** Applies to a peer with an unfinished outgoing transfer. */
  fastProbeIntervalMs: 2_000,
  peerExpiryMs: 15_000,
  handshakeTimeoutMs: 10_000,
  pingIntervalMs: 2_000,
  readTimeoutMs: 8_000,
  promptTimeoutMs: 60_000,
  initialRetryDelayMs: 2_000,
  checkpointIntervalMs: 1_000,
  progressIntervalMs: 100,
  transferExpiryMs: 7 * 24 * 60 * 60 * 1_000,
};

export type Timing = typeof DEFAULT_TIMING;

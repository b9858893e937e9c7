import { toDeviceSummary, type DeviceSummary } from '../identity/device.ts';
import type { Transfer } from './types.ts';

/** The stored form of a transfer. */
export interface TransferRecord extends Omit<Transfer, 'peerId' | 'bytesPerSecond' | 'etaSeconds' | 'nextRetryAt'> {
  /** The protocol's `transferId`. It differs from `id` for an incoming transfer, because the peer chooses it. */
  protocolId: string;
  attempt: number;
  chunkSize: number;
  emptyDirectories: string[];
  lastProgressAt: number;
  /** True once removed from the history. The record stays until it expires, to answer a late re-offer. */
  isHidden: boolean;
  /** Incoming only: the `contentDigest` of this attempt's offer. */
  offerDigest: string | null;
  /** Outgoing only: true until the receiver has confirmed the cancellation. */
  isCancelPending: boolean;
  /** Outgoing only: true while a resume or a retry may read the sources. */
  holdsSources: boolean;
}

type InitialFields = Pick<
  TransferRecord,
  'id' | 'protocolId' | 'direction' | 'route' | 'chunkSize' | 'text' | 'emptyDirectories'
>;

export function createTransferRecord(
  peer: DeviceSummary,
  fields: InitialFields & Partial<TransferRecord>,
): TransferRecord {
  const now = Date.now();
  return {
    peer: toDeviceSummary(peer),
    state: 'pending',
    error: null,
    attempt: 0,
    batchId: null,
    totalBytes: 0,
    doneBytes: 0,
    fileCount: 0,
    doneFileCount: 0,
    failedFileCount: 0,
    createdAt: now,
    acceptedAt: null,
    lastProgressAt: now,
    finishedAt: null,
    localPauseReason: null,
    peerPauseReason: null,
    isHidden: false,
    offerDigest: null,
    isCancelPending: false,
    holdsSources: fields.direction === 'out',
    ...fields,
  };
}

export function toTransfer(record: TransferRecord, bytesPerSecond = 0, nextRetryAt: number | null = null): Transfer {
  return {
    id: record.id,
    direction: record.direction,
    peerId: record.peer.id,
    peer: record.peer,
    state: record.state,
    route: record.route,
    totalBytes: record.totalBytes,
    doneBytes: record.doneBytes,
    createdAt: record.createdAt,
    acceptedAt: record.acceptedAt,
    finishedAt: record.finishedAt,
    error: record.error,
    batchId: record.batchId,
    fileCount: record.fileCount,
    doneFileCount: record.doneFileCount,
    failedFileCount: record.failedFileCount,
    text: record.text,
    localPauseReason: record.localPauseReason,
    peerPauseReason: record.peerPauseReason,
    bytesPerSecond,
    etaSeconds: bytesPerSecond > 0 ? (record.totalBytes - record.doneBytes) / bytesPerSecond : null,
    nextRetryAt,
  };
}

/** Incoming transfers are keyed by sender fingerprint, so that no peer can address another peer's transfer. */
export function getIncomingKey(senderFingerprint: string, protocolId: string): string {
  return `${senderFingerprint}/${protocolId}`;
}

import type { DeviceSummary } from '../identity/device.ts';
import type { Route } from '../peers/types.ts';

/** `pending` has not reached the peer yet: it is connecting, or waiting for an offline peer to appear. */
export type TransferState =
  | 'pending'
  | 'awaiting_accept'
  | 'active'
  | 'paused'
  | 'interrupted'
  | 'completed'
  | 'failed'
  | 'declined'
  | 'canceled';

export type TransferErrorCode =
  // State `declined`. The code is null when the user declined.
  | 'prompt_timeout'
  | 'not_enough_space'
  | 'limit_exceeded'
  // State `canceled`. The code is null when this device canceled.
  | 'canceled_by_peer'
  // States `pending` and `interrupted`.
  | 'connection_lost'
  | 'peer_busy'
  // State `failed`. `identity_changed` is reported whichever side has the new key: see `Peer.changedFingerprint`.
  | 'identity_changed'
  | 'items_failed'
  | 'expired'
  | 'unsupported_version'
  | 'protocol_error';

export type ItemErrorCode = 'source_unreadable' | 'source_changed' | 'hash_mismatch' | 'write_failed';
export type ItemKind = 'file' | 'live_photo' | 'motion_photo';
export type ItemState = 'pending' | 'active' | 'done' | 'failed';
export type PauseReason = 'user' | 'not_enough_space';

/** An immutable snapshot. Times are milliseconds since the epoch. File counts treat a Live Photo pair as one. */
export interface Transfer {
  id: string;
  direction: 'out' | 'in';
  peerId: string;
  /** The peer as it was when the transfer was created. */
  peer: DeviceSummary;
  state: TransferState;
  route: Route;
  totalBytes: number;
  doneBytes: number;
  createdAt: number;
  acceptedAt: number | null;
  finishedAt: number | null;
  error: TransferErrorCode | null;
  /** Shared by the transfers of one multi-device send; otherwise null. */
  batchId: string | null;
  fileCount: number;
  doneFileCount: number;
  failedFileCount: number;
  /** The content of a text transfer, which has no items. */
  text: string | null;
  localPauseReason: PauseReason | null;
  peerPauseReason: PauseReason | null;
  /** Moving average over 3 s. */
  bytesPerSecond: number;
  /** Null when `bytesPerSecond` is 0. */
  etaSeconds: number | null;
  /** Time of the sender's next attempt. Null while connected and while the peer is offline. */
  nextRetryAt: number | null;
}

/** An immutable snapshot of one file. */
export interface TransferItem {
  id: string;
  transferId: string;
  /** The name as offered. Show it through `toDisplayText`. */
  name: string;
  /** Directories above the file, joined by `/`. Empty for a top-level file. */
  directoryPath: string;
  mime: string;
  size: number;
  modifiedAt: number | null;
  sha256: string | null;
  chunkSize: number;
  /** Base64 bitmap of the chunks that the receiver has written. */
  chunksDone: string;
  doneBytes: number;
  kind: ItemKind;
  pairKey: string | null;
  /** The source URI of an outgoing item, or the URI of an incoming item that is done. */
  localUri: string | null;
  state: ItemState;
  error: ItemErrorCode | null;
}

/** A file that the user chose to send. */
export interface SourceFile {
  /** Passed to `SourceAdapter.openSource`. */
  uri: string;
  name: string;
  size: number;
  /** True when the exact size is known only once the source is opened. */
  isSizeEstimated?: boolean;
  /** Integer milliseconds since the epoch. */
  modifiedAt: number | null;
  /** Default: derived from the extension of `name`. */
  mime?: string;
  /** Directories above the file, joined by `/`, starting with the sent directory's own name. */
  directoryPath?: string;
  kind?: ItemKind;
  /** Shared by the still and the video of a Live Photo. At most 128 characters. */
  pairKey?: string;
}

export interface FileSelection {
  files: SourceFile[];
  /** Paths in the form of `SourceFile.directoryPath`. */
  emptyDirectories?: string[];
}

export interface IncomingPrompt {
  transferId: string;
  sender: DeviceSummary;
  /** True when the sender is not pinned yet. */
  isFirstContact: boolean;
  fileCount: number;
  photoCount: number;
  videoCount: number;
  totalBytes: number;
  isText: boolean;
  expiresAt: number;
}

/** An action that the transfer's state does not allow has no effect. */
export interface TransferService {
  /** Returns the history, newest first. An incoming transfer enters it when its prompt is answered or times out. */
  listTransfers(): Transfer[];
  /** Returns the items in offer order. */
  listItems(transferId: string): Promise<TransferItem[]>;
  /** Pins the peers and starts one transfer for each. Rejects with `limit_exceeded`, `invalid_input` or `not_found`. */
  sendFiles(peerIds: readonly string[], selection: FileSelection): Promise<Transfer[]>;
  /** Like `sendFiles`, for at most `MAX_TEXT_BYTES` of UTF-8. */
  sendText(peerIds: readonly string[], text: string): Promise<Transfer[]>;
  pauseTransfer(transferId: string): Promise<void>;
  /** Clears this device's pause flag. The peer clears its own. */
  resumeTransfer(transferId: string): Promise<void>;
  cancelTransfer(transferId: string): Promise<void>;
  /** Outgoing only. Starts a new attempt after failure, decline or cancellation; skips the backoff otherwise. */
  retryTransfer(transferId: string): Promise<void>;
  /** Removes a finished transfer from the history. Received files stay. */
  removeTransfer(transferId: string): Promise<void>;
  /** Returns the unanswered prompts, oldest first. */
  listPrompts(): IncomingPrompt[];
  acceptPrompt(transferId: string, options?: { shouldTrust: boolean }): void;
  declinePrompt(transferId: string): void;
  /** Returns the bytes held for unfinished incoming files. */
  getPartialBytes(): number;
  /** Cancels the incoming transfers that are paused or interrupted, which deletes their partial data. */
  clearPartialData(): Promise<void>;
}

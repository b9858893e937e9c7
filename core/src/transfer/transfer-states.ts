import type { Transfer, TransferState } from './types.ts';

/** A finished transfer leaves its state only through a new attempt, which starts at `pending`. */
const TRANSITIONS: Record<TransferState, readonly TransferState[]> = {
  pending: ['awaiting_accept', 'failed', 'canceled'],
  awaiting_accept: ['pending', 'active', 'paused', 'failed', 'declined', 'canceled'],
  active: ['paused', 'interrupted', 'completed', 'failed', 'canceled'],
  paused: ['active', 'interrupted', 'completed', 'failed', 'declined', 'canceled'],
  interrupted: ['active', 'paused', 'completed', 'failed', 'declined', 'canceled'],
  completed: [],
  failed: ['pending'],
  declined: ['pending'],
  canceled: ['pending'],
};

export function canTransition(from: TransferState, to: TransferState): boolean {
  return TRANSITIONS[from].includes(to);
}

export function isFinishedState(state: TransferState): boolean {
  return state === 'completed' || state === 'failed' || state === 'declined' || state === 'canceled';
}

/** Returns `doneBytes / totalBytes`. A transfer without bytes is at 0 until it completes. */
export function getProgress(transfer: Pick<Transfer, 'state' | 'doneBytes' | 'totalBytes'>): number {
  if (transfer.totalBytes === 0) return transfer.state === 'completed' ? 1 : 0;
  return transfer.doneBytes / transfer.totalBytes;
}

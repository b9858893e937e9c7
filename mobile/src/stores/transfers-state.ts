import { getProgress, isFinishedState, type Transfer } from '@crosslane/core';

/** A transfer keeps one speed sample per step of its progress, which bounds their number. */
const SPEED_SAMPLE_STEP_COUNT = 50;

interface OngoingTransfer {
  transfer: Transfer;
  /** Bytes per second, oldest first. The last sample is the current speed. */
  speedSamples: readonly number[];
}

/** A progress event replaces only `ongoing`, so its cost does not depend on the length of the history. */
export interface TransfersState {
  /** Every transfer as of its last state change, newest first. */
  history: ReadonlyMap<string, Transfer>;
  /** The unfinished transfers, with their current progress. */
  ongoing: ReadonlyMap<string, OngoingTransfer>;
}

export function createTransfersState(transfers: readonly Transfer[]): TransfersState {
  const unfinishedTransfers = transfers.filter((transfer) => !isFinishedState(transfer.state));
  return {
    history: new Map(transfers.map((transfer) => [transfer.id, transfer])),
    ongoing: new Map(unfinishedTransfers.map((transfer) => [transfer.id, recordProgress(undefined, transfer)])),
  };
}

export function applyTransferChange(state: TransfersState, transfer: Transfer): TransfersState {
  const ongoing = new Map(state.ongoing);
  if (isFinishedState(transfer.state)) ongoing.delete(transfer.id);
  else ongoing.set(transfer.id, recordProgress(ongoing.get(transfer.id), transfer));
  return { history: updateHistory(state.history, transfer), ongoing };
}

export function applyTransferRemoval(state: TransfersState, transferId: string): TransfersState {
  const history = new Map(state.history);
  const ongoing = new Map(state.ongoing);
  history.delete(transferId);
  ongoing.delete(transferId);
  return { history, ongoing };
}

export function listActiveTransfers(state: TransfersState): Transfer[] {
  return Array.from(state.ongoing.values(), ({ transfer }) => transfer).filter(({ state }) => state === 'active');
}

function updateHistory(history: TransfersState['history'], transfer: Transfer): TransfersState['history'] {
  const previous = history.get(transfer.id);
  if (previous === undefined) return new Map([[transfer.id, transfer], ...history]);
  const isProgressOnly = previous.state === transfer.state && !isFinishedState(transfer.state);
  return isProgressOnly ? history : new Map(history).set(transfer.id, transfer);
}

function recordProgress(previous: OngoingTransfer | undefined, transfer: Transfer): OngoingTransfer {
  if (previous === undefined) return { transfer, speedSamples: [transfer.bytesPerSecond] };
  const isSameStep = getProgressStep(previous.transfer) === getProgressStep(transfer);
  const earlierSamples = isSameStep ? previous.speedSamples.slice(0, -1) : previous.speedSamples;
  return { transfer, speedSamples: [...earlierSamples, transfer.bytesPerSecond].slice(-SPEED_SAMPLE_STEP_COUNT) };
}

function getProgressStep(transfer: Transfer): number {
  return Math.floor(getProgress(transfer) * SPEED_SAMPLE_STEP_COUNT);
}

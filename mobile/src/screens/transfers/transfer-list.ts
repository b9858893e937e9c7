import { isFinishedState, type Transfer } from '@crosslane/core';
import dayjs from 'dayjs';

export const TRANSFER_FILTERS = ['all', 'sending', 'receiving', 'failed'] as const;
const PHASES = ['sending', 'receiving', 'waiting', 'paused', 'interrupted'] as const;

export type TransferFilter = (typeof TRANSFER_FILTERS)[number];
type Phase = (typeof PHASES)[number];

/** The transfers of one batch, or a single transfer. */
type TransferGroup = [Transfer, ...Transfer[]];

export type TransferListHeading =
  | { type: 'phase'; key: string; phase: Phase; transfers: Transfer[] }
  | { type: 'batch' | 'finishedBatch'; key: string; transfers: TransferGroup }
  | { type: 'day'; key: string; timestamp: number }
  | { type: 'divider'; key: string };

export type TransferListRow =
  TransferListHeading | { type: 'ongoing' | 'finished'; key: string; isInBatch: boolean; hasSeparator: boolean };

const FILTER_PREDICATES: Record<TransferFilter, (transfer: Transfer) => boolean> = {
  all: () => true,
  sending: ({ direction }) => direction === 'out',
  receiving: ({ direction }) => direction === 'in',
  failed: ({ state }) => state === 'failed' || state === 'declined',
};

/**
 * Lays out `transfers` (newest first): unfinished batches, the other unfinished transfers by phase, then the history
 * by day. The `key` of a transfer's row is its ID.
 */
export function buildTransferList(transfers: readonly Transfer[], filter: TransferFilter): TransferListRow[] {
  const groups = groupByBatch(transfers.filter(FILTER_PREDICATES[filter]));
  const unfinishedGroups = groups.filter((group) => !isGroupFinished(group));
  return [
    ...unfinishedGroups.filter(isBatch).flatMap((group) => buildBatchRows(group, 'batch')),
    ...buildPhaseRows(unfinishedGroups.filter((group) => !isBatch(group)).flat()),
    ...buildHistoryRows(groups.filter(isGroupFinished)),
  ];
}

function groupByBatch(transfers: readonly Transfer[]): TransferGroup[] {
  const groups = new Map<string, TransferGroup>();
  for (const transfer of transfers) {
    const key = transfer.batchId ?? transfer.id;
    groups.set(key, [transfer, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()];
}

function isBatch(group: TransferGroup): boolean {
  return group.length > 1;
}

function isGroupFinished(group: TransferGroup): boolean {
  return group.every(({ state }) => isFinishedState(state));
}

function getPhase({ state, direction }: Transfer): Phase {
  if (state === 'active') return direction === 'out' ? 'sending' : 'receiving';
  return state === 'paused' || state === 'interrupted' ? state : 'waiting';
}

function buildTransferRows(transfers: readonly Transfer[], isInBatch: boolean): TransferListRow[] {
  return transfers.map(({ id, state }, index) => ({
    type: isFinishedState(state) ? 'finished' : 'ongoing',
    key: id,
    isInBatch,
    hasSeparator: index < transfers.length - 1,
  }));
}

function buildBatchRows(transfers: TransferGroup, type: 'batch' | 'finishedBatch'): TransferListRow[] {
  return [{ type, key: `batch-${transfers[0].batchId}`, transfers }, ...buildTransferRows(transfers, true)];
}

function buildPhaseRows(unfinishedTransfers: readonly Transfer[]): TransferListRow[] {
  return PHASES.flatMap((phase): TransferListRow[] => {
    const transfers = unfinishedTransfers.filter((transfer) => getPhase(transfer) === phase);
    if (transfers.length === 0) return [];
    return [{ type: 'phase', key: phase, phase, transfers }, ...buildTransferRows(transfers, false)];
  });
}

function buildHistoryRows(groups: readonly TransferGroup[]): TransferListRow[] {
  const rows: TransferListRow[] = [];
  let dayStart = Infinity;
  for (const group of groups) {
    if (group[0].createdAt < dayStart) {
      dayStart = dayjs(group[0].createdAt).startOf('day').valueOf();
      rows.push({ type: 'day', key: `day-${dayStart}`, timestamp: dayStart });
    }
    const previousRow = rows.at(-1);
    if (previousRow?.type === 'finished') {
      if (previousRow.isInBatch || isBatch(group)) rows.push({ type: 'divider', key: `divider-${previousRow.key}` });
      else previousRow.hasSeparator = true;
    }
    rows.push(...(isBatch(group) ? buildBatchRows(group, 'finishedBatch') : buildTransferRows(group, false)));
  }
  return rows;
}

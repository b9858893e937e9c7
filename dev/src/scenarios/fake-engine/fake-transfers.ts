import {
  EngineError,
  isFinishedState,
  type EngineEvents,
  type IncomingPrompt,
  type Peer,
  type SourceFile,
  type Transfer,
  type TransferItem,
  type TransferService,
} from '@crosslane/core';
import type { EventEmitter } from 'eventemitter3';
import { getSampleFileName } from '../sample-data/files.ts';
import { createSequentialId } from '../sample-data/ids.ts';
import { createItem, createTransfer, summarizeItems, UNSTARTED } from '../sample-data/transfers.ts';
import { createObservableValue } from './observable-value.ts';

export interface FakeTransfersState {
  /** Newest first. */
  transfers: Transfer[];
  items: TransferItem[];
  prompts: IncomingPrompt[];
  partialBytes: number;
}

export interface FakeTransferControls {
  addPrompt(prompt: IncomingPrompt): void;
  withdrawPrompt(transferId: string): void;
  addTransfer(transfer: Transfer, items?: TransferItem[]): void;
  updateTransfer(transferId: string, changes: Partial<Transfer>, changedItems?: TransferItem[]): void;
}

const STOPPED = { bytesPerSecond: 0, etaSeconds: null, nextRetryAt: null };

export function createFakeTransfers(
  state: Partial<FakeTransfersState>,
  events: EventEmitter<EngineEvents>,
  listPeers: () => Peer[],
  getSampleMediaUri: (fileName: string) => string,
): { service: TransferService; controls: FakeTransferControls } {
  const transfers = new Map([...(state.transfers ?? [])].reverse().map((transfer) => [transfer.id, transfer]));
  const items = new Map(state.items?.map((item) => [item.id, item]));
  const prompts = createObservableValue(state.prompts ?? [], (value) => events.emit('promptsChanged', value));
  let partialBytes = state.partialBytes ?? 0;

  function saveTransfer(transfer: Transfer, changedItems: TransferItem[] = []): Transfer {
    transfers.set(transfer.id, transfer);
    for (const item of changedItems) items.set(item.id, item);
    events.emit('transferChanged', transfer, changedItems);
    return transfer;
  }

  function getTransfer(transferId: string): Transfer {
    const transfer = transfers.get(transferId);
    if (transfer === undefined) throw new EngineError('not_found', `transferId ${transferId} is unknown`);
    return transfer;
  }

  /** An incoming item has the URI of its received file, once it is done. */
  function resolveLocalUri(item: TransferItem): TransferItem {
    if (getTransfer(item.transferId).direction === 'out') return item;
    return { ...item, localUri: item.state === 'done' ? getSampleMediaUri(getSampleFileName(item.name)) : null };
  }

  function updateTransfer(transferId: string, changes: Partial<Transfer>, changedItems?: TransferItem[]): void {
    saveTransfer({ ...getTransfer(transferId), ...changes }, changedItems);
  }

  function startTransfers(peerIds: readonly string[], files: SourceFile[], text: string | null): Transfer[] {
    const batchId = peerIds.length > 1 ? createSequentialId() : null;
    return peerIds.map((peerId) => {
      const peer = listPeers().find(({ id }) => id === peerId);
      if (peer === undefined) throw new EngineError('not_found', `peerId ${peerId} is unknown`);
      const id = createSequentialId();
      const newItems = files.map(({ uri, name, size, kind = 'file', pairKey = null, directoryPath = '' }) =>
        createItem({ transferId: id, localUri: uri, name, size, kind, pairKey, directoryPath, state: 'pending' }),
      );
      const state = peer.route === null ? 'pending' : 'awaiting_accept';
      const fields = { ...summarizeItems(newItems), ...UNSTARTED, route: peer.route ?? 'lan', createdAt: Date.now() };
      return saveTransfer(createTransfer({ ...fields, id, direction: 'out', peer, state, batchId, text }), newItems);
    });
  }

  function takePrompt(transferId: string): IncomingPrompt | undefined {
    const prompt = prompts.get().find((candidate) => candidate.transferId === transferId);
    prompts.set(prompts.get().filter((candidate) => candidate !== prompt));
    return prompt;
  }

  function answerPrompt(id: string, answer: Partial<Transfer>): void {
    const prompt = takePrompt(id);
    if (prompt === undefined) return;
    const { sender: peer, fileCount, totalBytes } = prompt;
    saveTransfer(createTransfer({ ...UNSTARTED, id, peer, fileCount, totalBytes, createdAt: Date.now(), ...answer }));
  }

  const service: TransferService = {
    listTransfers: () => [...transfers.values()].reverse(),
    listItems: async (transferId) =>
      [...items.values()].filter((item) => item.transferId === transferId).map(resolveLocalUri),
    sendFiles: async (peerIds, { files }) => startTransfers(peerIds, files, null),
    sendText: async (peerIds, text) => startTransfers(peerIds, [], text),
    pauseTransfer: async (id) => updateTransfer(id, { ...STOPPED, state: 'paused', localPauseReason: 'user' }),
    resumeTransfer: async (id) =>
      updateTransfer(id, { state: getTransfer(id).peerPauseReason ? 'paused' : 'active', localPauseReason: null }),
    cancelTransfer: async (id) =>
      updateTransfer(id, { ...STOPPED, state: 'canceled', error: null, finishedAt: Date.now() }),
    async retryTransfer(id) {
      const state = isFinishedState(getTransfer(id).state) ? 'pending' : 'active';
      updateTransfer(id, { ...STOPPED, state, error: null, finishedAt: null, failedFileCount: 0 });
    },
    async removeTransfer(id) {
      transfers.delete(id);
      events.emit('transferRemoved', id);
    },
    listPrompts: prompts.get,
    acceptPrompt: (id) => answerPrompt(id, { state: 'active', acceptedAt: Date.now() }),
    declinePrompt: (id) => answerPrompt(id, { state: 'declined', finishedAt: Date.now() }),
    getPartialBytes: () => partialBytes,
    async clearPartialData() {
      partialBytes = 0;
    },
  };

  const controls: FakeTransferControls = {
    addPrompt: (prompt) => prompts.set([...prompts.get(), prompt]),
    withdrawPrompt(transferId) {
      const prompt = takePrompt(transferId);
      if (prompt !== undefined) events.emit('promptWithdrawn', prompt);
    },
    addTransfer: saveTransfer,
    updateTransfer,
  };

  return { service, controls };
}

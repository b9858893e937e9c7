import { isFinishedState, joinPath, toDisplayText, type Transfer, type TransferState } from '@crosslane/core';
import { toCliError } from '../cli-error.ts';
import type { Session } from '../session.ts';
import { formatWords } from './devices.ts';
import { describeFailedItem, describeState } from './transfer-messages.ts';

const MAX_LISTED_NAMES = 10;

/** Prints the progress and the result of each transfer. The returned function stops once every result is printed. */
export function startTransferReporter(session: Session): () => Promise<void> {
  const { engine, output } = session;
  const reportedStates = new Map<string, TransferState>();
  let resultQueue = Promise.resolve();

  const unsubscribe = engine.subscribe('transferChanged', (transfer) => {
    output.showProgress(transfer);
    if (reportedStates.get(transfer.id) === transfer.state) return;
    reportedStates.set(transfer.id, transfer.state);
    if (!isFinishedState(transfer.state)) return printState(session, transfer);
    resultQueue = resultQueue
      .then(() => printResult(session, transfer))
      .catch((error: unknown) => output.printError(toCliError(error)));
  });

  return () => {
    unsubscribe();
    return resultQueue;
  };
}

export function printState({ engine, output }: Session, transfer: Transfer): void {
  const { id, direction, state, error } = transfer;
  // The prompt already covers an incoming transfer until it is accepted.
  if (direction === 'in' && (state === 'pending' || state === 'awaiting_accept')) return;
  const ownWords = formatWords(engine.getLocalDevice().certFingerprint);
  const hint = state === 'awaiting_accept' ? ` This device's words: ${ownWords}` : '';
  output.printNotice({ event: 'state', id, state, error }, describeState(transfer) + hint);
}

async function printResult(session: Session, transfer: Transfer): Promise<void> {
  const { engine, output } = session;
  if (output.isJson) {
    for (const item of await engine.transfers.listItems(transfer.id)) {
      const { transferId, size, sha256, state, error, localUri } = item;
      const path = joinPath(item.directoryPath, item.name);
      output.printJson({ event: 'file', transferId, path, size, sha256, state, error, localPath: localUri });
    }
  }
  const lines = [describeState(transfer), ...(await listResultDetails(session, transfer))];
  output.printResult({ event: 'finished', ...transfer }, lines.join('\n'));
}

/** Returns every failed file, or else the received text or the top-level names as they were saved. */
async function listResultDetails({ engine }: Session, transfer: Transfer): Promise<string[]> {
  if (transfer.failedFileCount > 0) {
    const items = await engine.transfers.listItems(transfer.id);
    return items.filter(({ state }) => state === 'failed').map((item) => `  ${describeFailedItem(item)}`);
  }
  if (transfer.direction === 'out' || transfer.state !== 'completed') return [];
  if (transfer.text !== null) return [transfer.text];
  const { directories, entries } = await engine.inbox.listDirectory(transfer.id, '', MAX_LISTED_NAMES + 1);
  const names = [...directories.map(({ name }) => `${name}/`), ...entries.map(({ name }) => name)];
  const listedNames = names.length > MAX_LISTED_NAMES ? [...names.slice(0, MAX_LISTED_NAMES), '…'] : names;
  return listedNames.map((name) => `  ${toDisplayText(name)}`);
}

import { isFinishedState, toDisplayText, type Transfer } from '@crosslane/core';
import { collectSourceFiles } from '@crosslane/node-adapters';
import { CliError } from '../cli-error.ts';
import { findPeer } from '../find-peer.ts';
import { printState, startTransferReporter } from '../output/transfer-reporter.ts';
import { lockDataDirectory, runSession, type CommandContext, type Session } from '../session.ts';
import { waitForValue } from '../wait-for-value.ts';

export interface SendOptions {
  to: string[];
  text?: string;
}

export async function runSend(context: CommandContext, paths: string[], { to, text }: SendOptions): Promise<void> {
  const { skippedPaths, ...selection } = await collectSourceFiles(paths);
  for (const path of skippedPaths) {
    context.output.printNotice({ event: 'skipped', path }, `Skipped ${toDisplayText(path)}: a link or special file.`);
  }
  const releaseLock = lockDataDirectory(context, { name: 'send', mode: 'shared', conflictingCommand: 'resume' });
  await runSession(context, {}, async (session) => {
    const { transfers } = session.engine;
    await session.engine.start();
    const peers = await Promise.all(to.map((target) => findPeer(session, target)));
    const peerIds = [...new Set(peers.map(({ id }) => id))];
    await runTransfers(session, () =>
      text === undefined ? transfers.sendFiles(peerIds, selection) : transfers.sendText(peerIds, text),
    );
  }).finally(releaseLock);
}

export async function runResume(context: CommandContext): Promise<void> {
  const releaseLock = lockDataDirectory(context, { name: 'resume', mode: 'exclusive', conflictingCommand: 'resume' });
  // While the engine loads the unfinished transfers, none of them may belong to a running `send`.
  const releaseSendLock = lockDataDirectory(context, { name: 'send', mode: 'exclusive', conflictingCommand: 'send' });
  await runSession(context, { isOutgoingResumeEnabled: true }, async (session) => {
    const { engine, output } = session;
    const unfinishedTransfers = engine.transfers
      .listTransfers()
      .filter(({ direction, state }) => direction === 'out' && !isFinishedState(state));
    releaseSendLock();
    if (unfinishedTransfers.length === 0) return output.printResult({ event: 'idle' }, 'Nothing to resume.');
    for (const transfer of unfinishedTransfers) printState(session, transfer);
    await runTransfers(session, () => engine.start().then(() => unfinishedTransfers));
  }).finally(releaseLock);
}

/** Reports the transfers until all have finished. Rejects unless all have completed. */
async function runTransfers(session: Session, startTransfers: () => Promise<Transfer[]>): Promise<void> {
  const { engine, output, signal } = session;
  const stopReporter = startTransferReporter(session);
  const transferIds = new Set((await startTransfers()).map(({ id }) => id));
  const finishedTransfers = await waitForValue(engine, 'transferChanged', signal, () => {
    const transfers = engine.transfers.listTransfers().filter(({ id }) => transferIds.has(id));
    return transfers.every(({ state }) => isFinishedState(state)) ? transfers : undefined;
  });
  await stopReporter();

  if (!finishedTransfers) {
    output.printNotice({ event: 'stopped' }, 'Stopped. Run "crosslane resume" to continue.');
    return signal.throwIfAborted();
  }
  const peerNames = finishedTransfers.filter(({ state }) => state !== 'completed').map(({ peer }) => peer.name);
  if (peerNames.length > 0) {
    throw new CliError('incomplete', `Not everything arrived at ${toDisplayText(peerNames.join(', '))}.`);
  }
}

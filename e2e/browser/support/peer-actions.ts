import type { FileSelection, Transfer, TransferState } from '@crosslane/core';
import type { SamplePeer } from '@crosslane/dev/sample-peers/sample-peer.ts';
import { collectSourceFiles } from '@crosslane/node-adapters';
import { expect, vi } from 'vitest';
import type { TestApp } from './test-app.ts';
import { pressControl } from './user-actions.ts';

const WAIT_TIMEOUT_MS = 60_000;

/** Retries `assertion` until it returns without throwing. */
export function waitForAssertion<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, WAIT_TIMEOUT_MS);
}

/** Waits until the peer's newest transfer has `state`, and returns it. */
export function waitForPeerTransfer(peer: SamplePeer, state: TransferState): Promise<Transfer> {
  return waitForAssertion(() => {
    const [transfer] = peer.engine.transfers.listTransfers();
    if (transfer?.state !== state)
      throw new Error(`transfer state of ${peer.name} is ${transfer?.state}, not ${state}`);
    return transfer;
  });
}

export async function waitUntilAppIsReachable({ host, peer }: TestApp): Promise<void> {
  await waitForAssertion(() => {
    expect(peer.engine.peers.listPeers().find(({ id }) => id === host.device.id)?.route).toBeTruthy();
  });
}

/** Makes the peer offer `content`, a selection or the paths of files and directories, to the app. */
export async function offerFiles(app: TestApp, content: FileSelection | string[]): Promise<void> {
  const selection = Array.isArray(content) ? await collectSourceFiles(content) : content;
  await waitUntilAppIsReachable(app);
  await app.peer.engine.transfers.sendFiles([app.host.device.id], selection);
}

/** Offers `content`, accepts it in the app, waits for completion and opens the Inbox tab. */
export async function receiveFiles(app: TestApp, content: FileSelection | string[]): Promise<void> {
  await offerFiles(app, content);
  await pressControl(app.page, 'Accept');
  await waitForPeerTransfer(app.peer, 'completed');
  await pressControl(app.page, 'Back');
  await pressControl(app.page, 'Inbox');
}

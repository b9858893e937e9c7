import { setTimeout as delay } from 'node:timers/promises';
import { toDisplayText } from '@crosslane/core';
import { CliError } from '../cli-error.ts';
import { findPeer, findPeerAtAddress } from '../find-peer.ts';
import { formatPeerTable, toPeerJson } from '../output/devices.ts';
import { TRANSFER_ERROR_MESSAGES } from '../output/transfer-messages.ts';
import { runSession, type CommandContext } from '../session.ts';
import { parseTarget, selectPeer } from '../targets.ts';

const NO_PEERS_MESSAGE = 'No devices found. Join the same Wi-Fi or hotspot, or sign in for remote transfer.';

export function runPeers(context: CommandContext, timeoutSeconds: number): Promise<void> {
  return runSession(context, {}, async ({ engine, output, signal }) => {
    await engine.start();
    await delay(timeoutSeconds * 1_000, undefined, { signal });
    const peers = engine.peers.listPeers();
    output.printResult(peers.map(toPeerJson), peers.length === 0 ? NO_PEERS_MESSAGE : formatPeerTable(peers));
  });
}

export function runTrust(context: CommandContext, input: string): Promise<void> {
  return runSession(context, {}, async (session) => {
    const { engine, output } = session;
    await engine.start();
    const peer = await findPeer(session, input);
    if (peer.changedFingerprint !== null) {
      throw new CliError('identity_changed', TRANSFER_ERROR_MESSAGES.identity_changed);
    }
    await engine.peers.setTrusted(peer.id, true);
    output.printResult(
      toPeerJson({ ...peer, trusted: true }),
      `${toDisplayText(peer.name)} is trusted. Its transfers are accepted without asking.`,
    );
  });
}

export function runUnpair(context: CommandContext, input: string): Promise<void> {
  return runSession(context, {}, async (session) => {
    const { engine, output } = session;
    const pinnedPeers = engine.peers.listPeers().filter(({ isPinned }) => isPinned);
    const target = parseTarget(input, pinnedPeers);
    let peer = selectPeer(pinnedPeers, target);
    if (!peer && target.type === 'address') {
      await engine.start();
      peer = await findPeerAtAddress(session, target.host, target.port);
    }
    if (!peer?.isPinned) throw new CliError('not_found', `No paired device matches "${toDisplayText(input)}".`);
    await engine.peers.unpairPeer(peer.id);
    output.printResult(toPeerJson({ ...peer, trusted: false }), `${toDisplayText(peer.name)} is unpaired.`);
  });
}

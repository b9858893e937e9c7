import { setTimeout as delay } from 'node:timers/promises';
import { aborted } from 'node:util';
import { EngineError, toDisplayText, type PairingInfo, type Peer } from '@crosslane/core';
import { CliError } from './cli-error.ts';
import { printFirstContact, printReplacedPin } from './output/devices.ts';
import type { Session } from './session.ts';
import { matchesTarget, parseTarget, selectPeer } from './targets.ts';
import { waitForValue } from './wait-for-value.ts';

/** A name is resolved only after this long, so that a second device with that name has time to answer. */
const NAME_COLLECTION_MS = 1_000;
const SEARCH_TIMEOUT_MS = 6_000;

/** Resolves a TARGET argument with a started engine, and prints the fingerprint words on first contact. */
export function findPeer(session: Session, input: string): Promise<Peer> {
  const stopped = aborted(session.signal, session).then(() => Promise.reject(session.signal.reason as Error));
  return Promise.race([stopped, resolveTarget(session, input)]);
}

async function resolveTarget(session: Session, input: string): Promise<Peer> {
  const { engine, output, signal } = session;
  const target = parseTarget(input, engine.peers.listPeers());
  if (target.type === 'url') return pairPeer(session, target.info);

  let peer: Peer | undefined;
  if (target.type === 'address') {
    peer = await findPeerAtAddress(session, target.host, target.port);
  } else {
    const searchSignal = AbortSignal.any([signal, AbortSignal.timeout(SEARCH_TIMEOUT_MS)]);
    if (target.type === 'name') await delay(NAME_COLLECTION_MS, undefined, { signal });
    await waitForValue(engine, 'peersChanged', searchSignal, () =>
      engine.peers.listPeers().find((candidate) => matchesTarget(candidate, target)),
    );
    peer = selectPeer(engine.peers.listPeers(), target);
  }
  if (!peer) {
    throw new CliError(
      'not_found',
      `No device "${toDisplayText(input)}" was found. Open Crosslane on it and join the same Wi-Fi or hotspot, ` +
        'or use its pairing URL.',
    );
  }
  if (!peer.isPinned) printFirstContact(output, peer);
  return peer;
}

export async function findPeerAtAddress({ engine }: Session, host: string, port: number): Promise<Peer> {
  try {
    return await engine.peers.findPeerAtAddress(host, port);
  } catch (error) {
    if (!(error instanceof EngineError) || error.code !== 'unreachable') throw error;
    throw new CliError(error.code, `No Crosslane device answers at ${toDisplayText(host)}, port ${port}.`);
  }
}

async function pairPeer({ engine, output }: Session, info: PairingInfo): Promise<Peer> {
  const knownPeer = engine.peers.listPeers().find(({ id }) => id === info.id);
  const peer = await engine.peers.pairPeer(info);
  if (!knownPeer?.isPinned) printFirstContact(output, peer);
  else if (knownPeer.fingerprint !== peer.fingerprint) printReplacedPin(output, peer);
  return peer;
}

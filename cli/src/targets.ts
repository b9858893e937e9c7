import { parsePairingUrl, portSchema, toDisplayText, uuidSchema, type PairingInfo, type Peer } from '@crosslane/core';
import { CliError } from './cli-error.ts';
import { formatPeerTable } from './output/devices.ts';

const HOST_AND_PORT = /^(?:\[(?<ipv6Address>[^\]]+)\]|(?<hostName>[\w.-]+)):(?<port>\d+)$/;

export type Target =
  | { type: 'url'; info: PairingInfo }
  | { type: 'address'; host: string; port: number }
  | { type: 'id'; id: string }
  | { type: 'name'; name: string };

function getNameKey(name: string): string {
  // Phones put a typographic apostrophe in names such as "Ana’s iPhone"; keyboards type the ASCII one.
  return name.trim().normalize('NFKC').toUpperCase().replaceAll('’', "'");
}

/** The name of one of `knownPeers` takes precedence over `HOST:PORT`. */
export function parseTarget(input: string, knownPeers: readonly Peer[]): Target {
  const text = input.trim();
  if (text.toLowerCase().startsWith('crosslane://')) {
    const info = parsePairingUrl(text);
    if (info) return { type: 'url', info };
    throw new CliError('invalid_input', 'That pairing URL is incomplete. Put it in quotes, since it contains "&".');
  }
  const { data: id } = uuidSchema.safeParse(text.toLowerCase());
  if (id) return { type: 'id', id };

  const nameTarget: Target = { type: 'name', name: text };
  const groups = HOST_AND_PORT.exec(text)?.groups;
  const host = groups?.ipv6Address ?? groups?.hostName;
  if (!host || knownPeers.some((peer) => matchesTarget(peer, nameTarget))) return nameTarget;
  const { data: port } = portSchema.safeParse(Number(groups?.port));
  if (port) return { type: 'address', host, port };
  throw new CliError('invalid_input', `The port in "${toDisplayText(text)}" must be from 1 to 65535.`);
}

export function matchesTarget(peer: Peer, target: Target): boolean {
  switch (target.type) {
    case 'url':
      return peer.id === target.info.id;
    case 'address':
      return peer.lastIp === target.host && peer.lastPort === target.port;
    case 'id':
      return peer.id === target.id;
    case 'name':
      return getNameKey(peer.name) === getNameKey(target.name);
  }
}

/** Returns the peer that `target` denotes, if any. Throws when it denotes several. */
export function selectPeer(peers: readonly Peer[], target: Target): Peer | undefined {
  const matchingPeers = peers.filter((peer) => matchesTarget(peer, target));
  if (matchingPeers.length <= 1) return matchingPeers[0];
  throw new CliError('ambiguous_target', `Several devices match. Use an ID.\n\n${formatPeerTable(matchingPeers)}`);
}

import { getFingerprintWords, toDisplayText, type DevicePlatform, type Peer } from '@crosslane/core';
import type { Output } from './output.ts';

const PLATFORM_NAMES: Record<DevicePlatform, string> = {
  ios: 'iOS',
  android: 'Android',
  macos: 'macOS',
  windows: 'Windows',
  linux: 'Linux',
};

export function toPeerJson({ id, name, platform, fingerprint, route, trusted }: Peer): object {
  return { id, name, platform, fingerprint, route, trusted };
}

export function formatWords(fingerprint: string): string {
  return getFingerprintWords(fingerprint).join(' ');
}

/** The name is the last column, because its width on screen depends on its script. */
export function formatPeerTable(peers: readonly Peer[]): string {
  const formatRow = (id: string, platform: string, status: string, pairing: string, name: string): string =>
    [id.padEnd(36), platform.padEnd(8), status.padEnd(7), pairing.padEnd(7), name].join('  ');
  const rows = peers.map((peer) =>
    formatRow(peer.id, PLATFORM_NAMES[peer.platform], getStatus(peer), getPairing(peer), toDisplayText(peer.name)),
  );
  return [formatRow('ID', 'PLATFORM', 'STATUS', 'PAIRING', 'NAME'), ...rows].join('\n');
}

function getStatus({ route }: Peer): string {
  return route === 'lan' ? 'local' : (route ?? 'offline');
}

function getPairing({ changedFingerprint, trusted, isPinned }: Peer): string {
  if (changedFingerprint !== null) return 'changed';
  if (trusted) return 'trusted';
  return isPinned ? 'paired' : 'new';
}

export function printFirstContact(output: Output, peer: Peer): void {
  output.printNotice(
    { event: 'first_contact', ...toPeerJson(peer), words: getFingerprintWords(peer.fingerprint) },
    `First contact with ${toDisplayText(peer.name)}. Its fingerprint words: ${formatWords(peer.fingerprint)}`,
  );
}

export function printReplacedPin(output: Output, peer: Peer): void {
  output.printNotice(
    { event: 'pin_replaced', ...toPeerJson(peer), words: getFingerprintWords(peer.fingerprint) },
    `Paired again with ${toDisplayText(peer.name)}, whose identity changed. New words: ${formatWords(peer.fingerprint)}`,
  );
}

import type { Peer } from '@crosslane/core';

const TWO_COLUMN_MIN_WIDTH = 600;
const THREE_COLUMN_MIN_WIDTH = 900;

export type PeerListItem =
  | { type: 'onlineHeading'; key: string; onlineCount: number }
  | { type: 'offlineHeading'; key: string }
  | { type: 'row'; key: string; peers: Peer[]; isLast: boolean };

export function getColumnCount(width: number): number {
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

/** A peer that answers with another key has no route, but is on the network and needs the user's attention. */
export function isPeerPresent(peer: Peer): boolean {
  return peer.route !== null || peer.changedFingerprint !== null;
}

function createSection(heading: PeerListItem, peers: Peer[], columnCount: number): PeerListItem[] {
  const rowCount = Math.ceil(peers.length / columnCount);
  const rows = Array.from({ length: rowCount }, (_, rowIndex): PeerListItem => {
    const rowPeers = peers.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return {
      type: 'row',
      key: rowPeers.map((peer) => peer.id).join(),
      peers: rowPeers,
      isLast: rowIndex === rowCount - 1,
    };
  });
  return rowCount === 0 ? [] : [heading, ...rows];
}

/** Returns the online section, then the offline one, in rows of `columnCount` peers. Empty sections are omitted. */
export function createPeerListItems(peers: Peer[], columnCount: number): PeerListItem[] {
  const onlinePeers = peers.filter(isPeerPresent);
  const offlinePeers = peers.filter((peer) => !isPeerPresent(peer));
  return [
    ...createSection(
      { type: 'onlineHeading', key: 'online', onlineCount: onlinePeers.length },
      onlinePeers,
      columnCount,
    ),
    ...createSection({ type: 'offlineHeading', key: 'offline' }, offlinePeers, columnCount),
  ];
}

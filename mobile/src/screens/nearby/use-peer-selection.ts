import type { Peer } from '@crosslane/core';
import { useCallback, useState } from 'react';

interface PeerSelection {
  selectedIds: string[];
  togglePeer: (peer: Peer) => void;
  clearSelection: () => void;
}

/** A peer leaves the selection when it leaves `peers` or its identity changes. */
export function usePeerSelection(peers: Peer[]): PeerSelection {
  const [storedIds, setStoredIds] = useState<string[]>([]);
  const selectedIds = storedIds.filter((id) =>
    peers.some((peer) => peer.id === id && peer.changedFingerprint === null),
  );
  if (selectedIds.length < storedIds.length) setStoredIds(selectedIds);

  const togglePeer = useCallback(
    (peer: Peer) =>
      setStoredIds((ids) => (ids.includes(peer.id) ? ids.filter((id) => id !== peer.id) : [...ids, peer.id])),
    [],
  );
  const clearSelection = useCallback(() => setStoredIds([]), []);
  return { selectedIds, togglePeer, clearSelection };
}

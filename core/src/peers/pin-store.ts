import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStore } from '../adapters/key-value-store.ts';
import { formFactorSchema, platformSchema, portSchema, sha256Schema, uuidSchema } from '../identity/device.ts';
import { readDocument, writeDocument } from '../storage/json-document.ts';

const STORAGE_KEY = 'peers';

const pinnedPeerSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  platform: platformSchema,
  formFactor: formFactorSchema,
  fingerprint: sha256Schema,
  trusted: z.boolean(),
  isPairedByQr: z.boolean(),
  /** The endpoint that answered last comes first. */
  endpoints: z.array(z.object({ host: z.string(), port: portSchema })),
  lastSeenAt: z.number(),
});

export type PinnedPeer = z.infer<typeof pinnedPeerSchema>;

/** The stored peers. Command-line processes share them, so each change starts from the stored list. */
export class PinStore {
  private readonly store: KeyValueStore;
  private readonly runExclusively = pLimit(1);
  private peers = new Map<string, PinnedPeer>();

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  listPeers(): PinnedPeer[] {
    return [...this.peers.values()];
  }

  getPeer(peerId: string): PinnedPeer | undefined {
    return this.peers.get(peerId);
  }

  reloadPeers(): Promise<void> {
    return this.runExclusively(async () => {
      this.peers = await this.readPeers();
    });
  }

  /** Stores the result of `update`. Undefined deletes the peer, and the unchanged argument writes nothing. */
  updatePeer(peerId: string, update: (peer: PinnedPeer | undefined) => PinnedPeer | undefined): Promise<void> {
    return this.runExclusively(async () => {
      const peers = await this.readPeers();
      const current = peers.get(peerId);
      const updated = update(current);
      if (updated) peers.set(peerId, pinnedPeerSchema.parse(updated));
      else peers.delete(peerId);
      if (updated !== current) await writeDocument(this.store, STORAGE_KEY, [...peers.values()]);
      this.peers = peers;
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.runExclusively(() => undefined);
  }

  private async readPeers(): Promise<Map<string, PinnedPeer>> {
    const peers = await readDocument(this.store, STORAGE_KEY, z.array(pinnedPeerSchema));
    return new Map(peers?.map((peer) => [peer.id, peer]));
  }
}

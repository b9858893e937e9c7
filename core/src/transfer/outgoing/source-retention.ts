import type { SourceAdapter } from '../../adapters/sources.ts';
import type { TransferHistory } from '../transfer-history.ts';
import type { TransferRecord } from '../transfer-record.ts';

/** Releases the transfer's sources, except those that another transfer holds. */
export async function releaseTransferSources(
  sources: SourceAdapter,
  history: TransferHistory,
  record: TransferRecord,
): Promise<void> {
  if (!record.holdsSources) return;
  record.holdsSources = false;
  await history.store.saveTransfer(record);
  const uris = await history.store.listSourceUris([record.id]);
  const heldUris = new Set(await listHeldUris(history));
  await sources.releaseSources(uris.filter((uri) => !heldUris.has(uri)));
}

export async function releaseOrphanedSources(sources: SourceAdapter, history: TransferHistory): Promise<void> {
  await sources.releaseOrphanedSources(await listHeldUris(history));
}

function listHeldUris(history: TransferHistory): Promise<string[]> {
  const holders = history.listRecords('out').filter((record) => record.holdsSources);
  return history.store.listSourceUris(holders.map((record) => record.id));
}

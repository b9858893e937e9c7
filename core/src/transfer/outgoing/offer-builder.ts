import { mapBatches, mapInBatches } from '../../concurrency/batches.ts';
import type { EngineContext } from '../../engine/context.ts';
import { EngineError } from '../../engine/engine-error.ts';
import { ProtocolError } from '../../protocol/errors.ts';
import { DEFAULT_CHUNK_SIZE } from '../../protocol/limits.ts';
import type { OfferItem } from '../../protocol/messages.ts';
import { checkEntryCount, checkOfferItem, checkOfferPath, checkOfferText } from '../../protocol/offer.ts';
import { getMimeType } from '../../storage/media-types.ts';
import { createItem, type Item } from '../item.ts';
import type { FileSelection, SourceFile } from '../types.ts';
import { findCachedHashes } from './hash-cache.ts';

/** What the transfers of one send have in common. */
export interface OfferContent {
  sources: { uri: string; offered: OfferItem }[];
  emptyDirectories: string[];
  text: string | null;
}

/** Applies the receiver's checks, so that a selection it would refuse fails before anything is stored. Reads no file. */
export async function createOfferContent(
  context: EngineContext,
  { files, emptyDirectories = [] }: FileSelection,
  text: string | null,
): Promise<OfferContent> {
  if (files.length + emptyDirectories.length === 0 && !text)
    throw new EngineError('invalid_input', 'selection is empty');
  try {
    checkEntryCount(files.length + emptyDirectories.length);
    checkOfferText(text);
    emptyDirectories.forEach(checkOfferPath);
    const batches = await mapBatches(files, (batch) => describeSources(context, batch));
    return { sources: batches.flat(), emptyDirectories, text };
  } catch (error) {
    if (!(error instanceof ProtocolError)) throw error;
    throw new EngineError(error.code === 'limit_exceeded' ? 'limit_exceeded' : 'invalid_input', error.message);
  }
}

export function createOutgoingItems(content: OfferContent): Promise<Item[]> {
  return mapInBatches(content.sources, ({ uri, offered }, index) =>
    createItem(offered, index, DEFAULT_CHUNK_SIZE, uri),
  );
}

/** Returns the items of a new attempt: each failed one starts over, with its source's current size and time. */
export async function resetFailedItems(
  context: EngineContext,
  items: readonly Item[],
  chunkSize: number,
): Promise<Item[]> {
  const newItems = [...items];
  for (const item of items.filter(({ state }) => state === 'failed')) {
    newItems[item.index] = createItem(await refreshOfferItem(context, item), item.index, chunkSize, item.sourceUri);
  }
  return newItems;
}

async function describeSources(context: EngineContext, files: readonly SourceFile[]): Promise<OfferContent['sources']> {
  const cachedHashes = await findCachedHashes(
    context.adapters.database,
    files.map(({ uri }) => uri),
  );
  return files.map((file) => {
    const lastSent = cachedHashes.get(file.uri);
    const cached = lastSent?.modifiedAt === file.modifiedAt ? lastSent : undefined;
    // An earlier export of an unmodified source tells its exact size, which lets the receiver recognize its copy.
    const exactSize = file.isSizeEstimated ? cached?.size : file.size;
    const offered: OfferItem = {
      id: context.adapters.crypto.createUuid(),
      // The display name that an Android document provider reports can contain a slash.
      name: file.name.replaceAll('/', '_'),
      size: exactSize ?? file.size,
      mime: getMimeType(file.name, file.mime),
      sha256: cached && cached.size === exactSize ? cached.sha256 : null,
      kind: file.kind ?? 'file',
      pairKey: file.pairKey ?? null,
      directoryPath: file.directoryPath ?? '',
      modifiedAt: file.modifiedAt,
      isSizeEstimated: exactSize === undefined,
    };
    checkOfferItem(offered, DEFAULT_CHUNK_SIZE);
    return { uri: file.uri, offered };
  });
}

async function refreshOfferItem(context: EngineContext, { offered, sourceUri }: Item): Promise<OfferItem> {
  if (offered.isSizeEstimated || sourceUri === null) return offered;
  const reader = await context.adapters.sources.openSource(sourceUri).catch(() => null);
  if (!reader) return offered;
  await reader.close();
  return { ...offered, size: reader.size, modifiedAt: reader.modifiedAt, sha256: null };
}

import type { SourceFile } from '@crosslane/core';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useAdapters } from '../../app-context.tsx';
import { getTotalSize } from '../../components/files/file-types.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import type { MediaLibrary } from '../../platform/media-library.ts';

const DESCRIBE_BATCH_SIZE = 500;
/** A change of up to this many assets is measured too quickly to show a progress message. */
const MAX_SILENT_CHANGE_COUNT = 30;

export type AssetIds = ReadonlySet<string>;

export interface AssetSelection {
  ids: AssetIds;
  setIds: Dispatch<SetStateAction<AssetIds>>;
  /** Null while the originals are being measured. */
  totalBytes: number | null;
  /** Resolves with the files of each selected asset. An asset that no longer exists has none. */
  loadFiles: () => Promise<SourceFile[][]>;
}

export function useAssetSelection(): AssetSelection {
  const { mediaLibrary } = useAdapters();
  const runAction = useRunAction();
  const [ids, setIds] = useState<AssetIds>(new Set());
  const [filesById] = useState(() => new Map<string, SourceFile[]>());
  const [measurement, setMeasurement] = useState({ assetCount: 0, totalBytes: 0 });

  useEffect(() => {
    const controller = new AbortController();
    runAction(async () => {
      const files = await describeAssets(mediaLibrary, ids, filesById, controller.signal);
      if (!controller.signal.aborted) setMeasurement({ assetCount: ids.size, totalBytes: getTotalSize(files.flat()) });
    });
    return () => controller.abort();
  }, [mediaLibrary, ids, filesById, runAction]);

  const changeCount = Math.abs(ids.size - measurement.assetCount);
  const isMeasuring = changeCount > (measurement.assetCount === 0 ? 0 : MAX_SILENT_CHANGE_COUNT);
  return {
    ids,
    setIds,
    totalBytes: isMeasuring ? null : measurement.totalBytes,
    loadFiles: () => describeAssets(mediaLibrary, ids, filesById),
  };
}

/** Returns `ids` with the `assets` added when `isSelected` is true, and with them removed otherwise. */
export function applySelection(ids: AssetIds, assets: readonly { id: string }[], isSelected: boolean): AssetIds {
  const nextIds = new Set(ids);
  for (const { id } of assets) {
    if (isSelected) nextIds.add(id);
    else nextIds.delete(id);
  }
  return nextIds;
}

/** Asks the library only about assets that the cache `filesById` lacks, and adds them to it. */
async function describeAssets(
  library: MediaLibrary,
  ids: AssetIds,
  filesById: Map<string, SourceFile[]>,
  signal?: AbortSignal,
): Promise<SourceFile[][]> {
  const uncachedIds = [...ids].filter((id) => !filesById.has(id));
  for (let start = 0; start < uncachedIds.length && !signal?.aborted; start += DESCRIBE_BATCH_SIZE) {
    const batch = uncachedIds.slice(start, start + DESCRIBE_BATCH_SIZE);
    const files = await library.getSourceFiles(batch);
    batch.forEach((id, index) => filesById.set(id, files[index] ?? []));
  }
  return Array.from(ids, (id) => filesById.get(id) ?? []);
}

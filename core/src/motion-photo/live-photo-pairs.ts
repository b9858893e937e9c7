import { getMediaType } from './media-type.ts';

/** The fields that `SourceFile`, `TransferItem` and `InboxEntry` have in common. */
export interface PairableFile {
  name: string;
  mime?: string;
  pairKey?: string | null;
  /** The scope of `pairKey` in a list that spans Inbox groups. */
  groupId?: string;
}

/** What the user sees as one item: a single file, or the still and the video of a Live Photo. */
export interface DisplayItem<File> {
  file: File;
  pairedVideo: File | null;
}

/** Joins each still to the video with its `pairKey`, at the still's index. A half without its other half stays an item. */
export function groupLivePhotoPairs<File extends PairableFile>(files: readonly File[]): DisplayItem<File>[] {
  const unclaimedVideos = new Map<string, File>();
  for (const file of files) {
    if (file.pairKey && getMediaType(file) === 'video') unclaimedVideos.set(getScopedPairKey(file), file);
  }
  const items = files.map((file): DisplayItem<File> => {
    if (!file.pairKey || getMediaType(file) !== 'photo') return { file, pairedVideo: null };
    const pairedVideo = unclaimedVideos.get(getScopedPairKey(file)) ?? null;
    unclaimedVideos.delete(getScopedPairKey(file));
    return { file, pairedVideo };
  });
  const pairedVideos = new Set(items.map((item) => item.pairedVideo));
  return items.filter((item) => !pairedVideos.has(item.file));
}

export function getItemFiles<File>({ file, pairedVideo }: DisplayItem<File>): File[] {
  return pairedVideo === null ? [file] : [file, pairedVideo];
}

function getScopedPairKey(file: PairableFile): string {
  return `${file.groupId}/${file.pairKey}`;
}

import pLimit from 'p-limit';
import { FileError } from '../adapters/file-system.ts';
import type { InboxEntry, InboxService } from '../inbox/types.ts';
import { getItemFiles } from '../motion-photo/index.ts';
import type { DerivedFiles } from './derived-files.ts';
import { catchRefusal } from './motion-importer.ts';
import type { MotionImporter } from './motion-importer.ts';
import type { GalleryAdapters, MediaItem, SaveOutcome } from './types.ts';

export interface ItemSaverOptions {
  inbox: InboxService;
  adapters: GalleryAdapters;
  derivedFiles: DerivedFiles;
  motionImporter: MotionImporter;
}

/** Saves one item at a time, so that a manual and an automatic save never import the same content twice. */
export class ItemSaver {
  private readonly options: ItemSaverOptions;
  private readonly runExclusively = pLimit(1);

  constructor(options: ItemSaverOptions) {
    this.options = options;
  }

  saveItem(item: MediaItem): Promise<SaveOutcome> {
    return this.runExclusively(async () => {
      try {
        return (await this.findSkipReason(item)) ?? (await this.importItem(item));
      } catch (error) {
        if (!(error instanceof FileError)) throw error;
        return error.code === 'not_enough_space' ? 'not_enough_space' : 'missing';
      }
    });
  }

  /** Detects what happened to the item since it was resolved. */
  private async findSkipReason(item: MediaItem): Promise<SaveOutcome | null> {
    const { inbox, adapters } = this.options;
    const entries = getItemFiles(item);
    const currentEntries = await Promise.all(entries.map(({ id }) => inbox.getEntry(id)));
    const fileInfos = await Promise.all(entries.map(({ location }) => adapters.fileSystem.getInfo(location)));
    if (currentEntries.includes(null) || fileInfos.includes(null)) return 'missing';
    const isSaved = (entry: InboxEntry | null): boolean => entry?.savedToGallery === true;
    return currentEntries.every(isSaved) && !entries.every(isSaved) ? 'already_saved' : null;
  }

  private async importItem(item: MediaItem): Promise<SaveOutcome> {
    const { file, pairedVideo } = item;
    const needsConversion =
      file.kind === 'motion_photo' && this.options.adapters.gallery.motionFormat !== 'motion_photo';
    if (pairedVideo !== null || needsConversion) return this.importMovingPhoto(item);
    const outcome = await this.importFile(file);
    return outcome === 'saved' && file.pairKey !== null ? 'saved_without_pair' : outcome;
  }

  private async importMovingPhoto(item: MediaItem): Promise<SaveOutcome> {
    const entries = getItemFiles(item);
    const [stillAssetId = null, ...otherAssetIds] = await Promise.all(entries.map((entry) => this.findAssetId(entry)));
    const existingAssetId = otherAssetIds.every((assetId) => assetId === stillAssetId) ? stillAssetId : null;
    const assetId = existingAssetId ?? (await this.options.motionImporter.importItem(item));
    if (assetId === null) return this.importAsTwoFiles(item);
    await this.options.inbox.recordGalleryAsset(
      entries.map(({ id }) => id),
      assetId,
    );
    return existingAssetId === null ? 'saved' : 'already_saved';
  }

  private async importAsTwoFiles({ file, pairedVideo }: MediaItem): Promise<SaveOutcome> {
    const stillOutcome = await this.importFile(file);
    if (stillOutcome === 'rejected') return 'rejected';
    const videoOutcome = pairedVideo ? await this.importFile(pairedVideo) : await this.importEmbeddedVideo(file);
    if (videoOutcome === 'rejected') return 'saved_without_pair';
    return stillOutcome === 'saved' || videoOutcome === 'saved' ? 'saved_as_two_files' : 'already_saved';
  }

  private async importEmbeddedVideo(entry: InboxEntry): Promise<SaveOutcome> {
    const { adapters, derivedFiles, motionImporter } = this.options;
    const location = await motionImporter.extractVideo(entry);
    if (location === null) return 'rejected';
    const assetId = await catchRefusal(adapters.gallery.saveFile(location));
    await derivedFiles.deleteFile(location);
    return assetId === null ? 'rejected' : 'saved';
  }

  private async importFile(entry: InboxEntry): Promise<SaveOutcome> {
    const existingAssetId = await this.findAssetId(entry);
    const assetId = existingAssetId ?? (await catchRefusal(this.options.adapters.gallery.saveFile(entry.location)));
    if (assetId === null) return 'rejected';
    await this.options.inbox.recordGalleryAsset([entry.id], assetId);
    return existingAssetId === null ? 'saved' : 'already_saved';
  }

  /** Returns the asset that was recorded for the entry's content, if the gallery still has it. */
  private async findAssetId({ sha256 }: InboxEntry): Promise<string | null> {
    const assetId = sha256 === null ? null : await this.options.inbox.findGalleryAssetId(sha256);
    return assetId !== null && (await this.options.adapters.gallery.hasAsset(assetId)) ? assetId : null;
  }
}

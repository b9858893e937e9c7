import type { InboxEntry } from '../inbox/types.ts';
import {
  catchFormatError,
  createLivePhoto,
  createMotionPhoto,
  isQuickTimeMovie,
  sliceEmbeddedVideo,
  splitMotionPhoto,
} from '../motion-photo/index.ts';
import type { StillAndVideo, StillFormat } from '../motion-photo/index.ts';
import type { FileLocation } from '../adapters/file-system.ts';
import { splitExtension } from '../storage/file-names.ts';
import type { DerivedFiles } from './derived-files.ts';
import { readEntry } from './read-entry.ts';
import type { GalleryAdapters, MediaItem } from './types.ts';

const STILL_EXTENSIONS: Record<StillFormat, string> = { jpeg: '.jpg', heic: '.heic' };

/** The gallery reports a refusal as a rejection, without a cause that the user could act on. */
export function catchRefusal(galleryImport: Promise<string>): Promise<string | null> {
  return galleryImport.catch(() => null);
}

/** Converts a moving photo to the kind that the gallery plays. The received files stay unchanged. */
export class MotionImporter {
  private readonly adapters: GalleryAdapters;
  private readonly derivedFiles: DerivedFiles;

  constructor(adapters: GalleryAdapters, derivedFiles: DerivedFiles) {
    this.adapters = adapters;
    this.derivedFiles = derivedFiles;
  }

  /** Resolves with the asset ID, or with null when the item cannot be converted or the gallery refuses the result. */
  async importItem({ file, pairedVideo }: MediaItem): Promise<string | null> {
    const { fileSystem, gallery } = this.adapters;
    if (gallery.motionFormat === null) return null;
    if (gallery.motionFormat === 'live_photo' && pairedVideo) {
      const assetId = await catchRefusal(gallery.saveLivePhoto(file.location, pairedVideo.location));
      // A refused pair may only lack its pairing metadata, which the conversion writes.
      if (assetId !== null) return assetId;
    }
    const { stem } = splitExtension(file.name);
    const importParts = (parts: StillAndVideo): Promise<string | null> =>
      gallery.motionFormat === 'live_photo' ? this.importLivePhoto(parts, stem) : this.importMotionPhoto(parts, stem);
    return catchFormatError(() =>
      readEntry(fileSystem, file, async (still) => {
        if (pairedVideo === null) return importParts(await splitMotionPhoto(still));
        return readEntry(fileSystem, pairedVideo, (video) => importParts({ still, video }));
      }),
    );
  }

  /** Copies a motion photo's video to a derived file, which the caller deletes. Resolves with null when it has none. */
  extractVideo(entry: InboxEntry): Promise<FileLocation | null> {
    return catchFormatError(() =>
      readEntry(this.adapters.fileSystem, entry, async (source) => {
        const { video } = await sliceEmbeddedVideo(source);
        const extension = (await isQuickTimeMovie(video)) ? '.mov' : '.mp4';
        return this.derivedFiles.writeFile(splitExtension(entry.name).stem + extension, video);
      }),
    );
  }

  private async importLivePhoto(parts: StillAndVideo, stem: string): Promise<string | null> {
    const { crypto, gallery } = this.adapters;
    const { still, video, format } = await createLivePhoto(parts, crypto.createUuid());
    return this.derivedFiles.withFile(stem + STILL_EXTENSIONS[format], still, (stillLocation) =>
      this.derivedFiles.withFile(`${stem}.mov`, video, (videoLocation) =>
        catchRefusal(gallery.saveLivePhoto(stillLocation, videoLocation)),
      ),
    );
  }

  private async importMotionPhoto(parts: StillAndVideo, stem: string): Promise<string | null> {
    const { file, format } = await createMotionPhoto(parts);
    // Motion Photo 1.0 lets a reader ignore a file whose base name does not end in `MP`.
    return this.derivedFiles.withFile(`${stem}.MP${STILL_EXTENSIONS[format]}`, file, (location) =>
      catchRefusal(this.adapters.gallery.saveFile(location)),
    );
  }
}

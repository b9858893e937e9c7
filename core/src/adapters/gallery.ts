import type { FileLocation } from './file-system.ts';

/** Writes to the system gallery. Methods resolve with the asset ID once the gallery has confirmed the import. */
export interface GalleryWriter {
  /** The kind of moving photo that the gallery plays. */
  readonly motionFormat: 'live_photo' | 'motion_photo' | null;
  /** Prompts when the OS still allows it. Resolves with false when access is denied. */
  requestWriteAccess(): Promise<boolean>;
  /** Imports a copy of the file's bytes under the file's name. Rejects when the gallery refuses the type. */
  saveFile(location: FileLocation): Promise<string>;
  /** Rejects unless `motionFormat` is `live_photo` and the gallery accepts the pair. */
  saveLivePhoto(still: FileLocation, video: FileLocation): Promise<string>;
  /** Resolves with false when the asset was deleted or cannot be read. Never prompts. */
  hasAsset(assetId: string): Promise<boolean>;
}

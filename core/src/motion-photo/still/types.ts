import type { ByteSource } from '../binary/byte-source.ts';

export type StillFormat = 'jpeg' | 'heic';

/** `exif` is a TIFF structure, and `xmp` is UTF-8 XML. */
export type MetadataType = 'exif' | 'xmp';

/** A JPEG or HEIC file whose metadata can be replaced without touching its image data. */
export interface Still {
  format: StillFormat;
  source: ByteSource;
  maxExifBytes: number;
  readBlock(type: MetadataType): Promise<Uint8Array | null>;
  /** Returns a view of the file in which `block` is added or replaces the one of its type. */
  replaceBlock(type: MetadataType, block: Uint8Array): Promise<Still>;
}

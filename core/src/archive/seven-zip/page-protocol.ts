import type { ArchiveErrorCode } from '../archive-error.ts';
import type { ArchiveEntry, ArchiveFormat } from '../archive-reader.ts';

/** The body of `GET job`. */
export interface PageJob {
  format: ArchiveFormat;
  /** The page reads a volume by its index in this list: `GET volumes/INDEX` with a Range header. */
  volumes: { suffix: string; size: number }[];
  password: string | null;
  /** The entries to extract. Null lists the archive. */
  entryIndexes: number[] | null;
}

/** The body of `PUT result`, which ends the job. `entries` is empty after an extraction. */
export type PageResult = { entries: ArchiveEntry[] } | { errorCode: ArchiveErrorCode; message: string };

/** The largest range that the page reads, and the most data in one `PUT output`. */
export const BLOCK_BYTES = 4 * 1024 * 1024;

/** The body of `PUT output` is a sequence of frames: entry index (uint32), data length (uint32), data. */
export const FRAME_HEADER_BYTES = 8;

export const HEARTBEAT_INTERVAL_MS = 2_000;

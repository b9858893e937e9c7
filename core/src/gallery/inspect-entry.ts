import { FileError } from '../adapters/file-system.ts';
import type { FileSystemAdapter } from '../adapters/file-system.ts';
import type { InboxEntry } from '../inbox/types.ts';
import { getMediaType, inspectPhoto, inspectVideo } from '../motion-photo/index.ts';
import { readEntry } from './read-entry.ts';

export interface InspectedEntry {
  /** With the `kind` and `durationMs` that the content shows. */
  entry: InboxEntry;
  contentIdentifier: string | null;
}

/** A half of an offered pair stays one, and a file that cannot be read stays as offered. */
export async function inspectEntry(fileSystem: FileSystemAdapter, entry: InboxEntry): Promise<InspectedEntry> {
  const kind = entry.pairKey === null ? 'file' : 'live_photo';
  try {
    if (getMediaType(entry) === 'video') {
      const { durationMs, contentIdentifier } = await readEntry(fileSystem, entry, inspectVideo);
      return { entry: { ...entry, kind, durationMs }, contentIdentifier };
    }
    if (kind === 'live_photo') return { entry: { ...entry, kind }, contentIdentifier: null };
    const { embeddedVideo, contentIdentifier } = await readEntry(fileSystem, entry, inspectPhoto);
    // A motion photo that was made from a Live Photo has an identifier, but needs no other half.
    if (embeddedVideo) return { entry: { ...entry, kind: 'motion_photo' }, contentIdentifier: null };
    return { entry: { ...entry, kind }, contentIdentifier };
  } catch (error) {
    if (error instanceof FileError) return { entry, contentIdentifier: null };
    throw error;
  }
}

import { ArchiveError } from './archive-error.ts';

export const MAX_ARCHIVE_ENTRIES = 10_000;

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ARCHIVE_ENTRIES) {
    throw new ArchiveError('too_many_entries', `entryCount ${entryCount} exceeds ${MAX_ARCHIVE_ENTRIES}`);
  }
}

import { findPathViolation, type PathViolation } from '../storage/file-names.ts';
import type { ArchiveEntry } from './archive-reader.ts';

export type RejectionReason = PathViolation | 'link';

export type EntryVerdict =
  { status: 'accepted'; path: string } | { status: 'rejected'; reason: RejectionReason } | { status: 'hidden' };

const ABSOLUTE_PATH = /^([a-z]:)?[/\\]/i;
/** A backslash after an undecoded lead byte is the second half of a Shift JIS character. */
const SEPARATOR = /\/|(?<![\x81-\x9f\uFFFD])\\/;
const MAC_METADATA_DIRECTORY = '__MACOSX';

/** Applies the path rules of offers, after dropping the empty and `.` segments that archivers commonly write. */
export function classifyEntry(entry: Pick<ArchiveEntry, 'path' | 'type'>): EntryVerdict {
  const segments = entry.path.split(SEPARATOR).filter((segment) => segment !== '' && segment !== '.');
  if (segments.length === 0 && entry.type === 'directory') return { status: 'hidden' };

  const path = segments.join('/').normalize('NFC');
  const violation = ABSOLUTE_PATH.test(entry.path) ? 'unsafe_path' : findPathViolation(path);
  if (violation) return { status: 'rejected', reason: violation };
  if (segments.includes(MAC_METADATA_DIRECTORY)) return { status: 'hidden' };
  if (entry.type === 'link') return { status: 'rejected', reason: 'link' };
  return { status: 'accepted', path };
}

export function isSymbolicLinkMode(unixMode: number): boolean {
  return (unixMode & 0o170000) === 0o120000;
}

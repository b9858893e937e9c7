import { findPathViolation, type PathViolation } from '../storage/file-names.ts';
import type { ArchiveEntry } from './archive-reader.ts';

export type RejectionReason = PathViolation | 'link';

export type EntryVerdict =
  { status: 'accepted'; path: string } | { status: 'rejected'; reason: RejectionReason } | { status: 'hidden' };

const ABSOLUTE_PATH = /^([a-z]:)?[/\\]/i;
const MAC_METADATA_DIRECTORY = '__MACOSX';

/** Applies the path rules of offers, after dropping the empty and `.` segments that archivers commonly write. */
export function classifyEntry(entry: Pick<ArchiveEntry, 'path' | 'type'>): EntryVerdict {
  const segments = entry.path.split(/[/\\]/).filter((segment) => segment !== '' && segment !== '.');
  if (segments.length === 0 && entry.type === 'directory') return { status: 'hidden' };

  const path = segments.join('/').normalize('NFC');
  const violation = ABSOLUTE_PATH.test(entry.path) ? 'unsafe_path' : findPathViolation(path);
  if (violation) return { status: 'rejected', reason: violation };
  if (segments.includes(MAC_METADATA_DIRECTORY)) return { status: 'hidden' };
  if (entry.type === 'link') return { status: 'rejected', reason: 'link' };
  return { status: 'accepted', path };
}

import { getCollisionKey, sanitizeFileName, splitPath } from '../../storage/file-names.ts';
import { fitsInUtf8Bytes } from '../../text/utf8.ts';
import type { ArchiveEntry } from '../archive-reader.ts';

/** The library compares each entry with each selected path. Past this count, 7-Zip is faster. */
const MAX_PATH_COMPARISONS = 1_000_000;
/** The 1,024 bytes that iOS allows for a path, less room for the staging directory. */
const MAX_LITERAL_PATH_BYTES = 700;
/** Segments that resolve to another path, and characters that the library's two platforms treat differently. */
const AMBIGUOUS_SEGMENT = /^\.{0,2}$|[\\\uFFFD]/;

/**
 * Returns the `entryPaths` that make the ZIP library write exactly `selectedEntries`, each to a file of its own.
 * Returns null when none do, because the library selects by path prefix and overwrites files with equal names.
 */
export function planUnzip(
  allEntries: readonly ArchiveEntry[],
  selectedEntries: readonly ArchiveEntry[],
): { entryPaths: string[] | null } | null {
  const selectedKeys = new Set(selectedEntries.map((entry) => getCollisionKey(entry.path)));
  if (selectedKeys.size < selectedEntries.length || !selectedEntries.every((entry) => isLiteralPath(entry.path))) {
    return null;
  }

  const selectedIndexes = new Set(selectedEntries.map((entry) => entry.index));
  for (const entry of allEntries) {
    const key = getCollisionKey(entry.path.replaceAll('\\', '/'));
    let prefix = selectedIndexes.has(entry.index) ? splitPath(key).directoryPath : key;
    for (; prefix !== ''; prefix = splitPath(prefix).directoryPath) {
      if (selectedKeys.has(prefix)) return null;
    }
  }

  const isWholeArchive = allEntries.every(
    (entry) =>
      selectedIndexes.has(entry.index) || (entry.type === 'directory' && isLiteralPath(entry.path.slice(0, -1))),
  );
  if (isWholeArchive) return { entryPaths: null };
  if (allEntries.length * selectedEntries.length > MAX_PATH_COMPARISONS) return null;
  return { entryPaths: selectedEntries.map((entry) => entry.path) };
}

/** Tells whether every phone's file system stores a file under exactly this path. */
function isLiteralPath(path: string): boolean {
  return (
    fitsInUtf8Bytes(path, MAX_LITERAL_PATH_BYTES) &&
    path
      .split('/')
      .every((segment) => !AMBIGUOUS_SEGMENT.test(segment) && sanitizeFileName(segment, 'posix') === segment)
  );
}

import type { FileNameRules } from '../adapters/file-system.ts';
import { MAX_PATH_BYTES, MAX_PATH_SEGMENTS } from '../protocol/limits.ts';
import { fitsInUtf8Bytes, getUtf8Length, truncateUtf8 } from '../text/utf8.ts';

/** 255 bytes, less room for a suffix up to " (9999999)". */
const MAX_NAME_BYTES = 245;
const REPLACEMENT = '_';

/* eslint-disable no-control-regex -- FAT and NTFS forbid the C0 control characters. */
const FORBIDDEN_CHARACTERS: Record<FileNameRules, RegExp> = {
  posix: /[/\0\p{Cs}]/gu,
  fat: /["*/:<>?\\|\0-\x1f\x7f\p{Cs}]|[. ]$/gu,
  windows: /["*/:<>?\\|\0-\x1f\p{Cs}]|[. ]$/gu,
};
/* eslint-enable no-control-regex */
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;
const EXTENSION = /(\.tar|\.MP)?\.[^.\s]{1,16}$/i;

export type PathViolation = 'unsafe_path' | 'path_too_long';

/**
 * Checks a `/`-separated path that must stay inside the output directory. An absolute path, a NUL and an empty,
 * `.` or `..` segment are unsafe.
 */
export function findPathViolation(path: string): PathViolation | null {
  const segments = path.split('/');
  if (path.includes('\0') || segments.some((segment) => segment === '' || segment === '.' || segment === '..')) {
    return 'unsafe_path';
  }
  return segments.length > MAX_PATH_SEGMENTS || !fitsInUtf8Bytes(path, MAX_PATH_BYTES) ? 'path_too_long' : null;
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

export function splitPath(path: string): { directoryPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directoryPath: path.slice(0, Math.max(separatorIndex, 0)), name: path.slice(separatorIndex + 1) };
}

/** The extension includes its dot. A leading dot starts no extension, and `.tar.gz` is one extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(name.slice(1))?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns the NFC form of a safe path segment, changed only where the target file system requires it. */
export function sanitizeFileName(name: string, rules: FileNameRules): string {
  const prefix = rules === 'windows' && WINDOWS_DEVICE_NAME.test(name) ? REPLACEMENT : '';
  return truncateFileName(prefix + name.normalize('NFC')).replace(FORBIDDEN_CHARACTERS[rules], REPLACEMENT);
}

function truncateFileName(name: string): string {
  if (fitsInUtf8Bytes(name, MAX_NAME_BYTES)) return name;
  const { stem, extension } = splitExtension(name);
  return truncateUtf8(stem, MAX_NAME_BYTES - getUtf8Length(extension)) + extension;
}

/** Names with equal keys denote one file on a file system that ignores case or normalization. */
export function getCollisionKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFC');
}

/** Hands out names that are unique within one directory: `report.pdf`, then `report (2).pdf`. */
export class NameAllocator {
  private readonly usedKeys: Set<string>;
  private readonly nextNumbers = new Map<string, number>();

  constructor(existingNames: readonly string[]) {
    this.usedKeys = new Set(existingNames.map(getCollisionKey));
  }

  allocateName(sanitizedName: string, type: 'file' | 'directory'): string {
    const key = getCollisionKey(sanitizedName);
    if (!this.usedKeys.has(key)) {
      this.usedKeys.add(key);
      return sanitizedName;
    }
    const { stem, extension } =
      type === 'file' ? splitExtension(sanitizedName) : { stem: sanitizedName, extension: '' };
    for (let number = this.nextNumbers.get(key) ?? 2; ; number++) {
      const candidate = `${stem} (${number})${extension}`;
      const candidateKey = getCollisionKey(candidate);
      if (this.usedKeys.has(candidateKey)) continue;
      this.usedKeys.add(candidateKey);
      this.nextNumbers.set(key, number + 1);
      return candidate;
    }
  }
}

import { ArchiveError, type ArchiveEntry, type ArchiveErrorCode, type ArchiveReader } from '@crosslane/core/archive';

export interface FakeArchive {
  entries?: (Pick<ArchiveEntry, 'path'> & Partial<ArchiveEntry>)[];
  password?: string;
  /** The listing needs `password` too. */
  hasEncryptedHeaders?: boolean;
  /** `pending` waits until the job is canceled. */
  listingResult?: ArchiveErrorCode | 'pending';
  extractionResult?: ArchiveErrorCode | 'pending';
}

const PENDING_PROGRESS = 0.62;

/** Serves `archive` for every source, and writes no file. */
export function createFakeArchiveReader(archive: FakeArchive): ArchiveReader {
  function assertPassword(password: string | null): void {
    if (archive.password === undefined || password === archive.password) return;
    throw new ArchiveError(password === null ? 'password_required' : 'wrong_password', 'password does not match');
  }

  return {
    async listEntries(_source, { password, signal }) {
      if (archive.hasEncryptedHeaders) assertPassword(password);
      await applyResult(archive.listingResult, signal);
      const defaults = {
        type: 'file',
        size: 0,
        modifiedAt: null,
        isEncrypted: archive.password !== undefined,
      } as const;
      return (archive.entries ?? []).map((entry, index) => ({ ...defaults, index, ...entry }));
    },

    async extractEntries(_source, { entries, stagingDirectory, password, signal, onProgress }) {
      assertPassword(password);
      onProgress(Math.ceil(entries.reduce((sum, entry) => sum + entry.size, 0) * PENDING_PROGRESS));
      await applyResult(archive.extractionResult, signal);
      return (entry) => ({ ...stagingDirectory, path: `${stagingDirectory.path}/${entry.index}` });
    },
  };
}

async function applyResult(result: FakeArchive['listingResult'], signal: AbortSignal): Promise<void> {
  if (result === undefined) return;
  if (result !== 'pending') throw new ArchiveError(result, 'the fake archive is set to fail');
  await new Promise((resolve) => signal.addEventListener('abort', resolve));
  throw new ArchiveError('canceled', 'signal was aborted');
}

import { EngineError, isFileError } from '@crosslane/core';
import { ArchiveError, type ArchiveErrorCode } from '@crosslane/core/archive';

/** How a job ended, when it did not succeed. */
export type ArchiveOutcome = ArchiveErrorCode | 'not_enough_space' | 'file_missing' | 'unexpected';

/** The outcomes that are shown as a failure. Each is a key of `archive.failure` in the string catalog. */
export type ArchiveFailure = Exclude<ArchiveOutcome, 'password_required' | 'canceled'>;

/** Also logs the errors whose cause the user-visible message cannot name. */
export function classifyError(error: unknown, logError: (error: unknown) => void): ArchiveOutcome {
  if (isFileError(error, 'not_enough_space')) return 'not_enough_space';
  if (isFileError(error, 'not_found')) return 'file_missing';
  if (error instanceof EngineError && error.code === 'not_found') return 'file_missing';
  const outcome = error instanceof ArchiveError ? error.code : 'unexpected';
  if (outcome === 'reader_failed' || outcome === 'unexpected') logError(error);
  return outcome;
}

export const ARCHIVE_ERROR_CODES = [
  'password_required',
  'wrong_password',
  'corrupt',
  'unsupported',
  'missing_volume',
  'too_many_entries',
  'canceled',
  // The 7-Zip page ran out of memory, stopped responding or has no WebAssembly.
  'reader_failed',
] as const;

export type ArchiveErrorCode = (typeof ARCHIVE_ERROR_CODES)[number];

/** An expected failure to read an archive. Clients map `code` to the user's words. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function assertNotCanceled(signal: AbortSignal): void {
  if (signal.aborted) throw new ArchiveError('canceled', 'signal was aborted');
}

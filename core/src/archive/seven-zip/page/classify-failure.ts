import type { ArchiveErrorCode } from '../../archive-error.ts';

/** Derives the cause of a failed command from 7-Zip's messages, since its exit status is 2 for nearly every cause. */
export function classifyFailure(
  messages: readonly string[],
  job: { hasPassword: boolean; mainSuffix: string },
): ArchiveErrorCode {
  const text = messages.join('\n');
  if (/Missing volume/i.test(text)) return 'missing_volume';
  // Numbered volumes are plain slices of one file, so a missing one looks like truncation.
  if (/Unexpected end/i.test(text)) return job.mainSuffix === '.001' ? 'missing_volume' : 'corrupt';
  if (/Unsupported (Method|feature)/i.test(text)) return 'unsupported';
  if (/allocate required memory/i.test(text)) return 'reader_failed';
  if (/Wrong password/i.test(text)) return 'wrong_password';
  // A 7z header that was decrypted with the wrong key ends the command without an error message.
  return job.hasPassword && !/error/i.test(text) ? 'wrong_password' : 'corrupt';
}

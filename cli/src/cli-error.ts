import { getSystemErrorMessage } from 'node:util';
import { EngineError, toDisplayText, type EngineErrorCode } from '@crosslane/core';

/** A failure whose `message` is written for the user. `code` appears in JSON output. */
export class CliError extends Error {
  override readonly name = 'CliError';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

const ENGINE_ERROR_MESSAGES: Partial<Record<EngineErrorCode, string>> = {
  invalid_email: 'That is not a valid e-mail address.',
  invalid_code: 'That code is wrong or has expired.',
  invalid_server_url: 'That is not a valid server address. Example: https://crosslane.example.com',
  rate_limited: 'Too many attempts. Try again later.',
  server_unreachable: 'Cannot reach the server. Local transfers still work.',
  server_error: 'The server could not handle the request. Try again later.',
  unauthorized: 'Your session has ended. Run "crosslane login" again.',
};

export function toCliError(error: unknown): CliError {
  if (error instanceof CliError) return error;
  if (error instanceof EngineError) {
    return new CliError(error.code, ENGINE_ERROR_MESSAGES[error.code] ?? toDisplayText(error.message));
  }
  const { errno, path } = error as NodeJS.ErrnoException;
  if (errno !== undefined && path !== undefined) {
    return new CliError('io_error', `Cannot use ${toDisplayText(path)}: ${getSystemErrorMessage(errno)}.`);
  }
  return new CliError('unexpected_error', toDisplayText(String(error)));
}

import { z } from 'zod';
import type { Logger } from '../logger.ts';

const STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_code: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  limit_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_failed: 502,
  unavailable: 503,
};

export type HttpErrorCode = keyof typeof STATUS_BY_CODE;

export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: HttpErrorCode;
  readonly status: number;
  readonly headers: Record<string, string>;

  constructor(code: HttpErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.headers = headers;
  }
}

/** Express and its body parser mark a malformed request with a 4xx `status`. */
const expressErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** Returns the response for anything that a handler throws, and logs an unexpected error. */
export function toHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof z.ZodError) return new HttpError('invalid_input', z.prettifyError(error));
  const status = expressErrorSchema.safeParse(error).data?.status;
  if (status === STATUS_BY_CODE.limit_exceeded) return new HttpError('limit_exceeded', 'request body is too large');
  if (status) return new HttpError('invalid_input', 'request URL or JSON body is malformed');
  logger.error({ err: error }, 'request failed');
  return new HttpError('internal_error', 'request failed');
}

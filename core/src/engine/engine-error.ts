export type EngineErrorCode =
  | 'invalid_input'
  | 'limit_exceeded'
  | 'not_found'
  | 'unreachable'
  | 'invalid_email'
  | 'invalid_code'
  | 'invalid_server_url'
  | 'rate_limited'
  | 'server_not_configured'
  | 'server_unreachable'
  | 'server_error'
  | 'unauthorized';

/** An expected failure of an engine method. Clients map `code` to the user's words. */
export class EngineError extends Error {
  override readonly name = 'EngineError';
  readonly code: EngineErrorCode;

  constructor(code: EngineErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

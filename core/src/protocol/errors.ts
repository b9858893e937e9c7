export type ProtocolErrorCode =
  | 'busy'
  | 'expired'
  | 'identity_changed'
  | 'invalid_chunk'
  | 'invalid_frame'
  | 'invalid_offer'
  | 'limit_exceeded'
  | 'offer_changed'
  | 'unexpected_message'
  | 'unsupported_version'
  | 'write_failed';

/** A reason to refuse the peer's input. It is sent to the peer as an `error` message. */
export class ProtocolError extends Error {
  override readonly name = 'ProtocolError';
  readonly code: ProtocolErrorCode;

  constructor(code: ProtocolErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The peer sent an `error` message. A later protocol revision may use codes that this one does not know. */
export class PeerError extends Error {
  override readonly name = 'PeerError';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** The connection could not be opened, was closed or timed out. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The expected device ID answered with another certificate. */
export class IdentityChangedError extends Error {
  override readonly name = 'IdentityChangedError';
  readonly actualFingerprint: string;

  constructor(deviceId: string, actualFingerprint: string) {
    super(`deviceId ${deviceId} presented the unexpected fingerprint ${actualFingerprint}`);
    this.actualFingerprint = actualFingerprint;
  }
}

/** Returns true for the failures that a network or a peer can cause, as opposed to faults of this device. */
export function isPeerFailure(error: unknown): boolean {
  return [ProtocolError, PeerError, ConnectionError, IdentityChangedError].some((type) => error instanceof type);
}

export function createUnexpectedMessageError(actualType: string, phase: string): ProtocolError {
  return new ProtocolError('unexpected_message', `message type ${actualType} is not allowed ${phase}`);
}

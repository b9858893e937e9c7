import { IdentityChangedError, PeerError, ProtocolError } from '../../protocol/errors.ts';
import type { OpenTransfer } from '../open-transfer.ts';

/** Sets the state that follows from a failed connection. The transfer finishes unless another one can succeed. */
export function applyFailure(transfer: OpenTransfer, error: unknown): void {
  if (error instanceof IdentityChangedError) return transfer.finishAs('failed', 'identity_changed');
  if (error instanceof ProtocolError) return transfer.finishAs('failed', 'protocol_error');
  if (!(error instanceof PeerError)) return transfer.setConnected(false);
  switch (error.code) {
    case 'busy':
      return transfer.setConnected(false, 'peer_busy');
    case 'limit_exceeded':
      return transfer.finishAs('declined', error.code);
    case 'expired':
    case 'identity_changed':
    case 'unsupported_version':
      return transfer.finishAs('failed', error.code);
    case 'write_failed':
      return transfer.failUnfinishedItems(error.code);
    default:
      return transfer.finishAs('failed', 'protocol_error');
  }
}

import { ProtocolError } from '../../protocol/errors.ts';
import type { MessageOf } from '../../protocol/messages.ts';
import type { ReceivedOffer } from '../../protocol/offer-reader.ts';
import { createCancelMessage, createDeclineMessage } from '../control-messages.ts';
import type { TransferRecord } from '../transfer-record.ts';

/**
 * Checks an offer of an attempt that this device already knows. Returns the message that repeats how this side ended
 * the attempt, or null when `accept` answers it.
 */
export function checkReoffer(record: TransferRecord, offer: ReceivedOffer): MessageOf<'decline' | 'cancel'> | null {
  const subject = `attempt ${offer.attempt} of transferId ${offer.transferId}`;
  if (offer.attempt !== record.attempt || offer.contentDigest !== record.offerDigest) {
    throw new ProtocolError('offer_changed', `${subject} differs from the stored attempt ${record.attempt}`);
  }
  if (record.error === 'expired') throw new ProtocolError('expired', `${subject} has expired`);
  if (record.error === 'protocol_error') throw new ProtocolError('invalid_offer', `${subject} violated the protocol`);
  if (record.error === 'items_failed' && record.failedFileCount === 0) {
    throw new ProtocolError('write_failed', `an empty directory of ${subject} could not be created`);
  }
  if (record.state === 'declined') return createDeclineMessage(record);
  return record.state === 'canceled' ? createCancelMessage(record) : null;
}

import type { EngineContext } from '../../engine/context.ts';
import type { PeerConnection } from '../../peers/peer-connector.ts';
import type { ReceivedOffer } from '../../protocol/offer-reader.ts';
import type { Item } from '../item.ts';
import { OpenTransfer } from '../open-transfer.ts';
import { createTransferRecord, type TransferRecord } from '../transfer-record.ts';
import { isFinishedState } from '../transfer-states.ts';
import { createIncomingItems } from './incoming-items.ts';

export interface PreviousAttempt {
  record: TransferRecord;
  items: readonly Item[];
}

/** An offer that is neither accepted nor stored yet. */
export interface NewAttempt {
  transfer: OpenTransfer;
  /** False when the user's acceptance of the previous attempt covers this one. */
  needsConsent: boolean;
}

export async function createNewAttempt(
  context: EngineContext,
  { device, route }: PeerConnection,
  offer: ReceivedOffer,
  previous: PreviousAttempt | undefined,
): Promise<NewAttempt> {
  const record = createTransferRecord(device, {
    id: previous?.record.id ?? context.adapters.crypto.createUuid(),
    createdAt: previous?.record.createdAt ?? Date.now(),
    localPauseReason: previous?.record.localPauseReason ?? null,
    direction: 'in',
    state: 'awaiting_accept',
    route,
    protocolId: offer.transferId,
    attempt: offer.attempt,
    chunkSize: offer.chunkSize,
    text: offer.text,
    emptyDirectories: offer.emptyDirectories,
    offerDigest: offer.contentDigest,
  });
  const retainedItems = previous?.record.chunkSize === offer.chunkSize ? listRetainedItems(previous) : [];
  const items = await createIncomingItems(context, device.fingerprint, offer, retainedItems);
  return {
    transfer: await OpenTransfer.create(context, record, items),
    needsConsent: !previous || !isCoveredByConsent(offer, previous),
  };
}

/** A finished attempt has deleted its partial data, so only its verified items remain. */
function listRetainedItems({ record, items }: PreviousAttempt): Item[] {
  return items.filter((item) => (isFinishedState(record.state) ? item.state === 'done' : item.state !== 'failed'));
}

function isCoveredByConsent(offer: ReceivedOffer, { record, items }: PreviousAttempt): boolean {
  const isConsentValid = !isFinishedState(record.state) || record.error === 'items_failed';
  const hasSameItems =
    offer.items.length === items.length &&
    items.every(({ offered, index, state }) => {
      const refreshedFields = state === 'done' ? {} : { modifiedAt: null, sha256: null };
      return (
        JSON.stringify({ ...offered, ...refreshedFields }) ===
        JSON.stringify({ ...offer.items[index], ...refreshedFields })
      );
    });
  return (
    isConsentValid &&
    hasSameItems &&
    offer.chunkSize === record.chunkSize &&
    offer.text === record.text &&
    JSON.stringify(offer.emptyDirectories) === JSON.stringify(record.emptyDirectories)
  );
}

import {
  joinPath,
  toDisplayText,
  type ItemErrorCode,
  type Transfer,
  type TransferErrorCode,
  type TransferItem,
} from '@crosslane/core';
import prettyBytes from 'pretty-bytes';
import prettyMilliseconds from 'pretty-ms';

export const TRANSFER_ERROR_MESSAGES: Record<TransferErrorCode, string> = {
  prompt_timeout: 'Nobody answered the prompt.',
  not_enough_space: 'Not enough space on the receiving device.',
  limit_exceeded: 'It exceeds a limit of the receiving device.',
  canceled_by_peer: 'The other device canceled it.',
  connection_lost: 'The connection was lost.',
  peer_busy: 'The device is busy.',
  identity_changed:
    'Device identity changed. If Crosslane was reinstalled on one of the devices, unpair it on the other ' +
    'and compare the fingerprint words again.',
  items_failed: 'Some files did not arrive.',
  expired: 'It made no progress for 7 days.',
  unsupported_version: 'The Crosslane versions do not match. Update both devices.',
  protocol_error: 'The devices could not understand each other.',
};

const ITEM_ERROR_MESSAGES: Record<ItemErrorCode, string> = {
  source_unreadable: 'could not be read',
  source_changed: 'changed while it was being sent',
  hash_mismatch: 'arrived damaged twice',
  write_failed: 'could not be saved',
};

export function formatFiles({ fileCount, totalBytes }: Pick<Transfer, 'fileCount' | 'totalBytes'>): string {
  return `${fileCount} ${fileCount === 1 ? 'file' : 'files'} (${prettyBytes(totalBytes)})`;
}

export function formatProgress({ doneBytes, totalBytes, bytesPerSecond, etaSeconds }: Transfer): string {
  const eta =
    etaSeconds === null ? '—' : prettyMilliseconds(Math.max(Math.ceil(etaSeconds), 1) * 1_000, { unitCount: 2 });
  return `${prettyBytes(doneBytes)} of ${prettyBytes(totalBytes)}  ${prettyBytes(bytesPerSecond)}/s  ETA ${eta}`;
}

export function describeFailedItem({ directoryPath, name, error }: TransferItem): string {
  return `${toDisplayText(joinPath(directoryPath, name))} ${error ? ITEM_ERROR_MESSAGES[error] : 'did not arrive'}`;
}

export function describeState(transfer: Transfer): string {
  const summary = summarizeState(transfer);
  return transfer.error ? `${summary} ${TRANSFER_ERROR_MESSAGES[transfer.error]}` : summary;
}

function summarizeState(transfer: Transfer): string {
  const isOutgoing = transfer.direction === 'out';
  const peerName = toDisplayText(transfer.peer.name);
  const peerPhrase = `${isOutgoing ? 'to' : 'from'} ${peerName}`;
  const content = transfer.text === null ? formatFiles(transfer) : 'text';
  switch (transfer.state) {
    case 'pending':
      return `Waiting to connect to ${peerName}.`;
    case 'awaiting_accept':
      return `Waiting for ${peerName} to accept.`;
    case 'active':
      return `${isOutgoing ? 'Sending' : 'Receiving'} ${content} ${peerPhrase}.`;
    case 'paused':
      return `The transfer ${peerPhrase} is paused. ${describePause(transfer)}`;
    case 'interrupted':
      return `The transfer ${peerPhrase} is interrupted, and continues when the devices reconnect.`;
    case 'completed':
      return `${isOutgoing ? 'Sent' : 'Received'} ${content} ${peerPhrase}${transfer.text === null ? ', verified' : ''}.`;
    case 'failed':
      return transfer.doneFileCount === 0
        ? `The transfer ${peerPhrase} failed.`
        : `The transfer ${peerPhrase} ended with ${transfer.doneFileCount} of ${transfer.fileCount} files verified.`;
    case 'declined':
    case 'canceled':
      return `The transfer ${peerPhrase} was ${transfer.state}.`;
  }
}

function describePause({ localPauseReason, peerPauseReason }: Transfer): string {
  if (localPauseReason === 'not_enough_space') return 'Not enough space. It continues once you free some.';
  if (peerPauseReason === 'not_enough_space') return TRANSFER_ERROR_MESSAGES.not_enough_space;
  return 'Resume it on the other device.';
}

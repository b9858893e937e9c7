import type { DeclineReason, MessageOf } from '../protocol/messages.ts';
import type { TransferRecord } from './transfer-record.ts';
import type { PauseReason, TransferErrorCode } from './types.ts';

export const DECLINE_ERRORS: Record<DeclineReason, TransferErrorCode | null> = {
  user: null,
  timeout: 'prompt_timeout',
  not_enough_space: 'not_enough_space',
  limit_exceeded: 'limit_exceeded',
};

export function createDeclineMessage({ error }: TransferRecord): MessageOf<'decline'> {
  const reasons = Object.keys(DECLINE_ERRORS) as DeclineReason[];
  return { type: 'decline', reason: reasons.find((reason) => DECLINE_ERRORS[reason] === error) ?? 'user' };
}

export function createPauseMessage(reason: PauseReason | null): MessageOf<'pause' | 'resume'> {
  return reason ? { type: 'pause', reason } : { type: 'resume' };
}

export function createCancelMessage({ protocolId, attempt }: TransferRecord): MessageOf<'cancel'> {
  return { type: 'cancel', transferId: protocolId, attempt };
}

import { ProtocolError } from '../../protocol/errors.ts';
import {
  MAX_PENDING_OFFER_BYTES,
  MAX_UNACCEPTED_CONNECTIONS,
  MAX_UNACCEPTED_CONNECTIONS_PER_ORIGIN,
} from '../../protocol/limits.ts';

/** What one connection uses until its transfer is accepted. */
export interface QuotaSlot {
  /** The peer's IP address, or its device ID on the remote route. */
  readonly origin: string;
  headerBytes: number;
}

/** Limits what peers can make this device hold before the user has accepted anything. */
export class ConnectionQuota {
  private readonly slots = new Set<QuotaSlot>();

  acquireSlot(slot: QuotaSlot): void {
    const originCount = [...this.slots].filter(({ origin }) => origin === slot.origin).length;
    if (this.slots.size >= MAX_UNACCEPTED_CONNECTIONS || originCount >= MAX_UNACCEPTED_CONNECTIONS_PER_ORIGIN) {
      const limits = `${MAX_UNACCEPTED_CONNECTIONS}, and ${MAX_UNACCEPTED_CONNECTIONS_PER_ORIGIN} per address`;
      throw new ProtocolError('busy', `connections without an accepted transfer are limited to ${limits}`);
    }
    this.slots.add(slot);
  }

  reserveHeaderBytes(slot: QuotaSlot, byteCount: number): void {
    slot.headerBytes += byteCount;
    if ([...this.slots].reduce((total, { headerBytes }) => total + headerBytes, 0) <= MAX_PENDING_OFFER_BYTES) return;
    const code = slot.headerBytes > MAX_PENDING_OFFER_BYTES ? 'limit_exceeded' : 'busy';
    throw new ProtocolError(code, `pending offers exceed ${MAX_PENDING_OFFER_BYTES} bytes of headers`);
  }

  /** Idempotent. */
  releaseSlot(slot: QuotaSlot): void {
    this.slots.delete(slot);
  }
}

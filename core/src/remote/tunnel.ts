import type { ByteStream } from '../adapters/index.ts';

export const MAX_TUNNEL_MESSAGE_BYTES = 64 * 1024;
/** The payload bytes that a side may send before the other has read any. */
export const CREDIT_WINDOW_BYTES = 2 * 1024 * 1024;

const MIN_CREDIT_GRANT_BYTES = CREDIT_WINDOW_BYTES / 16;
const MAX_PAYLOAD_BYTES = MAX_TUNNEL_MESSAGE_BYTES - 1;
const CREDIT_MESSAGE_BYTES = 5;

/** The first byte of each message. */
const MESSAGE_TYPES = { data: 0, credit: 1, end: 2 };

/** Reliable, ordered messages without backpressure: a data channel or a relay socket. */
export interface Transport {
  send(message: Uint8Array): void;
  close(): void;
}

export interface Tunnel extends ByteStream {
  handleMessage(message: Uint8Array): void;
  /** Bytes that have already arrived stay readable. */
  handleTransportClose(): void;
}

function encodeData(payload: Uint8Array): Uint8Array {
  const message = new Uint8Array(1 + payload.length);
  message[0] = MESSAGE_TYPES.data;
  message.set(payload, 1);
  return message;
}

function encodeCredit(byteCount: number): Uint8Array {
  const message = new Uint8Array(CREDIT_MESSAGE_BYTES);
  message[0] = MESSAGE_TYPES.credit;
  new DataView(message.buffer).setUint32(1, byteCount);
  return message;
}

/** Returns a byte stream over `transport`. Its credit window bounds every queue between the two devices. */
export function createTunnel(transport: Transport): Tunnel {
  let receivedPayloads: Uint8Array[] = [];
  let sendCreditBytes = CREDIT_WINDOW_BYTES;
  let receiveCreditBytes = CREDIT_WINDOW_BYTES;
  let ungrantedBytes = 0;
  let isOpen = true;
  let resumeRead: (() => void) | undefined;
  let resumeWrite: (() => void) | undefined;

  function markClosed(): void {
    isOpen = false;
    resumeRead?.();
    resumeWrite?.();
  }

  function grantCredit(byteCount: number): void {
    ungrantedBytes += byteCount;
    if (!isOpen || ungrantedBytes < MIN_CREDIT_GRANT_BYTES) return;
    const grantedBytes = ungrantedBytes;
    ungrantedBytes = 0;
    receiveCreditBytes += grantedBytes;
    transport.send(encodeCredit(grantedBytes));
  }

  return {
    handleTransportClose: markClosed,

    handleMessage(message) {
      const payload = message.subarray(1);
      if (message[0] === MESSAGE_TYPES.data && payload.length > 0 && payload.length <= receiveCreditBytes) {
        receiveCreditBytes -= payload.length;
        if (isOpen) receivedPayloads.push(payload);
        resumeRead?.();
      } else if (message[0] === MESSAGE_TYPES.credit && message.length === CREDIT_MESSAGE_BYTES) {
        sendCreditBytes += new DataView(payload.buffer, payload.byteOffset).getUint32(0);
        resumeWrite?.();
      } else {
        // The message is `end` or invalid. Closing the transport acknowledges `end`.
        markClosed();
        transport.close();
      }
    },

    async read() {
      while (isOpen && receivedPayloads.length === 0) await new Promise<void>((resolve) => (resumeRead = resolve));
      const payload = receivedPayloads.shift();
      if (!payload) return null;
      grantCredit(payload.length);
      return payload;
    },

    async write(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        while (isOpen && sendCreditBytes === 0) await new Promise<void>((resolve) => (resumeWrite = resolve));
        if (!isOpen) throw new Error('tunnel is closed');
        const payload = bytes.subarray(offset, offset + Math.min(sendCreditBytes, MAX_PAYLOAD_BYTES));
        sendCreditBytes -= payload.length;
        offset += payload.length;
        transport.send(encodeData(payload));
      }
    },

    close() {
      receivedPayloads = [];
      if (!isOpen) return;
      markClosed();
      transport.send(Uint8Array.of(MESSAGE_TYPES.end));
    },
  };
}

import type { DeviceSummary, LocalDevice } from '../identity/device.ts';
import { createUnexpectedMessageError } from './errors.ts';
import type { FrameConnection } from './frame-connection.ts';
import { PROTOCOL_VERSION } from './limits.ts';
import type { MessageOf } from './messages.ts';

export interface PeerHello {
  device: DeviceSummary;
  protocolVersion: number;
  /** Null when the peer does not listen. */
  port: number | null;
}

export function createHello(device: LocalDevice, port: number | null): MessageOf<'hello'> {
  const { id: deviceId, name, platform, formFactor } = device;
  return { type: 'hello', protocolVersion: PROTOCOL_VERSION, deviceId, name, platform, formFactor, port };
}

/** `fingerprint` is that of the certificate that the peer presented on this connection. */
export async function readHello(
  connection: FrameConnection,
  fingerprint: string,
  timeoutMs: number,
): Promise<PeerHello> {
  const { message } = await connection.readFrameWithin(timeoutMs);
  if (message.type !== 'hello') throw createUnexpectedMessageError(message.type, 'before hello');
  const { deviceId: id, name, platform, formFactor, protocolVersion, port } = message;
  return { device: { id, name, platform, formFactor, fingerprint }, protocolVersion, port };
}

import type { ClientMessage, ServerMessage } from '@crosslane/core/remote';
import { publishDelivery } from '../cluster/events.ts';
import type { DeviceKey } from '../devices/devices.ts';
import { findReceivingConnection } from '../devices/presence.ts';
import type { Relay, RelayPair } from '../relay/relay.ts';
import type { Services } from '../services.ts';

export const MAX_RELAYS_PER_CONNECTION = 32;

type SignalRequest = Extract<ClientMessage, { type: 'signal' }>;
type RelayRequest = Extract<ClientMessage, { type: 'relay_request' }>;

/** Routes the tunnel messages of one signaling connection, and owns the relay pairs that it requested. */
export interface TunnelRouter {
  routeMessage(message: SignalRequest | RelayRequest): Promise<void>;
  /** Terminates each relay whose target's token is not in `tokenHashes`. */
  retainTargets(tokenHashes: string[]): void;
  close(): void;
}

/** `origin` comes from the session, so a message reaches only that user's devices and cannot forge its sender. */
export function createTunnelRouter(
  { config, database, relay }: Services & { relay: Relay },
  origin: DeviceKey,
  sendReply: (message: ServerMessage) => void,
): TunnelRouter {
  const { userId } = origin;
  const targetTokenHashes = new Map<RelayPair, string>();
  let isClosed = false;

  function refuseTunnel({ tunnelId, deviceId }: SignalRequest | RelayRequest): void {
    sendReply({ type: 'tunnel_refused', tunnelId, deviceId });
  }

  /** An offer goes to one connection, so that one answers. Other signals go to all, and `tunnelId` selects. */
  async function routeSignal(request: SignalRequest): Promise<void> {
    const delivery = { userId, deviceId: request.deviceId, message: { ...request, deviceId: origin.deviceId } };
    if (request.signal.type !== 'offer') return publishDelivery(database, delivery);
    const target = await findReceivingConnection(database, delivery);
    if (!target) return refuseTunnel(request);
    await publishDelivery(database, { ...delivery, connectionId: target.connectionId });
  }

  async function openRelay(request: RelayRequest): Promise<void> {
    const { tunnelId, deviceId } = request;
    const target = await findReceivingConnection(database, { userId, deviceId });
    if (!target || isClosed || targetTokenHashes.size >= MAX_RELAYS_PER_CONNECTION) return refuseTunnel(request);

    const pair: RelayPair = relay.createPair(() => targetTokenHashes.delete(pair));
    targetTokenHashes.set(pair, target.tokenHash);
    const fields = { type: 'relay_ticket', tunnelId, instanceUrl: config.publicUrl } as const;
    sendReply({ ...fields, deviceId, ticket: pair.initiatorTicket, isInitiator: true });
    const message = { ...fields, deviceId: origin.deviceId, ticket: pair.targetTicket, isInitiator: false };
    await publishDelivery(database, { userId, deviceId, connectionId: target.connectionId, message });
  }

  function retainTargets(tokenHashes: string[]): void {
    for (const [pair, tokenHash] of targetTokenHashes) {
      if (!tokenHashes.includes(tokenHash)) pair.terminate();
    }
  }

  return {
    retainTargets,
    async routeMessage(message) {
      if (!isClosed) await (message.type === 'signal' ? routeSignal(message) : openRelay(message));
    },
    close() {
      isClosed = true;
      retainTargets([]);
    },
  };
}

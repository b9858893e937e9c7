import type { ChannelSignal, DataChannelAdapter, WebSocketAdapter, WebSocketConnection } from '../adapters/index.ts';
import { getBearerHeaders, getWebSocketUrl } from './server-url.ts';
import type { TunnelMessage } from './signaling-schemas.ts';
import type { Transport } from './tunnel.ts';

export interface TransportHandlers {
  onOpen: () => void;
  onMessage: (message: Uint8Array) => void;
  onClose: () => void;
}

/** A transport that opens in response to the signaling messages of its tunnel. */
export interface SignaledTransport extends Transport {
  handleSignaling(message: TunnelMessage): void;
}

export interface DirectTransportOptions {
  isInitiator: boolean;
  stunUrls: readonly string[];
  sendSignal: (signal: ChannelSignal) => void;
}

export function createDirectTransport(
  dataChannels: DataChannelAdapter,
  { isInitiator, stunUrls, sendSignal }: DirectTransportOptions,
  handlers: TransportHandlers,
): SignaledTransport {
  /** The other side cannot apply a candidate before the description. Null once that is sent. */
  let earlyCandidates: ChannelSignal[] | null = [];

  function onSignal(signal: ChannelSignal): void {
    if (signal.type === 'candidate' && earlyCandidates) {
      earlyCandidates.push(signal);
      return;
    }
    sendSignal(signal);
    earlyCandidates?.forEach((candidate) => sendSignal(candidate));
    earlyCandidates = null;
  }

  const channel = dataChannels.openDataChannel({ ...handlers, isInitiator, stunUrls, onSignal });
  return {
    send: (message) => channel.send(message),
    close: () => channel.close(),
    handleSignaling(message) {
      if (message.type === 'signal') channel.applySignal(message.signal);
    },
  };
}

/** Connects when its ticket arrives. The relay instance receives that ticket, never the session token. */
export function createRelayTransport(webSockets: WebSocketAdapter, handlers: TransportHandlers): SignaledTransport {
  let socket: WebSocketConnection | undefined;
  return {
    send: (message) => socket?.send(message),
    close: () => socket?.close(),
    handleSignaling(message) {
      if (message.type !== 'relay_ticket') return;
      const url = getWebSocketUrl(message.instanceUrl, '/relay');
      socket ??= webSockets.openWebSocket(url, getBearerHeaders(message.ticket), {
        ...handlers,
        onMessage: (data) => (typeof data === 'string' ? handlers.onClose() : handlers.onMessage(data)),
      });
    },
  };
}

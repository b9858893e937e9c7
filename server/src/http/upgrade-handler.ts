import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { MAX_TUNNEL_MESSAGE_BYTES } from '@crosslane/core/remote';
import { WebSocketServer, type WebSocket } from 'ws';
import { authenticateRequest, getBearerToken } from '../auth/sessions.ts';
import type { Cluster } from '../cluster/cluster.ts';
import type { Relay } from '../relay/relay.ts';
import type { Services } from '../services.ts';
import type { SignalingHub } from '../signaling/signaling-hub.ts';
import { answerPings } from './answer-pings.ts';
import { HttpError, toHttpError } from './http-error.ts';

/** With its envelope, a message must fit in the 8,000 bytes of a NOTIFY payload. */
export const MAX_SIGNALING_MESSAGE_BYTES = 6 * 1024;
const SERVER_OPTIONS = { noServer: true, autoPong: false };

export interface UpgradeHandler {
  handleUpgrade: (request: IncomingMessage, stream: Duplex, head: Buffer) => void;
  /** Refuses later upgrades with status 503. */
  close(): void;
}

/** Authenticates and accepts the WebSockets of `/signal` and `/relay`. */
export function createUpgradeHandler(
  services: Services,
  { cluster, hub, relay }: { cluster: Cluster; hub: SignalingHub; relay: Relay },
): UpgradeHandler {
  const signalServer = new WebSocketServer({ ...SERVER_OPTIONS, maxPayload: MAX_SIGNALING_MESSAGE_BYTES });
  const relayServer = new WebSocketServer({ ...SERVER_OPTIONS, maxPayload: MAX_TUNNEL_MESSAGE_BYTES });

  async function routeUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    function acceptSocket(server: WebSocketServer, onSocket: (socket: WebSocket) => void): void {
      server.handleUpgrade(request, stream, head, (socket) => {
        answerPings(socket);
        onSocket(socket);
      });
    }

    const url = URL.parse(request.url ?? '', 'http://localhost');
    if (url?.pathname === '/relay') {
      acceptSocket(relayServer, relay.redeemTicket(getBearerToken(request)));
    } else if (url?.pathname === '/signal') {
      const client = {
        ...(await authenticateRequest(services, request)),
        instanceId: cluster.getInstanceId(),
        isReceiving: url.searchParams.get('receiving') !== 'false',
      };
      acceptSocket(signalServer, (socket) => hub.addConnection(socket, client));
    } else {
      throw new HttpError('not_found', 'no WebSocket route matches the request');
    }
  }

  return {
    handleUpgrade(request, stream, head) {
      stream.on('error', () => stream.destroy());
      routeUpgrade(request, stream, head).catch((error: unknown) => {
        const { status } = toHttpError(error, services.logger);
        stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
      });
    },
    close() {
      signalServer.close();
      relayServer.close();
    },
  };
}

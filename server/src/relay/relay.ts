import type { WebSocket } from 'ws';
import { HttpError } from '../http/http-error.ts';
import { createToken } from '../secrets.ts';

export const TICKET_LIFETIME_MS = 15_000;
/** The relay stops reading from a socket while this much waits to be written to the other. */
const MAX_BUFFERED_BYTES = 256 * 1024;

export interface RelayPair {
  readonly initiatorTicket: string;
  readonly targetTicket: string;
  /** Invalidates unused tickets and drops both sockets. */
  terminate(): void;
}

/** Pairs exist only in this instance's memory. */
export interface Relay {
  createPair(onEnd: () => void): RelayPair;
  /** Consumes the ticket and returns the function that joins a socket to its pair. Throws `unauthorized`. */
  redeemTicket(ticket: string): (socket: WebSocket) => void;
}

function forwardMessages(source: WebSocket, destination: WebSocket): void {
  source.on('message', (data: Buffer) => {
    destination.send(data, () => {
      if (source.isPaused && destination.bufferedAmount < MAX_BUFFERED_BYTES) source.resume();
    });
    if (destination.bufferedAmount >= MAX_BUFFERED_BYTES) source.pause();
  });
  source.resume();
}

export function createRelay(): Relay {
  const joinFunctionsByTicket = new Map<string, (socket: WebSocket) => void>();

  function createPair(onEnd: () => void): RelayPair {
    const tickets = [createToken(), createToken()] as const;
    const sockets: WebSocket[] = [];
    const expiryTimer = setTimeout(terminate, TICKET_LIFETIME_MS);

    function terminate(): void {
      clearTimeout(expiryTimer);
      for (const ticket of tickets) joinFunctionsByTicket.delete(ticket);
      for (const socket of sockets) socket.terminate();
      onEnd();
    }

    /** The devices acknowledge the end of their stream to each other, so a close leaves nothing to flush. */
    function joinSocket(socket: WebSocket): void {
      socket.pause();
      socket.on('error', terminate);
      socket.on('close', terminate);
      const [firstSocket] = sockets;
      sockets.push(socket);
      if (!firstSocket) return;
      clearTimeout(expiryTimer);
      forwardMessages(firstSocket, socket);
      forwardMessages(socket, firstSocket);
    }

    for (const ticket of tickets) joinFunctionsByTicket.set(ticket, joinSocket);
    return { initiatorTicket: tickets[0], targetTicket: tickets[1], terminate };
  }

  return {
    createPair,
    redeemTicket(ticket) {
      const joinSocket = joinFunctionsByTicket.get(ticket);
      if (!joinSocket) throw new HttpError('unauthorized', 'relay ticket is unknown, used or expired');
      joinFunctionsByTicket.delete(ticket);
      return joinSocket;
    },
  };
}

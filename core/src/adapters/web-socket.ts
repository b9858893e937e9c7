export interface WebSocketHandlers {
  onOpen: () => void;
  onMessage: (data: string | Uint8Array) => void;
  /** Called once, also after a failure to connect (code 1006). */
  onClose: (code: number) => void;
}

export interface WebSocketConnection {
  /** Queues the message without backpressure. Does nothing unless the socket is open. */
  send(data: string | Uint8Array): void;
  close(): void;
}

export interface WebSocketAdapter {
  openWebSocket(url: string, headers: Record<string, string>, handlers: WebSocketHandlers): WebSocketConnection;
}

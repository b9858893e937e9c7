import type { SocketAdapter, TlsConnection } from '@crosslane/core';

/** Observes and disturbs the TLS connections of one device. */
export class TestLink {
  writtenBytes = 0;
  /** Called before each socket write. */
  onWrite: ((bytes: Uint8Array) => void) | null = null;
  private readonly connections = new Set<TlsConnection>();
  private isOffline = false;
  private stall: (PromiseWithResolvers<void> & { afterBytes: number }) | null = null;

  wrapSockets(sockets: SocketAdapter): SocketAdapter {
    return {
      ...sockets,
      connectTls: async (options) => this.wrapConnection(await sockets.connectTls(options)),
      listenTls: (options) =>
        sockets.listenTls({
          ...options,
          onConnection: (connection) => options.onConnection(this.wrapConnection(connection)),
        }),
    };
  }

  /** Holds a connection's writes once it has written `afterBytes`, until `endStall` or until it closes. */
  stallWrites(afterBytes: number): void {
    this.stall = { ...Promise.withResolvers(), afterBytes };
  }

  endStall(): void {
    this.stall?.resolve();
    this.stall = null;
  }

  closeConnections(): void {
    for (const connection of this.connections) connection.close();
  }

  /** Closes the open connections, and each new one until `reconnect`. */
  disconnect(): void {
    this.isOffline = true;
    this.closeConnections();
    this.endStall();
  }

  reconnect(): void {
    this.isOffline = false;
  }

  private wrapConnection(connection: TlsConnection): TlsConnection {
    let connectionBytes = 0;
    const wrapped: TlsConnection = {
      ...connection,
      write: async (bytes) => {
        if (this.stall && connectionBytes >= this.stall.afterBytes) await this.stall.promise;
        this.onWrite?.(bytes);
        await connection.write(bytes);
        connectionBytes += bytes.length;
        this.writtenBytes += bytes.length;
      },
      close: () => {
        this.connections.delete(wrapped);
        connection.close();
      },
    };
    this.connections.add(wrapped);
    if (this.isOffline) wrapped.close();
    return wrapped;
  }
}

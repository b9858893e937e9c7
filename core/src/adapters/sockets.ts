/** A reliable, ordered byte stream. The caller keeps at most one read and one write pending. */
export interface ByteStream {
  /** Resolves with the next bytes (never empty; the caller owns them), or with null once either side has closed. */
  read(): Promise<Uint8Array | null>;
  /** Resolves when the OS has taken all of `bytes`. Rejects when the stream is closed. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes both directions and settles pending calls. Bytes of resolved writes are still delivered. Idempotent. */
  close(): void;
}

/** A stream whose mutual TLS 1.3 handshake is complete. The adapter accepts any certificate; the core compares it. */
export interface TlsConnection extends ByteStream {
  /** Lowercase hex SHA-256 of the peer certificate's DER encoding. */
  readonly peerFingerprint: string;
  /** IP address of the peer, in a form that `connectTls` accepts. An IPv4-mapped address is given as IPv4. */
  readonly remoteAddress: string;
}

export interface Listener {
  readonly port: number;
  /** Stops accepting. Accepted connections stay open. Idempotent. */
  close(): Promise<void>;
}

export interface TlsListenOptions {
  keyPairRef: string;
  /** 0 binds an ephemeral port. */
  port: number;
  /** True binds 127.0.0.1; false binds every IPv4 and IPv6 interface. */
  isLoopbackOnly: boolean;
  onConnection: (connection: TlsConnection) => void;
}

export interface TlsConnectOptions {
  keyPairRef: string;
  host: string;
  port: number;
  /** Covers the TCP connection and the TLS handshake. */
  timeoutMs: number;
}

export interface SocketAdapter {
  /** Rejects when `port` cannot be bound. Drops clients that fail the handshake or take more than 10 s for it. */
  listenTls(options: TlsListenOptions): Promise<Listener>;
  connectTls(options: TlsConnectOptions): Promise<TlsConnection>;
  /** Listens for plain TCP on an ephemeral port of 127.0.0.1. */
  listenLoopback(onConnection: (stream: ByteStream) => void): Promise<Listener>;
  connectLoopback(port: number): Promise<ByteStream>;
}

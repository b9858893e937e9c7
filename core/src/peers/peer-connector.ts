import type { TlsConnection } from '../adapters/sockets.ts';
import type { EngineContext } from '../engine/context.ts';
import type { DeviceSummary } from '../identity/device.ts';
import { ConnectionError, IdentityChangedError } from '../protocol/errors.ts';
import type { FrameConnection } from '../protocol/frame-connection.ts';
import { createHello } from '../protocol/hello.ts';
import type { MessageOf } from '../protocol/messages.ts';
import { dialEndpoints, identifyListener, type DialedConnection, type PeerIdentity } from './dialer.ts';
import type { PeerDirectory } from './peer-directory.ts';
import type { Route } from './types.ts';

/** A connection on which both sides have sent `hello`. */
export interface PeerConnection {
  connection: FrameConnection;
  device: DeviceSummary;
  route: Route;
}

export interface PeerConnectorOptions {
  getListenerPort: () => number | null;
  connectThroughTunnel: (deviceId: string) => Promise<TlsConnection>;
}

/** Opens verified connections on the best route and reports each outcome to the directory. */
export class PeerConnector {
  private readonly context: EngineContext;
  private readonly directory: PeerDirectory;
  private readonly options: PeerConnectorOptions;
  private isStopped = false;

  constructor(context: EngineContext, directory: PeerDirectory, options: PeerConnectorOptions) {
    this.context = context;
    this.directory = directory;
    this.options = options;
  }

  /** Returns the route on which the peer currently answers. LAN is preferred. */
  getRoute(peerId: string): Route | null {
    if (this.directory.presence.getCandidate(peerId)?.isAnswering) return 'lan';
    return this.directory.isRemoteOnline(peerId) ? 'remote' : null;
  }

  /** Rejects with `ConnectionError` or `IdentityChangedError`. */
  async connectToPeer(expected: PeerIdentity): Promise<PeerConnection> {
    const route = this.getRoute(expected.id) ?? 'lan';
    const { handshakeTimeoutMs } = this.context.timing;
    const dialed = await (route === 'lan' ? this.dialLan(expected, handshakeTimeoutMs) : this.dialRemote(expected));
    dialed.connection.sendMessage(this.createOwnHello());
    return { ...dialed, route };
  }

  /** Answering with `hello` gives the peer this device's address, so one QR scan connects both directions. */
  async probePeer(expected: PeerIdentity): Promise<void> {
    const { connection } = await this.dialLan(expected, this.context.timing.handshakeTimeoutMs / 2);
    const isVisible = this.context.getSettings().visibility === 'everyone' || this.directory.isTrusted(expected);
    if (!isVisible) return connection.close();
    connection.sendMessage(this.createOwnHello());
    connection.closeWithMessage({ type: 'done' });
  }

  /** Dials that are still pending close their connection when they complete. */
  stop(): void {
    this.isStopped = true;
  }

  private async dialLan(expected: PeerIdentity, timeoutMs: number): Promise<DialedConnection> {
    const { directory } = this;
    try {
      const dialed = await dialEndpoints(this.context, directory.getEndpoints(expected.id), expected, timeoutMs);
      this.closeIfStopped(dialed.connection);
      directory.recordContact(dialed.device, dialed.endpoint);
      return dialed;
    } catch (error) {
      const isIdentityChanged = error instanceof IdentityChangedError;
      directory.presence.markDialFailed(expected.id, isIdentityChanged);
      if (isIdentityChanged) directory.recordIdentityChange(expected.id, error.actualFingerprint);
      throw error;
    }
  }

  private async dialRemote(expected: PeerIdentity): Promise<DialedConnection> {
    try {
      const socket = await this.options.connectThroughTunnel(expected.id);
      const dialed = await identifyListener(this.context, socket, expected);
      this.closeIfStopped(dialed.connection);
      this.directory.recordContact(dialed.device, null);
      return dialed;
    } catch (error) {
      if (!(error instanceof IdentityChangedError)) {
        throw new ConnectionError(`tunnel to deviceId ${expected.id} failed`, { cause: error });
      }
      this.directory.recordIdentityChange(expected.id, error.actualFingerprint);
      throw error;
    }
  }

  private closeIfStopped(connection: FrameConnection): void {
    if (!this.isStopped) return;
    connection.close();
    throw new ConnectionError('engine is stopped');
  }

  private createOwnHello(): MessageOf<'hello'> {
    return createHello(this.context.getLocalDevice(), this.options.getListenerPort());
  }
}

import type { TlsConnection } from '../../adapters/sockets.ts';
import { TaskGroup } from '../../concurrency/task-group.ts';
import type { AddressHint } from '../../discovery/service-record.ts';
import type { EngineContext } from '../../engine/context.ts';
import type { PeerConnection } from '../../peers/peer-connector.ts';
import type { PeerDirectory } from '../../peers/peer-directory.ts';
import { isPeerFailure, ProtocolError } from '../../protocol/errors.ts';
import { FrameConnection } from '../../protocol/frame-connection.ts';
import { createHello, readHello, type PeerHello } from '../../protocol/hello.ts';
import { PROTOCOL_VERSION } from '../../protocol/limits.ts';
import { readOffer } from '../../protocol/offer-reader.ts';
import { ConnectionQuota, type QuotaSlot } from './connection-quota.ts';
import type { IncomingTransfers } from './incoming-transfers.ts';

/** Includes the connections that are being told `busy`. Further ones are closed without a message. */
const MAX_CONNECTIONS = 256;

export interface AcceptorOptions {
  directory: PeerDirectory;
  transfers: IncomingTransfers;
  getListenerPort: () => number | null;
  onAddressHint: (hint: AddressHint) => void;
}

/** Identifies the dialer of each incoming connection and reads its request. */
export class ConnectionAcceptor {
  private readonly context: EngineContext;
  private readonly options: AcceptorOptions;
  private readonly quota = new ConnectionQuota();
  private readonly connections = new Set<FrameConnection>();
  private readonly tasks: TaskGroup;
  private isStopped = false;

  constructor(context: EngineContext, options: AcceptorOptions) {
    this.context = context;
    this.options = options;
    this.tasks = new TaskGroup(context.onError);
  }

  /** `tunnelDeviceId` is the linked device at the other end of a tunnel, or null on the LAN. */
  acceptConnection(socket: TlsConnection, tunnelDeviceId: string | null): void {
    const isVisible = tunnelDeviceId !== null || this.isVisibleTo(socket.peerFingerprint);
    if (this.isStopped || !isVisible || this.connections.size >= MAX_CONNECTIONS) socket.close();
    else this.tasks.addTask(this.serveConnection(socket, tunnelDeviceId));
  }

  stop(): Promise<void> {
    this.isStopped = true;
    for (const connection of this.connections) connection.closeSocket();
    return this.tasks.waitUntilIdle();
  }

  private isVisibleTo(fingerprint: string): boolean {
    if (this.context.getSettings().visibility === 'everyone') return true;
    return this.options.directory.pins.listPeers().some((peer) => peer.trusted && peer.fingerprint === fingerprint);
  }

  private async serveConnection(socket: TlsConnection, tunnelDeviceId: string | null): Promise<void> {
    const { context, options, quota } = this;
    const connection = new FrameConnection(socket, context.timing);
    const slot = { origin: tunnelDeviceId ?? socket.remoteAddress, headerBytes: 0 };
    this.connections.add(connection);
    try {
      connection.sendMessage(createHello(context.getLocalDevice(), options.getListenerPort()));
      quota.acquireSlot(slot);
      const hello = await readHello(connection, socket.peerFingerprint, context.timing.handshakeTimeoutMs);
      await this.checkDialer(hello, tunnelDeviceId);
      if (tunnelDeviceId === null) this.reportAddress(hello, socket.remoteAddress);
      await this.serveRequest({ connection, device: hello.device, route: tunnelDeviceId ? 'remote' : 'lan' }, slot);
    } catch (error) {
      connection.closeWithError(error);
      if (!isPeerFailure(error)) throw error;
    } finally {
      connection.close();
      await connection.waitUntilSocketClosed();
      quota.releaseSlot(slot);
      this.connections.delete(connection);
    }
  }

  private async checkDialer({ device, protocolVersion }: PeerHello, tunnelDeviceId: string | null): Promise<void> {
    const { directory } = this.options;
    if (protocolVersion !== PROTOCOL_VERSION) {
      throw new ProtocolError('unsupported_version', `protocolVersion ${protocolVersion} is not ${PROTOCOL_VERSION}`);
    }
    if (device.id === this.context.getLocalDevice().id || device.id !== (tunnelDeviceId ?? device.id)) {
      throw new ProtocolError('identity_changed', `deviceId ${device.id} belongs to another device`);
    }
    await directory.pins.reloadPeers();
    if (device.fingerprint === (directory.getExpectedFingerprint(device.id) ?? device.fingerprint)) return;
    // Anyone can claim an ID, so the claim raises no warning while the real device answers.
    if (!directory.presence.getCandidate(device.id)?.isAnswering)
      directory.recordIdentityChange(device.id, device.fingerprint);
    throw new ProtocolError('identity_changed', `deviceId ${device.id} is known with another fingerprint`);
  }

  private reportAddress({ device, port }: PeerHello, host: string): void {
    if (port === null || this.options.directory.presence.getCandidate(device.id)?.isAnswering) return;
    this.options.onAddressHint({ id: device.id, fingerprint: device.fingerprint, endpoints: [{ host, port }] });
  }

  /** A probe ends with `done`, or by closing. */
  private async serveRequest(peer: PeerConnection, slot: QuotaSlot): Promise<void> {
    const { context, quota } = this;
    const frameTimeoutMs = context.timing.handshakeTimeoutMs;
    const firstFrame = await peer.connection.readFrameWithin(frameTimeoutMs);
    if (firstFrame.message.type === 'done') return;
    if (firstFrame.message.type === 'cancel') return this.options.transfers.handleCancel(peer, firstFrame.message);
    const offer = await readOffer(peer.connection, firstFrame, {
      crypto: context.adapters.crypto,
      frameTimeoutMs,
      reserveHeaderBytes: (byteCount) => quota.reserveHeaderBytes(slot, byteCount),
    });
    return this.options.transfers.handleOffer(peer, offer, () => quota.releaseSlot(slot));
  }
}

import pLimit from 'p-limit';
import type { NetworkState } from '../adapters/network.ts';
import type { Listener, TlsConnection } from '../adapters/sockets.ts';
import type { EngineContext } from '../engine/context.ts';
import type { NetworkStatus } from '../engine/types.ts';
import { formatPairingUrl } from '../peers/pairing-url.ts';
import { createAnnouncement, parseServiceRecord, type AddressHint } from './service-record.ts';

export interface LocalNetworkOptions {
  /** Null does not listen. */
  preferredPort: number | null;
  onConnection: (connection: TlsConnection) => void;
  onAddressHint: (hint: AddressHint) => void;
  /** Called after each restart: at start, on a network change and on request. */
  onRestart: () => void;
}

/** Keeps the listener and the DNS-SD announcement in step with the network and the settings. */
export class LocalNetwork {
  private readonly context: EngineContext;
  private readonly options: LocalNetworkOptions;
  private readonly runExclusively = pLimit(1);
  private state: NetworkState;
  private listener: Listener | null = null;
  private isDiscovering = false;
  private isLocalNetworkDenied = false;
  /** Set exactly while started. */
  private unsubscribe: (() => void) | null = null;

  constructor(context: EngineContext, initialState: NetworkState, options: LocalNetworkOptions) {
    this.context = context;
    this.state = initialState;
    this.options = options;
  }

  get port(): number | null {
    return this.listener?.port ?? null;
  }

  getStatus(): NetworkStatus {
    const { port, isLocalNetworkDenied } = this;
    const addresses = this.state.lanAddresses;
    const { certFingerprint: fingerprint, ...device } = this.context.getLocalDevice();
    const isReachable = port !== null && addresses.length > 0;
    const pairingUrl = isReachable ? formatPairingUrl({ ...device, fingerprint, addresses, port }) : null;
    return { ...this.state, port, isLocalNetworkDenied, pairingUrl };
  }

  start(): Promise<void> {
    this.unsubscribe ??= this.context.adapters.network.subscribe(() => {
      this.applyChange(() => this.restartIfStateChanged()).catch(this.context.onError);
    });
    return this.restart();
  }

  restart(): Promise<void> {
    return this.applyChange(() => this.restartServices());
  }

  updateAnnouncement(): Promise<void> {
    return this.applyChange(() => this.restartDiscovery());
  }

  stop(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = null;
    return this.runExclusively(async () => {
      await this.closeListener();
      await this.stopDiscovery();
    });
  }

  private applyChange(change: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.unsubscribe) return;
      await change();
      this.publishStatus();
    });
  }

  private async restartIfStateChanged(): Promise<void> {
    const state = await this.context.adapters.network.getNetworkState();
    if (JSON.stringify(state) !== JSON.stringify(this.state)) await this.restartServices();
  }

  private async restartServices(): Promise<void> {
    this.state = await this.context.adapters.network.getNetworkState();
    // A device that cannot listen can still send, and the next network change binds again.
    await this.restartListener().catch(this.context.onError);
    await this.restartDiscovery();
    this.options.onRestart();
  }

  /** iOS reclaims the listener of a suspended app without notice, so it is replaced instead of checked. */
  private async restartListener(): Promise<void> {
    const preferredPort = this.port ?? this.options.preferredPort;
    if (preferredPort === null) return;
    await this.closeListener();
    const { sockets } = this.context.adapters;
    const { keyPairRef } = this.context.getLocalDevice();
    const options = { keyPairRef, isLoopbackOnly: false, onConnection: this.options.onConnection };
    this.listener = await sockets
      .listenTls({ ...options, port: preferredPort })
      .catch(() => sockets.listenTls({ ...options, port: 0 }));
  }

  private async closeListener(): Promise<void> {
    await this.listener?.close();
    this.listener = null;
  }

  private async restartDiscovery(): Promise<void> {
    const { port, context } = this;
    const isAnnounced = port !== null && context.getSettings().visibility === 'everyone';
    try {
      await this.stopDiscovery();
      this.isDiscovering = true;
      await context.adapters.discovery.startDiscovery({
        announcement: isAnnounced ? createAnnouncement(context.getLocalDevice(), port) : null,
        onRecord: (record) => {
          const hint = parseServiceRecord(record);
          if (hint) this.options.onAddressHint(hint);
        },
        onPermissionChange: (isDenied) => {
          this.isLocalNetworkDenied = isDenied;
          this.publishStatus();
        },
      });
    } catch (error) {
      // Stored addresses, QR pairing and the remote route work without discovery.
      context.onError(error);
    }
  }

  private async stopDiscovery(): Promise<void> {
    if (!this.isDiscovering) return;
    this.isDiscovering = false;
    await this.context.adapters.discovery.stopDiscovery();
  }

  private publishStatus(): void {
    this.context.events.emit('networkChanged', this.getStatus());
  }
}

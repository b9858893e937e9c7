import { SERVICE_TYPE, type DiscoveryAdapter, type DiscoveryOptions } from '@crosslane/core';
import { AppState, Platform } from 'react-native';
import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';
import { listLanAddresses } from './network.ts';

/** iOS refuses to browse for a moment after foregrounding, and grants no access while its prompt is open. */
const RETRY_DELAY_MS = 2_000;

/** `implType` applies to Android, whose NSD backend blocks on a reverse DNS lookup below Android 16. */
const SERVICE = { type: SERVICE_TYPE, protocol: 'tcp', implType: 'DNSSD' } as const;

/** The embedded mDNS responder of the DNSSD backend exits after 5 s without an operation. */
const RESPONDER_EXIT_DELAY_MS = 6_000;

export function createDiscoveryAdapter(): DiscoveryAdapter {
  let session: DiscoverySession | undefined;
  let lastIpv4Addresses: string | undefined;
  let responderExit = Promise.resolve();

  /**
   * The embedded responder lists the interfaces when it starts. From Android 11 it may not bind the netlink socket
   * that reports changes, so only a new responder can use a new network.
   */
  async function scheduleResponderRestartIfStale(): Promise<void> {
    const ipv4Addresses = (await listLanAddresses()).filter((address) => !address.includes(':')).join();
    if (lastIpv4Addresses !== undefined && ipv4Addresses !== lastIpv4Addresses) {
      responderExit = new Promise((resolve) => setTimeout(resolve, RESPONDER_EXIT_DELAY_MS));
    }
    lastIpv4Addresses = ipv4Addresses;
  }

  return {
    async startDiscovery(options) {
      if (Platform.OS === 'android') await scheduleResponderRestartIfStale();
      // Android's permission dialog backgrounds the app. Foregrounding restarts discovery, which would prompt again.
      const mayPrompt = session === undefined;
      const newSession = new DiscoverySession(options);
      session = newSession;
      void responderExit.then(() => newSession.start(mayPrompt));
    },
    async stopDiscovery() {
      await session?.stop();
    },
  };
}

/** Browses and announces until it is stopped, and retries after a denial or a failure. */
class DiscoverySession {
  private readonly zeroconf = new Zeroconf();
  private readonly options: DiscoveryOptions;
  private isStopped = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Resolves with the announced instance name, which differs from the requested one after a name conflict. */
  private publication: Promise<string> | undefined;
  private isPublished = false;

  constructor(options: DiscoveryOptions) {
    this.options = options;
    this.zeroconf.on('resolved', (service) => this.reportService(service));
    this.zeroconf.on('error', (error) => this.handleError(error));
  }

  async start(mayPrompt: boolean): Promise<void> {
    try {
      const access = await this.zeroconf.checkLocalNetworkAccess({ type: SERVICE_TYPE, request: mayPrompt });
      if (this.isStopped) return;
      if (access === 'denied') {
        // iOS also answers `denied` while its prompt is open, and the app is inactive then.
        if (AppState.currentState !== 'inactive') this.options.onPermissionChange(true);
        this.scheduleRetry();
        return;
      }
      this.options.onPermissionChange(false);
      this.zeroconf.scan(SERVICE);
      await this.publish();
    } catch {
      this.scheduleRetry();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.zeroconf.stop(SERVICE.implType);
    this.zeroconf.removeDeviceListeners();
    const withdrawal = this.unpublish();
    // Without a network, a publication can stay pending indefinitely.
    if (this.isPublished) await withdrawal;
  }

  private async publish(): Promise<void> {
    const { announcement } = this.options;
    if (announcement === null || this.publication !== undefined) return;
    const { instanceName, port, txt } = announcement;
    this.publication = this.zeroconf
      .publishService({ ...SERVICE, name: instanceName, port, txt })
      .then((service) => service.name);
    try {
      await this.publication;
      this.isPublished = true;
    } catch (error) {
      this.publication = undefined;
      throw error;
    }
  }

  private async unpublish(): Promise<void> {
    const { announcement } = this.options;
    if (announcement === null || this.publication === undefined) return;
    // Only Android can cancel a pending publication, which would keep its responder running.
    const canCancel = Platform.OS === 'android' && !this.isPublished;
    try {
      const name = canCancel ? announcement.instanceName : await this.publication;
      await this.zeroconf.unpublishService(name, SERVICE.implType);
    } catch {
      // Both calls reject only when the service is not announced.
    }
  }

  private reportService({ addresses, port, txt }: Partial<Service>): void {
    if (addresses?.length && port && txt && Object.keys(txt).length > 0)
      this.options.onRecord({ addresses, port, txt });
  }

  /** An error without a service name has ended the scan. The retry detects a revoked permission. */
  private handleError(error: ZeroconfError): void {
    if (error.serviceName === undefined) this.scheduleRetry();
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.isStopped) this.retryTimer = setTimeout(() => void this.start(false), RETRY_DELAY_MS);
  }
}

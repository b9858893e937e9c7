import { SERVICE_TYPE, type DiscoveryAdapter, type DiscoveryOptions } from '@crosslane/core';
import { AppState } from 'react-native';
import Zeroconf, { type Service, type ZeroconfError } from 'react-native-zeroconf';

/** iOS refuses to browse for a moment after foregrounding, and grants no access while its prompt is open. */
const RETRY_DELAY_MS = 2_000;

/** `implType` applies to Android, whose NSD backend blocks on a reverse DNS lookup below Android 16. */
const SERVICE = { type: SERVICE_TYPE, protocol: 'tcp', implType: 'DNSSD' } as const;

export function createDiscoveryAdapter(): DiscoveryAdapter {
  let session: DiscoverySession | undefined;
  return {
    async startDiscovery(options) {
      // Android's permission dialog backgrounds the app. Foregrounding restarts discovery, which would prompt again.
      const mayPrompt = session === undefined;
      session = new DiscoverySession(options);
      void session.start(mayPrompt);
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
    try {
      if (this.publication) await this.zeroconf.unpublishService(await this.publication, SERVICE.implType);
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

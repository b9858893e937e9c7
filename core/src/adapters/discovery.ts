/** DNS-SD service name: `_crosslane._tcp`. */
export const SERVICE_TYPE = 'crosslane';

export interface ServiceAnnouncement {
  instanceName: string;
  port: number;
  txt: Record<string, string>;
}

/** A resolved record as the network delivered it. The core validates it. */
export interface ServiceRecord {
  addresses: string[];
  port: number;
  txt: Record<string, unknown>;
}

export interface DiscoveryOptions {
  /** Null browses without announcing. */
  announcement: ServiceAnnouncement | null;
  /** Called for each new or changed record. Removals are not reported, because probes detect them. */
  onRecord: (record: ServiceRecord) => void;
  onPermissionChange: (isDenied: boolean) => void;
}

/** The core alternates the two calls: it restarts discovery after a rename, a network change and foregrounding. */
export interface DiscoveryAdapter {
  startDiscovery(options: DiscoveryOptions): Promise<void>;
  stopDiscovery(): Promise<void>;
}

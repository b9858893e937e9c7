import { randomUUID } from 'node:crypto';
import { SERVICE_TYPE, type DiscoveryAdapter, type DiscoveryOptions, type ServiceRecord } from '@crosslane/core';
import Bonjour from 'bonjour-service';
import { isDialableWithoutZone } from '../network.ts';
import { openMulticastSockets, type MulticastSocket } from './multicast-sockets.ts';

const INITIAL_QUERY_INTERVAL_MS = 1_000;
const MAX_QUERY_INTERVAL_MS = 10_000;

type ServiceListener = (service: Bonjour.Service) => void;

/** Opens no socket before `startDiscovery`. */
export function createDiscoveryAdapter(): DiscoveryAdapter {
  let stopFunctions: (() => Promise<void>)[] = [];
  return {
    async startDiscovery({ announcement, onRecord }) {
      const onService = createChangeFilter(onRecord);
      const serviceConfig = announcement && {
        name: announcement.instanceName,
        type: SERVICE_TYPE,
        port: announcement.port,
        txt: announcement.txt,
        // The machine's own name belongs to the OS's responder. A new name also invalidates cached addresses.
        host: `${SERVICE_TYPE}-${randomUUID()}.local`,
        // Instance names are unique, and probing for a conflict would delay the announcement by a second.
        probe: false,
      };
      stopFunctions = (await openMulticastSockets()).map((socket) => startResponder(socket, serviceConfig, onService));
    },
    async stopDiscovery() {
      await Promise.all(stopFunctions.splice(0).map((stopResponder) => stopResponder()));
    },
  };
}

/** Announces and browses on one socket. Returns the function that stops both and closes the socket. */
function startResponder(
  { socket, groupAddress }: MulticastSocket,
  serviceConfig: Bonjour.ServiceConfig | null,
  onService: ServiceListener,
): () => Promise<void> {
  // bonjour-service passes its options on to multicast-dns, but its types do not declare them.
  const multicastOptions: object = { socket, ip: groupAddress, bind: false };
  // A response that cannot be sent is equivalent to a lost packet: the peer queries again.
  const bonjour = new Bonjour(multicastOptions, () => undefined);
  if (serviceConfig) bonjour.publish(serviceConfig);
  const stopBrowsing = startBrowsing(bonjour, onService);
  return async () => {
    stopBrowsing();
    await new Promise((resolve) => bonjour.unpublishAll(resolve));
    await new Promise((resolve) => bonjour.destroy(resolve));
  };
}

/** A browser queries once and ignores a change of addresses alone, so each query uses a new one. */
function startBrowsing(bonjour: Bonjour, onService: ServiceListener): () => void {
  let browser: Bonjour.Browser | undefined;
  let queryTimer: NodeJS.Timeout | undefined;

  function sendQuery(intervalMs: number): void {
    browser?.stop();
    browser = bonjour.find({ type: SERVICE_TYPE }, onService).on('srv-update', onService).on('txt-update', onService);
    queryTimer = setTimeout(sendQuery, intervalMs, Math.min(intervalMs * 2, MAX_QUERY_INTERVAL_MS));
  }

  sendQuery(INITIAL_QUERY_INTERVAL_MS);
  return () => {
    clearTimeout(queryTimer);
    browser?.stop();
  };
}

/** Each query and each socket reports a service again. The returned listener passes on new and changed ones. */
function createChangeFilter(onRecord: DiscoveryOptions['onRecord']): ServiceListener {
  const signaturesByName = new Map<string, string>();
  return (service) => {
    const record = toServiceRecord(service);
    const signature = JSON.stringify([service.host, record]);
    if (signaturesByName.get(service.fqdn) === signature) return;
    signaturesByName.set(service.fqdn, signature);
    onRecord(record);
  };
}

/** Without a usable A or AAAA record, the packet's source address is taken, which includes its zone. */
function toServiceRecord(service: Bonjour.Service): ServiceRecord {
  const addresses = (service.addresses ?? []).filter(isDialableWithoutZone);
  if (addresses.length === 0 && service.referer) addresses.push(service.referer.address);
  return { addresses, port: service.port, txt: (service.txt ?? {}) as ServiceRecord['txt'] };
}

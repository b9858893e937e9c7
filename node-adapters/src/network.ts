import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';
import type { NetworkAdapter } from '@crosslane/core';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const POLL_INTERVAL_MS = 1_000;
/** Point-to-point interfaces, such as most VPN tunnels, have no hardware address. */
const NO_HARDWARE_ADDRESS = '00:00:00:00:00:00';
/** VPN, cellular and container interfaces that do have one. */
const NON_LAN_INTERFACE_NAME = /^(tap|zt|feth|ww|rmnet|cellular|docker|br-[0-9a-f]{12}|awdl|llw)|vpn|zerotier/i;
const LINK_LOCAL_IPV6_ADDRESS = /^fe[89ab][0-9a-f]:/i;

export interface LanInterface {
  name: string;
  addresses: NetworkInterfaceInfo[];
}

/** Returns the Wi-Fi, Ethernet and hotspot interfaces that are up. */
export function listLanInterfaces(): LanInterface[] {
  return Object.entries(networkInterfaces())
    .map(([name, addresses = []]) => ({
      name,
      addresses: addresses.filter(({ internal, mac }) => !internal && mac !== NO_HARDWARE_ADDRESS),
    }))
    .filter(({ name, addresses }) => addresses.length > 0 && !NON_LAN_INTERFACE_NAME.test(name));
}

/** A link-local IPv6 address can be dialed only with a zone, which differs from host to host. */
export function isDialableWithoutZone(address: string): boolean {
  return !LINK_LOCAL_IPV6_ADDRESS.test(address);
}

function listInterfaceAddresses(): string[] {
  return listLanInterfaces().flatMap(({ addresses }) => addresses.map(({ address }) => address));
}

/** Node has no event for interface changes, so a subscription polls. */
export function createNetworkAdapter(): NetworkAdapter {
  return {
    getNetworkState: async () => ({
      lanAddresses: listInterfaceAddresses().filter(isDialableWithoutZone),
      isCellular: false,
    }),
    subscribe(listener) {
      let previousAddresses = listInterfaceAddresses().join();
      const pollTimer = setInterval(() => {
        const addresses = listInterfaceAddresses().join();
        if (addresses === previousAddresses) return;
        previousAddresses = addresses;
        listener();
      }, POLL_INTERVAL_MS).unref();
      return () => clearInterval(pollTimer);
    },
  };
}

export function createLoopbackNetworkAdapter(): NetworkAdapter {
  return {
    getNetworkState: async () => ({ lanAddresses: [LOOPBACK_ADDRESS], isCellular: false }),
    subscribe: () => () => undefined,
  };
}

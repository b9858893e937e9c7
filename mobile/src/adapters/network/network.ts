import type { NetworkAdapter } from '@crosslane/core';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import { TlsSocket } from '../../../modules/tls-socket/index.ts';
import { isIpv6LinkLocal, normalizeAddress } from './ip-addresses.ts';

const POLL_INTERVAL_MS = 3_000;

/** Wi-Fi, Ethernet, hotspot and tethering. Vendors name cellular and VPN interfaces too freely to list those. */
const LAN_INTERFACE_NAME =
  Platform.OS === 'ios' ? /^(en|bridge)\d/ : /^(wlan|swlan|wifi|wigig|softap|ap[\d_]|p2p|eth|rndis|ncm|usb|bt-pan)/;

export function createNetworkAdapter(onError: (error: unknown) => void): NetworkAdapter {
  let lastAddresses: string[] = [];

  async function haveAddressesChanged(): Promise<boolean> {
    const previousAddresses = lastAddresses;
    lastAddresses = await listLanAddresses();
    return lastAddresses.join() !== previousAddresses.join();
  }

  return {
    async getNetworkState() {
      const [lanAddresses, { type }] = await Promise.all([listLanAddresses(), getNetworkStateAsync()]);
      lastAddresses = lanAddresses;
      return { lanAddresses, isCellular: type === NetworkStateType.CELLULAR };
    },
    subscribe(listener) {
      const subscription = addNetworkStateListener(() => listener());
      // expo-network reports only the default network, which turning on a hotspot does not change.
      const pollTimer = setInterval(() => {
        haveAddressesChanged().then((haveChanged) => haveChanged && listener(), onError);
      }, POLL_INTERVAL_MS);
      return () => {
        subscription.remove();
        clearInterval(pollTimer);
      };
    },
  };
}

/** Omits link-local IPv6 addresses, which an interface has even when it is not connected. */
export async function listLanAddresses(): Promise<string[]> {
  return (await TlsSocket.listInterfaceAddresses())
    .filter(({ interfaceName, address }) => LAN_INTERFACE_NAME.test(interfaceName) && !isIpv6LinkLocal(address))
    .map(({ address }) => normalizeAddress(address));
}

export interface NetworkState {
  /** IP addresses of the Wi-Fi, Ethernet and hotspot interfaces, without cellular and VPN. */
  lanAddresses: string[];
  /** True when internet traffic uses mobile data. */
  isCellular: boolean;
}

export interface NetworkAdapter {
  getNetworkState(): Promise<NetworkState>;
  /** Calls `listener` when the state may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

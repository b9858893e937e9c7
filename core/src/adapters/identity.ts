export interface DeviceIdentity {
  /** Lowercase UUID. Survives reinstallation. */
  deviceId: string;
  /** Lowercase hex SHA-256 of the device certificate's DER encoding. */
  certFingerprint: string;
  /** Names the key pair for the socket adapter. The private key never enters the core. */
  keyPairRef: string;
}

export interface IdentityAdapter {
  /** Creates the P-256 key and its self-signed certificate on first use. A read error rejects and replaces nothing. */
  loadIdentity(): Promise<DeviceIdentity>;
}

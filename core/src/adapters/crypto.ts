export interface Sha256Hash {
  update(bytes: Uint8Array): void;
  /** Returns lowercase hex. Called at most once. */
  digest(): string;
}

export interface CryptoAdapter {
  createSha256(): Sha256Hash;
  /** Returns a random lowercase version 4 UUID. */
  createUuid(): string;
}

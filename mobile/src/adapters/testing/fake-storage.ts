import type { Attributes } from '../../../modules/file-attributes/index.ts';

export interface StorageEntry {
  type: Attributes['type'];
  bytes: Uint8Array;
  modifiedAt: number;
}

/** The characters on which Android's URI parser throws or cuts the path short. */
const UNENCODED_CHARACTER = /[[\]| #?]/;

/** An in-memory disk under both `file://` and `content://` URIs. */
class FakeStorage {
  readonly grantUris = new Set<string>();
  /** Keyed by the decoded URI without a trailing slash. */
  private readonly entries = new Map<string, StorageEntry>();
  private time = 0;

  reset(): void {
    this.entries.clear();
    this.grantUris.clear();
  }

  findEntry(uri: string): StorageEntry | undefined {
    return this.entries.get(toKey(uri));
  }

  getEntry(uri: string): StorageEntry {
    const entry = this.findEntry(uri);
    if (!entry) throw createNativeError('not_found', uri);
    return entry;
  }

  /** Also creates the missing parent directories. */
  setEntry(uri: string, fields: Partial<StorageEntry>): void {
    const parentUri = uri.replace(/\/[^/]+\/?$/, '');
    if (parentUri !== uri && !this.findEntry(parentUri)) this.setEntry(parentUri, { type: 'directory' });
    this.entries.set(toKey(uri), { type: 'file', bytes: new Uint8Array(), modifiedAt: ++this.time, ...fields });
  }

  deleteEntry(uri: string): void {
    for (const childUri of this.listChildUris(uri)) this.deleteEntry(childUri);
    this.entries.delete(toKey(uri));
  }

  listNames(directoryUri: string): string[] {
    const prefix = `${toKey(directoryUri)}/`;
    return [...this.entries.keys()]
      .filter((key) => key.startsWith(prefix) && !key.includes('/', prefix.length))
      .map((key) => key.slice(prefix.length));
  }

  listChildUris(directoryUri: string): string[] {
    return this.listNames(directoryUri).map((name) => getChildUri(directoryUri, name));
  }

  /** Returns `uri`. */
  writeText(uri: string, text: string): string {
    this.setEntry(uri, { bytes: new TextEncoder().encode(text) });
    return uri;
  }

  readText(uri: string): string {
    return new TextDecoder().decode(this.getEntry(uri).bytes);
  }
}

export const storage = new FakeStorage();

export function getChildUri(directoryUri: string, name: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${encodeURIComponent(name)}`;
}

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function toKey(uri: string): string {
  if (UNENCODED_CHARACTER.test(uri)) throw new URIError(`uri ${uri} is not percent-encoded`);
  return decodeURIComponent(uri).replace(/\/$/, '');
}

import { storage } from './fake-storage.ts';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w', Truncate: 'wt' };

export const Paths = { document: { uri: 'file:///app/Documents/' } };

/** Like the native handle, it uses the offset that is current when the I/O runs, which is later than the call. */
class FileHandle {
  offset = 0;
  private readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get size(): number {
    return storage.getEntry(this.uri).bytes.length;
  }

  async readBytes(length: number): Promise<Uint8Array> {
    await Promise.resolve();
    const bytes = storage.getEntry(this.uri).bytes.slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  async writeBytes(newBytes: Uint8Array): Promise<void> {
    await Promise.resolve();
    const bytes = new Uint8Array(Math.max(this.size, this.offset + newBytes.length));
    bytes.set(storage.getEntry(this.uri).bytes);
    bytes.set(newBytes, this.offset);
    storage.setEntry(this.uri, { bytes });
    this.offset += newBytes.length;
  }

  close(): void {
    this.offset = NaN;
  }
}

export class File {
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get exists(): boolean {
    return storage.findEntry(this.uri)?.type === 'file';
  }

  get contentUri(): string {
    return this.uri.replace('file://', 'content://app.provider');
  }

  create(): void {
    storage.setEntry(this.uri, { type: 'file' });
  }

  open(mode: string): FileHandle {
    if (!this.exists) throw new Error(`cannot open ${this.uri}`);
    if (mode === FileMode.Truncate) this.create();
    return new FileHandle(this.uri);
  }
}

export class Directory {
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  static pickDirectoryAsync(): Promise<Directory> {
    return Promise.reject(Object.assign(new Error('the picker was canceled'), { code: 'ERR_PICKER_CANCELLED' }));
  }

  create(): void {
    storage.setEntry(this.uri, { type: 'directory' });
  }
}

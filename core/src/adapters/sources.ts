import type { FileReader } from './file-system.ts';

export interface SourceReader extends FileReader {
  /** Modification time at opening, as in `SourceFile.modifiedAt`. Equal for each opening of unchanged content. */
  readonly modifiedAt: number | null;
  /** Resolves with true when the size or the modification time differs from that at opening. */
  hasChanged(): Promise<boolean>;
}

/** Reads the files that the user sends. A source URI is opaque to the core and stays valid across restarts. */
export interface SourceAdapter {
  /** May export the content first, and then deletes the export on `close`. Rejects when the source is unreadable. */
  openSource(uri: string): Promise<SourceReader>;
  /** Deletes the app's own copies of the sources and releases their access grants. Never deletes an original. */
  releaseSources(uris: readonly string[]): Promise<void>;
  /** Releases every copy and grant that `retainedUris` does not need. Called once, at startup. */
  releaseOrphanedSources(retainedUris: readonly string[]): Promise<void>;
}

import type { FileLocation, FileSelection, SourceFile } from '@crosslane/core';

export interface DirectorySelection extends FileSelection {
  name: string;
  /** Paths of links and special files, which are never followed. */
  skippedPaths: string[];
}

/** System pickers. A canceled picker resolves with an empty list or null. */
export interface Pickers {
  /** Needs no library access. */
  pickMedia(): Promise<SourceFile[]>;
  pickFiles(): Promise<SourceFile[]>;
  pickDirectory(): Promise<DirectorySelection | null>;
  /** Null on a platform where access to a picked directory does not outlive the process. */
  pickOutputDirectory: (() => Promise<{ uri: string; name: string } | null>) | null;
}

/** Relates the opaque URIs of `SourceFile` to what screens need. */
export interface SourceResolver {
  /** Returns a URI that expo-image can render for a photo or video source. */
  getPreviewUri(sourceUri: string): string;
  /** Returns the source URI that forwards a received file. Releasing it never deletes the file. */
  getSourceUri(location: FileLocation): string;
  /** Resolves with false when the source was deleted or released. Reads no content. */
  isSourceAvailable(sourceUri: string): Promise<boolean>;
}

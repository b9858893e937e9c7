import type { InboxEntry, SourceFile } from '@crosslane/core';

export type SharedFile = Pick<InboxEntry, 'location' | 'name' | 'mime'>;

/** What another app shared to Crosslane. */
export interface IncomingShare {
  files: SourceFile[];
  text: string | null;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the file in another app. Resolves with false when no app handles its type. */
  openFile(file: SharedFile): Promise<boolean>;
  /** Also delivers the share that launched the app. Returns the function that unsubscribes. */
  subscribeToShares(listener: (share: IncomingShare) => void, onError: (error: unknown) => void): () => void;
}

export interface Links {
  openSettings(page: 'app' | 'wifi' | 'hotspot'): Promise<void>;
  openWebUrl(url: string): Promise<void>;
  /** Delivers `crosslane://` URLs, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Haptics {
  playFeedback(type: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

export interface BackgroundStatus {
  title: string;
  description: string;
  /** From 0 to 1. */
  progress: number;
}

export interface BackgroundExecution {
  /** Starts or updates background execution and its notification. Null ends it. Calls may overlap. */
  setStatus(status: BackgroundStatus | null): Promise<void>;
}

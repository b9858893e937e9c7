import { FileError, splitExtension, type KeyValueStore, type SourceFile } from '@crosslane/core';
import { randomUUID } from 'react-native-quick-crypto';
import { FileAttributes, type Attributes } from '../../../modules/file-attributes/index.ts';
import type { AppDirectories } from '../files/directories.ts';
import { formatCopyUri, parseSourceUri } from './source-uris.ts';

/** Holds the newline-separated URIs of every output directory that was picked. Received files remain in them. */
const PERMANENT_GRANTS_KEY = 'permanent-grants';

export async function getExistingAttributes(uri: string): Promise<Attributes> {
  const attributes = await FileAttributes.getAttributes(uri);
  if (attributes === null) throw new FileError('not_found', `${uri} does not exist`);
  return attributes;
}

/** A content provider's display name can contain a slash, which the protocol reserves as a separator. */
export function toPathSegment(displayName: string): string {
  return displayName.replaceAll('/', '_');
}

export function toSourceFile({ uri, name, size, modifiedAt }: Attributes): SourceFile {
  return { uri, name: toPathSegment(name), size: size ?? 0, isSizeEstimated: size === null, modifiedAt };
}

/** Owns the copies and access grants that keep picked and shared files readable across restarts. */
export class SourceStore {
  private readonly directories: AppDirectories;
  private readonly keyValueStore: KeyValueStore;
  /** What this process acquired is no orphan: the share that launched the app precedes the engine's cleanup. */
  private readonly acquiredUris = new Set<string>();

  constructor(directories: AppDirectories, keyValueStore: KeyValueStore) {
    this.directories = directories;
    this.keyValueStore = keyValueStore;
  }

  /** Takes over a copy that a picker or the share extension made in a directory that the OS may purge. */
  async adoptFile(fileUri: string, name?: string | null): Promise<SourceFile> {
    return this.moveIntoStore(fileUri, name ?? (await getExistingAttributes(fileUri)).name, null);
  }

  async copyContent(contentUri: string): Promise<SourceFile> {
    const { name, modifiedAt } = await getExistingAttributes(contentUri);
    const partialUri = this.directories.temporary + randomUUID();
    try {
      await FileAttributes.copyContent(contentUri, partialUri);
      return await this.moveIntoStore(partialUri, name, modifiedAt);
    } catch (error) {
      await FileAttributes.deleteRecursively(partialUri);
      throw error;
    }
  }

  /** Resolves with false when the OS does not let read access to `uri` outlive the process. */
  persistGrant(uri: string): Promise<boolean> {
    this.acquiredUris.add(uri);
    return FileAttributes.persistGrant(uri);
  }

  /** Exempts the grant of an output directory from `releaseOrphanedSources`. */
  async markGrantPermanent(uri: string): Promise<void> {
    const uris = new Set(await this.listPermanentGrants()).add(uri);
    await this.keyValueStore.setItem(PERMANENT_GRANTS_KEY, [...uris].join('\n'));
  }

  /** Leaves the grant of a sent directory, which other transfers may need, to `releaseOrphanedSources`. */
  async releaseSources(uris: readonly string[]): Promise<void> {
    const grantUris = new Set(await FileAttributes.listGrants());
    for (const uri of uris) {
      const source = parseSourceUri(this.directories, uri);
      if (source.type === 'copy') await FileAttributes.deleteRecursively(source.fileUri);
      if (grantUris.has(uri)) await FileAttributes.releaseGrant(uri);
    }
  }

  async releaseOrphanedSources(retainedUris: readonly string[]): Promise<void> {
    const copies = await FileAttributes.listAttributes(this.directories.sources);
    const copyUris = copies.map(({ name }) => formatCopyUri(name));
    const grantUris = (await FileAttributes.listGrants()).filter((uri) => !containsAny(uri, retainedUris));
    const neededUris = new Set([...retainedUris, ...(await this.listPermanentGrants()), ...this.acquiredUris]);
    await this.releaseSources([...copyUris, ...grantUris].filter((uri) => !neededUris.has(uri)));
  }

  private async moveIntoStore(fileUri: string, name: string, modifiedAt: number | null): Promise<SourceFile> {
    // This name needs no URI encoding. It keeps the extension, from which iOS derives the type of a preview.
    const copyName = randomUUID() + splitExtension(name).extension.replace(/[^.\w]/g, '_');
    const copyFileUri = this.directories.sources + copyName;
    const uri = formatCopyUri(copyName);
    this.acquiredUris.add(uri);
    await FileAttributes.moveFile(fileUri, copyFileUri, modifiedAt);
    return toSourceFile({ ...(await getExistingAttributes(copyFileUri)), uri, name });
  }

  private async listPermanentGrants(): Promise<string[]> {
    return (await this.keyValueStore.getItem(PERMANENT_GRANTS_KEY))?.split('\n') ?? [];
  }
}

function containsAny(directoryUri: string, uris: readonly string[]): boolean {
  const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
  return uris.some((uri) => uri.startsWith(prefix));
}

import { FileError, PRIVATE_ROOT } from '../adapters/file-system.ts';
import type { ExtractedFile, InboxGroup } from '../inbox/types.ts';
import { splitPath } from '../storage/file-names.ts';
import { ArchiveError, assertNotCanceled } from './archive-error.ts';
import type { ExtractOptions } from './archive-reader.ts';
import { getFileTotals, listLeaves, type ArchiveNode, type FileNode } from './entry-tree.ts';
import type { Archive, ArchiveContext } from './open-archive.ts';

export type ExtractionOptions = Pick<ExtractOptions, 'password' | 'signal' | 'onProgress'>;

/**
 * Extracts `nodes` into a staging directory, then moves them into a new Inbox group. Rejects with `ArchiveError` or
 * `FileError`, and then leaves nothing behind.
 */
export async function extractArchive(
  context: ArchiveContext,
  archive: Archive,
  nodes: readonly ArchiveNode[],
  options: ExtractionOptions,
): Promise<InboxGroup> {
  const { crypto, fileSystem, inbox, reader } = context;
  const leaves = listLeaves(nodes);
  const fileNodes = leaves.filter((leaf) => leaf.type === 'file');
  const emptyDirectories = leaves.filter((leaf) => leaf.type === 'directory').map((directory) => directory.path);
  const stagingDirectory = { root: PRIVATE_ROOT, path: `staging/${crypto.createUuid()}` };

  async function stageFiles(): Promise<ExtractedFile[]> {
    if (fileNodes.length === 0) return [];
    const entries = fileNodes.map((node) => node.entry).sort((left, right) => left.index - right.index);
    const locateStagedFile = await reader.extractEntries(archive.source, { ...options, entries, stagingDirectory });
    return fileNodes.map(({ entry, path }) => ({
      ...splitPath(path),
      source: locateStagedFile(entry),
      size: entry.size,
      modifiedAt: entry.modifiedAt,
    }));
  }

  await assertFreeSpace(context, fileNodes);
  if (options.password === null && fileNodes.some((node) => node.entry.isEncrypted)) {
    throw new ArchiveError('password_required', 'password is null and a selected entry is encrypted');
  }
  await fileSystem.createDirectory(stagingDirectory);
  try {
    const files = await stageFiles();
    assertNotCanceled(options.signal);
    return await inbox.importExtraction({ archiveEntryId: archive.inboxEntryId, files, emptyDirectories });
  } finally {
    await fileSystem.deleteLocation(stagingDirectory);
  }
}

async function assertFreeSpace({ fileSystem }: ArchiveContext, fileNodes: readonly FileNode[]): Promise<void> {
  const { totalBytes } = getFileTotals(fileNodes);
  const freeBytes = await fileSystem.getFreeBytes(PRIVATE_ROOT);
  if (totalBytes > freeBytes) {
    throw new FileError('not_enough_space', `totalBytes ${totalBytes} exceeds freeBytes ${freeBytes}`);
  }
}

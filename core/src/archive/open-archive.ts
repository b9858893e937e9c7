import type { CryptoAdapter } from '../adapters/crypto.ts';
import type { FileSystemAdapter } from '../adapters/file-system.ts';
import type { InboxEntry, InboxService } from '../inbox/types.ts';
import { ArchiveError } from './archive-error.ts';
import { detectFormat, isSupportedArchiveName, TAR_BLOCK_BYTES } from './archive-format.ts';
import type { ArchiveReader, ArchiveSource, ReadOptions } from './archive-reader.ts';
import { buildTree, type ArchiveTree } from './entry-tree.ts';
import { findVolumes } from './volumes.ts';
import { withFileReader } from './with-file-reader.ts';

export interface ArchiveContext {
  crypto: CryptoAdapter;
  fileSystem: FileSystemAdapter;
  inbox: Pick<InboxService, 'listDirectory' | 'searchEntries' | 'importExtraction'>;
  reader: ArchiveReader;
}

export interface Archive extends ArchiveTree {
  inboxEntryId: string;
  source: ArchiveSource;
}

/** Lists an archive of the Inbox. Rejects with `ArchiveError` or `FileError`. */
export async function openArchive(context: ArchiveContext, entry: InboxEntry, options: ReadOptions): Promise<Archive> {
  const volumes = await findVolumes(context.inbox, entry);
  const header = await withFileReader(context.fileSystem, volumes[0].location, (file) => file.read(0, TAR_BLOCK_BYTES));
  // A ZIP is indexed from its end: a self-extracting one, or the last volume of a split one, starts with other data.
  const format = detectFormat(header) ?? (volumes[0].suffix === '.zip' ? 'zip' : null);
  if (!format) {
    const code = isSupportedArchiveName(entry.name) ? 'corrupt' : 'unsupported';
    throw new ArchiveError(code, `entryId ${entry.id} has no known archive signature`);
  }
  const source = { format, volumes };
  return { inboxEntryId: entry.id, source, ...buildTree(await context.reader.listEntries(source, options)) };
}

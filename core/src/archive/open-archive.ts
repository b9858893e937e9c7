import type { CryptoAdapter } from '../adapters/crypto.ts';
import type { FileLocation, FileSystemAdapter } from '../adapters/file-system.ts';
import type { InboxEntry, InboxService } from '../inbox/types.ts';
import { ArchiveError } from './archive-error.ts';
import { detectFormat, FORMAT_HEADER_BYTES, isSupportedArchiveName } from './archive-format.ts';
import type { ArchiveReader, ArchiveSource, ReadOptions } from './archive-reader.ts';
import { buildTree, type ArchiveTree } from './entry-tree.ts';
import { findVolumes } from './volumes.ts';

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
  const header = await readHeader(context.fileSystem, volumes[0].location);
  // A ZIP is indexed from its end: a self-extracting one, or the last volume of a split one, starts with other data.
  const format = detectFormat(header) ?? (volumes[0].suffix === '.zip' ? 'zip' : null);
  if (!format) {
    const code = isSupportedArchiveName(entry.name) ? 'corrupt' : 'unsupported';
    throw new ArchiveError(code, `entryId ${entry.id} has no known archive signature`);
  }
  const source = { format, volumes };
  return { inboxEntryId: entry.id, source, ...buildTree(await context.reader.listEntries(source, options)) };
}

async function readHeader(fileSystem: FileSystemAdapter, location: FileLocation): Promise<Uint8Array> {
  const file = await fileSystem.openReader(location);
  try {
    return await file.read(0, FORMAT_HEADER_BYTES);
  } finally {
    await file.close();
  }
}

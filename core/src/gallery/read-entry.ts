import type { FileReader, FileSystemAdapter } from '../adapters/file-system.ts';
import type { InboxEntry } from '../inbox/types.ts';

/** Keeps the entry's file open until `read` settles. */
export async function readEntry<Result>(
  fileSystem: FileSystemAdapter,
  entry: InboxEntry,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(entry.location);
  try {
    return await read(reader);
  } finally {
    await reader.close();
  }
}

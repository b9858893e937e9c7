import type { DatabaseAdapter, SqlValue } from '../adapters/database.ts';
import type { FileLocation } from '../adapters/file-system.ts';
import type { EngineAdapters } from '../adapters/index.ts';
import { mapInBatches } from '../concurrency/batches.ts';
import { JSON_LIST } from '../storage/bulk-statements.ts';
import { joinPath } from '../storage/file-names.ts';
import type { GroupRecord } from './inbox-statements.ts';
import type { InboxDirectory, InboxEntry, InboxGroup } from './types.ts';

/** Counts the entries of a Live Photo pair once. */
const FILE_COUNT = 'count(size) - count(pairKey) + count(DISTINCT pairKey)';
const ENTRY_COLUMNS = `id, groupId, itemId, name, directoryPath, root, path, mime, size, sha256, kind, pairKey,
  durationMs, savedToGallery, receivedAt`;

type EntryRow = Omit<InboxEntry, 'location' | 'uri' | 'savedToGallery'> & FileLocation & { savedToGallery: number };

export interface ReceivedFile extends FileLocation {
  size: number;
  sha256: string;
}

/** `clauses` is constant SQL that follows `FROM inboxEntries`. */
export async function queryEntries(
  { database, fileSystem }: EngineAdapters,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<InboxEntry[]> {
  const rows = await database.queryRows<EntryRow>({
    sql: `SELECT ${ENTRY_COLUMNS} FROM inboxEntries ${clauses}`,
    parameters,
  });
  return mapInBatches(rows, ({ root, path, savedToGallery, ...fields }) => {
    const location = { root, path };
    return { ...fields, location, uri: fileSystem.getUri(location), savedToGallery: savedToGallery === 1 };
  });
}

export async function queryGroups(database: DatabaseAdapter): Promise<InboxGroup[]> {
  const rows = await database.queryRows<{ record: string; fileCount: number; totalBytes: number }>({
    sql: `SELECT record, ${FILE_COUNT} AS fileCount, total(size) AS totalBytes
      FROM inboxGroups LEFT JOIN inboxEntries ON groupId = inboxGroups.id
      GROUP BY inboxGroups.id
      HAVING fileCount > 0 OR record ->> 'text' IS NOT NULL
        OR inboxGroups.id IN (SELECT groupId FROM inboxEmptyDirectories)
      ORDER BY inboxGroups.receivedAt DESC`,
  });
  return mapInBatches(rows, ({ record, fileCount, totalBytes }) => ({
    ...(JSON.parse(record) as GroupRecord),
    fileCount,
    totalBytes,
  }));
}

/** Returns the direct subdirectories, each with the totals of everything below it. */
export async function querySubdirectories(
  database: DatabaseAdapter,
  groupId: string,
  directoryPath: string,
): Promise<InboxDirectory[]> {
  const rows = await database.queryRows<Omit<InboxDirectory, 'path'>>({
    sql: `WITH input (groupId, prefix) AS (VALUES (?, ?)),
      contents AS (
        SELECT directoryPath, prefix, pairKey, size FROM input JOIN inboxEntries USING (groupId)
        UNION ALL SELECT directoryPath, prefix, NULL, NULL FROM input JOIN inboxEmptyDirectories USING (groupId)
      ),
      descendants AS (
        SELECT substr(directoryPath, length(prefix) + 1) || '/' AS relativePath, pairKey, size FROM contents
        WHERE directoryPath != '' AND substr(directoryPath, 1, length(prefix)) = prefix
      )
      SELECT substr(relativePath, 1, instr(relativePath, '/') - 1) AS name,
        ${FILE_COUNT} AS fileCount, total(size) AS totalBytes
      FROM descendants GROUP BY name ORDER BY name COLLATE NOCASE`,
    parameters: [groupId, joinPath(directoryPath, '')],
  });
  return rows.map((row) => ({ ...row, path: joinPath(directoryPath, row.name) }));
}

/** Returns the files that this sender delivered to `root` under each of `offeredPaths`, newest first. */
export async function findReceivedFiles(
  database: DatabaseAdapter,
  senderFingerprint: string,
  root: string,
  offeredPaths: readonly string[],
): Promise<Map<string, ReceivedFile[]>> {
  const rows = await database.queryRows<ReceivedFile & { offeredPath: string }>({
    // The unary plus keeps SQLite from choosing the index on root, which matches every row.
    sql: `SELECT offeredPath, root, path, size, sha256 FROM inboxEntries
      WHERE offeredPath IN ${JSON_LIST} AND senderFingerprint = ? AND +root = ? ORDER BY receivedAt DESC, itemIndex`,
    parameters: [JSON.stringify(offeredPaths), senderFingerprint, root],
  });
  const filesByPath = new Map<string, ReceivedFile[]>(rows.map((row) => [row.offeredPath, []]));
  for (const row of rows) filesByPath.get(row.offeredPath)?.push(row);
  return filesByPath;
}

import type { DatabaseAdapter, SqlStatement } from '../../adapters/database.ts';
import { createReplaceStatements, JSON_LIST } from '../../storage/bulk-statements.ts';
import type { Item } from '../item.ts';

/** What a source was when it was last sent. */
export interface CachedHash {
  uri: string;
  size: number;
  modifiedAt: number | null;
  sha256: string;
}

export async function findCachedHashes(
  database: DatabaseAdapter,
  uris: readonly string[],
): Promise<Map<string, CachedHash>> {
  const sql = `SELECT uri, size, modifiedAt, sha256 FROM sourceHashes WHERE uri IN ${JSON_LIST}`;
  const rows = await database.queryRows<CachedHash>({ sql, parameters: [JSON.stringify(uris)] });
  return new Map(rows.map((row) => [row.uri, row]));
}

/** Returns the statements that cache the hashes of the verified items. */
export function createHashCacheStatements(items: readonly Item[]): SqlStatement[] {
  const rows = items
    .filter(({ state, sha256 }) => state === 'done' && sha256 !== null)
    .map(({ sourceUri, size, offered, sha256 }) => ({ uri: sourceUri, size, modifiedAt: offered.modifiedAt, sha256 }));
  return createReplaceStatements('sourceHashes', rows);
}

import type { SqlStatement, SqlValue } from '../adapters/database.ts';

/** The right-hand side of an `IN` whose one parameter is a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Returns the statements (one, or none without rows) that insert or replace `rows`, whose keys are column names. The
 * rows travel as one JSON parameter, because each bound statement costs a native call on a phone.
 */
export function createReplaceStatements(table: string, rows: readonly Record<string, SqlValue>[]): SqlStatement[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  const columns = Object.keys(firstRow);
  const selectors = columns.map((_, index) => `value ->> ${index}`);
  return [
    {
      sql: `INSERT OR REPLACE INTO ${table} (${columns.join()}) SELECT ${selectors.join()} FROM json_each(?)`,
      parameters: [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
    },
  ];
}

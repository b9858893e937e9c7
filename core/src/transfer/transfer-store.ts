import type { DatabaseAdapter, SqlStatement } from '../adapters/database.ts';
import { mapBatches, mapInBatches, yieldToEventLoop } from '../concurrency/batches.ts';
import { JSON_LIST } from '../storage/bulk-statements.ts';
import { createItem, restoreItem, toItemRecord, type Item, type ItemRecord } from './item.ts';
import type { TransferRecord } from './transfer-record.ts';

type OfferPage = Pick<Item, 'offered' | 'sourceUri'>[];

/**
 * Stores transfers as JSON records. What an attempt offers is written once, in pages; an item gets a record of its
 * own only when it has progressed.
 */
export class TransferStore {
  private readonly database: DatabaseAdapter;

  constructor(database: DatabaseAdapter) {
    this.database = database;
  }

  loadTransfers(): Promise<TransferRecord[]> {
    return this.queryRecords({
      sql: `SELECT json_set(record, '$.emptyDirectories', json(coalesce(paths, '[]'))) AS record
        FROM transfers LEFT JOIN transferEmptyDirectories ON transferId = id`,
    });
  }

  async loadItems({ id, chunkSize }: TransferRecord): Promise<Item[]> {
    const parameters = [id];
    const [pages, records] = await Promise.all([
      this.database.queryRows<{ items: string }>({
        sql: 'SELECT items FROM offerPages WHERE transferId = ? ORDER BY startIndex',
        parameters,
      }),
      this.queryRecords<ItemRecord>({ sql: 'SELECT record FROM transferItems WHERE transferId = ?', parameters }),
    ]);
    const recordsByIndex = new Map(records.map((record) => [record.index, record]));
    const items: Item[] = [];
    for (const page of pages) {
      if (items.length > 0) await yieldToEventLoop();
      for (const { offered, sourceUri } of JSON.parse(page.items) as OfferPage) {
        const item = createItem(offered, items.length, chunkSize, sourceUri);
        const record = recordsByIndex.get(item.index);
        items.push(record ? restoreItem(item, record, chunkSize) : item);
      }
    }
    return items;
  }

  /** Stores the transfer with exactly `items`. */
  async replaceTransfer(transfer: TransferRecord, items: readonly Item[]): Promise<void> {
    const transferId = transfer.id;
    const itemStatements = await mapBatches(items, (batch, startIndex) => {
      const page: OfferPage = batch.map(({ offered, sourceUri }) => ({ offered, sourceUri }));
      const progressedItems = batch.filter((item) => item.state !== 'pending' || item.existingLocation);
      return [
        { sql: 'INSERT INTO offerPages VALUES (?, ?, ?)', parameters: [transferId, startIndex, JSON.stringify(page)] },
        ...createItemStatements(transferId, progressedItems.map(toItemRecord)),
      ];
    });
    await this.saveTransfer(
      transfer,
      [],
      [
        ...createContentDeletions([transferId]),
        ...itemStatements.flat(),
        {
          sql: 'INSERT INTO transferEmptyDirectories VALUES (?, ?)',
          parameters: [transferId, JSON.stringify(transfer.emptyDirectories)],
        },
      ],
    );
  }

  /** Commits the transfer, the changed items and `otherStatements` together. */
  saveTransfer(
    transfer: TransferRecord,
    changedItems: readonly ItemRecord[] = [],
    otherStatements: readonly SqlStatement[] = [],
  ): Promise<void> {
    const record = JSON.stringify({ ...transfer, emptyDirectories: undefined });
    return this.database.runTransaction([
      { sql: 'INSERT OR REPLACE INTO transfers VALUES (?, ?)', parameters: [transfer.id, record] },
      ...createItemStatements(transfer.id, changedItems),
      ...otherStatements,
    ]);
  }

  /** Also deletes the cached hashes, whose keys name the sent files. */
  deleteTransfers(transferIds: readonly string[]): Promise<void> {
    const parameters = [JSON.stringify(transferIds)];
    const sourceUris = `SELECT item.value ->> 'sourceUri' FROM offerPages, json_each(items) AS item`;
    return this.database.runTransaction([
      { sql: `DELETE FROM sourceHashes WHERE uri IN (${sourceUris} WHERE transferId IN ${JSON_LIST})`, parameters },
      ...createContentDeletions(transferIds),
      { sql: `DELETE FROM transfers WHERE id IN ${JSON_LIST}`, parameters },
    ]);
  }

  async listSourceUris(transferIds: readonly string[]): Promise<string[]> {
    const pages = await this.queryRecords<string[]>({
      sql: `SELECT (SELECT json_group_array(value ->> 'sourceUri') FROM json_each(items)) AS record
        FROM offerPages WHERE transferId IN ${JSON_LIST}`,
      parameters: [JSON.stringify(transferIds)],
    });
    return [...new Set(pages.flat())];
  }

  private async queryRecords<Value>(statement: SqlStatement): Promise<Value[]> {
    const rows = await this.database.queryRows<{ record: string }>(statement);
    return mapInBatches(rows, (row) => JSON.parse(row.record) as Value);
  }
}

function createItemStatements(transferId: string, items: readonly ItemRecord[]): SqlStatement[] {
  if (items.length === 0) return [];
  const sql = `INSERT OR REPLACE INTO transferItems SELECT ?, value ->> 'index', value FROM json_each(?)`;
  return [{ sql, parameters: [transferId, JSON.stringify(items)] }];
}

function createContentDeletions(transferIds: readonly string[]): SqlStatement[] {
  return ['offerPages', 'transferItems', 'transferEmptyDirectories'].map((table) => ({
    sql: `DELETE FROM ${table} WHERE transferId IN ${JSON_LIST}`,
    parameters: [JSON.stringify(transferIds)],
  }));
}

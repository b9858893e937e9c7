import type { DatabaseAdapter, SqlStatement } from '../adapters/database.ts';
import { mapBatches, mapInBatches } from '../concurrency/batches.ts';
import { createReplaceStatements, JSON_LIST } from '../storage/bulk-statements.ts';
import { fromItemRecord, toItemRecord, type Item, type ItemRecord } from './item.ts';
import type { TransferRecord } from './transfer-record.ts';

/** Stores transfers and items as JSON records. Columns exist only for what queries select by. */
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

  async loadItems(transfer: TransferRecord): Promise<Item[]> {
    const records = await this.queryRecords<ItemRecord>({
      sql: 'SELECT record FROM transferItems WHERE transferId = ? ORDER BY itemIndex',
      parameters: [transfer.id],
    });
    return mapInBatches(records, (record) => fromItemRecord(record, transfer.chunkSize));
  }

  /** Stores the transfer with exactly `items`. */
  async replaceTransfer(transfer: TransferRecord, items: readonly Item[]): Promise<void> {
    const itemStatements = await mapBatches(items, (batch) => createItemStatements(transfer, batch.map(toItemRecord)));
    const directoryStatements = createReplaceStatements('transferEmptyDirectories', [
      { transferId: transfer.id, paths: JSON.stringify(transfer.emptyDirectories) },
    ]);
    await this.saveTransfer(
      transfer,
      [],
      [...createContentDeletions([transfer.id]), ...itemStatements.flat(), ...directoryStatements],
    );
  }

  /** Commits the transfer, the changed items and `otherStatements` together. */
  saveTransfer(
    transfer: TransferRecord,
    changedItems: readonly ItemRecord[] = [],
    otherStatements: readonly SqlStatement[] = [],
  ): Promise<void> {
    // The list can be long and never changes, so only `replaceTransfer` writes it.
    const record = JSON.stringify({ ...transfer, emptyDirectories: undefined });
    return this.database.runTransaction([
      { sql: 'INSERT OR REPLACE INTO transfers VALUES (?, ?)', parameters: [transfer.id, record] },
      ...createItemStatements(transfer, changedItems),
      ...otherStatements,
    ]);
  }

  deleteTransfers(transferIds: readonly string[]): Promise<void> {
    return this.database.runTransaction([
      ...createContentDeletions(transferIds),
      { sql: `DELETE FROM transfers WHERE id IN ${JSON_LIST}`, parameters: [JSON.stringify(transferIds)] },
    ]);
  }

  /** Returns the earlier outgoing items that read these sources. They serve as the hash cache. */
  findItemsBySource(sourceUris: readonly string[]): Promise<ItemRecord[]> {
    return this.queryRecords({
      sql: `SELECT record FROM transferItems WHERE sourceUri IN ${JSON_LIST}`,
      parameters: [JSON.stringify(sourceUris)],
    });
  }

  async listSourceUris(transferIds: readonly string[]): Promise<string[]> {
    const rows = await this.database.queryRows<{ sourceUri: string }>({
      sql: `SELECT DISTINCT sourceUri FROM transferItems WHERE transferId IN ${JSON_LIST}`,
      parameters: [JSON.stringify(transferIds)],
    });
    return rows.map((row) => row.sourceUri);
  }

  private async queryRecords<Record>(statement: SqlStatement): Promise<Record[]> {
    const rows = await this.database.queryRows<{ record: string }>(statement);
    return mapInBatches(rows, (row) => JSON.parse(row.record) as Record);
  }
}

function createItemStatements({ id: transferId }: TransferRecord, items: readonly ItemRecord[]): SqlStatement[] {
  return createReplaceStatements(
    'transferItems',
    items.map((item) => ({
      transferId,
      itemIndex: item.index,
      sourceUri: item.sourceUri,
      record: JSON.stringify(item),
    })),
  );
}

function createContentDeletions(transferIds: readonly string[]): SqlStatement[] {
  return ['transferItems', 'transferEmptyDirectories'].map((table) => ({
    sql: `DELETE FROM ${table} WHERE transferId IN ${JSON_LIST}`,
    parameters: [JSON.stringify(transferIds)],
  }));
}

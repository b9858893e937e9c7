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
    return this.queryRecords({ sql: 'SELECT record FROM transfers' });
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
    await this.saveTransfer(transfer, [], [createItemDeletion([transfer.id]), ...itemStatements.flat()]);
  }

  /** Commits the transfer, the changed items and `otherStatements` together. */
  saveTransfer(
    transfer: TransferRecord,
    changedItems: readonly ItemRecord[] = [],
    otherStatements: readonly SqlStatement[] = [],
  ): Promise<void> {
    return this.database.runTransaction([
      { sql: 'INSERT OR REPLACE INTO transfers VALUES (?, ?)', parameters: [transfer.id, JSON.stringify(transfer)] },
      ...createItemStatements(transfer, changedItems),
      ...otherStatements,
    ]);
  }

  deleteTransfers(transferIds: readonly string[]): Promise<void> {
    return this.database.runTransaction([
      createItemDeletion(transferIds),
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

function createItemDeletion(transferIds: readonly string[]): SqlStatement {
  return {
    sql: `DELETE FROM transferItems WHERE transferId IN ${JSON_LIST}`,
    parameters: [JSON.stringify(transferIds)],
  };
}

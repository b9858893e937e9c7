import type { SqlStatement } from '../adapters/database.ts';
import type { EngineContext } from '../engine/context.ts';
import { JSON_LIST } from '../storage/bulk-statements.ts';
import { joinPath } from '../storage/file-names.ts';
import { toSearchText } from '../text/search-text.ts';
import { importExtraction } from './import-extraction.ts';
import { deleteEntries, deleteGroup } from './inbox-deletion.ts';
import { queryEntries, queryGroups, querySubdirectories } from './inbox-queries.ts';
import type { InboxService } from './types.ts';

const NO_LIMIT = -1;

export function createInboxService(context: EngineContext): InboxService {
  const { adapters, events } = context;
  const { database } = adapters;

  function publishGroups(entries: readonly { groupId: string }[]): void {
    for (const groupId of new Set(entries.map((entry) => entry.groupId))) events.emit('inboxChanged', groupId);
  }

  async function updateEntries(entryIds: readonly string[], statements: readonly SqlStatement[]): Promise<void> {
    await database.runTransaction(statements);
    const sql = `SELECT DISTINCT groupId FROM inboxEntries WHERE id IN ${JSON_LIST}`;
    publishGroups(await database.queryRows({ sql, parameters: [JSON.stringify(entryIds)] }));
  }

  return {
    listGroups: () => queryGroups(database),

    async listDirectory(groupId, directoryPath, entryLimit = NO_LIMIT) {
      const clauses = 'WHERE groupId = ? AND directoryPath = ? ORDER BY itemIndex LIMIT ?';
      return {
        directories: await querySubdirectories(database, groupId, directoryPath),
        entries: await queryEntries(adapters, clauses, [groupId, directoryPath, entryLimit]),
      };
    },

    listEntries(groupId, directoryPath = '') {
      const clauses = `WHERE groupId = ? AND instr(directoryPath || '/', ?) = 1 ORDER BY itemIndex`;
      return queryEntries(adapters, clauses, [groupId, joinPath(directoryPath, '')]);
    },

    async listEmptyDirectories(groupId) {
      const sql = 'SELECT directoryPath FROM inboxEmptyDirectories WHERE groupId = ?';
      const rows = await database.queryRows<{ directoryPath: string }>({ sql, parameters: [groupId] });
      return rows.map((row) => row.directoryPath);
    },

    getEntry: async (entryId) => (await queryEntries(adapters, 'WHERE id = ?', [entryId]))[0] ?? null,

    searchEntries(query, limit) {
      const clauses = `WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)
        ORDER BY receivedAt DESC, itemIndex LIMIT ?`;
      return queryEntries(adapters, clauses, [JSON.stringify(toSearchText(query).split(/\s+/)), limit]);
    },

    async deleteEntries(entryIds) {
      const entries = await queryEntries(adapters, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(entryIds)]);
      await deleteEntries(context, entries).finally(() => publishGroups(entries));
    },

    deleteGroup: (groupId) => deleteGroup(context, groupId).finally(() => publishGroups([{ groupId }])),

    async getUsedBytes() {
      const [row] = await database.queryRows<{ byteCount: number }>({
        sql: 'SELECT total(size) AS byteCount FROM inboxEntries',
      });
      return row?.byteCount ?? 0;
    },

    async importExtraction(extraction) {
      const group = await importExtraction(context, extraction);
      publishGroups([{ groupId: group.id }]);
      return group;
    },

    listUninspectedEntries: (limit) =>
      queryEntries(adapters, 'WHERE needsInspection ORDER BY receivedAt LIMIT ?', [limit]),

    recordInspections(inspections) {
      const sql = `UPDATE inboxEntries
        SET needsInspection = 0, kind = value ->> 'kind', pairKey = value ->> 'pairKey', durationMs = value ->> 'durationMs'
        FROM json_each(?) WHERE inboxEntries.id = value ->> 'id'`;
      const entryIds = inspections.map(({ id }) => id);
      return updateEntries(entryIds, [{ sql, parameters: [JSON.stringify(inspections)] }]);
    },

    recordGalleryAsset(entryIds, assetId) {
      const idList = JSON.stringify(entryIds);
      return updateEntries(entryIds, [
        { sql: `UPDATE inboxEntries SET savedToGallery = 1 WHERE id IN ${JSON_LIST}`, parameters: [idList] },
        {
          sql: `INSERT OR REPLACE INTO galleryAssets
            SELECT sha256, ? FROM inboxEntries WHERE sha256 IS NOT NULL AND id IN ${JSON_LIST}`,
          parameters: [assetId, idList],
        },
      ]);
    },

    async findGalleryAssetId(sha256) {
      const sql = 'SELECT assetId FROM galleryAssets WHERE sha256 = ?';
      const [row] = await database.queryRows<{ assetId: string }>({ sql, parameters: [sha256] });
      return row?.assetId ?? null;
    },
  };
}

import type { DatabaseAdapter } from '../adapters/database.ts';

/**
 * Entry `i` upgrades schema version `i` to `i + 1`. A released entry never changes. Version 1 uses IF NOT EXISTS
 * because two command-line processes can create one data directory at the same time.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE IF NOT EXISTS transfers (id TEXT PRIMARY KEY, record TEXT NOT NULL)`,
    `CREATE TABLE IF NOT EXISTS transferEmptyDirectories (transferId TEXT PRIMARY KEY, paths TEXT NOT NULL)`,
    `CREATE TABLE IF NOT EXISTS offerPages (
      transferId TEXT NOT NULL,
      startIndex INTEGER NOT NULL,
      items TEXT NOT NULL,
      PRIMARY KEY (transferId, startIndex)
    )`,
    `CREATE TABLE IF NOT EXISTS transferItems (
      transferId TEXT NOT NULL,
      itemIndex INTEGER NOT NULL,
      record TEXT NOT NULL,
      PRIMARY KEY (transferId, itemIndex)
    ) WITHOUT ROWID`,
    `CREATE TABLE IF NOT EXISTS sourceHashes (
      uri TEXT PRIMARY KEY,
      size INTEGER NOT NULL,
      modifiedAt INTEGER,
      sha256 TEXT NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE IF NOT EXISTS outputDirectories (
      ownerKey TEXT NOT NULL,
      directoryKey TEXT NOT NULL,
      root TEXT NOT NULL,
      path TEXT NOT NULL,
      PRIMARY KEY (ownerKey, directoryKey),
      UNIQUE (root, path)
    )`,
    `CREATE TABLE IF NOT EXISTS inboxGroups (id TEXT PRIMARY KEY, receivedAt INTEGER NOT NULL, record TEXT NOT NULL)`,
    `CREATE TABLE IF NOT EXISTS inboxEmptyDirectories (
      groupId TEXT NOT NULL,
      directoryPath TEXT NOT NULL,
      root TEXT NOT NULL,
      path TEXT NOT NULL,
      PRIMARY KEY (groupId, directoryPath)
    )`,
    `CREATE TABLE IF NOT EXISTS inboxEntries (
      id TEXT PRIMARY KEY,
      groupId TEXT NOT NULL,
      itemId TEXT,
      itemIndex INTEGER NOT NULL,
      name TEXT NOT NULL,
      directoryPath TEXT NOT NULL,
      root TEXT NOT NULL,
      path TEXT NOT NULL,
      mime TEXT NOT NULL,
      size INTEGER NOT NULL,
      sha256 TEXT,
      kind TEXT NOT NULL,
      pairKey TEXT,
      receivedAt INTEGER NOT NULL,
      senderFingerprint TEXT,
      offeredPath TEXT,
      searchText TEXT NOT NULL,
      needsInspection INTEGER NOT NULL,
      durationMs INTEGER,
      savedToGallery INTEGER NOT NULL DEFAULT 0,
      UNIQUE (root, path)
    )`,
    `CREATE INDEX IF NOT EXISTS inboxEntriesByGroup ON inboxEntries (groupId, directoryPath, itemIndex, pairKey, size)`,
    `CREATE INDEX IF NOT EXISTS inboxEntriesByOfferedPath ON inboxEntries (offeredPath)`,
    `CREATE INDEX IF NOT EXISTS inboxEntriesToInspect ON inboxEntries (receivedAt) WHERE needsInspection`,
    `CREATE TABLE IF NOT EXISTS galleryAssets (sha256 TEXT PRIMARY KEY, assetId TEXT NOT NULL)`,
  ],
];

export async function migrateDatabase(database: DatabaseAdapter): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`database schema version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await database.runTransaction(statements.map((sql) => ({ sql })));
}

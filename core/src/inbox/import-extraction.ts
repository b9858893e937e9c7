import { mapBatches, forEachConcurrently } from '../concurrency/batches.ts';
import type { EngineContext } from '../engine/context.ts';
import { EngineError } from '../engine/engine-error.ts';
import { splitExtension } from '../storage/file-names.ts';
import { listAncestorDirectories, listParentDirectories } from '../storage/locations.ts';
import { createInboxStatements, type GroupRecord, type NewEntry } from './inbox-statements.ts';
import { resolveOutputRoot, toDirectoryName } from './output-layout.ts';
import { OutputPlanner } from './output-planner.ts';
import type { ExtractedFile, Extraction, InboxGroup } from './types.ts';

export async function importExtraction(context: EngineContext, extraction: Extraction): Promise<InboxGroup> {
  const { database, fileSystem } = context.adapters;
  const group = await createGroupRecord(context, extraction.archiveEntryId);
  const planner = new OutputPlanner(context.adapters, {
    root: await resolveOutputRoot(context),
    ownerKey: group.id,
    baseDirectory: { key: group.id, name: toDirectoryName(splitExtension(group.archiveName).stem) },
  });
  await context.lockOutputDirectories(async () => {
    const baseDirectories = [...(await planner.planDirectories([''])).values()];
    try {
      const emptyDirectories = await planner.planDirectories(extraction.emptyDirectories);
      await forEachConcurrently([...emptyDirectories.values()], (location) => fileSystem.createDirectory(location));
      const entryStatements = await mapBatches(extraction.files, async (files, startIndex) =>
        createInboxStatements(group, await moveFiles(context, planner, files, startIndex), new Map()),
      );
      await database.runTransaction([...createInboxStatements(group, [], emptyDirectories), ...entryStatements.flat()]);
    } catch (error) {
      await forEachConcurrently(baseDirectories, (location) => fileSystem.deleteLocation(location));
      throw error;
    }
  });
  const totalBytes = extraction.files.reduce((byteCount, file) => byteCount + file.size, 0);
  return { ...group, fileCount: extraction.files.length, totalBytes };
}

async function createGroupRecord(
  { adapters }: EngineContext,
  archiveEntryId: string,
): Promise<GroupRecord & { archiveName: string }> {
  const [archive] = await adapters.database.queryRows<{ name: string; record: string }>({
    sql: 'SELECT name, record FROM inboxEntries JOIN inboxGroups ON groupId = inboxGroups.id WHERE inboxEntries.id = ?',
    parameters: [archiveEntryId],
  });
  if (!archive) throw new EngineError('not_found', `no Inbox entry has archiveEntryId ${archiveEntryId}`);
  const { sender } = JSON.parse(archive.record) as GroupRecord;
  return { id: adapters.crypto.createUuid(), sender, archiveName: archive.name, text: null, receivedAt: Date.now() };
}

async function moveFiles(
  { adapters: { fileSystem } }: EngineContext,
  planner: OutputPlanner,
  files: readonly ExtractedFile[],
  startIndex: number,
): Promise<NewEntry[]> {
  const entries: (NewEntry & ExtractedFile)[] = [];
  for (const file of files) {
    const location = await planner.planFile(file.directoryPath, file.name);
    const itemIndex = startIndex + entries.length;
    entries.push({ ...file, location, itemIndex, itemId: null, sha256: null, kind: 'file', pairKey: null });
  }
  const locations = entries.map(({ location }) => location);
  await forEachConcurrently(listParentDirectories(locations), (location) => fileSystem.createDirectory(location));
  await fileSystem.syncLocations(files.map(({ source }) => source));
  await forEachConcurrently(entries, ({ source, location, modifiedAt }) =>
    fileSystem.moveFile(source, location, modifiedAt),
  );
  await fileSystem.syncLocations(listAncestorDirectories(locations));
  return entries;
}

import type { FileLocation, FileSystemAdapter } from '../adapters/file-system.ts';
import { mapBatches, forEachConcurrently } from '../concurrency/batches.ts';
import type { EngineContext } from '../engine/context.ts';
import { JSON_LIST } from '../storage/bulk-statements.ts';
import { listAncestorDirectories } from '../storage/locations.ts';
import { queryEntries } from './inbox-queries.ts';
import type { InboxEntry } from './types.ts';

/** A row goes after its file, so that an interruption leaves no file that the Inbox cannot show. */
export async function deleteEntries(context: EngineContext, entries: readonly InboxEntry[]): Promise<void> {
  const { database, fileSystem } = context.adapters;
  await mapBatches(entries, async (batch) => {
    await forEachConcurrently(batch, ({ location }) => deleteFile(fileSystem, location));
    await database.runTransaction([
      {
        sql: `DELETE FROM inboxEntries WHERE id IN ${JSON_LIST}`,
        parameters: [JSON.stringify(batch.map(({ id }) => id))],
      },
    ]);
  });
  await deleteEmptyDirectories(context, listAncestorDirectories(entries.map(({ location }) => location)));
}

/** Deletion is recursive, and a directory may have taken the name of a file that was removed outside the app. */
async function deleteFile(fileSystem: FileSystemAdapter, location: FileLocation): Promise<void> {
  if ((await fileSystem.getInfo(location))?.isDirectory === false) await fileSystem.deleteLocation(location);
}

export async function deleteGroup(context: EngineContext, groupId: string): Promise<void> {
  const { database } = context.adapters;
  const parameters = [groupId];
  await deleteEntries(context, await queryEntries(context.adapters, 'WHERE groupId = ?', parameters));
  const directories = await database.queryRows<FileLocation>({
    sql: 'SELECT root, path FROM inboxEmptyDirectories WHERE groupId = ?',
    parameters,
  });
  await deleteEmptyDirectories(context, [...directories, ...listAncestorDirectories(directories)]);
  await database.runTransaction([
    { sql: 'DELETE FROM inboxEmptyDirectories WHERE groupId = ?', parameters },
    // A running transfer may have added entries meanwhile.
    { sql: 'DELETE FROM inboxGroups WHERE id = ? AND id NOT IN (SELECT groupId FROM inboxEntries)', parameters },
  ]);
}

function deleteEmptyDirectories(context: EngineContext, directories: readonly FileLocation[]): Promise<void> {
  const { fileSystem } = context.adapters;
  return context.lockOutputDirectories(async () => {
    for (const directory of directories.filter(({ path }) => path !== '')) {
      const isEmptyDirectory =
        (await fileSystem.getInfo(directory))?.isDirectory && (await fileSystem.listDirectory(directory)).length === 0;
      if (isEmptyDirectory) await fileSystem.deleteLocation(directory);
    }
  });
}

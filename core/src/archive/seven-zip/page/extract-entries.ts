import type { ArchiveEntry } from '../../archive-reader.ts';
import type { PageJob } from '../page-protocol.ts';
import { OutputWriter } from './app-requests.ts';
import { createLineSplitter, runCommand } from './run-command.ts';

/** With `-bb1`, 7-Zip logs this prefix and the path before the data of each entry. */
const ENTRY_START_PREFIX = '- ';
/** The path after `ERROR: Data Error : `, which must not be mistaken for a message. */
const ERROR_PATH_SUFFIX = /^(ERROR: .*?) : .*$/s;

/** Sends the data of the entries to the app. 7-Zip writes to standard output only, so it never creates a file. */
export async function extractEntries(job: PageJob, entries: ArchiveEntry[], entryIndexes: number[]): Promise<void> {
  const pendingIndexes = new Set(entryIndexes);
  const output = new OutputWriter();

  async function runPass(entryPaths?: string[]): Promise<void> {
    const messages: string[] = [];
    let currentIndex = -1;
    let isCurrentSelected = false;

    function parseLine(line: string): void {
      if (line.startsWith(ENTRY_START_PREFIX)) {
        currentIndex = findEntryIndex(entries, currentIndex + 1, line.slice(ENTRY_START_PREFIX.length));
        isCurrentSelected = pendingIndexes.delete(currentIndex);
      } else if (line !== '') {
        messages.push(line.replace(ERROR_PATH_SUFFIX, '$1'));
      }
    }

    await runCommand(job, {
      arguments: ['x', '-so', '-bb1', '-bso2', '-bsp0'],
      entryPaths,
      onStdout(bytes) {
        if (isCurrentSelected) output.writeBytes(currentIndex, bytes);
      },
      onStderr: createLineSplitter(parseLine),
      messages,
    });
  }

  if (entries.some((entry) => entry.type === 'file' && !pendingIndexes.has(entry.index))) {
    await runPass(entries.filter((entry) => pendingIndexes.has(entry.index)).map((entry) => entry.path));
  }
  // 7-Zip selects by path only, and does not match a path that it printed lossily, such as one in a legacy encoding.
  // Decoding the whole archive reaches those entries.
  if (pendingIndexes.size > 0) await runPass();
  output.flushBlock();
}

/** Sends the content of a gzip, bzip2 or xz file to the app as entry 0. */
export async function decompressStream(job: PageJob): Promise<void> {
  const output = new OutputWriter();
  const messages: string[] = [];
  await runCommand(job, {
    arguments: ['x', '-so'],
    onStdout: (bytes) => output.writeBytes(0, bytes),
    onStderr: createLineSplitter((line) => messages.push(line)),
    messages,
  });
  output.flushBlock();
}

/** 7-Zip extracts in index order, so searching forward tells entries with equal paths apart. */
function findEntryIndex(entries: ArchiveEntry[], startIndex: number, loggedPath: string): number {
  for (let index = startIndex; index < entries.length; index++) {
    const path = entries[index]?.path;
    if (loggedPath === path || loggedPath === `${path}/`) return index;
  }
  throw new Error(`7-Zip extracted an entry that its listing lacks at or after index ${startIndex}`);
}

import type { ArchiveEntry } from '../../archive-reader.ts';
import type { PageJob } from '../page-protocol.ts';
import { ListingParser } from './listing-parser.ts';
import { createLineSplitter, runCommand } from './run-command.ts';

export async function listEntries(job: PageJob): Promise<ArchiveEntry[]> {
  const parser = new ListingParser();
  await runCommand(job, {
    arguments: ['l', '-slt', '-slmu'],
    onStdout: createLineSplitter((line) => parser.parseLine(line)),
    onStderr: createLineSplitter((line) => parser.messages.push(line)),
    messages: parser.messages,
  });
  return parser.getEntries();
}

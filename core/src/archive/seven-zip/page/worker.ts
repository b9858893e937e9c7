import { ArchiveError } from '../../archive-error.ts';
import { isCompressedTar } from '../../archive-format.ts';
import type { PageJob, PageResult } from '../page-protocol.ts';
import { decompressStream, extractEntries } from './extract-entries.ts';
import { listEntries } from './list-entries.ts';

async function runJob(): Promise<PageResult> {
  try {
    const job = (await (await fetch('job')).json()) as PageJob;
    if (isCompressedTar(job.format)) {
      await decompressStream(job);
      return { entries: [] };
    }
    const entries = await listEntries(job);
    if (job.entryIndexes === null) return { entries };
    await extractEntries(job, entries, job.entryIndexes);
    return { entries: [] };
  } catch (error) {
    return { errorCode: error instanceof ArchiveError ? error.code : 'reader_failed', message: String(error) };
  }
}

void runJob().then((result) => postMessage(result));

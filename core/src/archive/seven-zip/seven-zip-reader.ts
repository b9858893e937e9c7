import { forEachConcurrently } from '../../concurrency/batches.ts';
import { isCompressedTar } from '../archive-format.ts';
import type { ArchiveReader } from '../archive-reader.ts';
import { readCompressedTar } from './compressed-tar.ts';
import { markRar4Links } from './rar4-links.ts';
import { runPageJob, type SevenZipAdapters } from './run-page-job.ts';
import { StagingWriter } from './staging-writer.ts';

/** Reads every supported format with 7-Zip, in a page because Hermes has no WebAssembly. */
export function createSevenZipReader(adapters: SevenZipAdapters): ArchiveReader {
  return {
    async listEntries(source, options) {
      if (isCompressedTar(source.format)) return readCompressedTar(adapters, source, options);
      const entries = await runPageJob(adapters, source, {
        ...options,
        entryIndexes: null,
        onOutput: () => Promise.reject(new Error('a listing job sent output')),
      });
      return source.format === 'rar4' ? markRar4Links(adapters.fileSystem, source, entries) : entries;
    },

    async extractEntries(source, options) {
      const staging = new StagingWriter(adapters.fileSystem, options);
      if (isCompressedTar(source.format)) {
        await readCompressedTar(adapters, source, options, staging);
      } else {
        await runPageJob(adapters, source, {
          ...options,
          entryIndexes: options.entries.map((entry) => entry.index),
          async onOutput(frames) {
            await forEachConcurrently(frames, ({ entryIndex, bytes }) => staging.appendBytes(entryIndex, bytes));
          },
        });
      }
      return staging.finishFiles();
    },
  };
}

import { createTarDecoder, type TarHeader } from 'modern-tar';
import { FileError } from '../../adapters/file-system.ts';
import { ArchiveError } from '../archive-error.ts';
import { isTarHeader, TAR_BLOCK_BYTES } from '../archive-format.ts';
import type { ArchiveEntry, ArchiveSource, ReadOptions } from '../archive-reader.ts';
import { assertEntryCount } from '../entry-limit.ts';
import { runPageJob, type SevenZipAdapters } from './run-page-job.ts';
import type { StagingWriter } from './staging-writer.ts';

const TYPE_FLAG_OFFSET = 156;
const GNU_SPARSE_TYPE_FLAG = 'S'.charCodeAt(0);

/**
 * Reads a compressed tar in one pass, with no temporary copy: 7-Zip decompresses the stream and the app parses it.
 * Returns every entry, and passes the data of the selected ones to `staging`.
 */
export async function readCompressedTar(
  adapters: SevenZipAdapters,
  source: ArchiveSource,
  options: ReadOptions,
  staging?: StagingWriter,
): Promise<ArchiveEntry[]> {
  const decoder = createTarDecoder({ strict: true });
  const input = decoder.writable.getWriter();
  const entries: ArchiveEntry[] = [];

  async function decompressStream(): Promise<void> {
    let isFirstFrame = true;
    await runPageJob(adapters, source, {
      ...options,
      entryIndexes: [0],
      async onOutput(frames) {
        for (const { bytes } of frames) {
          if (isFirstFrame && !isTarHeader(bytes)) throw new ArchiveError('unsupported', 'stream holds no tar');
          isFirstFrame = false;
          assertNoGnuSparseHeader(bytes);
          await input.write(bytes).catch(rethrowParserError);
        }
      },
    });
    await input.close().catch(rethrowParserError);
  }

  const entrySink = new WritableStream<{ header: TarHeader; body: ReadableStream<Uint8Array> }>({
    async write({ header, body }) {
      const index = entries.length;
      assertEntryCount(entries.push(toArchiveEntry(header, index)));
      if (!staging?.hasEntry(index)) return body.cancel();
      return body.pipeTo(new WritableStream({ write: (bytes) => staging.appendBytes(index, bytes) }));
    },
  });

  // A failure on either side reaches the other through the decoder. Both must settle before staging is deleted.
  const results = await Promise.allSettled([
    decoder.readable.pipeTo(entrySink).catch(rethrowParserError),
    decompressStream().catch(async (error: unknown) => {
      await input.abort(error);
      throw error;
    }),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return entries;
}

function rethrowParserError(error: unknown): never {
  if (error instanceof ArchiveError || error instanceof FileError) throw error;
  throw new ArchiveError('corrupt', 'tar stream is invalid', { cause: error });
}

/** The parser reports the GNU sparse type as a regular file. `bytes` starts at a block boundary. */
function assertNoGnuSparseHeader(bytes: Uint8Array): void {
  for (let offset = 0; offset < bytes.length; offset += TAR_BLOCK_BYTES) {
    if (bytes[offset + TYPE_FLAG_OFFSET] === GNU_SPARSE_TYPE_FLAG && isTarHeader(bytes.subarray(offset))) {
      throw new ArchiveError('unsupported', 'tar stream holds a sparse file');
    }
  }
}

function toArchiveEntry({ name, type, size, mtime, pax }: TarHeader, index: number): ArchiveEntry {
  // The parser would return the stored extents of a sparse file as if they were its content.
  if (Object.keys(pax ?? {}).some((key) => key.startsWith('GNU.sparse.'))) {
    throw new ArchiveError('unsupported', `entryIndex ${index} is a sparse file`);
  }
  return {
    index,
    path: name,
    type: type === 'file' || type === 'directory' ? type : 'link',
    size,
    modifiedAt: mtime?.getTime() ?? null,
    isEncrypted: false,
  };
}

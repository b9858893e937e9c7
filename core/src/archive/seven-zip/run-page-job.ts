import type { CryptoAdapter } from '../../adapters/crypto.ts';
import { FileError, type FileSystemAdapter } from '../../adapters/file-system.ts';
import type { SocketAdapter } from '../../adapters/sockets.ts';
import { ArchiveError, assertNotCanceled } from '../archive-error.ts';
import type { ArchiveEntry, ArchiveSource, ReadOptions } from '../archive-reader.ts';
import { withFileReader } from '../with-file-reader.ts';
import { startHttpServer } from './http-server.ts';
import { HEARTBEAT_INTERVAL_MS, type PageJob, type PageResult } from './page-protocol.ts';
import { handlePageRequest, type PageResources } from './page-routes.ts';

/** Loads pages out of sight: in a WebView on a phone. */
export interface PageHost {
  /** Resolves with the function that unloads the page, which terminates its worker. */
  openPage(url: string): Promise<() => Promise<void>>;
}

export interface SevenZipAdapters {
  crypto: CryptoAdapter;
  fileSystem: FileSystemAdapter;
  sockets: Pick<SocketAdapter, 'listenLoopback'>;
  pageHost: PageHost;
  loadAsset: PageResources['loadAsset'];
}

export type PageJobOptions = ReadOptions & Pick<PageJob, 'entryIndexes'> & Pick<PageResources, 'onOutput'>;

/** Counted in timer ticks and not in elapsed time, so that a suspension of the app is no timeout. */
const MAX_MISSED_HEARTBEATS = 15;

/** Serves one job to a new page, and resolves with the entries that it reports. The server ends with the job. */
export async function runPageJob(
  adapters: SevenZipAdapters,
  source: ArchiveSource,
  { password, signal, entryIndexes, onOutput }: PageJobOptions,
): Promise<ArchiveEntry[]> {
  const { crypto, fileSystem, sockets, pageHost, loadAsset } = adapters;
  let endJob!: (outcome: PageResult | { error: unknown }) => void;
  const jobEnd = new Promise<Parameters<typeof endJob>[0]>((resolve) => (endJob = resolve));
  let missedHeartbeats = 0;
  let pendingOutput = Promise.resolve();

  const resources: PageResources = {
    job: { format: source.format, volumes: await describeVolumes(fileSystem, source), password, entryIndexes },
    loadAsset,
    readVolume(volumeIndex, offset, length) {
      const volume = source.volumes[volumeIndex];
      if (!volume) throw new RangeError(`volumeIndex ${volumeIndex} is outside [0, ${source.volumes.length})`);
      return withFileReader(fileSystem, volume.location, (file) => file.read(offset, length));
    },
    // The page decodes its next block while this one is written.
    onOutput(frames) {
      const previousOutput = pendingOutput;
      pendingOutput = previousOutput.then(() => onOutput(frames));
      pendingOutput.catch((error: unknown) => endJob({ error }));
      return previousOutput;
    },
    onResult: endJob,
  };
  const server = await startHttpServer(sockets, crypto.createUuid(), (request) => {
    missedHeartbeats = 0;
    return handlePageRequest(resources, request).catch((error: unknown) => {
      endJob({ error });
      return { status: 500 };
    });
  });

  const cancelJob = (): void => endJob({ errorCode: 'canceled', message: 'signal was aborted' });
  signal.addEventListener('abort', cancelJob);
  const watchdogTimer = setInterval(() => {
    if (++missedHeartbeats <= MAX_MISSED_HEARTBEATS) return;
    endJob({ errorCode: 'reader_failed', message: `page missed ${MAX_MISSED_HEARTBEATS} heartbeats` });
  }, HEARTBEAT_INTERVAL_MS);

  try {
    assertNotCanceled(signal);
    const closePage = await pageHost.openPage(server.url);
    const outcome = await jobEnd;
    await closePage();
    if ('error' in outcome) throw outcome.error;
    if ('errorCode' in outcome) throw new ArchiveError(outcome.errorCode, outcome.message);
    await pendingOutput;
    return outcome.entries;
  } finally {
    clearInterval(watchdogTimer);
    signal.removeEventListener('abort', cancelJob);
    await server.close();
    await Promise.allSettled([pendingOutput]);
  }
}

function describeVolumes(fileSystem: FileSystemAdapter, source: ArchiveSource): Promise<PageJob['volumes']> {
  return Promise.all(
    source.volumes.map(async ({ location, suffix }) => {
      const info = await fileSystem.getInfo(location);
      if (!info) throw new FileError('not_found', `the volume with suffix "${suffix}" does not exist`);
      return { suffix, size: info.size };
    }),
  );
}

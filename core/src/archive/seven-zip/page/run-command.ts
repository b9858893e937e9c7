import createSevenZip, { type FileSystem, type FSStream } from '7z-wasm';
import { ArchiveError } from '../../archive-error.ts';
import type { ArchiveFormat } from '../../archive-reader.ts';
import type { PageJob } from '../page-protocol.ts';
import { VolumeReader } from './app-requests.ts';
import { classifyFailure } from './classify-failure.ts';

export interface Command {
  arguments: string[];
  /** Limits the command to entries with these paths. */
  entryPaths?: string[];
  /** `bytes` is a view of 7-Zip's memory, valid during the call only. */
  onStdout: (bytes: Uint8Array) => void;
  onStderr: (bytes: Uint8Array) => void;
  /** The lines that describe a failure, which the two callbacks collect. They exclude entry names. */
  messages: string[];
}

/** Naming the handler keeps the file away from the parsers of the dozens of other formats that 7-Zip knows. */
const HANDLERS: Record<ArchiveFormat, string> = {
  zip: 'zip',
  rar4: 'rar',
  rar5: 'rar5',
  '7z': '7z',
  tar: 'tar',
  'tar.gz': 'gzip',
  'tar.bz2': 'bzip2',
  'tar.xz': 'xz',
};
const DEVICE_MAJOR_NUMBER = 80;

/** Runs one 7-Zip command in a new instance. An exception from a callback ends the command. */
export async function runCommand(job: PageJob, command: Command): Promise<void> {
  const sevenZip = await createSevenZip({ noFSInit: true });
  openStandardStreams(sevenZip.FS, command);
  job.volumes.forEach((volume, index) => createVolumeFile(sevenZip.FS, volume, index));

  const mainSuffix = job.volumes[0]?.suffix ?? '';
  const switches = [`-t${HANDLERS[job.format]}${mainSuffix === '.001' ? '.split' : ''}`];
  if (job.password !== null) switches.push(`-p${job.password}`);
  if (command.entryPaths) {
    sevenZip.FS.writeFile('/paths', command.entryPaths.map((path) => `"${path}"`).join('\n'));
    switches.push('-spd', '-scsUTF-8', '-i@/paths');
  }

  let exitStatus: unknown;
  try {
    exitStatus = sevenZip.callMain([...command.arguments, ...switches, `/archive${mainSuffix}`]);
  } catch (error) {
    // This build cannot catch C++ exceptions, which 7-Zip throws for invalid headers. They arrive as pointers.
    if (typeof error !== 'number') throw error;
    exitStatus = 'exception';
  }
  if (exitStatus !== 0) {
    const errorCode = classifyFailure(command.messages, { hasPassword: job.password !== null, mainSuffix });
    throw new ArchiveError(
      errorCode,
      `7-Zip ended with ${String(exitStatus)}: ${command.messages.slice(-30).join('; ')}`,
    );
  }
}

/** The module's own stream callbacks take one byte per call, so these devices replace them as descriptors 0 to 2. */
function openStandardStreams(fileSystem: FileSystem, command: Command): void {
  const stdin = {
    read(): never {
      throw new ArchiveError('password_required', '7-Zip prompted for a password');
    },
  };
  const outputs = [command.onStdout, command.onStderr].map((onBytes) => ({
    write(_stream: FSStream, heap: Int8Array, offset: number, length: number): number {
      onBytes(new Uint8Array(heap.buffer, offset, length));
      return length;
    },
  }));
  [stdin, ...outputs].forEach((operations, descriptor) => {
    const device = fileSystem.makedev(DEVICE_MAJOR_NUMBER, descriptor);
    fileSystem.registerDevice(device, operations);
    fileSystem.mkdev(`/dev/stream${descriptor}`, 0o666, device);
    fileSystem.open(`/dev/stream${descriptor}`, 'r+');
  });
}

/** Creates an in-memory file whose reads go to the app. */
function createVolumeFile(fileSystem: FileSystem, { suffix, size }: PageJob['volumes'][number], index: number): void {
  const reader = new VolumeReader(index);
  fileSystem.writeFile(`/archive${suffix}`, '');
  const { node } = fileSystem.lookupPath(`/archive${suffix}`) as { node: { stream_ops?: object; name: string } };
  Object.assign(node, {
    usedBytes: size,
    stream_ops: {
      ...node.stream_ops,
      read(_stream: FSStream, heap: Int8Array, offset: number, length: number, position: number): number {
        if (position >= size) return 0;
        const bytes = reader.readBytes(position, length);
        new Uint8Array(heap.buffer).set(bytes, offset);
        return bytes.length;
      },
    },
  });
}

/** Returns a function that decodes a byte stream and calls `onLine` for each complete line. */
export function createLineSplitter(onLine: (line: string) => void): (bytes: Uint8Array) => void {
  const decoder = new TextDecoder();
  let incompleteLine = '';
  return (bytes) => {
    const lines = (incompleteLine + decoder.decode(bytes, { stream: true })).split('\n');
    incompleteLine = lines.pop() ?? '';
    lines.forEach(onLine);
  };
}

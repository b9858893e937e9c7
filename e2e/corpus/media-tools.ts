import { createMemorySource, type ByteSource } from '@crosslane/core/motion-photo';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

/** Runs ExifTool or FFmpeg, which read the converted files independently of the converter. */
function runTool(program: string, ...toolArguments: string[]): Buffer {
  return execFileSync(program, toolArguments, { maxBuffer: 256 * 1024 * 1024, stdio: 'pipe' });
}

export interface Stream {
  codec_type: string;
  codec_tag_string: string;
  start_time: string;
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function readSource(filePath: string): ByteSource {
  return createMemorySource(readFileSync(filePath));
}

export async function writeSource(source: ByteSource, filePath: string): Promise<void> {
  writeFileSync(filePath, await source.read(0, source.size));
}

export function readTags(filePath: string, ...options: string[]): Record<string, unknown> {
  const [tags = {}] = JSON.parse(runTool('exiftool', '-json', '-n', ...options, filePath).toString()) as Record<
    string,
    unknown
  >[];
  delete tags.SourceFile;
  return tags;
}

/** Returns no bytes when the tag is absent. */
export function readBinaryTag(filePath: string, tag: string): Buffer {
  return runTool('exiftool', '-b', `-${tag}`, filePath);
}

/** ExifTool 12 calls the tag of a still `MediaGroupUUID`. */
export function readContentIdentifier(filePath: string): unknown {
  const tags = readTags(filePath, '-ContentIdentifier', '-MediaGroupUUID');
  return tags.ContentIdentifier ?? tags.MediaGroupUUID;
}

export function readStillMetadata(filePath: string): Record<string, unknown> {
  return readTags(
    filePath,
    '-AllDates',
    '-OffsetTime*',
    '-Orientation',
    '-QuickTime:Rotation',
    '-GPS:all',
    '-Model',
    '-ICC_Profile:all',
    '-XMP-hdrgm:all',
  );
}

export function readVideoMetadata(filePath: string): Record<string, unknown> {
  return readTags(filePath, '-CreateDate', '-CreationDate', '-Rotation', '-GPSCoordinates', '-Duration');
}

export function listStreams(filePath: string): Stream[] {
  const output = runTool('ffprobe', '-v', 'error', '-show_streams', '-of', 'json', filePath);
  return (JSON.parse(output.toString()) as { streams: Stream[] }).streams;
}

/** Returns the stream, timestamps and hash of each packet. */
export function listPackets(filePath: string, streamType: 'v' | 'a'): string[] {
  const options = '-v error -show_data_hash md5 -show_entries packet=stream_index,pts,dts,data_hash -of csv';
  const output = runTool('ffprobe', ...options.split(' '), '-select_streams', streamType, filePath);
  return output
    .toString()
    .split('\n')
    .filter((line) => line !== '');
}

/** Hashes the pixels of a JPEG, or each coded image of a HEIC (tiles, thumbnail and gain map) where ExifTool locates it. */
export function hashImageData(filePath: string): string[] {
  const structure = runTool('exiftool', '-v2', filePath).toString();
  if (structure.includes('FileType = JPEG')) {
    return [hashBytes(runTool('ffmpeg', '-f', 'mjpeg', '-i', filePath, '-frames:v', '1', '-f', 'rawvideo', '-'))];
  }
  const bytes = readFileSync(filePath);
  const hashes = [...structure.matchAll(/Item (\d+): const_meth=0? base=(\w+) offset=(\w+) len=(\w+)/g)]
    .filter(([, itemId]) => structure.includes(`Item ${itemId}: Type=hvc1`))
    .map(([, , base, offset, length]) =>
      hashBytes(bytes.subarray(Number(base) + Number(offset)).subarray(0, Number(length))),
    );
  if (hashes.length === 0) throw new Error(`ExifTool found no coded image in ${filePath}`);
  return hashes;
}

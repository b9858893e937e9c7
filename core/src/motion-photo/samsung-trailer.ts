import { concatSources, readMetadata } from './binary/byte-source.ts';
import type { ByteRange, ByteSource } from './binary/byte-source.ts';
import {
  ByteCursor,
  concatBytes,
  encodeLatin1,
  encodeUint,
  encodeUint32s,
  hasSignature,
  readUint,
} from './binary/bytes.ts';

const VIDEO_RECORD = { type: 0x0a30, name: 'MotionPhoto_Data' };
const VERSION_RECORD = { type: 0x0a31, name: 'MotionPhoto_Version' };
const SEF_VERSION = 107;
const FOOTER_BYTES = 8;
/** Two zero bytes, the type and the name length. */
const RECORD_HEADER_BYTES = 8;
const POINTER_SIGNATURE = 'mpv2';
const POINTER_BYTES = 12;

/** The bytes that precede the content of the video record. */
export const VIDEO_RECORD_PREFIX_BYTES = RECORD_HEADER_BYTES + VIDEO_RECORD.name.length;

/** Reads the Samsung (SEF) trailer. `trailerOffset` is the offset of its first record. */
export async function findSamsungVideo(source: ByteSource): Promise<(ByteRange & { trailerOffset: number }) | null> {
  const records = await listRecords(source);
  const record = records.find(({ type }) => type === VIDEO_RECORD.type);
  if (record === undefined) return null;
  const trailerOffset = records.reduce(
    (lowest, { offset }) => (offset > 0 ? Math.min(lowest, offset) : lowest),
    record.offset,
  );
  const header = await readMetadata(source, record.offset, RECORD_HEADER_BYTES);
  const prefixLength = RECORD_HEADER_BYTES + readUint(header, 4, 4, 'little');
  const pointer = await readMetadata(source, record.offset + prefixLength, POINTER_BYTES);
  return hasSignature(pointer, POINTER_SIGNATURE)
    ? { offset: readUint(pointer, 4, 4), length: readUint(pointer, 8, 4), trailerOffset }
    : { offset: record.offset + prefixLength, length: record.length - prefixLength, trailerOffset };
}

async function listRecords(source: ByteSource): Promise<(ByteRange & { type: number })[]> {
  const footer = await readMetadata(source, source.size - FOOTER_BYTES, FOOTER_BYTES);
  if (!hasSignature(footer, 'SEFT', 4)) return [];
  const directoryLength = readUint(footer, 0, 4, 'little');
  const directoryOffset = source.size - FOOTER_BYTES - directoryLength;
  const cursor = new ByteCursor(await readMetadata(source, directoryOffset, directoryLength), 0, 'little');
  if (cursor.readFourCc() !== 'SEFH') return [];
  cursor.readBytes(4); // Version.
  const recordCount = cursor.readUint(4);
  const records = [];
  while (records.length < recordCount) {
    cursor.readBytes(2);
    records.push({
      type: cursor.readUint(2),
      offset: directoryOffset - cursor.readUint(4),
      length: cursor.readUint(4),
    });
  }
  return records;
}

/** Returns the content of a video record whose video lies elsewhere in the file. */
export function encodeVideoPointer({ offset, length }: ByteRange): Uint8Array {
  return concatBytes([POINTER_SIGNATURE, encodeUint32s(offset, length)]);
}

/** Returns a trailer that starts with the video record, which holds the video or a pointer to it. */
export function createSamsungTrailer(videoContent: ByteSource | Uint8Array): ByteSource {
  const encodeLength = (value: number): Uint8Array => encodeUint(value, 4, 'little');
  const encodeType = (type: number): Uint8Array => concatBytes(['\0\0', encodeUint(type, 2, 'little')]);
  const createRecord = ({ type, name }: typeof VIDEO_RECORD, content: ByteSource | Uint8Array): ByteSource =>
    concatSources([concatBytes([encodeType(type), encodeLength(name.length), name]), content]);

  const video = createRecord(VIDEO_RECORD, videoContent);
  const version = createRecord(VERSION_RECORD, encodeLatin1('mpv3'));
  // An entry holds the type, the distance from the record to the directory, and the record's length.
  const entries = [
    [encodeType(VIDEO_RECORD.type), encodeLength(video.size + version.size), encodeLength(video.size)],
    [encodeType(VERSION_RECORD.type), encodeLength(version.size), encodeLength(version.size)],
  ];
  const directory = concatBytes(['SEFH', encodeLength(SEF_VERSION), encodeLength(entries.length), ...entries.flat()]);
  return concatSources([video, version, directory, concatBytes([encodeLength(directory.length), 'SEFT'])]);
}

import type { FileReader } from '../../adapters/file-system.ts';
import { assertEntryCount } from '../entry-limit.ts';
import { isSymbolicLinkMode } from '../entry-rules.ts';

/** The fields of a central directory record that the ZIP library does not report. */
export interface ZipRecord {
  compressionMethod: number;
  isLink: boolean;
  /** The real name is in an extra field, which the ZIP library ignores. */
  hasUnicodePathField: boolean;
  modifiedAt: number | null;
}

const SIGNATURE = { record: 0x02014b50, end: 0x06054b50, zip64End: 0x06064b50 };
const EXTRA_FIELD = { unixTime: 0x5455, unicodePath: 0x7075, aes: 0x9901 };
const RECORD_BYTES = 46;
const END_BYTES = 22;
/** The ZIP64 end record and its locator, which precede the end record. */
const ZIP64_END_BYTES = 56 + 20;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

/**
 * Reads the records of a ZIP (PKWARE APPNOTE 4.3.12). Returns null for a split or malformed one. Rejects with
 * `too_many_entries` from the declared count, before reading any record.
 */
export async function readCentralDirectory(file: FileReader): Promise<ZipRecord[] | null> {
  try {
    const tailBytes = Math.min(file.size, ZIP64_END_BYTES + END_BYTES + MAX_COMMENT_BYTES);
    const end = parseEndRecord(await readView(file, file.size - tailBytes, tailBytes));
    assertEntryCount(end.recordCount);
    if (end.diskNumber > 0 || end.length > MAX_DIRECTORY_BYTES || end.offset > file.size) return null;
    return parseRecords(await readView(file, end.offset, end.length), end.recordCount);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

async function readView(file: FileReader, offset: number, length: number): Promise<DataView> {
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function parseEndRecord(tail: DataView): { diskNumber: number; recordCount: number; length: number; offset: number } {
  let start = tail.byteLength - END_BYTES;
  while (tail.getUint32(start, true) !== SIGNATURE.end) start--;

  const zip64Start = start - ZIP64_END_BYTES;
  if (zip64Start >= 0 && tail.getUint32(zip64Start, true) === SIGNATURE.zip64End) {
    return {
      diskNumber: tail.getUint32(zip64Start + 16, true),
      recordCount: Number(tail.getBigUint64(zip64Start + 32, true)),
      length: Number(tail.getBigUint64(zip64Start + 40, true)),
      offset: Number(tail.getBigUint64(zip64Start + 48, true)),
    };
  }
  return {
    diskNumber: tail.getUint16(start + 4, true),
    recordCount: tail.getUint16(start + 10, true),
    length: tail.getUint32(start + 12, true),
    offset: tail.getUint32(start + 16, true),
  };
}

function parseRecords(view: DataView, recordCount: number): ZipRecord[] {
  const records: ZipRecord[] = [];
  for (let start = 0; records.length < recordCount;) {
    if (view.getUint32(start, true) !== SIGNATURE.record) throw new RangeError(`no record at offset ${start}`);
    const extraStart = start + RECORD_BYTES + view.getUint16(start + 28, true);
    const extraEnd = extraStart + view.getUint16(start + 30, true);
    const record: ZipRecord = {
      compressionMethod: view.getUint16(start + 10, true),
      isLink: isSymbolicLinkMode(view.getUint16(start + 40, true)),
      hasUnicodePathField: false,
      modifiedAt: parseDosTime(view.getUint16(start + 14, true), view.getUint16(start + 12, true)),
    };
    for (let field = extraStart; field + 4 <= extraEnd; field += 4 + view.getUint16(field + 2, true)) {
      const fieldId = view.getUint16(field, true);
      if (fieldId === EXTRA_FIELD.unicodePath) record.hasUnicodePathField = true;
      if (fieldId === EXTRA_FIELD.aes) record.compressionMethod = view.getUint16(field + 9, true);
      if (fieldId === EXTRA_FIELD.unixTime && view.getUint16(field + 2, true) >= 5) {
        record.modifiedAt = view.getUint32(field + 5, true) * 1000;
      }
    }
    records.push(record);
    start = extraEnd + view.getUint16(start + 32, true);
  }
  return records;
}

/** MS-DOS times are local and have a resolution of 2 s. */
function parseDosTime(date: number, time: number): number | null {
  if (date === 0) return null;
  const [year, month, day] = [1980 + (date >> 9), (date >> 5) & 0xf, date & 0x1f];
  return new Date(year, month - 1, day, time >> 11, (time >> 5) & 0x3f, (time & 0x1f) * 2).getTime();
}

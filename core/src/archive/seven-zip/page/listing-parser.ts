import type { ArchiveEntry } from '../../archive-reader.ts';
import { assertEntryCount } from '../../entry-limit.ts';

type Properties = Map<string, string>;

const ENTRIES_SEPARATOR = '----------';
const PROPERTY_LINE = /^([A-Za-z ]+) = (.*)$/s;
const LINK_PROPERTIES = ['Symbolic Link', 'Hard Link'];
/** The type character of a Unix mode, such as `l` in `lrwxr-xr-x`. */
const UNIX_FILE_TYPE = /(\S)[-rwxsStT]{9}/;

/** Parses the output of `7z l -slt -slmu`: archive properties, a separator, then one block of properties per entry. */
export class ListingParser {
  /** The lines that are errors or are not properties. */
  readonly messages: string[] = [];
  private blocks: Properties[] | null = null;

  parseLine(line: string): void {
    const [, key, value = ''] = PROPERTY_LINE.exec(line) ?? [];
    if (line === ENTRIES_SEPARATOR) {
      // An archive comment can imitate the separator and entries, but it precedes the real separator.
      this.blocks = [];
    } else if (key === undefined || key === 'ERROR') {
      if (line !== '') this.messages.push(line);
    } else if (this.blocks) {
      if (key === 'Path') assertEntryCount(this.blocks.push(new Map()));
      this.blocks.at(-1)?.set(key, value);
    }
  }

  getEntries(): ArchiveEntry[] {
    return (this.blocks ?? []).map((properties, index) => ({
      index,
      path: properties.get('Path') ?? '',
      type: getEntryType(properties),
      size: Number(properties.get('Size') ?? 0),
      modifiedAt: parseUtcTime(properties.get('Modified') ?? ''),
      isEncrypted: properties.get('Encrypted') === '+',
    }));
  }
}

function getEntryType(properties: Properties): ArchiveEntry['type'] {
  const attributes = properties.get('Attributes') ?? '';
  const unixType = UNIX_FILE_TYPE.exec(properties.get('Mode') ?? attributes)?.[1] ?? '-';
  if ('lbcps'.includes(unixType) || LINK_PROPERTIES.some((key) => properties.get(key))) return 'link';
  return properties.get('Folder') === '+' || /^\w*D/.test(attributes) ? 'directory' : 'file';
}

function parseUtcTime(text: string): number | null {
  const time = Date.parse(text.replace(' ', 'T'));
  return Number.isNaN(time) ? null : time;
}

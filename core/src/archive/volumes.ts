import type { InboxEntry, InboxService } from '../inbox/types.ts';
import { getCollisionKey } from '../storage/file-names.ts';
import { ArchiveError } from './archive-error.ts';
import type { ArchiveSource, ArchiveVolume } from './archive-reader.ts';

const MAX_SEARCH_RESULTS = 1_000;

interface NamingScheme {
  /** Captures the stem and the volume number. ` (2)` is what the Inbox adds to a name that is taken. */
  pattern: RegExp;
  mainSuffix: string;
  formatSuffix: (digits: string) => string;
}

const NAMING_SCHEMES: NamingScheme[] = [
  {
    pattern: /^(.+)\.part(\d+)(?: \(\d+\))?\.rar$/i,
    mainSuffix: '.part0001.rar',
    formatSuffix: (digits) => `.part${String(Number(digits)).padStart(4, '0')}.rar`,
  },
  { pattern: /^(.+)\.(?:rar|r(\d\d))$/i, mainSuffix: '.rar', formatSuffix: (digits) => `.r${digits}` },
  { pattern: /^(.+)\.(?:zip|z(\d\d+))$/i, mainSuffix: '.zip', formatSuffix: (digits) => `.z${digits}` },
  { pattern: /^(.+\.(?:7z|zip))(?: \(\d+\))?\.(\d{3})$/i, mainSuffix: '.001', formatSuffix: (digits) => `.${digits}` },
];

interface VolumeName {
  stem: string;
  suffix: string;
  mainSuffix: string;
}

function parseVolumeName(name: string): VolumeName | null {
  for (const { pattern, mainSuffix, formatSuffix } of NAMING_SCHEMES) {
    const [, stem, digits] = pattern.exec(name) ?? [];
    if (stem !== undefined) return { stem, mainSuffix, suffix: digits ? formatSuffix(digits) : mainSuffix };
  }
  return null;
}

/**
 * Collects the volumes of the archive that `entry` belongs to, whichever volume it is. Entries of the same directory
 * take precedence over those that another transfer delivered.
 */
export async function findVolumes(
  inbox: Pick<InboxService, 'listDirectory' | 'searchEntries'>,
  entry: InboxEntry,
): Promise<ArchiveSource['volumes']> {
  const entryName = parseVolumeName(entry.name);
  if (!entryName) return [{ location: entry.location, suffix: '' }];

  const siblings = await inbox.listDirectory(entry.groupId, entry.directoryPath);
  const searchResults = await inbox.searchEntries(entryName.stem, MAX_SEARCH_RESULTS);
  const stemKey = getCollisionKey(entryName.stem);
  const volumes = new Map<string, ArchiveVolume>();
  for (const { name, location } of [entry, ...siblings.entries, ...searchResults]) {
    const candidate = parseVolumeName(name);
    if (candidate?.mainSuffix !== entryName.mainSuffix || getCollisionKey(candidate.stem) !== stemKey) continue;
    if (!volumes.has(candidate.suffix)) volumes.set(candidate.suffix, { location, suffix: candidate.suffix });
  }

  const mainVolume = volumes.get(entryName.mainSuffix);
  if (!mainVolume) throw new ArchiveError('missing_volume', `no Inbox entry has suffix ${entryName.mainSuffix}`);
  volumes.delete(entryName.mainSuffix);
  return [mainVolume, ...[...volumes.values()].sort((left, right) => (left.suffix < right.suffix ? -1 : 1))];
}

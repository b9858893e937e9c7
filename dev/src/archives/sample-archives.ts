import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { SAMPLE_PHOTOS } from '../sample-media/manifest.ts';
import { getSampleMediaPath } from '../sample-media/paths.ts';
import { buildTar, buildZip, runSevenZip, writeEntries } from './build-archives.ts';

const PASSWORD = 'lighthouse';
const PHOTO_COUNT = 4;

/** Writes one archive for each flow of the Archive Viewer below `outputDirectory`, and returns their paths. */
export async function writeSampleArchives(outputDirectory: string): Promise<string[]> {
  const photos = await Promise.all(
    SAMPLE_PHOTOS.slice(0, PHOTO_COUNT).map(async (photo) => ({
      path: `Coast trip/Photos/${photo.fileName}`,
      content: await readFile(getSampleMediaPath(photo)),
    })),
  );
  const entries = [
    ...photos,
    { path: 'Coast trip/Bookings/Ferry.txt', content: 'Sunday 14 June, 08:15, pier 3\n' },
    { path: 'Coast trip/Packing list.txt', content: 'Rain jacket\nTripod\nSpare battery\n' },
  ];
  const zip = await buildZip(entries);
  const archives = {
    'Coast trip.zip': zip,
    'Coast trip.tar.gz': gzipSync(await buildTar(entries)),
    [`Password is ${PASSWORD}.zip`]: await buildZip(entries, { password: PASSWORD }),
    'Unsafe entries.zip': await buildZip([
      ...entries,
      { path: '../outside.txt', content: 'outside' },
      { path: 'Coast trip/Latest', linkTarget: 'Photos' },
    ]),
    'Damaged.zip': zip.subarray(0, Math.floor(zip.length / 2)),
  };

  await mkdir(outputDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(outputDirectory, 'archives-'));
  for (const [name, bytes] of Object.entries(archives)) await writeFile(path.join(directory, name), bytes);
  await writeEntries(directory, entries);
  await runSevenZip(directory, ['a', '-mx1', `-p${PASSWORD}`, '-mhe', `Password is ${PASSWORD}.7z`, 'Coast trip']);
  await runSevenZip(directory, ['a', '-mx1', `-v${Math.ceil(zip.length * 0.6)}`, 'Two parts.7z', 'Coast trip']);
  await rm(path.join(directory, 'Coast trip'), { recursive: true });
  return (await readdir(directory)).map((name) => path.join(directory, name));
}

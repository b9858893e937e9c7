import { expect, test } from 'vitest';
import { findVolumes } from './volumes.ts';

async function findVolumeNames(openedName: string, siblingNames: string[], otherNames: string[] = []) {
  const toEntry = (directory: string) => (name: string) => ({
    name,
    location: { root: 'inbox', path: directory + name },
  });
  const inbox = {
    listDirectory: async () => ({ directories: [], entries: siblingNames.map(toEntry('')) }),
    searchEntries: async () => otherNames.map(toEntry('other/')),
  };
  return (await findVolumes(inbox, toEntry('')(openedName))).map((volume) => volume.location.path);
}

test.each([
  [['a.part1.rar', 'a.part2.rar', 'a.part10.rar']],
  [['a.rar', 'a.r00', 'a.r01']],
  [['a.zip', 'a.z01', 'a.z02']],
  [['a.7z.001', 'a.7z.002', 'a.7z.003']],
  [['a.part01 (2).rar', 'A.PART02.RAR']],
])('orders %j from the main volume when the second is opened', async (names) => {
  expect(await findVolumeNames(names[1], names.toReversed())).toEqual(names);
});

test('ignores the volumes of other archives', async () => {
  expect(await findVolumeNames('a.part1.rar', ['b.part2.rar', 'a.r00', 'a.zip'])).toEqual(['a.part1.rar']);
});

test('finds a volume that another transfer delivered', async () => {
  expect(await findVolumeNames('a.7z.001', [], ['a.7z.002'])).toEqual(['a.7z.001', 'other/a.7z.002']);
});

test('prefers a volume of the same directory', async () => {
  expect(await findVolumeNames('a.7z.001', ['a.7z.002'], ['a.7z.002'])).toEqual(['a.7z.001', 'a.7z.002']);
});

test('reports a missing main volume', async () => {
  await expect(findVolumeNames('a.part2.rar', [])).rejects.toMatchObject({ code: 'missing_volume' });
});

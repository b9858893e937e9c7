import { createEntry } from '@crosslane/dev/scenarios/sample-data/inbox.ts';
import { createForwardedFiles } from './forwarded-files.ts';

function forwardEntries(entries, baseDirectoryPath?) {
  const info = { isDirectory: false, size: 12, modifiedAt: 34 };
  const sourceResolver = { getSourceUri: ({ path }) => `source:${path}` };
  return createForwardedFiles(
    entries.map((entry) => ({ entry: createEntry(entry), info })),
    sourceResolver,
    baseDirectoryPath,
  );
}

test('uses the current size and modification time of the file', () => {
  expect(forwardEntries([{ name: 'a.txt' }])).toMatchObject([{ uri: 'source:a.txt', size: 12, modifiedAt: 34 }]);
});

test.each([
  ['', 'Trip/Maps'],
  ['Trip', 'Maps'],
  ['Trip/Maps', ''],
  [undefined, ''],
])('with baseDirectoryPath %j, sends a file of Trip/Maps in %j', (baseDirectoryPath, directoryPath) => {
  expect(forwardEntries([{ name: 'a.txt', directoryPath: 'Trip/Maps' }], baseDirectoryPath)).toMatchObject([
    { directoryPath },
  ]);
});

test('keeps Live Photos from different groups apart when their pair keys are equal', () => {
  const [still, video, otherStill] = forwardEntries([
    { name: 'a.heic', groupId: 'first', pairKey: 'key' },
    { name: 'a.mov', groupId: 'first', pairKey: 'key' },
    { name: 'b.heic', groupId: 'second', pairKey: 'key' },
  ]);

  expect(video.pairKey).toBe(still.pairKey);
  expect(otherStill.pairKey).not.toBe(still.pairKey);
});

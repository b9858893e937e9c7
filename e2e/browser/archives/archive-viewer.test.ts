import { buildZip } from '@crosslane/dev/archives/build-archives.ts';
import { basename, dirname } from 'node:path';
import { expect, test } from 'vitest';
import { ARCHIVE_BUILDERS, writeArchiveFile, writeWithSevenZip } from '../../support/archives/archive-files.ts';
import { receiveFiles } from '../support/peer-actions.ts';
import { openApp } from '../support/test-app.ts';
import { listFiles } from '../support/test-files.ts';
import { findControl, pressControl, typeText, waitForText } from '../support/user-actions.ts';

const ENTRIES = [
  { path: 'Packing list.txt', content: 'Tripod' },
  { path: 'Maps/North coast.txt', content: 'Cliffs' },
];

async function openReceivedArchive(archivePath: string) {
  const app = await openApp();
  await receiveFiles(app, [archivePath]);
  await pressControl(app.page, basename(archivePath));
  const listTextFileNames = () =>
    listFiles(dirname(app.host.device.inboxDirectory))
      .filter((path) => path.endsWith('.txt'))
      .map((path) => basename(path));
  return { page: app.page, listTextFileNames };
}

test('Acceptance check 11, Archive: Extract all adds the entries to the Inbox and rejects a "../" entry', async () => {
  const zip = await buildZip([...ENTRIES, { path: '../outside.txt', content: 'outside' }]);
  const { page, listTextFileNames } = await openReceivedArchive(writeArchiveFile('Trip.zip', zip));
  await waitForText(page, '1 item was blocked');
  await waitForText(page, '../outside.txt');

  await pressControl(page, 'Extract all');
  await pressControl(page, 'Show files');

  await findControl(page, 'Packing list.txt');
  await findControl(page, 'Maps');
  expect(listTextFileNames()).toEqual(['North coast.txt', 'Packing list.txt']);
});

test('extracts a selection from an encrypted 7z after a wrong password', async () => {
  const [archivePath] = await writeWithSevenZip('Trip.7z', ENTRIES, ['-plighthouse', '-mhe']);
  const { page, listTextFileNames } = await openReceivedArchive(archivePath);
  await typeText(page, 'Archive password', 'harbor');
  await pressControl(page, 'Unlock');
  await waitForText(page, 'Wrong password');
  await typeText(page, 'Archive password', 'lighthouse');
  await pressControl(page, 'Unlock');

  await pressControl(page, 'Select Maps');
  await pressControl(page, 'Extract selected');

  await waitForText(page, '1 file extracted');
  expect(listTextFileNames()).toEqual(['North coast.txt']);
});

test('extracts a compressed tar', async () => {
  const archivePath = writeArchiveFile('Trip.tar.gz', await ARCHIVE_BUILDERS['tar.gz'](ENTRIES));
  const { page, listTextFileNames } = await openReceivedArchive(archivePath);

  await pressControl(page, 'Extract all');

  await waitForText(page, '2 files extracted');
  expect(listTextFileNames()).toEqual(['North coast.txt', 'Packing list.txt']);
});

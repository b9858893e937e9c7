import { joinPath } from '@crosslane/core';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hashFile } from '../browser/support/test-files.ts';
import { receiveArchive, setUpChromiumPageHost } from '../support/archives/test-archive.ts';
import { readManifest } from './manifest.ts';

const { directory, files } = readManifest('archives');
const pageHost = setUpChromiumPageHost();

const getVolumePaths = (file) => [file, ...file.additionalVolumes].map((volume) => join(directory, volume.file));

function listExpectedEntries({ expected }, type: string) {
  return expected.entries.filter((entry) => entry.type === type && !entry.path.startsWith('__MACOSX'));
}

/** A name in an undeclared legacy encoding cannot be decoded, so any name is accepted for it. */
function getExpectedPath({ expected }, entry) {
  const isLegacyName = entry.rawNameHex && ![null, 'utf-8'].includes(expected.nameEncoding);
  return isLegacyName ? expect.any(String) : entry.path.normalize('NFC');
}

test.each(files)('lists and extracts $file', async (file) => {
  const { device, extractGroup } = await receiveArchive(pageHost, getVolumePaths(file));
  const expectedFiles = listExpectedEntries(file, 'file').map((entry) => [getExpectedPath(file, entry), entry.sha256]);
  const expectedDirectories = listExpectedEntries(file, 'directory').map((entry) => getExpectedPath(file, entry));

  const group = await extractGroup({ password: file.expected.password });

  const entries = await device.engine.inbox.listEntries(group.id);
  const extractedFiles = entries.map((entry) => [joinPath(entry.directoryPath, entry.name), hashFile(entry.uri)]);
  const extractedPaths = readdirSync(device.inboxDirectory, { recursive: true }).map((path) =>
    path.replace(/^.*?\//, ''),
  );
  expect(extractedFiles).toHaveLength(expectedFiles.length);
  expect(extractedFiles).toEqual(expect.arrayContaining(expectedFiles));
  expect(extractedPaths).toEqual(expect.arrayContaining(expectedDirectories));
});

test.each(files.filter((file) => file.format !== 'zip' && listExpectedEntries(file, 'file').length > 1))(
  'extracts one selected file of $file',
  async (file) => {
    const { device, extractGroup } = await receiveArchive(pageHost, getVolumePaths(file));
    const { path, sha256 } = listExpectedEntries(file, 'file').findLast((entry) => !entry.rawNameHex);

    const group = await extractGroup({ password: file.expected.password, isSelected: (leaf) => leaf.path === path });

    expect((await device.engine.inbox.listEntries(group.id)).map((entry) => hashFile(entry.uri))).toEqual([sha256]);
  },
);

test.each(files.filter((file) => file.expected.password))('asks for the password of $file', async (file) => {
  const { extractGroup } = await receiveArchive(pageHost, getVolumePaths(file));

  await expect(extractGroup()).rejects.toMatchObject({ code: 'password_required' });
});

test.each(files.filter((file) => file.expected.password))('refuses a wrong password for $file', async (file) => {
  const { extractGroup } = await receiveArchive(pageHost, getVolumePaths(file));

  await expect(extractGroup({ password: 'wrong' })).rejects.toMatchObject({ code: 'wrong_password' });
});

test.each(files.flatMap((file) => file.additionalVolumes.map((volume) => [volume.file, file])))(
  'reports that the volume %s is missing',
  async (volumeName, file) => {
    const { listArchive } = await receiveArchive(
      pageHost,
      getVolumePaths(file).filter((path) => !path.endsWith(volumeName)),
    );

    await expect(listArchive()).rejects.toMatchObject({ code: 'missing_volume' });
  },
);

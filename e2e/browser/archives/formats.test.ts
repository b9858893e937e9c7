import { buildTar, buildZip } from '@crosslane/dev/archives/build-archives.ts';
import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { renameZipEntry, writeArchiveFile, writeWithSevenZip } from '../../support/archives/archive-files.ts';
import { receiveArchive, setUpChromiumPageHost } from '../../support/archives/test-archive.ts';

const pageHost = setUpChromiumPageHost();

const TEXT = randomBytes(2_500).toString('hex');
const ENTRIES = [{ path: 'a.txt', content: TEXT }];
const TWO_ENTRIES = [
  { path: 'name1.txt', content: 'one' },
  { path: 'name2.txt', content: 'two' },
];

const receiveBytes = (name: string, bytes: Uint8Array) => receiveArchive(pageHost, [writeArchiveFile(name, bytes)]);

test('identifies the format by content, whatever the extension', async () => {
  const { extractTexts } = await receiveBytes('misnamed.zip', await buildTar(ENTRIES));

  expect(await extractTexts()).toEqual({ 'a.txt': TEXT });
});

test.each([
  ['a.cab', Buffer.from('MSCF')],
  ['log.gz', gzipSync(TEXT)],
])('reports %s as unsupported', async (name, bytes) => {
  const { listArchive } = await receiveBytes(name, bytes);

  await expect(listArchive()).rejects.toMatchObject({ code: 'unsupported' });
});

test('reports a sparse file in a compressed tar as unsupported', async () => {
  const tar = await buildTar([{ path: 'S', content: TEXT }]);
  // Swapping the name and the type flag keeps the header checksum valid.
  [tar[0], tar[156]] = [tar[156], tar[0]];
  const { listArchive } = await receiveBytes('a.tar.gz', gzipSync(tar));

  await expect(listArchive()).rejects.toMatchObject({ code: 'unsupported' });
});

describe('ZIP', () => {
  test('extracts an ordinary archive without the 7-Zip page', async () => {
    const failingPageHost = { openPage: () => Promise.reject(new Error('a page was opened')) };
    const { extractTexts } = await receiveArchive(failingPageHost, [
      writeArchiveFile('a.zip', await buildZip(ENTRIES)),
    ]);

    expect(await extractTexts()).toEqual({ 'a.txt': TEXT });
  });

  test('extracts Deflate64, which the library lacks', async () => {
    const paths = await writeWithSevenZip('a.zip', ENTRIES, ['-mm=Deflate64', '-mem=AES256', '-psecret']);
    const { extractTexts } = await receiveArchive(pageHost, paths);

    expect(await extractTexts({ password: 'secret' })).toEqual({ 'a.txt': TEXT });
  });

  test('keeps both of two files with one name', async () => {
    const { extractTexts } = await receiveBytes('a.zip', renameZipEntry(await buildZip(TWO_ENTRIES), 'name2', 'name1'));

    expect(await extractTexts()).toEqual({ 'name1.txt': 'one', 'name1 (2).txt': 'two' });
  });

  test('does not let an unsafe path below a selected name overwrite another file', async () => {
    const zip = await buildZip([...TWO_ENTRIES, { path: 'name1.txt/../name2.txt', content: 'bad' }]);
    const { extractTexts } = await receiveBytes('a.zip', zip);

    expect(await extractTexts()).toEqual({ 'name1.txt': 'one', 'name2.txt': 'two' });
  });

  test('extracts a selected file whose name is in a legacy encoding', async () => {
    const zip = renameZipEntry(await buildZip(TWO_ENTRIES, { useUnicodeFileNames: false }), 'name2', 'n\x84me2');
    const { extractTexts } = await receiveBytes('a.zip', zip);

    expect(Object.values(await extractTexts({ isSelected: (leaf) => leaf.entry.index === 1 }))).toEqual(['two']);
  });
});

describe.each([
  ['ZIP with AES', async (password) => [writeArchiveFile('a.zip', await buildZip(ENTRIES, { password }))]],
  ['7z', (password) => writeWithSevenZip('a.7z', ENTRIES, [`-p${password}`])],
  ['7z with encrypted headers', (password) => writeWithSevenZip('a.7z', ENTRIES, [`-p${password}`, '-mhe'])],
])('encrypted %s', (_, writeArchive) => {
  const password = 'pä ss"密码';

  test('asks for the password', async () => {
    const { extractGroup } = await receiveArchive(pageHost, await writeArchive(password));

    await expect(extractGroup()).rejects.toMatchObject({ code: 'password_required' });
  });

  test('extracts on a retry after a wrong password', async () => {
    const { extractTexts } = await receiveArchive(pageHost, await writeArchive(password));

    await expect(extractTexts({ password: 'wrong' })).rejects.toMatchObject({ code: 'wrong_password' });
    expect(await extractTexts({ password })).toEqual({ 'a.txt': TEXT });
  });
});

describe('three-volume 7z', () => {
  const writeVolumes = () => writeWithSevenZip('a.7z', ENTRIES, ['-m0=Copy', '-v2000']);

  test('extracts when a later volume is opened', async () => {
    const { extractTexts } = await receiveArchive(pageHost, (await writeVolumes()).toReversed());

    expect(await extractTexts()).toEqual({ 'a.txt': TEXT });
  });

  test.each([0, 1, 2])('reports the missing volume at index %i', async (index) => {
    const { listArchive } = await receiveArchive(pageHost, (await writeVolumes()).toSpliced(index, 1));

    await expect(listArchive()).rejects.toMatchObject({ code: 'missing_volume' });
  });

  test('uses volumes that arrive in a later transfer', async () => {
    const paths = await writeVolumes();
    const { sender, device, extractTexts } = await receiveArchive(pageHost, paths.slice(0, 1));

    await sender.transferPaths(device, paths.slice(1));

    expect(await extractTexts()).toEqual({ 'a.txt': TEXT });
  });
});

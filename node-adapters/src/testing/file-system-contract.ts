import { INBOX_ROOT, PRIVATE_ROOT, type FileLocation, type FileSystemAdapter } from '@crosslane/core';
import { decodeText, encodeText } from './bytes.ts';
import type { SubjectFactory, TestApi } from './test-api.ts';

const PARTIAL_FILE = { root: PRIVATE_ROOT, path: 'partial' };

function getInboxLocation(path: string): FileLocation {
  return { root: INBOX_ROOT, path };
}

async function readFileText(fileSystem: FileSystemAdapter, location: FileLocation): Promise<string> {
  const reader = await fileSystem.openReader(location);
  return decodeText(await reader.read(0, reader.size).finally(() => reader.close()));
}

/** Both roots of a new adapter must exist and be empty. */
export function testFileSystemContract(api: TestApi, createFileSystem: SubjectFactory<FileSystemAdapter>): void {
  const { expect } = api;
  const test = (title: string, run: (fileSystem: FileSystemAdapter) => Promise<void>): void =>
    api.test(title, async () => run(await createFileSystem()));

  test('reports the free space of a root', async (fileSystem) => {
    expect(await fileSystem.getFreeBytes(INBOX_ROOT)).toBeGreaterThan(0);
  });

  test('writeFile replaces a file with the concatenated slices', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('a longer first version')]);

    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('ab'), encodeText('-cd-').subarray(1, 3)]);

    expect(await readFileText(fileSystem, PARTIAL_FILE)).toBe('abcd');
  });

  test('writeFile without slices creates an empty file', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, []);

    expect(await fileSystem.getInfo(PARTIAL_FILE)).toMatchObject({ isDirectory: false, size: 0 });
  });

  for (const name of ['photo [1].jpg', '100%.txt', 'a%20b.txt', 'a#b.txt', 'a..b.txt', '.env', '사진 📷.txt']) {
    test(`stores the name "${name}" unchanged`, async (fileSystem) => {
      await fileSystem.writeFile(getInboxLocation(name), []);

      expect(await fileSystem.listDirectory(getInboxLocation(''))).toEqual([{ name, isDirectory: false }]);
    });
  }

  test('a writer applies overlapping writes at their offsets', async (fileSystem) => {
    const writer = await fileSystem.openWriter(PARTIAL_FILE);

    await Promise.all([writer.write(4, [encodeText('ef')]), writer.write(0, [encodeText('ab'), encodeText('cd')])]);
    await writer.close();

    expect(await readFileText(fileSystem, PARTIAL_FILE)).toBe('abcdef');
  });

  test('openWriter keeps the existing content', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('abcdef')]);

    const writer = await fileSystem.openWriter(PARTIAL_FILE);
    await writer.write(2, [encodeText('XY')]);
    await writer.close();

    expect(await readFileText(fileSystem, PARTIAL_FILE)).toBe('abXYef');
  });

  test('a reader serves overlapping reads, shortened at the end of the file', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('abcdef')]);
    const reader = await fileSystem.openReader(PARTIAL_FILE);

    const ranges = await Promise.all([reader.read(4, 10), reader.read(0, 2), reader.read(6, 1)]);
    await reader.close();

    expect(ranges.map(decodeText)).toEqual(['ef', 'ab', '']);
  });

  test('openReader rejects a missing file with not_found', async (fileSystem) => {
    await expect(fileSystem.openReader(PARTIAL_FILE)).rejects.toMatchObject({ name: 'FileError', code: 'not_found' });
  });

  test('a missing location has no info and no entries', async (fileSystem) => {
    const location = getInboxLocation('missing/child');

    expect([await fileSystem.getInfo(location), await fileSystem.listDirectory(location)]).toEqual([null, []]);
  });

  test('createDirectory creates missing parents and can be repeated', async (fileSystem) => {
    await fileSystem.createDirectory(getInboxLocation('a/b'));
    await fileSystem.createDirectory(getInboxLocation('a/b'));

    expect(await fileSystem.listDirectory(getInboxLocation('a'))).toEqual([{ name: 'b', isDirectory: true }]);
  });

  test('syncLocations accepts a directory and a file with an open writer', async (fileSystem) => {
    const writer = await fileSystem.openWriter(PARTIAL_FILE);
    await writer.write(0, [encodeText('ab')]);

    await fileSystem.syncLocations([PARTIAL_FILE, { root: PRIVATE_ROOT, path: '' }]);
    await writer.write(2, [encodeText('cd')]);
    await writer.close();

    expect(await readFileText(fileSystem, PARTIAL_FILE)).toBe('abcd');
  });

  test('moveFile moves the content to another root', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('content')]);

    await fileSystem.moveFile(PARTIAL_FILE, getInboxLocation('report.pdf'), null);

    expect(await readFileText(fileSystem, getInboxLocation('report.pdf'))).toBe('content');
    expect(await fileSystem.getInfo(PARTIAL_FILE)).toBe(null);
  });

  test('moveFile sets the modification time', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('content')]);

    await fileSystem.moveFile(PARTIAL_FILE, getInboxLocation('report.pdf'), 1_600_000_000_123);

    expect(await fileSystem.getInfo(getInboxLocation('report.pdf'))).toMatchObject({ modifiedAt: 1_600_000_000_123 });
  });

  test('moveFile rejects with already_exists and keeps both files', async (fileSystem) => {
    await fileSystem.writeFile(PARTIAL_FILE, [encodeText('new')]);
    await fileSystem.writeFile(getInboxLocation('report.pdf'), [encodeText('existing')]);

    const move = fileSystem.moveFile(PARTIAL_FILE, getInboxLocation('report.pdf'), null);

    await expect(move).rejects.toMatchObject({ name: 'FileError', code: 'already_exists' });
    expect(await readFileText(fileSystem, getInboxLocation('report.pdf'))).toBe('existing');
    expect(await readFileText(fileSystem, PARTIAL_FILE)).toBe('new');
  });

  test('deleteLocation deletes a directory with its contents and can be repeated', async (fileSystem) => {
    await fileSystem.createDirectory(getInboxLocation('a/b'));
    await fileSystem.writeFile(getInboxLocation('a/b/file'), []);

    await fileSystem.deleteLocation(getInboxLocation('a'));
    await fileSystem.deleteLocation(getInboxLocation('a'));

    expect(await fileSystem.listDirectory(getInboxLocation(''))).toEqual([]);
  });
}

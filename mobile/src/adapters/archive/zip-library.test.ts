import { unzip, unzipWithPassword } from 'react-native-zip-archive';
import { createZipLibrary } from './zip-library.ts';

jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn(), unzipWithPassword: jest.fn() }));

const zipLibrary = createZipLibrary({ getUri: ({ root, path }) => `${root}/${encodeURIComponent(path)}` });
const archive = { root: 'file:///inbox', path: '100% trip.zip' };
const outputDirectory = { root: 'file:///private', path: 'staging' };

test('passes decoded paths and no selection for a whole archive', async () => {
  await zipLibrary.unzipEntries({ archive, outputDirectory, entryPaths: null, password: null });

  expect(unzip).toHaveBeenCalledWith('/inbox/100% trip.zip', '/private/staging', { entries: undefined });
});

test('passes the password and the selection', async () => {
  await zipLibrary.unzipEntries({ archive, outputDirectory, entryPaths: ['a.txt'], password: 'secret' });

  expect(unzipWithPassword).toHaveBeenCalledWith(expect.any(String), expect.any(String), 'secret', {
    entries: ['a.txt'],
  });
});

test('cannot open a file behind a content URI', () => {
  expect(zipLibrary.canOpenFile({ root: 'content://documents/tree', path: 'a.zip' })).toBe(false);
});

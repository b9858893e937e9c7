import { PRIVATE_ROOT } from '@crosslane/core';
import { createArchiveReader } from '@crosslane/core/archive/reader';
import { buildZip } from '@crosslane/dev/archives/build-archives.ts';
import { createZipLibraryStandIn } from '@crosslane/dev/archives/zip-library-stand-in.ts';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice } from '../../support/test-device.ts';

const ENTRY = { index: 0, path: 'a.txt', type: 'file', size: 3, modifiedAt: null, isEncrypted: false };

/** Extracts `ENTRY` with a reader whose page host or ZIP library is scripted. */
async function extractWith(format: string, createOverrides) {
  const { adapters } = await createTestDevice();
  const location = { root: PRIVATE_ROOT, path: 'archive' };
  await adapters.fileSystem.writeFile(location, [await buildZip([{ path: 'a.txt', content: 'abc' }])]);
  return createArchiveReader({ ...adapters, ...createOverrides(adapters) }).extractEntries(
    { format, volumes: [{ location, suffix: '' }] },
    {
      entries: [ENTRY],
      stagingDirectory: { root: PRIVATE_ROOT, path: '' },
      password: null,
      signal: new AbortController().signal,
      onProgress: () => {},
    },
  );
}

describe('7-Zip page', () => {
  /** Runs `script` in place of the page, then reports success. */
  function extractWithPage(script: (url: string) => Promise<unknown>) {
    async function openPage(url: string) {
      await script(url);
      await fetch(`${url}result`, { method: 'PUT', body: '{"entries":[]}' });
      return async () => {};
    }
    return extractWith('7z', () => ({ pageHost: { openPage } }));
  }

  function sendOutput(url: string, entryIndex: number, text: string) {
    const body = Buffer.concat([Buffer.from([0, 0, 0, entryIndex, 0, 0, 0, text.length]), Buffer.from(text)]);
    return fetch(`${url}output`, { method: 'PUT', body });
  }

  test.each([
    ['output past the declared size', 0, 'abcd', /exceeds its declared size 3/],
    ['output short of the declared size', 0, 'ab', /has 2 of 3 bytes/],
    ['output for an entry that is not selected', 1, 'abc', /entryIndex 1 was not selected/],
  ])('fails the job on %s', async (_, entryIndex, text, expectedMessage) => {
    await expect(extractWithPage((url) => sendOutput(url, entryIndex, text))).rejects.toThrow(expectedMessage);
  });

  test('gets no response without the job token', async () => {
    await extractWithPage(async (url) => {
      await expect(fetch(new URL('/wrong-token/job', url))).rejects.toThrow('fetch failed');
      await sendOutput(url, 0, 'abc');
    });
  });

  test('cannot read a file that is not a volume of the archive', async () => {
    await extractWithPage(async (url) => {
      expect(await fetch(`${url}volumes/1`, { headers: { Range: 'bytes=0-9' } })).toMatchObject({ status: 404 });
      await sendOutput(url, 0, 'abc');
    });
  });

  test('cannot reach the server after the job', async () => {
    const script = vi.fn((url: string) => sendOutput(url, 0, 'abc'));

    await extractWithPage(script);

    await expect(fetch(`${script.mock.calls[0][0]}job`)).rejects.toThrow('fetch failed');
  });

  test('fails the job when it stops sending heartbeats', async () => {
    onTestFinished(() => void vi.useRealTimers());
    async function openPage() {
      vi.advanceTimersByTime(32_000);
      return async () => {};
    }

    const extraction = extractWith('7z', () => {
      vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
      return { pageHost: { openPage } };
    });

    await expect(extraction).rejects.toMatchObject({ code: 'reader_failed' });
  });
});

test('cancels the ZIP library when its output passes the declared size', async () => {
  const extraction = extractWith('zip', ({ fileSystem }) => {
    const cancellation = Promise.withResolvers();
    async function unzipEntries() {
      await fileSystem.writeFile({ root: PRIVATE_ROOT, path: 'a.txt' }, [Buffer.from('abcd')]);
      await cancellation.promise;
    }
    return { zipLibrary: { ...createZipLibraryStandIn(fileSystem), unzipEntries, cancelUnzip: cancellation.reject } };
  });

  await expect(extraction).rejects.toThrow(/exceeds its declared size 3/);
});

import type { SourceAdapter, SourceReader } from '@crosslane/core';
import { decodeText } from './bytes.ts';
import type { SubjectFactory, TestApi } from './test-api.ts';

export interface SourceSubject {
  sources: SourceAdapter;
  /** Creates the user's original file `name`, or rewrites it in place. Returns its source URI. */
  writeOriginal: (name: string, text: string) => string | Promise<string>;
}

export function testSourceContract({ test, expect }: TestApi, createSubject: SubjectFactory<SourceSubject>): void {
  type Fixture = SourceSubject & { uri: string; reader: SourceReader };

  function testWithSource(title: string, run: (fixture: Fixture) => Promise<void>): void {
    test(title, async () => {
      const subject = await createSubject();
      const uri = await subject.writeOriginal('photo [1] 100%.jpg', '0123456789');
      const reader = await subject.sources.openSource(uri);
      await run({ ...subject, uri, reader }).finally(() => reader.close());
    });
  }

  testWithSource('serves overlapping range reads, shortened at the end of the source', async ({ reader }) => {
    const ranges = await Promise.all([reader.read(8, 5), reader.read(0, 3), reader.read(4, 2)]);

    expect(ranges.map(decodeText)).toEqual(['89', '012', '45']);
  });

  testWithSource('reports the same size and modification time at each opening', async ({ sources, uri, reader }) => {
    const secondReader = await sources.openSource(uri);
    await secondReader.close();

    expect([secondReader.size, secondReader.modifiedAt]).toEqual([10, reader.modifiedAt]);
  });

  testWithSource('reports an untouched source as unchanged', async ({ reader }) => {
    expect(await reader.hasChanged()).toBe(false);
  });

  testWithSource('reports a source that was rewritten after opening', async ({ writeOriginal, reader }) => {
    await writeOriginal('photo [1] 100%.jpg', 'edited');

    expect(await reader.hasChanged()).toBe(true);
  });

  testWithSource('rejects a source that does not exist', async ({ sources, uri }) => {
    await expect(sources.openSource(`${uri}.missing`)).rejects.toThrow();
  });

  testWithSource('never deletes an original on release', async ({ sources, uri }) => {
    await sources.releaseSources([uri]);
    await sources.releaseOrphanedSources([]);

    const secondReader = await sources.openSource(uri);
    await secondReader.close();
    expect(secondReader.size).toBe(10);
  });
}

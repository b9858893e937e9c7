import type { DiscoveryAdapter, ServiceAnnouncement, ServiceRecord } from '@crosslane/core';
import { createDeferred } from './deferred.ts';
import type { SubjectFactory, TestApi } from './test-api.ts';

const ANNOUNCEMENT = { instanceName: 'contract', port: 47_001, txt: { version: '1', name: 'Zoë = 사진' } };

/** Two devices on one network. */
export type DiscoveryPair = [DiscoveryAdapter, DiscoveryAdapter];

function startAnnouncing(adapter: DiscoveryAdapter, announcement: ServiceAnnouncement): Promise<void> {
  return adapter.startDiscovery({ announcement, onRecord: () => undefined, onPermissionChange: () => undefined });
}

/** `record` resolves with the first record that has `expectedName`. */
async function startBrowsing(
  adapter: DiscoveryAdapter,
  expectedName: string,
): Promise<{ record: Promise<ServiceRecord> }> {
  const { promise, resolve } = createDeferred<ServiceRecord>();
  await adapter.startDiscovery({
    announcement: null,
    onRecord: (record) => record.txt.name === expectedName && resolve(record),
    onPermissionChange: () => undefined,
  });
  return { record: promise };
}

export function testDiscoveryContract({ test, expect }: TestApi, createPair: SubjectFactory<DiscoveryPair>): void {
  function testWithPair(title: string, run: (...pair: DiscoveryPair) => Promise<void>): void {
    test(title, async () => {
      const pair = await createPair();
      await run(...pair).finally(() => Promise.all(pair.map((adapter) => adapter.stopDiscovery())));
    });
  }

  testWithPair('finds the port and TXT data of an earlier announcement', async (announcer, browser) => {
    await startAnnouncing(announcer, ANNOUNCEMENT);

    const { record } = await startBrowsing(browser, ANNOUNCEMENT.txt.name);

    expect(await record).toMatchObject({ port: ANNOUNCEMENT.port, txt: ANNOUNCEMENT.txt });
  });

  testWithPair('finds an address of a later announcement', async (announcer, browser) => {
    const { record } = await startBrowsing(browser, ANNOUNCEMENT.txt.name);

    await startAnnouncing(announcer, ANNOUNCEMENT);

    expect((await record).addresses.length).toBeGreaterThan(0);
  });

  testWithPair('reports a record that changes after a restart of discovery', async (announcer, browser) => {
    const { record } = await startBrowsing(browser, 'Renamed');
    await startAnnouncing(announcer, ANNOUNCEMENT);

    await announcer.stopDiscovery();
    await startAnnouncing(announcer, { ...ANNOUNCEMENT, port: 47_002, txt: { name: 'Renamed' } });

    expect(await record).toMatchObject({ port: 47_002 });
  });
}

import type { NetworkAdapter } from '@crosslane/core';
import type { SubjectFactory, TestApi } from './test-api.ts';

const IP_ADDRESS = /^(\d{1,3}(\.\d{1,3}){3}|[0-9a-f]*:[0-9a-f:]+)$/;

/** The adapter must see at least one LAN interface, and no mobile data. */
export function testNetworkContract({ test, expect }: TestApi, createAdapter: SubjectFactory<NetworkAdapter>): void {
  test('reports LAN addresses without a zone or prefix length', async () => {
    const { lanAddresses } = await (await createAdapter()).getNetworkState();

    expect(lanAddresses.length).toBeGreaterThan(0);
    for (const address of lanAddresses) expect(address).toMatch(IP_ADDRESS);
  });

  test('does not report a LAN as mobile data', async () => {
    expect(await (await createAdapter()).getNetworkState()).toMatchObject({ isCellular: false });
  });
}

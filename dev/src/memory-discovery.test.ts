import { testDiscoveryContract } from '@crosslane/node-adapters/testing';
import { expect, test, vi } from 'vitest';
import { createMemoryDiscoveryNetwork } from './memory-discovery.ts';

testDiscoveryContract({ test, expect }, () => {
  const network = createMemoryDiscoveryNetwork();
  return [network.createAdapter(), network.createAdapter()];
});

test('does not deliver the record of a stopped adapter', async () => {
  const network = createMemoryDiscoveryNetwork();
  const announcer = network.createAdapter();
  const announcement = { instanceName: 'stopped', port: 47_001, txt: {} };
  await announcer.startDiscovery({ announcement, onRecord: vi.fn(), onPermissionChange: vi.fn() });
  await announcer.stopDiscovery();
  const onRecord = vi.fn();

  await network.createAdapter().startDiscovery({ announcement: null, onRecord, onPermissionChange: vi.fn() });

  expect(onRecord).not.toHaveBeenCalled();
});

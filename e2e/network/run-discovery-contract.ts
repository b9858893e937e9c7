// Runs the discovery contract against real mDNS and prints each passed title. Start it in a test namespace only.
import { createDiscoveryAdapter } from '@crosslane/node-adapters';
import { testDiscoveryContract } from '@crosslane/node-adapters/testing';
import { expect } from 'vitest';

const testsByTitle = new Map<string, () => Promise<void>>();
testDiscoveryContract({ test: (title, run) => testsByTitle.set(title, run), expect }, () => [
  createDiscoveryAdapter(),
  createDiscoveryAdapter(),
]);

for (const [title, run] of testsByTitle) {
  await run();
  console.log(`passed: ${title}`);
}

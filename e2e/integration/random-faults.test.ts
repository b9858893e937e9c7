import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTextFiles, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { joinPath } from '@crosslane/core';
import { expect, onTestFailed, test } from 'vitest';
import { CORRUPTION_MARKER, CrashError, FaultInjector } from '../support/fault-injector.ts';
import { createDevicePair, type TestDevice } from '../support/test-device.ts';

const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 25);
const MAX_FILE_SIZES = [0, 100, 100, 50_000, 50_000, 50_000, MIB, 6 * MIB, 14 * MIB];

function createSources(injector: FaultInjector) {
  const directory = createTextFiles({});
  mkdirSync(join(directory, 'set/nested'), { recursive: true });
  const hashes = new Map<string, string>();
  MAX_FILE_SIZES.forEach((maxSize, index) => {
    const path = `set/${index % 3 === 0 ? 'nested/' : ''}${index}.bin`;
    const content = Buffer.alloc(
      Math.floor(injector.drawNumber() * maxSize),
      Buffer.concat([CORRUPTION_MARKER, randomBytes(1_001)]),
    );
    writeFileSync(join(directory, path), content);
    hashes.set(path, createHash('sha256').update(content).digest('hex'));
  });
  return { directory: join(directory, 'set'), hashes };
}

async function getOutcome(device: TestDevice) {
  const { id, state } = await device.waitUntilFinished();
  const items = await device.engine.transfers.listItems(id);
  return {
    state,
    items: items.map((item) => ({
      path: joinPath(item.directoryPath, item.name),
      state: item.state,
      error: item.error,
    })),
  };
}

test.each(Array.from({ length: SEED_COUNT }, (_, seed) => seed))(
  'under the faults of seed %d, each file is byte-identical or failed on both sides',
  async (seed) => {
    const injector = new FaultInjector(seed);
    onTestFailed(() => console.error('injected faults:', injector.faults));
    const { directory, hashes } = createSources(injector);
    const { sender, receiver } = await createDevicePair({
      sender: { overrideAdapters: (adapters) => injector.wrapAdapters(adapters, () => sender) },
      receiver: { overrideAdapters: (adapters) => injector.wrapAdapters(adapters, () => receiver) },
    });
    for (const device of [sender, receiver]) injector.injectLinkFaults(device);

    await sender.sendPaths(receiver, [directory]);
    injector.enableFaults();
    await sender.waitUntilFinished();
    await injector.disableFaults();

    const outcome = await getOutcome(sender);
    expect(await getOutcome(receiver)).toEqual(outcome);
    const donePaths = outcome.items.filter(({ state }) => state !== 'failed').map(({ path }) => path);
    expect(receiver.listReceivedPaths()).toEqual(donePaths.sort());
    for (const path of donePaths) expect(await hashFile(join(receiver.inboxDirectory, path))).toBe(hashes.get(path));
    expect(await receiver.engine.inbox.searchEntries('', 100)).toHaveLength(donePaths.length);
    await expect.poll(() => receiver.listPartialPaths()).toEqual([]);
    for (const { errors } of [sender, receiver]) {
      expect(errors.splice(0).filter((error) => !(error instanceof CrashError))).toEqual([]);
    }
  },
);

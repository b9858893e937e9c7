import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { CliProcess } from '@crosslane/cli/testing/cli-process.ts';
import { createRandomFile, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createCliNetwork } from './cli-network.ts';
import { getReceivedBytes, runIpCommands } from './test-network.ts';

const FILE_SIZE = 200 * MIB;
const OUTAGE_MS = 30_000;

function waitForProgress(cliProcess: CliProcess, minDoneBytes: number) {
  return cliProcess.waitForEvent('progress', ({ doneBytes }) => Number(doneBytes) >= minDoneBytes);
}

function waitForInterruption(cliProcess: CliProcess) {
  return cliProcess.waitForEvent('progress', ({ state }) => state === 'interrupted');
}

async function disconnectAt40Percent() {
  const { network, laptop, desktop } = await createCliNetwork({ rate: '400mbit' });
  const file = await createRandomFile('video.mp4', FILE_SIZE);
  const { process: receive } = await desktop.startReceiver();
  const send = laptop.startCommand(['send', '--json', '--to', 'Desktop', file.path]);
  await waitForProgress(receive, 0.4 * FILE_SIZE);
  await network.disconnectLink();

  async function expectResumedToCompletion() {
    expect((await send.waitForExit()).status).toBe(0);
    expect(await hashFile(join(desktop.outputDirectory, 'video.mp4'))).toBe(file.sha256);
    expect((await getReceivedBytes(network.hostB)) - FILE_SIZE).toBeLessThanOrEqual(20 * MIB);
  }

  return { network, send, receive, expectResumedToCompletion };
}

test('Acceptance check 4, Resume: a transfer continues from 40% after a silent 30 s outage', async ({ annotate }) => {
  const { network, send, receive, expectResumedToCompletion } = await disconnectAt40Percent();
  const disconnectedAt = performance.now();
  const outageEnd = delay(OUTAGE_MS);

  const [{ doneBytes }] = await Promise.all([waitForInterruption(receive), waitForInterruption(send)]);
  const detectionMs = performance.now() - disconnectedAt;
  await outageEnd;
  await network.connectLink();
  const connectedAt = performance.now();
  await waitForProgress(receive, Number(doneBytes) + 1);
  const recoveryMs = performance.now() - connectedAt;

  await annotate(JSON.stringify({ detectionMs, recoveryMs }));
  expect(detectionMs).toBeLessThan(10_000);
  expect(recoveryMs).toBeLessThan(4_000);
  await expectResumedToCompletion();
});

test.each([
  ['receiver', 'hostB'],
  ['sender', 'hostA'],
] as const)('a transfer resumes when the %s returns with another IP address', async (_side, hostName) => {
  const { network, expectResumedToCompletion } = await disconnectAt40Percent();

  await runIpCommands(network[hostName], ['address flush dev eth0', 'address add 10.77.0.99/24 dev eth0']);
  await network.connectLink();

  await expectResumedToCompletion();
});

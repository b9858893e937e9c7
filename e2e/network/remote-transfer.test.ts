import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CliProcess } from '@crosslane/cli/testing/cli-process.ts';
import { createTextFile, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createDeviceInNamespace } from './cli-network.ts';
import { createRemoteNetwork, PUBLIC_INTERFACE } from './remote-network.ts';

const MARKER = 'plaintext-marker';
const FILE_NAME = `${MARKER}.txt`;
const FILE_SIZE = 4 * MIB;

/** Returns the function that ends the capture and resolves with its packets. */
async function startCapture(namespace) {
  const path = join(createTemporaryDirectory(), 'capture.pcap');
  const options = ['-i', PUBLIC_INTERFACE, '--immediate-mode', '-B', '262144', '-Z', 'root', '-w', path];
  const tcpdump = new CliProcess([...namespace.commandPrefix, 'tcpdump', ...options]);
  await tcpdump.waitForOutput('listening on');
  return async () => {
    await tcpdump.stop('SIGINT');
    return readFile(path);
  };
}

async function sendMarkedFile(isUdpBlocked) {
  const remoteNetwork = await createRemoteNetwork({ isUdpBlocked });
  onTestFinished(() => remoteNetwork.destroy());
  const laptop = createDeviceInNamespace(remoteNetwork.senderHost, 'Laptop');
  const desktop = createDeviceInNamespace(remoteNetwork.receiverHost, 'Desktop');
  await remoteNetwork.signIn(laptop.startCommand);
  await remoteNetwork.signIn(desktop.startCommand);
  await desktop.startReceiver();
  const sourcePath = createTextFile(FILE_NAME, MARKER.repeat(FILE_SIZE / MARKER.length));
  const stopCapture = await startCapture(remoteNetwork.network.link);

  const send = await laptop.runCommand(['send', '--json', '--to', 'Desktop', sourcePath]);

  return {
    transfer: await send.waitForEvent('finished'),
    sourceHash: await hashFile(sourcePath),
    receivedHash: await hashFile(join(desktop.outputDirectory, FILE_NAME)),
    isDirect: (await remoteNetwork.receiverHost.getUdpBytes()) > FILE_SIZE,
    packets: await stopCapture(),
    ...(await remoteNetwork.stopBackend()),
  };
}

test.each([
  ['directly, with STUN', false],
  ['through the relay, with UDP blocked', true],
])(
  'Acceptance check 9, Remote transfer: a file crosses two NATs %s, and no server sees it',
  async (_route, isUdpBlocked) => {
    const { transfer, sourceHash, receivedHash, isDirect, packets, database, log } = await sendMarkedFile(isUdpBlocked);

    expect(transfer).toMatchObject({ state: 'completed', route: 'remote' });
    expect(receivedHash).toBe(sourceHash);
    expect(isDirect).toBe(!isUdpBlocked);
    // Controls: the capture spans the file, and each search finds text that is not end-to-end encrypted.
    expect(packets.length).toBeGreaterThan(FILE_SIZE);
    expect([packets.includes('Desktop'), database.includes('Desktop'), log.includes('started')]).toEqual([
      true,
      true,
      true,
    ]);
    expect([packets.includes(MARKER), database.includes(MARKER), log.includes(MARKER)]).toEqual([false, false, false]);
  },
);

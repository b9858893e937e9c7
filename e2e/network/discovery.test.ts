import { join } from 'node:path';
import type { CliDevice } from '@crosslane/cli/testing/cli-device.ts';
import { createTextFile, readTextFiles } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createCliNetwork, createDeviceInNamespace } from './cli-network.ts';
import { runIpCommands } from './test-network.ts';

const NOTES = { 'notes.txt': 'notes' };
/** Drops mDNS and every other IP multicast. ARP still passes. */
const BLOCK_MULTICAST = `add table bridge filter;
  add chain bridge filter forward { type filter hook forward priority 0; };
  add rule bridge filter forward ip daddr 224.0.0.0/4 drop;
  add rule bridge filter forward ip6 daddr ff00::/8 drop`;

function sendNotes(device: CliDevice, target: string) {
  return device.runCommand(['send', '--to', target, createTextFile('notes.txt', 'notes')]);
}

async function listPeers(device: CliDevice, timeoutSeconds: number) {
  return (await device.runCommand(['peers', '--json', '--timeout', String(timeoutSeconds)])).events[0];
}

test('the mDNS adapter meets the discovery contract', async () => {
  const { network } = await createCliNetwork();

  const output = await network.hostA.runCommand(
    process.execPath,
    join(import.meta.dirname, 'run-discovery-contract.ts'),
  );

  expect(output).toMatch(/^(passed: .*\n)+$/);
});

test('Acceptance check 1, Discovery: two new installations list each other within 5 s', async () => {
  const { laptop, desktop } = await createCliNetwork();

  const [laptopPeers, desktopPeers] = await Promise.all([
    listPeers(laptop, 5),
    listPeers(desktop, 5),
    laptop.startReceiver([]),
    desktop.startReceiver([]),
  ]);

  expect(laptopPeers).toMatchObject([{ name: 'Desktop', route: 'lan' }]);
  expect(desktopPeers).toMatchObject([{ name: 'Laptop', route: 'lan' }]);
});

test('a name that two devices have is refused as ambiguous', async () => {
  const { network, laptop, desktop } = await createCliNetwork();
  await Promise.all([desktop.startReceiver(), createDeviceInNamespace(network.hostB, 'desktop').startReceiver()]);

  const { status, stderr } = await sendNotes(laptop, 'Desktop');

  expect(status).toBe(1);
  expect(stderr).toContain('Several devices match');
});

test.each([
  ['unique local', 'fd77::'],
  ['link-local', 'fe80::'],
])('a device is found and reached on an IPv6-only network with %s addresses', async (_scope, prefix) => {
  const { network, laptop, desktop } = await createCliNetwork();
  await runIpCommands(network.hostA, ['address flush dev eth0', `address add ${prefix}1/64 dev eth0 nodad`]);
  await runIpCommands(network.hostB, ['address flush dev eth0', `address add ${prefix}2/64 dev eth0 nodad`]);
  await desktop.startReceiver();

  await sendNotes(laptop, 'Desktop');

  expect(readTextFiles(desktop.outputDirectory)).toEqual(NOTES);
});

test('a pairing URL reaches a device when multicast is blocked', async () => {
  const { network, laptop, desktop } = await createCliNetwork();
  await network.link.runCommand('nft', BLOCK_MULTICAST);
  const { pairingUrl } = await desktop.startReceiver();
  expect(await listPeers(laptop, 2)).toEqual([]);

  await sendNotes(laptop, pairingUrl);

  expect(readTextFiles(desktop.outputDirectory)).toEqual(NOTES);
  expect(await listPeers(laptop, 2)).toMatchObject([{ name: 'Desktop', route: 'lan' }]);
});

test('a hotspot host with several interfaces and no default route transfers both ways with its client', async () => {
  const { network, laptop: hotspotHost, desktop: client } = await createCliNetwork();
  await runIpCommands(network.hostB, ['route delete 224.0.0.0/4', `route add default via ${network.hostA.address}`]);
  await runIpCommands(network.hostA, [
    'route delete 224.0.0.0/4',
    'link add rmnet0 up type veth peer name wlan1',
    'link set wlan1 up',
    'address add 100.64.0.5/30 dev rmnet0',
    'address add 192.168.50.1/24 dev wlan1',
  ]);
  await Promise.all([hotspotHost.startReceiver(), client.startReceiver()]);

  await Promise.all([sendNotes(hotspotHost, 'Desktop'), sendNotes(client, 'Laptop')]);

  expect(readTextFiles(client.outputDirectory)).toEqual(NOTES);
  expect(readTextFiles(hotspotHost.outputDirectory)).toEqual(NOTES);
});

import { parsePairingUrl } from '@crosslane/core';
import { renderUnicodeCompact } from 'uqr';
import { expect, test } from 'vitest';
import { createCliDevice } from '../testing/cli-device.ts';

test('the pairing URL names the port of a running receive', async () => {
  const device = createCliDevice('Zoë’s laptop');
  const { id, port } = await device.startReceiver();

  const [{ pairingUrl }] = (await device.runCommand(['identity', '--json'])).events;

  expect(parsePairingUrl(String(pairingUrl))).toMatchObject({
    id,
    port,
    name: 'Zoë’s laptop',
    addresses: ['127.0.0.1'],
  });
});

test('prints the QR code of the pairing URL', async () => {
  const { stdout } = await createCliDevice('Laptop').runCommand(['identity']);

  const [pairingUrl] = /crosslane:\/\/pair\S+/.exec(stdout)!;
  expect(stdout).toContain(renderUnicodeCompact(pairingUrl, { border: 2 }));
});

import { parsePairingUrl } from '@crosslane/core';
import { REMOTE_PEER } from '@crosslane/dev/sample-peers/profiles.ts';
import { toBuffer } from 'qrcode';
import { expect, test } from 'vitest';
import { sendFile, trustPeer } from './support/app-actions.ts';
import { receiveFiles } from './support/peer-actions.ts';
import { decodeQrCode, showImageToCamera } from './support/qr-codes.ts';
import { openApp } from './support/test-app.ts';
import { hashFile, hashFiles, writeRandomFile } from './support/test-files.ts';
import { findControl, pressControl, pressControls, waitForText } from './support/user-actions.ts';

/** The remote peer shares no discovery network with the app. */
function openAppWithoutDiscovery() {
  return openApp({ peerProfile: REMOTE_PEER });
}

async function openAppWithReinstalledPeer() {
  const app = await openApp();
  await trustPeer(app);
  await app.peer.reinstallApp();
  await waitForText(app.page, 'Device identity changed');
  return app;
}

test('a scanned peer receives a file with discovery off', async () => {
  const app = await openAppWithoutDiscovery();
  const filePath = writeRandomFile('notes.pdf');

  await pressControl(app.page, 'Scan');
  await showImageToCamera(app.page, await app.host.controls.getPairingImage(app.peer.name));
  await waitForText(app.page, 'Paired with Office PC');
  await pressControl(app.page, 'Close');
  await sendFile(app, filePath);

  await waitForText(app.page, '1 file verified');
  expect(hashFiles(app.peer.inboxDirectory)).toEqual({ 'notes.pdf': hashFile(filePath) });
});

test('a peer that decodes the rendered My QR sends a file with discovery off', async () => {
  const app = await openAppWithoutDiscovery();
  await pressControl(app.page, 'Show my QR');

  const pairingUrl = await decodeQrCode(await findControl(app.page, 'Pairing QR code'));
  await app.peer.engine.peers.pairPeer(parsePairingUrl(pairingUrl)!);
  await pressControl(app.page, 'Close');
  await receiveFiles(app, [writeRandomFile('notes.pdf')]);

  await waitForText(app.page, 'notes.pdf');
});

test('a QR code of another app gets its own message', async () => {
  const { page } = await openAppWithoutDiscovery();

  await pressControl(page, 'Scan');
  await showImageToCamera(page, await toBuffer('https://example.com/menu'));

  await waitForText(page, 'That isn’t a Crosslane code');
});

test('the code of an unreachable peer gets its own message', async () => {
  const { page, host, peer } = await openAppWithoutDiscovery();
  const image = await host.controls.getPairingImage(peer.name);
  await peer.setOnline(false);

  await pressControl(page, 'Scan');
  await showImageToCamera(page, image);

  await waitForText(page, 'Can’t reach Office PC');
});

test('a reinstalled peer receives files after a re-pair by words', async () => {
  const app = await openAppWithReinstalledPeer();

  await pressControls(app.page, 'Pixel 9', 'Words match', 'Re-pair');
  await sendFile(app, writeRandomFile('notes.pdf'));

  await waitForText(app.page, '1 file verified');
});

test('a reinstalled peer receives files after a re-pair by QR code', async () => {
  const app = await openAppWithReinstalledPeer();

  await pressControls(app.page, 'Pixel 9', 'Scan to re-pair');
  await showImageToCamera(app.page, await app.host.controls.getPairingImage(app.peer.name));
  await waitForText(app.page, 'Paired with Pixel 9');
  await pressControl(app.page, 'Close');
  await sendFile(app, writeRandomFile('notes.pdf'));

  await waitForText(app.page, '1 file verified');
});

test('hotspot guidance replaces the device list while there is no network', async () => {
  const { page, host } = await openApp();

  await host.controls.setNetworkMode('offline');

  await waitForText(page, 'No Wi-Fi? Use a hotspot');
});

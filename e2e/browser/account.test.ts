import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { REMOTE_PEER } from '@crosslane/dev/sample-peers/profiles.ts';
import { expect, onTestFinished, test } from 'vitest';
import { sendFile } from './support/app-actions.ts';
import { receiveFiles, waitForAssertion, waitForPeerTransfer } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { hashFile, hashFiles, writeRandomFile } from './support/test-files.ts';
import { findControl, getText, pressControl, pressControls, typeText, waitForText } from './support/user-actions.ts';

const EMAIL = 'maya@crosslane.test';

/** Opens a signed-out app. Its only peer is on another network and is signed in as `EMAIL`. */
async function openAppWithBackend() {
  const backend = await startTestBackend();
  onTestFinished(() => backend.stop());
  const app = await openApp({ serverUrl: backend.serverUrl, peerProfile: REMOTE_PEER });
  await backend.signIn(app.peer.engine.account, EMAIL);
  return { ...app, backend };
}

async function openSignedInApp() {
  const app = await openAppWithBackend();
  await pressControl(app.page, 'Remote');
  await typeText(app.page, 'E-mail address', ' Maya@Crosslane.test');
  await pressControl(app.page, 'Send code');
  await waitForText(app.page, 'Enter your code');
  await typeText(app.page, 'Sign-in code', app.backend.mailSink.getLatestCode(EMAIL));
  await waitForText(app.page, 'My Devices');
  return app;
}

test('Acceptance check 10, Remote gate: signed out, remote peers are hidden and Remote opens Sign-in', async () => {
  const { page, peer } = await openAppWithBackend();
  expect(await getText(page, peer.name).count()).toBe(0);

  await pressControl(page, 'Remote');

  await findControl(page, 'E-mail address');
});

test('after sign-in with the mailed code, a file reaches a linked device by the remote route', async () => {
  const app = await openSignedInApp();
  const filePath = writeRandomFile('report.pdf', 3_000_000);

  await pressControl(app.page, 'Back');
  await sendFile(app, filePath);

  expect(await waitForPeerTransfer(app.peer, 'completed')).toMatchObject({ route: 'remote' });
  expect(hashFiles(app.peer.inboxDirectory)).toEqual({ 'report.pdf': hashFile(filePath) });
});

test('a linked device sends a file to the app by the remote route', async () => {
  const app = await openSignedInApp();
  const filePath = writeRandomFile('report.pdf', 3_000_000);
  await pressControl(app.page, 'Back');

  await receiveFiles(app, [filePath]);

  expect(hashFiles(app.host.device.inboxDirectory)).toEqual({ 'report.pdf': hashFile(filePath) });
});

test('Unlink in My Devices signs the other device out', async () => {
  const { page, peer } = await openSignedInApp();

  await pressControls(page, `Actions for ${peer.name}`, 'Unlink', 'Unlink');

  await waitForAssertion(() => expect(peer.engine.account.getAccountState().account).toBeNull());
});

test('the app returns to Sign-in when another device unlinks it', async () => {
  const { page, host, peer } = await openSignedInApp();

  await peer.engine.account.unlinkDevice(host.device.id);

  await waitForText(page, 'You were signed out');
});

import { mkdirSync, readdirSync, statSync, symlinkSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createCliDevice } from '../testing/cli-device.ts';
import {
  createRandomFile,
  createTextFile,
  createTextFiles,
  hashFile,
  MIB,
  readTextFiles,
} from '../testing/test-files.ts';

async function startDevicePair() {
  const [sender, receiver] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
  const listener = await receiver.startReceiver();
  const runSend = (...args: string[]) => sender.runCommand(['send', '--to', `127.0.0.1:${listener.port}`, ...args]);
  return { sender, receiver, listener, runSend };
}

test('delivers a file of several chunks directly into the output directory', async () => {
  const { receiver, runSend } = await startDevicePair();
  const file = await createRandomFile('video.mp4', 9 * MIB + 1);

  const { status, stdout } = await runSend(file.path);

  expect([status, stdout]).toEqual([0, 'Sent 1 file (9.44 MB) to Desktop, verified.\n']);
  expect(await hashFile(join(receiver.outputDirectory, 'video.mp4'))).toBe(file.sha256);
});

test('delivers a directory with its structure, empty directories and modification times', async () => {
  const { receiver, runSend } = await startDevicePair();
  const textsByPath = { 'album/cover.jpg': 'cover', 'album/day 1/empty.txt': '' };
  const albumDirectory = join(createTextFiles(textsByPath), 'album');
  mkdirSync(join(albumDirectory, 'day 2'));
  utimesSync(join(albumDirectory, 'cover.jpg'), new Date(), new Date(1_600_000_000_000));

  await runSend(albumDirectory);

  expect(readTextFiles(receiver.outputDirectory)).toEqual(textsByPath);
  expect(readdirSync(join(receiver.outputDirectory, 'album/day 2'))).toEqual([]);
  expect(statSync(join(receiver.outputDirectory, 'album/cover.jpg')).mtimeMs).toBe(1_600_000_000_000);
});

test('skips and reports a symbolic link inside a directory', async () => {
  const { receiver, runSend } = await startDevicePair();
  const albumDirectory = join(createTextFiles({ 'album/cover.jpg': 'cover', 'secret.txt': 'secret' }), 'album');
  symlinkSync('../secret.txt', join(albumDirectory, 'link'));

  const { stderr } = await runSend(albumDirectory);

  expect(stderr).toContain(`Skipped ${join(albumDirectory, 'link')}`);
  expect(readTextFiles(receiver.outputDirectory)).toEqual({ 'album/cover.jpg': 'cover' });
});

test('delivers text', async () => {
  const { listener, runSend } = await startDevicePair();

  const { status } = await runSend('--text', 'https://example.com\n사진');

  expect(status).toBe(0);
  expect(await listener.process.waitForEvent('finished')).toMatchObject({ text: 'https://example.com\n사진' });
});

test("prints the peer's words on first contact only", async () => {
  const { listener, runSend } = await startDevicePair();
  const { words } = await listener.process.waitForEvent('listening');

  const outputs = [await runSend('--text', 'first'), await runSend('--text', 'second')];

  expect(outputs.map(({ stderr }) => stderr.includes((words as string[]).join(' ')))).toEqual([true, false]);
});

test('fails when one of two targets declines, and still delivers to the other', async () => {
  const { receiver, runSend } = await startDevicePair();
  const { pairingUrl } = await createCliDevice('Server').startReceiver([]);

  const { status, stderr } = await runSend('--to', pairingUrl, createTextFile('notes.txt', 'notes'));

  expect(status).toBe(1);
  expect(stderr).toContain('Not everything arrived at Server.');
  expect(readTextFiles(receiver.outputDirectory)).toEqual({ 'notes.txt': 'notes' });
});

test('waits for a known device that is offline', async () => {
  const { sender, receiver, listener, runSend } = await startDevicePair();
  await runSend('--text', 'first contact');
  await listener.process.stop();

  const send = sender.startCommand(['send', '--to', ' desktop ', createTextFile('notes.txt', 'notes')]);
  await send.waitForOutput('Waiting to connect to Desktop');
  await receiver.startReceiver(['--accept-all', '--port', String(listener.port)]);

  expect((await send.waitForExit()).status).toBe(0);
});

test('works while receive runs on the same data directory', async () => {
  const { sender, receiver, runSend } = await startDevicePair();
  const { pairingUrl } = await sender.startReceiver();

  await Promise.all([
    runSend(createTextFile('request.txt', 'request')),
    receiver.runCommand(['send', '--to', pairingUrl, createTextFile('reply.txt', 'reply')]),
  ]);

  expect(readTextFiles(receiver.outputDirectory)).toEqual({ 'request.txt': 'request' });
  expect(readTextFiles(sender.outputDirectory)).toEqual({ 'reply.txt': 'reply' });
});

test('names a path that does not exist', async () => {
  const missingPath = join(createTextFiles({}), 'missing.txt');

  const { status, stderr } = await createCliDevice('Laptop').runCommand(['send', '--to', 'Desktop', missingPath]);

  expect([status, stderr]).toEqual([1, `error: Cannot use ${missingPath}: no such file or directory.\n`]);
});

test('fails when no device answers at the address', async () => {
  const { listener, runSend } = await startDevicePair();
  await listener.process.stop();

  const { status, events } = await runSend('--json', '--text', 'hello');

  expect({ status, events }).toMatchObject({ status: 1, events: [{ event: 'error', code: 'unreachable' }] });
});

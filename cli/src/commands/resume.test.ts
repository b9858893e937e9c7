import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createCliDevice } from '../testing/cli-device.ts';
import { createRandomFile, createTextFiles, hashFile, MIB, readTextFiles } from '../testing/test-files.ts';

const FILE_SIZE = 40 * MIB;

describe.each([
  ['early', MIB],
  ['midway', FILE_SIZE / 2],
  ['at the last chunk', FILE_SIZE],
])('SIGKILL %s', (_description, byteCount) => {
  const killEnvironment = { KILL_AFTER_BYTES: String(byteCount) };

  test('of the sender resumes to a matching hash', async () => {
    const [sender, receiver] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
    const file = await createRandomFile('video.mp4', FILE_SIZE);
    const { port } = await receiver.startReceiver();
    const killedSend = await sender.runCommand(['send', '--to', `127.0.0.1:${port}`, file.path], killEnvironment);

    const resume = await sender.runCommand(['resume']);

    expect([killedSend.status, resume.status]).toEqual(['SIGKILL', 0]);
    expect(readdirSync(receiver.outputDirectory)).toEqual(['video.mp4']);
    expect(await hashFile(join(receiver.outputDirectory, 'video.mp4'))).toBe(file.sha256);
  });

  test('of the receiver shows no partial file and resumes to a matching hash', async () => {
    const [sender, receiver] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
    const file = await createRandomFile('video.mp4', FILE_SIZE);
    const { port, process: killedReceive } = await receiver.startReceiver(['--accept-all'], killEnvironment);
    const send = sender.startCommand(['send', '--to', `127.0.0.1:${port}`, file.path]);
    await killedReceive.waitForExit();
    expect(readdirSync(receiver.outputDirectory)).toEqual([]);

    // Without --accept-all, only a transfer that was accepted before the kill can continue.
    await receiver.startReceiver(['--port', String(port)]);
    await send.waitForExit();

    expect([killedReceive.status, send.status]).toEqual(['SIGKILL', 0]);
    expect(await hashFile(join(receiver.outputDirectory, 'video.mp4'))).toBe(file.sha256);
  });
});

/** Starts sending two files to a device whose `receive` has stopped. */
async function startPendingSend() {
  const [sender, receiver] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
  const { port, pairingUrl, process } = await receiver.startReceiver();
  await process.stop();
  const notesDirectory = join(createTextFiles({ 'notes/a.txt': 'a', 'notes/b.txt': 'b' }), 'notes');
  const send = sender.startCommand(['send', '--to', pairingUrl, notesDirectory]);
  await send.waitForOutput('Waiting to connect');
  const restartReceiver = () => receiver.startReceiver(['--accept-all', '--port', String(port)]);
  return { sender, receiver, send, notesDirectory, restartReceiver };
}

test('SIGINT ends send with status 130 and leaves the transfer resumable', async () => {
  const { sender, receiver, send, restartReceiver } = await startPendingSend();

  await send.stop('SIGINT');
  await restartReceiver();
  const resume = await sender.runCommand(['resume']);

  expect([send.status, resume.status]).toEqual([130, 0]);
  expect(readTextFiles(receiver.outputDirectory)).toEqual({ 'notes/a.txt': 'a', 'notes/b.txt': 'b' });
});

test('fails and names a source that was deleted', async () => {
  const { sender, send, notesDirectory, restartReceiver } = await startPendingSend();
  await send.stop();
  rmSync(join(notesDirectory, 'a.txt'));
  await restartReceiver();

  const { status, stdout } = await sender.runCommand(['resume']);

  expect(status).toBe(1);
  expect(stdout).toMatch(/1 of 2 files verified.*\n {2}notes\/a.txt could not be read/);
});

test('refuses to run beside a running send', async () => {
  const { sender } = await startPendingSend();

  const { status, stderr } = await sender.runCommand(['resume']);

  expect(status).toBe(1);
  expect(stderr).toContain('"crosslane send" is already running');
});

test('succeeds when nothing is unfinished', async () => {
  const { status, stdout } = await createCliDevice('Laptop').runCommand(['resume']);

  expect([status, stdout]).toEqual([0, 'Nothing to resume.\n']);
});

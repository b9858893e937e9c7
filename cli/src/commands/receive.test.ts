import { expect, test } from 'vitest';
import { createCliDevice } from '../testing/cli-device.ts';
import { createTextFile, readTextFiles } from '../testing/test-files.ts';

const CONTROL_CHARACTERS = ['\u001b', '\u0007', '\u009b', '\u202e'];
const UNSAFE_TEXT = `start${CONTROL_CHARACTERS.join('')}end`;

test('declines an untrusted sender when there is no terminal', async () => {
  const [sender, receiver] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
  const { pairingUrl } = await receiver.startReceiver([]);

  const { status, stdout } = await sender.runCommand(['send', '--to', pairingUrl, createTextFile('notes.txt', 'a')]);

  expect([status, stdout]).toEqual([1, 'The transfer to Desktop was declined.\n']);
  expect(readTextFiles(receiver.outputDirectory)).toEqual({});
});

test.each([
  ['text', []],
  ['JSON', ['--json']],
])('control characters in a device name, a file name and a text are inert in %s output', async (_format, args) => {
  const [sender, receiver] = [createCliDevice(UNSAFE_TEXT), createCliDevice('Desktop')];
  const receiveArgs = ['--accept-all', '--port', '0', '--output-directory', receiver.outputDirectory];
  const receive = receiver.startCommand(['receive', ...receiveArgs, ...args]);
  await receive.waitForOutput(receiver.outputDirectory);
  const [{ pairingUrl }] = (await receiver.runCommand(['identity', '--json'])).events;

  await sender.runCommand(['send', '--to', String(pairingUrl), createTextFile(`${UNSAFE_TEXT}.txt`, 'a')]);
  await sender.runCommand(['send', '--to', String(pairingUrl), '--text', `${UNSAFE_TEXT} of text`]);
  await Promise.all([receive.waitForOutput('end.txt'), receive.waitForOutput('end of text')]);

  const output = receive.stdout + receive.stderr;
  expect(CONTROL_CHARACTERS.filter((character) => output.includes(character))).toEqual([]);
});

test('refuses a second receive on one data directory', async () => {
  const receiver = createCliDevice('Desktop');
  await receiver.startReceiver();

  await expect(receiver.startReceiver()).rejects.toThrow(/status 1 .*"crosslane receive" is already running/);
});

test('binds another port when the requested one is in use', async () => {
  const { port } = await createCliDevice('First').startReceiver();

  const secondReceiver = await createCliDevice('Second').startReceiver(['--port', String(port)]);

  expect(secondReceiver.port).not.toBe(port);
});

test.each(['SIGINT', 'SIGTERM'] as const)('%s ends receive with status 0', async (signal) => {
  const { process } = await createCliDevice('Desktop').startReceiver();

  const { status, stderr } = await process.stop(signal);

  expect([status, stderr]).toEqual([0, '']);
});

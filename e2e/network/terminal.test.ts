import { CliProcess, RELEASE_COMMAND } from '@crosslane/cli/testing/cli-process.ts';
import { createRandomFile, createTextFile, MIB, readTextFiles } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createCliNetwork } from './cli-network.ts';

const DOWN_KEY = '\u001b[B';
const ENTER_KEY = '\r';
const CONTROL_C = '\u0003';

/** Runs `receive` in a pseudo-terminal, through util-linux `script`, and offers it the file at `path`. */
async function raisePrompt(path = createTextFile('notes.txt', 'notes')) {
  const { network, laptop, desktop } = await createCliNetwork({ rate: '100mbit' });
  const receiveCommand = [
    ...RELEASE_COMMAND,
    ...['receive', '--name', 'Desktop', '--data-directory', desktop.dataDirectory],
    ...['--output-directory', desktop.outputDirectory],
  ];
  const shellCommand = `stty rows 40 cols 120; exec ${receiveCommand.map((word) => `'${word}'`).join(' ')}`;
  const terminal = new CliProcess([...network.hostB.commandPrefix, 'script', '-qec', shellCommand, '/dev/null']);
  await terminal.waitForOutput('Receiving as Desktop');
  const send = laptop.startCommand(['send', '--to', 'Desktop', path]);
  await terminal.waitForOutput('Accept and trust this device');
  const pressKeys = (...keys: string[]) => terminal.child.stdin.write(keys.join(''));
  return { laptop, desktop, terminal, send, pressKeys };
}

test('the prompt shows the words that the sender prints', async () => {
  const { terminal, send } = await raisePrompt();
  await send.waitForOutput("This device's words");

  const [, words] = /This device's words: (.*)/.exec(send.stderr)!;

  expect(terminal.stdout).toContain(`Check that it shows these words: ${words}`);
});

test('Enter alone declines', async () => {
  const { desktop, send, pressKeys } = await raisePrompt();

  pressKeys(ENTER_KEY);

  expect((await send.waitForExit()).stdout).toBe('The transfer to Desktop was declined.\n');
  expect(readTextFiles(desktop.outputDirectory)).toEqual({});
});

test('an accepted transfer shows a progress bar with speed and ETA', async () => {
  const { terminal, pressKeys } = await raisePrompt((await createRandomFile('video.mp4', 24 * MIB)).path);

  pressKeys(DOWN_KEY, ENTER_KEY);
  await terminal.waitForOutput('Received 1 file');

  expect(terminal.stdout).toMatch(/█+░+ \d+% {2}.* of 25.2 MB {2}.* MB\/s {2}ETA \d+s/);
});

test('"Accept and trust" accepts the next transfer without a prompt', async () => {
  const { laptop, send, pressKeys } = await raisePrompt();
  pressKeys(DOWN_KEY, DOWN_KEY, ENTER_KEY);
  await send.waitForExit();

  const { status } = await laptop.runCommand(['send', '--to', 'Desktop', '--text', 'hello']);

  expect(status).toBe(0);
});

test('Ctrl+C stops receive after the sender has withdrawn its prompt', async () => {
  const { terminal, send, pressKeys } = await raisePrompt();
  await send.stop();
  await terminal.waitForOutput('Laptop withdrew its offer');

  pressKeys(CONTROL_C);

  expect((await terminal.waitForExit()).status).toBe(0);
});

import { expect, test } from 'vitest';
import { createCliDevice } from './testing/cli-device.ts';

test('--help lists every command', async () => {
  const { status, stdout } = await createCliDevice('Laptop').runCommand(['--help']);

  expect(status).toBe(0);
  expect(stdout).toMatch(/receive.*send.*resume.*peers.*identity.*trust.*unpair.*login.*logout/s);
});

test.each([
  [['send', '--to', 'Phone'], 'give either paths or --text'],
  [['send', '--to', 'Phone', ''], 'must not be empty'],
  [['receive', '--port', '80a'], 'Use a whole number from 0 to 65535'],
  [['identity', '--name', ' '], 'Use 1 to 40 characters'],
])('%j is a usage error', async (args, expectedMessage) => {
  const { status, stderr } = await createCliDevice('Laptop').runCommand(args);

  expect(status).toBe(2);
  expect(stderr).toContain(expectedMessage);
});

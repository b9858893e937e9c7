import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { afterAll, expect, test } from 'vitest';
import { createCliDevice, type CliDevice } from '../testing/cli-device.ts';

const backend = await startTestBackend();
afterAll(() => backend.stop());

async function runLogin(device: CliDevice, email: string, formatInput = (code: string) => `${code}\n`) {
  const login = device.startCommand(['login', '--server', backend.serverUrl, '--email', email]);
  await login.waitForOutput('Enter the code');
  login.child.stdin.end(formatInput(backend.mailSink.getLatestCode(email)!));
  return login.waitForExit();
}

test('devices that are signed in transfer over the remote route', async () => {
  const [laptop, desktop] = [createCliDevice('Laptop'), createCliDevice('Desktop')];
  await runLogin(laptop, 'remote@example.com');
  await runLogin(desktop, 'remote@example.com');
  await desktop.startReceiver();

  const { events } = await laptop.runCommand(['send', '--json', '--to', 'Desktop', '--text', 'hello']);

  expect(events.at(-1)).toMatchObject({ event: 'finished', state: 'completed', route: 'remote' });
});

test('login accepts the code after a wrong one', async () => {
  const { status } = await runLogin(createCliDevice('Laptop'), 'retry@example.com', (code) => `wrong\n ${code} \n`);

  expect(status).toBe(0);
});

test('login fails when the input ends without the code', async () => {
  const { status, stderr } = await runLogin(createCliDevice('Laptop'), 'wrong@example.com', () => 'wrong\n');

  expect(status).toBe(1);
  expect(stderr).toContain('That code is wrong or has expired.');
});

test('logout deletes the session', async () => {
  const laptop = createCliDevice('Laptop');
  await runLogin(laptop, 'logout@example.com');

  const outputs = [await laptop.runCommand(['logout']), await laptop.runCommand(['logout'])];

  expect(outputs.map(({ stdout }) => stdout)).toEqual([
    'Signed out. Local transfers keep working.\n',
    'Not signed in.\n',
  ]);
});

import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDataChannelAdapter } from './data-channels.ts';

const POLL_OPTIONS = { timeout: 10_000 };

function openSide(isInitiator, onSignal) {
  const { promise: opened, resolve: onOpen } = Promise.withResolvers();
  const handlers = { onOpen, onSignal, onMessage: vi.fn(), onClose: vi.fn() };
  const adapter = createDataChannelAdapter({ bindAddress: '127.0.0.1' });
  const channel = adapter.openDataChannel({ isInitiator, stunUrls: [], ...handlers });
  onTestFinished(() => channel.close());
  return { channel, opened, ...handlers };
}

async function openChannelPair() {
  const initiator = openSide(true, (signal) => responder.channel.applySignal(signal));
  const responder = openSide(false, (signal) => initiator.channel.applySignal(signal));
  await Promise.all([initiator.opened, responder.opened]);
  return { initiator, responder };
}

test('delivers messages of 64 KiB whole and in order', async () => {
  const { initiator, responder } = await openChannelPair();
  const messages = Array.from({ length: 32 }, () => randomBytes(64 * 1024));

  messages.forEach(initiator.channel.send);

  await expect
    .poll(() => responder.onMessage.mock.calls.map(([data], index) => messages[index].equals(data)), POLL_OPTIONS)
    .toEqual(messages.map(() => true));
});

test('closing one side closes the other', async () => {
  const { initiator, responder } = await openChannelPair();

  responder.channel.close();

  await expect.poll(() => initiator.onClose, POLL_OPTIONS).toHaveBeenCalledOnce();
});

test('a malformed offer closes the channel', () => {
  const { channel, onClose } = openSide(false, vi.fn());

  channel.applySignal({ type: 'offer', sdp: 'malformed' });

  expect(onClose).toHaveBeenCalledOnce();
});

test('the process exits after connections were closed at every stage of their handshake', async () => {
  const script = `
    import { setTimeout } from 'node:timers/promises';
    import { createDataChannelAdapter } from './data-channels.ts';
    const { openDataChannel } = createDataChannelAdapter({ bindAddress: '127.0.0.1' });
    const options = { stunUrls: [], onOpen() {}, onClose() {} };
    for (let delayMs = 0; delayMs < 40; delayMs++) {
      const initiator = openDataChannel({ ...options, isInitiator: true, onSignal: (s) => responder.applySignal(s) });
      const responder = openDataChannel({ ...options, isInitiator: false, onSignal: (s) => initiator.applySignal(s) });
      await setTimeout(delayMs);
      responder.close();
      await setTimeout(5);
      initiator.close();
    }
    console.log('closed');`;

  const options = { cwd: import.meta.dirname, timeout: 30_000 };
  const { stdout } = await promisify(execFile)(process.execPath, ['--eval', script], options);

  expect(stdout).toBe('closed\n');
});

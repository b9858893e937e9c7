import { randomBytes, randomUUID } from 'node:crypto';
import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createEmail, createTestClient, FAILING_DATA_CHANNELS, WAIT_OPTIONS } from '../support/remote-clients.ts';

const MIB = 1024 * 1024;
const backend = await startTestBackend();
afterAll(() => backend.stop());

async function startClientPair(adapterOverrides = {}) {
  const email = createEmail();
  const initiator = await createTestClient(backend.serverUrl, adapterOverrides);
  const target = await createTestClient(backend.serverUrl);
  for (const { client } of [initiator, target]) {
    await backend.signIn(client, email);
    client.start();
  }
  const countOnline = () => initiator.client.getAccountState().devices?.filter(({ isOnline }) => isOnline).length;
  await vi.waitUntil(() => countOnline() === 2, WAIT_OPTIONS);
  return { initiator, target };
}

async function openConnection(adapterOverrides) {
  const { initiator, target } = await startClientPair(adapterOverrides);
  const openWebSocket = vi.spyOn(initiator.adapters.webSockets, 'openWebSocket');
  const outgoing = await initiator.client.connectToDevice(target.localDevice.id);
  const { connection: incoming } = await vi.waitUntil(() => target.acceptedConnections[0], WAIT_OPTIONS);
  const isRelayed = openWebSocket.mock.calls.some(([url]) => url.endsWith('/relay'));
  return { initiator, target, outgoing, incoming, isRelayed };
}

async function readToEnd(connection) {
  const parts = [];
  while (parts.at(-1) !== null) parts.push(await connection.read());
  return Buffer.concat(parts.slice(0, -1));
}

describe.each([
  { transport: 'data channel', adapters: {} },
  { transport: 'relay', adapters: { dataChannels: FAILING_DATA_CHANNELS } },
])('through the $transport', ({ transport, adapters }) => {
  test("each side sees the other's certificate", async () => {
    const { initiator, target, outgoing, incoming, isRelayed } = await openConnection(adapters);

    expect(isRelayed).toBe(transport === 'relay');
    expect(outgoing.peerFingerprint).toBe(target.localDevice.certFingerprint);
    expect(incoming.peerFingerprint).toBe(initiator.localDevice.certFingerprint);
  });

  test('bytes written before a close arrive', async () => {
    const { outgoing, incoming } = await openConnection(adapters);
    const bytes = randomBytes(5 * MIB);
    const received = readToEnd(incoming);

    await outgoing.write(bytes);
    outgoing.close();

    expect((await received).equals(bytes)).toBe(true);
  });

  test('stop delivers the last bytes of a closed connection', async () => {
    const { initiator, outgoing, incoming } = await openConnection(adapters);

    await outgoing.write(Buffer.from('done'));
    outgoing.close();
    await initiator.client.stop();

    expect(String(await readToEnd(incoming))).toBe('done');
  });

  test('unlinking the target ends the connection', async () => {
    const { initiator, target, outgoing } = await openConnection(adapters);

    await initiator.client.unlinkDevice(target.localDevice.id);

    expect(await outgoing.read()).toBeNull();
  });
});

test('a data channel that never opens falls back to the relay', async () => {
  const dataChannels = { openDataChannel: () => ({ close: vi.fn() }) };

  expect((await openConnection({ dataChannels })).isRelayed).toBe(true);
});

test('a device that is not online is unreachable', async () => {
  const { initiator } = await startClientPair();

  await expect(initiator.client.connectToDevice(randomUUID())).rejects.toMatchObject({ code: 'unreachable' });
});

test('stop rejects a pending connection attempt', async () => {
  const { initiator, target } = await startClientPair();

  const attempt = initiator.client.connectToDevice(target.localDevice.id);
  void initiator.client.stop();

  await expect(attempt).rejects.toMatchObject({ code: 'unreachable' });
});

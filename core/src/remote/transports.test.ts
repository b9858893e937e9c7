import { expect, test, vi } from 'vitest';
import { createDirectTransport, createRelayTransport } from './transports.ts';

const HANDLERS = { onOpen: vi.fn(), onMessage: vi.fn(), onClose: vi.fn() };

test('a candidate that precedes the offer is sent after it', () => {
  const openDataChannel = vi.fn();
  const sendSignal = vi.fn();
  createDirectTransport({ openDataChannel }, { isInitiator: true, stunUrls: [], sendSignal }, HANDLERS);
  const [{ onSignal }] = openDataChannel.mock.calls[0];

  onSignal({ type: 'candidate', candidate: 'candidate', sdpMid: '0' });
  onSignal({ type: 'offer', sdp: 'v=0' });

  expect(sendSignal.mock.calls.map(([{ type }]) => type)).toEqual(['offer', 'candidate']);
});

test('the relay instance receives only the ticket', () => {
  const openWebSocket = vi.fn();
  const transport = createRelayTransport({ openWebSocket }, HANDLERS);

  transport.handleSignaling({ type: 'relay_ticket', instanceUrl: 'https://a.example.test', ticket: 'ticket' });

  expect(openWebSocket).toHaveBeenCalledExactlyOnceWith(
    'wss://a.example.test/relay',
    { Authorization: 'Bearer ticket' },
    expect.anything(),
  );
});

import { EventEmitter } from 'node:events';
import { waitFor } from '@testing-library/react-native';
import { RTCPeerConnection } from 'react-native-webrtc';
import { createDataChannelAdapter } from './data-channels.ts';

jest.mock('react-native-webrtc', () => ({ RTCPeerConnection: jest.fn() }));

const CANDIDATE = { type: 'candidate', candidate: 'candidate:1', sdpMid: '0' };

function createEventTarget(members) {
  const emitter = new EventEmitter();
  return Object.assign(emitter, { addEventListener: emitter.on, close: jest.fn(), ...members });
}

function openDataChannel({ isInitiator }) {
  const nativeChannel = createEventTarget({ send: jest.fn() });
  const connection = createEventTarget({
    createDataChannel: () => nativeChannel,
    createOffer: async () => ({ sdp: 'local offer' }),
    createAnswer: async () => ({ sdp: 'local answer' }),
    setLocalDescription: async () => connection.emit('icecandidate', { candidate: CANDIDATE }),
    setRemoteDescription: jest.fn(),
    addIceCandidate: jest.fn(),
  });
  jest.mocked(RTCPeerConnection).mockReturnValue(connection);
  const handlers = { onSignal: jest.fn(), onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const channel = createDataChannelAdapter().openDataChannel({ isInitiator, stunUrls: [], ...handlers });
  return { channel, nativeChannel, connection, ...handlers };
}

test('the initiator signals its offer before its candidates', async () => {
  const { onSignal } = openDataChannel({ isInitiator: true });

  await waitFor(() => expect(onSignal.mock.calls).toEqual([[{ type: 'offer', sdp: 'local offer' }], [CANDIDATE]]));
});

test('applies a candidate only after it has answered the offer', async () => {
  const { channel, connection, onSignal } = openDataChannel({ isInitiator: false });

  channel.applySignal({ type: 'offer', sdp: 'remote offer' });
  channel.applySignal(CANDIDATE);
  await waitFor(() => expect(connection.addIceCandidate).toHaveBeenCalled());

  expect(onSignal).toHaveBeenNthCalledWith(1, { type: 'answer', sdp: 'local answer' });
  expect(onSignal.mock.invocationCallOrder[0]).toBeLessThan(connection.addIceCandidate.mock.invocationCallOrder[0]);
});

test('closes when a signal is malformed', async () => {
  const { channel, connection, onClose } = openDataChannel({ isInitiator: false });
  connection.setRemoteDescription.mockRejectedValue(new Error('invalid SDP'));

  channel.applySignal({ type: 'offer', sdp: '' });

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('reports duplicate open events of a received channel once', () => {
  const { connection, nativeChannel, onOpen } = openDataChannel({ isInitiator: false });

  connection.emit('datachannel', { channel: nativeChannel });
  nativeChannel.emit('open');
  nativeChannel.emit('open');

  expect(onOpen).toHaveBeenCalledTimes(1);
});

test('delivers a binary message as bytes', () => {
  const { nativeChannel, onMessage } = openDataChannel({ isInitiator: true });

  nativeChannel.emit('message', { data: Uint8Array.of(1, 2).buffer });

  expect(onMessage).toHaveBeenCalledWith(Uint8Array.of(1, 2));
});

test('reports an ICE failure and the following channel close once', () => {
  const { connection, nativeChannel, onClose } = openDataChannel({ isInitiator: true });

  connection.connectionState = 'failed';
  connection.emit('connectionstatechange');
  nativeChannel.emit('close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

import type { ChannelSignal, DataChannel, DataChannelAdapter, DataChannelOptions } from '@crosslane/core';
import pLimit from 'p-limit';
import { RTCPeerConnection, type RTCSessionDescription } from 'react-native-webrtc';

const CHANNEL_LABEL = 'crosslane';

type NativeChannel = ReturnType<RTCPeerConnection['createDataChannel']>;

export function createDataChannelAdapter(): DataChannelAdapter {
  return { openDataChannel };
}

function openDataChannel(options: DataChannelOptions): DataChannel {
  const connection = new RTCPeerConnection({ iceServers: options.stunUrls.map((url) => ({ urls: url })) });
  // A candidate is refused until the remote description before it has been applied.
  const runSerially = pLimit(1);
  let channel: NativeChannel | undefined;
  let isOpen = false;
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    channel?.close();
    connection.close();
    options.onClose();
  }

  function attachChannel(newChannel: NativeChannel): void {
    channel = newChannel;
    channel.addEventListener('open', () => {
      // The library reports a received channel as open, and the native state change can repeat that.
      if (isOpen || isClosed) return;
      isOpen = true;
      options.onOpen();
    });
    channel.addEventListener('message', ({ data }) => {
      if (!isClosed && data instanceof ArrayBuffer) options.onMessage(new Uint8Array(data));
    });
    channel.addEventListener('close', close);
  }

  async function sendDescription(type: 'offer' | 'answer'): Promise<void> {
    const creation = type === 'offer' ? connection.createOffer() : connection.createAnswer();
    const description = (await creation) as RTCSessionDescription;
    await connection.setLocalDescription(description);
    options.onSignal({ type, sdp: description.sdp });
  }

  async function applySignal(signal: ChannelSignal): Promise<void> {
    if (signal.type === 'candidate') {
      await connection.addIceCandidate({ candidate: signal.candidate, sdpMid: signal.sdpMid });
      return;
    }
    await connection.setRemoteDescription(signal);
    if (signal.type === 'offer') await sendDescription('answer');
  }

  function enqueueStep(step: () => void | Promise<void>): void {
    runSerially(() => (isClosed ? undefined : step())).catch(close);
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate?.candidate) return;
    const signal = { type: 'candidate', candidate: candidate.candidate, sdpMid: candidate.sdpMid ?? '0' } as const;
    // Gathering starts inside setLocalDescription, and the queue keeps candidates behind that description.
    enqueueStep(() => options.onSignal(signal));
  });
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed' || connection.connectionState === 'closed') close();
  });
  if (options.isInitiator) {
    attachChannel(connection.createDataChannel(CHANNEL_LABEL, { ordered: true }));
    enqueueStep(() => sendDescription('offer'));
  } else {
    connection.addEventListener('datachannel', (event) => attachChannel(event.channel));
  }

  return {
    applySignal: (signal) => enqueueStep(() => applySignal(signal)),
    send(data) {
      if (isOpen && !isClosed) channel?.send(data);
    },
    close,
  };
}

import { createRequire } from 'node:module';
import { clearTimeout, setTimeout } from 'node:timers';
import type { DataChannel, DataChannelAdapter, DataChannelOptions } from '@crosslane/core';
import type * as NodeDataChannel from 'node-datachannel';

const CHANNEL_LABEL = 'crosslane';
const RELEASE_DELAY_MS = 1_000;

// The library's state is process-wide, so these cover every adapter.
const openConnections = new Set<NodeDataChannel.PeerConnection>();
const unreleasedChannels = new Set<NodeDataChannel.DataChannel>();
let releaseTimer: NodeJS.Timeout | undefined;

export interface DataChannelAdapterOptions {
  /** The only local IP address that ICE uses. Default: every interface. */
  bindAddress?: string;
}

/** Loads the native addon on first use, so that local transfers do not wait for it. */
function loadLibrary(): typeof NodeDataChannel {
  return createRequire(import.meta.url)('node-datachannel') as typeof NodeDataChannel;
}

/**
 * A channel keeps the process alive until the library reports its close, which can fail to happen when the connection
 * ends while the channel opens. Only `cleanup` releases it then, and that closes every connection.
 */
function releaseChannelsIfIdle(): void {
  if (openConnections.size > 0 || unreleasedChannels.size === 0) return;
  unreleasedChannels.clear();
  loadLibrary().cleanup();
}

function openDataChannel(options: DataChannelOptions, adapterOptions: DataChannelAdapterOptions): DataChannel {
  const { PeerConnection } = loadLibrary();
  const connection = new PeerConnection(CHANNEL_LABEL, { ...adapterOptions, iceServers: [...options.stunUrls] });
  let channel: NodeDataChannel.DataChannel | null = null;
  let isClosed = false;
  openConnections.add(connection);

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    channel?.close();
    connection.close();
    openConnections.delete(connection);
    clearTimeout(releaseTimer);
    releaseTimer = setTimeout(releaseChannelsIfIdle, RELEASE_DELAY_MS).unref();
    options.onClose();
  }

  /** The library throws on a malformed signal, and on a send that races with the remote close. */
  function runOrClose(operation: () => void): void {
    if (isClosed) return;
    try {
      operation();
    } catch {
      close();
    }
  }

  function attachChannel(newChannel: NodeDataChannel.DataChannel): void {
    unreleasedChannels.add(newChannel);
    newChannel.onClosed(() => {
      unreleasedChannels.delete(newChannel);
      close();
    });
    if (isClosed || channel) return newChannel.close();
    channel = newChannel;
    channel.onOpen(options.onOpen);
    channel.onMessage((message) => (message instanceof Uint8Array ? options.onMessage(message) : close()));
    channel.onError(close);
  }

  connection.onLocalDescription((sdp) => options.onSignal({ type: options.isInitiator ? 'offer' : 'answer', sdp }));
  // The library emits an SDP line; WebRTC's candidate string has no "a=" prefix.
  connection.onLocalCandidate((line, sdpMid) =>
    options.onSignal({ type: 'candidate', candidate: line.replace(/^a=/, ''), sdpMid }),
  );
  connection.onStateChange((state) => {
    if (state === 'failed' || state === 'closed') close();
  });
  if (options.isInitiator) attachChannel(connection.createDataChannel(CHANNEL_LABEL));
  else connection.onDataChannel(attachChannel);

  return {
    applySignal: (signal) =>
      runOrClose(() => {
        if (signal.type === 'candidate') connection.addRemoteCandidate(signal.candidate, signal.sdpMid);
        else connection.setRemoteDescription(signal.sdp, signal.type);
      }),
    send: (data) =>
      runOrClose(() => {
        if (channel?.isOpen()) channel.sendMessageBinary(data);
      }),
    close,
  };
}

export function createDataChannelAdapter(adapterOptions: DataChannelAdapterOptions = {}): DataChannelAdapter {
  return { openDataChannel: (options) => openDataChannel(options, adapterOptions) };
}

/** A WebRTC session description or ICE candidate. */
export type ChannelSignal =
  { type: 'offer' | 'answer'; sdp: string } | { type: 'candidate'; candidate: string; sdpMid: string };

export interface DataChannelOptions {
  /** The initiator creates the channel and the offer; the other side answers and receives the channel. */
  isInitiator: boolean;
  stunUrls: readonly string[];
  onSignal: (signal: ChannelSignal) => void;
  onOpen: () => void;
  onMessage: (data: Uint8Array) => void;
  /** Called at most once, when ICE fails or the channel closes. */
  onClose: () => void;
}

/** One peer connection with one reliable, ordered data channel. */
export interface DataChannel {
  /** Applies a signal from the other side. Signals are applied in call order. */
  applySignal(signal: ChannelSignal): void;
  /** Queues the message without backpressure. Does nothing unless the channel is open. */
  send(data: Uint8Array): void;
  close(): void;
}

export interface DataChannelAdapter {
  openDataChannel(options: DataChannelOptions): DataChannel;
}

export { PeerError } from '../errors.ts';
export { encodeFrameHeader } from '../frame-codec.ts';
export { FrameConnection } from '../frame-connection.ts';
export type { Message, MessageOf, OfferItem } from '../messages.ts';

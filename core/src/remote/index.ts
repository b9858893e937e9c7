export * from './account-schemas.ts';
export * from './remote-client.ts';
export * from './server-url.ts';
export * from './signaling-schemas.ts';
export { MAX_TUNNEL_MESSAGE_BYTES } from './tunnel.ts';
export type * from './types.ts';

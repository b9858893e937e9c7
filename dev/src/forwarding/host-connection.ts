import type { FileLocation } from '@crosslane/core';
import { createRpcConnection } from './rpc.ts';

/** Connects to the dev host at `hostUrl` and returns its API. `onClose` is called when the connection ends. */
export async function connectToHost<Api>(hostUrl: string, onClose?: () => void): Promise<Api> {
  const socket = new WebSocket(hostUrl);
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () => reject(new Error('the dev host is unreachable or refused the token')));
  });
  if (onClose) socket.addEventListener('close', onClose);
  const getApi = createRpcConnection<Api>(socket, null);
  return getApi();
}

/** Returns the URL at which the dev host serves a file. */
export function getFileUrl(hostUrl: string, { root, path }: FileLocation): string {
  return `${hostUrl}/file?${new URLSearchParams({ root, path }).toString()}`;
}

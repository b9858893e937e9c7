import type { DeviceSession } from '@crosslane/dev/forwarding/host-api.ts';
import type { AxiosAdapter } from 'axios';

/** Sends requests from the dev host, because the backend serves phones and so has no CORS headers. */
export function createAxiosAdapter({ sendHttpRequest }: DeviceSession): AxiosAdapter {
  return async (config) => {
    const { url = '', method = 'get', headers } = config;
    const { status, body } = await sendHttpRequest(url, {
      method: method.toUpperCase(),
      headers: headers.toJSON(true),
      body: config.data as string | undefined,
    });
    return { config, status, statusText: '', headers: {}, data: body };
  };
}

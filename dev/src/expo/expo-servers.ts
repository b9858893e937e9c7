import concurrently from 'concurrently';
import getPort from 'get-port';
import { EXPO_ENVIRONMENT, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './expo-cli.ts';

const PREFERRED_PHONE_PORT = 8081;
const PREFERRED_PREVIEW_PORT = 8082;

export interface ExpoServerOptions {
  hostUrl: string;
  serverUrl: string | undefined;
  /** Serves the phone's bundle on the local network. The preview stays on loopback. */
  lanAddress: string | undefined;
}

export interface ExpoServers {
  previewUrl: string;
  phoneUrl: string;
  /** Settles once both servers have exited. A signal to this process, or the exit of either server, ends both. */
  exit: Promise<unknown>;
}

export async function startExpoServers({ hostUrl, serverUrl, lanAddress }: ExpoServerOptions): Promise<ExpoServers> {
  const phonePort = await getPort({ port: PREFERRED_PHONE_PORT, host: '127.0.0.1' });
  const previewPort = await getPort({ port: PREFERRED_PREVIEW_PORT, host: '127.0.0.1' });
  const { result } = concurrently(
    [
      {
        name: 'preview',
        command: `npx expo start --localhost --port ${previewPort}`,
        cwd: PREVIEW_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST_URL: hostUrl },
      },
      {
        name: 'phone',
        command: `npx expo start --dev-client ${lanAddress ? '--lan' : '--localhost'} --port ${phonePort}`,
        cwd: MOBILE_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, CROSSLANE_SERVER_URL: serverUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  return {
    previewUrl: `http://localhost:${previewPort}`,
    phoneUrl: `http://${lanAddress ?? 'localhost'}:${phonePort}`,
    exit: result,
  };
}

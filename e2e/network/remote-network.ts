import { setTimeout } from 'node:timers/promises';
import { CliProcess } from '@crosslane/cli/testing/cli-process.ts';
import { createNatHost, type NatHost } from './remote-nat.ts';
import { createTestNetwork, type TestNamespace, type TestNetwork, type TestNetworkOptions } from './test-network.ts';

/** The bridge that joins the routers. The backend and coturn listen on it. */
export const PUBLIC_INTERFACE = 'bridge-a';
const SERVER_ADDRESS = '10.77.0.3';
const EMAIL = 'owner@example.test';

export interface RemoteNetwork {
  /** The public segment. Its two hosts are the routers. */
  network: TestNetwork;
  senderHost: NatHost;
  receiverHost: NatHost;
  /** Runs `login` through `startCommand` and types the mailed code. */
  signIn(startCommand: (args: string[]) => CliProcess): Promise<void>;
  /** Stops the backend and returns everything that it stored. */
  stopBackend(): Promise<{ database: string; log: string }>;
  destroy(): Promise<void>;
}

/** The process ends with its namespace. */
async function startCoturn(namespace: TestNamespace): Promise<void> {
  const options = `-n --stun-only --no-cli --no-tcp --no-tls --no-dtls --log-file=stdout --pidfile= -L ${SERVER_ADDRESS}`;
  const coturn = new CliProcess([...namespace.commandPrefix, 'turnserver', ...options.split(' ')]);
  while (!(await namespace.runCommand('ss', '--udp', '--listening', '--numeric')).includes(':3478')) {
    if (coturn.status !== null) throw new Error(`turnserver exited with status ${coturn.status}: ${coturn.stderr}`);
    await setTimeout(50);
  }
}

/** Creates two hosts behind separate NATs, with the backend and coturn between them. Needs Linux and root. */
export async function createRemoteNetwork(
  options: TestNetworkOptions & { isUdpBlocked: boolean },
): Promise<RemoteNetwork> {
  await using pendingResources = new AsyncDisposableStack();
  const destroyResource = (resource: TestNetwork | NatHost): Promise<void> => resource.destroy();
  const network = pendingResources.adopt(await createTestNetwork(options), destroyResource);
  const senderHost = pendingResources.adopt(
    await createNatHost(network.hostA, 1, options.isUdpBlocked),
    destroyResource,
  );
  const receiverHost = pendingResources.adopt(
    await createNatHost(network.hostB, 2, options.isUdpBlocked),
    destroyResource,
  );
  await network.link.runCommand('ip', 'address', 'add', `${SERVER_ADDRESS}/24`, 'dev', PUBLIC_INTERFACE);
  await startCoturn(network.link);

  // The default database address is a Unix socket, which stays reachable from inside the namespace.
  const backendCommand = [process.execPath, `${import.meta.dirname}/remote-backend-main.ts`, SERVER_ADDRESS, '--json'];
  const backend = new CliProcess([...network.link.commandPrefix, ...backendCommand], { DATABASE_URL: '' });

  async function stopBackend(): Promise<{ database: string; log: string }> {
    backend.child.stdin.end();
    const { database, log } = await backend.waitForEvent('stopped');
    return { database: String(database), log: String(log) };
  }

  const serverUrl = String((await backend.waitForEvent('started')).serverUrl);
  pendingResources.defer(async () => void (await stopBackend()));

  async function signIn(startCommand: (args: string[]) => CliProcess): Promise<void> {
    const earlierEvents = [...backend.events];
    const login = startCommand(['login', '--json', '--server', serverUrl, '--email', EMAIL]);
    await login.waitForEvent('code_sent');
    const { code } = await backend.waitForEvent('code', (event) => !earlierEvents.includes(event));
    login.child.stdin.end(`${String(code)}\n`);
    await login.waitForEvent('signed_in');
    await login.waitForExit();
  }

  const resources = pendingResources.move();
  return { network, senderHost, receiverHost, signIn, stopBackend, destroy: () => resources.disposeAsync() };
}

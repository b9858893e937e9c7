import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SCRIPT_PATH = join(import.meta.dirname, 'tools/test-network.sh');
const executeFile = promisify(execFile);

export interface TestNamespace {
  name: string;
  /** Prefix of a command that runs in the namespace under the spawned process ID. */
  commandPrefix: string[];
  /** Runs a command in the namespace and resolves with its stdout. Rejects on a nonzero exit status. */
  runCommand(...command: string[]): Promise<string>;
}

export interface TestHost extends TestNamespace {
  /** The initial IPv4 address of `eth0`. */
  address: string;
}

export interface TestNetworkOptions {
  /** tc rate per direction, such as `400mbit`. Default: unlimited. */
  rate?: string;
  /** One-way delay. Above 0 it needs a C compiler. */
  delayMs?: number;
}

export interface TestNetwork {
  hostA: TestHost;
  hostB: TestHost;
  /** Holds the bridge between the hosts. */
  link: TestNamespace;
  /** Drops every frame. The hosts keep their carrier and addresses. */
  disconnectLink(): Promise<void>;
  connectLink(): Promise<void>;
  /** Kills the processes in the namespaces, then deletes the namespaces. */
  destroy(): Promise<void>;
}

export function getNamespace(name: string): TestNamespace {
  const ipArguments = ['netns', 'exec', name];
  return {
    name,
    commandPrefix: ['ip', ...ipArguments],
    runCommand: async (...command) => (await executeFile('ip', [...ipArguments, ...command])).stdout,
  };
}

/** Creates two hosts on an isolated Ethernet segment, under a unique name. Needs Linux and root. */
export async function createTestNetwork({ rate = 'none', delayMs = 0 }: TestNetworkOptions = {}): Promise<TestNetwork> {
  const networkName = `crosslane-${randomBytes(4).toString('hex')}`;

  async function runScript(...args: string[]): Promise<void> {
    await executeFile(SCRIPT_PATH, args, { env: { ...process.env, NETWORK_NAME: networkName } });
  }

  await runScript('up', rate, String(delayMs));
  return {
    hostA: { ...getNamespace(`${networkName}-a`), address: '10.77.0.1' },
    hostB: { ...getNamespace(`${networkName}-b`), address: '10.77.0.2' },
    link: getNamespace(`${networkName}-link`),
    disconnectLink: () => runScript('disconnect'),
    connectLink: () => runScript('connect'),
    destroy: () => runScript('down'),
  };
}

/** Runs `ip` once for each entry of `commands`, whose arguments are separated by single spaces. */
export async function runIpCommands(namespace: TestNamespace, commands: readonly string[]): Promise<void> {
  for (const command of commands) await namespace.runCommand('ip', ...command.split(' '));
}

/** Returns the bytes that `eth0` has received, headers included. */
export async function getReceivedBytes(host: TestHost): Promise<number> {
  return Number(await host.runCommand('cat', '/sys/class/net/eth0/statistics/rx_bytes'));
}

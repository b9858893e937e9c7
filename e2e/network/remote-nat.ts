import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getNamespace, runIpCommands, type TestNamespace } from './test-network.ts';

const executeFile = promisify(execFile);

/** A private network behind a router that masquerades it and drops unsolicited UDP, as a home router does. */
export interface NatHost extends TestNamespace {
  /** Returns the UDP bytes that the router has forwarded or blocked. */
  getUdpBytes(): Promise<number>;
  destroy(): Promise<void>;
}

function getRouterRules(isUdpBlocked: boolean): string {
  return `table ip router {
    chain postrouting { type nat hook postrouting priority srcnat; oifname eth0 masquerade; }
    chain input { type filter hook input priority filter; iifname eth0 meta l4proto udp drop; }
    chain forward { type filter hook forward priority filter; meta l4proto udp counter ${isUdpBlocked ? 'drop' : 'accept'}; }
  }`;
}

/** Creates the host 192.168.`subnetIndex`.2 in a new namespace, with `router` as its gateway. */
export async function createNatHost(
  router: TestNamespace,
  subnetIndex: number,
  isUdpBlocked: boolean,
): Promise<NatHost> {
  const host = getNamespace(`${router.name}-lan`);
  const subnet = `192.168.${subnetIndex}`;

  async function destroy(): Promise<void> {
    await executeFile('ip', ['netns', 'delete', host.name]);
  }

  await executeFile('ip', ['netns', 'add', host.name]);
  try {
    await runIpCommands(router, [
      `link add lan0 up type veth peer name eth0 netns ${host.name}`,
      `address add ${subnet}.1/24 dev lan0`,
    ]);
    await runIpCommands(host, [
      'link set lo up',
      'link set eth0 up',
      `address add ${subnet}.2/24 dev eth0`,
      `route add default via ${subnet}.1`,
    ]);
    await router.runCommand('sh', '-c', 'echo 1 > /proc/sys/net/ipv4/ip_forward');
    await router.runCommand('nft', getRouterRules(isUdpBlocked));
  } catch (error) {
    await destroy();
    throw error;
  }
  return {
    ...host,
    destroy,
    async getUdpBytes() {
      return Number(/bytes (\d+)/.exec(await router.runCommand('nft', 'list chain ip router forward'))?.[1]);
    },
  };
}

import { createCliDevice, type CliDevice } from '@crosslane/cli/testing/cli-device.ts';
import { RELEASE_COMMAND } from '@crosslane/cli/testing/cli-process.ts';
import { onTestFinished } from 'vitest';
import { createTestNetwork, type TestNamespace, type TestNetwork, type TestNetworkOptions } from './test-network.ts';

export interface CliNetwork {
  network: TestNetwork;
  /** The device "Laptop" on `hostA`. */
  laptop: CliDevice;
  /** The device "Desktop" on `hostB`. */
  desktop: CliDevice;
}

export function createDeviceInNamespace(namespace: TestNamespace, deviceName: string): CliDevice {
  return createCliDevice(deviceName, [...namespace.commandPrefix, ...RELEASE_COMMAND]);
}

/** Creates a network with a new installation of the real client on each host. All end with the current test. */
export async function createCliNetwork(options?: TestNetworkOptions): Promise<CliNetwork> {
  const network = await createTestNetwork(options);
  onTestFinished(() => network.destroy());
  return {
    network,
    laptop: createDeviceInNamespace(network.hostA, 'Laptop'),
    desktop: createDeviceInNamespace(network.hostB, 'Desktop'),
  };
}

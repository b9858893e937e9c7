import type { EngineAdapters } from '@crosslane/core';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { onTestFinished } from 'vitest';
import { createForwardingAdapters } from '../../forwarding/forwarding-adapters.ts';
import type { HostApi } from '../../forwarding/host-api.ts';
import { connectToHost } from '../../forwarding/host-connection.ts';
import { createLoopbackNetwork } from '../dev-network.ts';
import { startHostServer } from '../host-server.ts';
import { createPreviewDevice, type PreviewDevice } from '../preview-device.ts';

export interface TestDevice extends PreviewDevice {
  hostUrl: string;
  /** Does what a page load does: connects, opens a session and returns the forwarding adapters. */
  loadAdapters: () => Promise<EngineAdapters>;
}

/** Serves a new preview device until the test ends. */
export async function startTestDevice(network = createLoopbackNetwork()): Promise<TestDevice> {
  const device = await createPreviewDevice({ directory: createTemporaryDirectory(), network, engineOptions: {} });
  const server = await startHostServer({
    createApi: (scope) => ({ openSession: () => device.openSession(scope) }),
    getFilePath: device.getFilePath,
  });
  onTestFinished(server.stop);

  async function loadAdapters(): Promise<EngineAdapters> {
    const host = await connectToHost<Pick<HostApi, 'openSession'>>(server.url);
    const session = await host.openSession();
    return createForwardingAdapters(session.adapters, server.url);
  }

  return { ...device, hostUrl: server.url, loadAdapters };
}

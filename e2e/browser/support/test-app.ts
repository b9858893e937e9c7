import type { Timing } from '@crosslane/core';
import { startDevHost, type DevHost } from '@crosslane/dev/host/dev-host.ts';
import { createLoopbackNetwork } from '@crosslane/dev/host/dev-network.ts';
import { PHONE_PEER, type PeerProfile } from '@crosslane/dev/sample-peers/profiles.ts';
import type { SamplePeer } from '@crosslane/dev/sample-peers/sample-peer.ts';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import type { Page } from 'playwright-core';
import { expect, inject, onTestFinished } from 'vitest';
import { openTestPage } from './test-page.ts';
import { findControl, pressControl } from './user-actions.ts';

export interface TestAppOptions {
  platform?: 'ios' | 'android';
  /** Default: `PHONE_PEER`. */
  peerProfile?: PeerProfile;
  serverUrl?: string;
  timing?: Partial<Timing>;
}

export interface TestApp {
  page: Page;
  host: DevHost;
  /** A real engine that accepts every offer. */
  peer: SamplePeer;
}

/** Starts a dev host on an empty data directory until the test ends. The test fails when a peer reports an error. */
export async function startTestHost({ serverUrl, timing }: TestAppOptions = {}): Promise<DevHost> {
  const peerErrors: unknown[] = [];
  const host = await startDevHost({
    dataDirectory: createTemporaryDirectory(),
    network: createLoopbackNetwork(),
    engineOptions: { defaultServerUrl: serverUrl, port: 0, timing },
    getAccountStatus: () => null,
    onPeerError: (error) => peerErrors.push(error),
  });
  onTestFinished(async () => {
    await host.stop();
    expect(peerErrors).toEqual([]);
  });
  return host;
}

export function getAppUrl(host: DevHost, platform = 'ios'): string {
  return `${inject('previewUrl')}?${new URLSearchParams({ host: host.url, theme: platform }).toString()}`;
}

/** Opens a new installation of the app with the real engine and one peer, and passes the Welcome screen. */
export async function openApp(options: TestAppOptions = {}): Promise<TestApp> {
  const host = await startTestHost(options);
  const peer = await host.startPeer(options.peerProfile ?? PHONE_PEER);
  const page = await openTestPage();
  await page.goto(getAppUrl(host, options.platform));
  await pressControl(page, 'Continue');
  await findControl(page, 'Nearby');
  return { page, host, peer };
}

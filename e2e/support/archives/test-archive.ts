import { joinPath, type InboxGroup } from '@crosslane/core';
import {
  extractArchive,
  listLeaves,
  openArchive,
  type Archive,
  type ArchiveNode,
  type ExtractionOptions,
} from '@crosslane/core/archive';
import type { PageHost } from '@crosslane/core/archive/reader';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { BrowserContext } from 'playwright-core';
import { beforeAll } from 'vitest';
import { launchChromium } from '../../browser/support/chromium.ts';
import { createDevicePair, type TestDevice } from '../test-device.ts';
import { createNodeArchiveReader } from './node-archive-reader.ts';

export interface TestExtractionOptions extends Partial<ExtractionOptions> {
  /** Default: everything. */
  isSelected?: (leaf: ArchiveNode) => boolean;
}

export interface TestArchive {
  device: TestDevice;
  sender: TestDevice;
  listArchive: (password?: string | null) => Promise<Archive>;
  extractGroup: (options?: TestExtractionOptions) => Promise<InboxGroup>;
  /** Extracts, and returns the content of each new Inbox entry by path. */
  extractTexts: (options?: TestExtractionOptions) => Promise<Record<string, string>>;
}

/** Starts one Chromium for the tests of the calling file. Its time zone has daylight saving time, unlike UTC. */
export function setUpChromiumPageHost(): PageHost & { getBrowserContext: () => BrowserContext } {
  let browserContext: BrowserContext;
  beforeAll(async () => {
    const browser = await launchChromium();
    browserContext = await browser.newContext({ timezoneId: 'America/New_York' });
    return () => browser.close();
  });
  return {
    getBrowserContext: () => browserContext,
    async openPage(url) {
      const page = await browserContext.newPage();
      await page.goto(url, { waitUntil: 'commit' });
      return () => page.close();
    },
  };
}

/** Transfers the files to a real engine, and returns the archive that the first of them opens. */
export async function receiveArchive(pageHost: PageHost, filePaths: string[]): Promise<TestArchive> {
  const { sender, receiver: device } = await createDevicePair();
  await sender.transferPaths(device, filePaths);
  const transfer = await device.waitUntilFinished();
  const { inbox } = device.engine;
  const entry = (await inbox.listEntries(transfer.id)).find(({ name }) => name === basename(filePaths[0] ?? ''));
  if (!entry) throw new Error(`the Inbox lacks ${filePaths[0]}; transfer state is ${transfer.state}`);
  const context = { ...device.adapters, inbox, reader: createNodeArchiveReader(device.adapters, pageHost) };
  const defaults: ExtractionOptions = { password: null, signal: new AbortController().signal, onProgress: () => {} };

  const listArchive: TestArchive['listArchive'] = (password = null) =>
    openArchive(context, entry, { ...defaults, password });

  async function extractGroup({
    isSelected = () => true,
    ...options
  }: TestExtractionOptions = {}): Promise<InboxGroup> {
    const archive = await listArchive(options.password);
    const leaves = listLeaves(archive.root.children).filter(isSelected);
    return extractArchive(context, archive, leaves, { ...defaults, ...options });
  }

  async function extractTexts(options?: TestExtractionOptions): Promise<Record<string, string>> {
    const entries = await inbox.listEntries((await extractGroup(options)).id);
    return Object.fromEntries(
      entries.map(({ directoryPath, name, uri }) => [joinPath(directoryPath, name), readFileSync(uri, 'utf8')]),
    );
  }

  return { device, sender, listArchive, extractGroup, extractTexts };
}

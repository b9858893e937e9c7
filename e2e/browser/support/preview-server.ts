import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from '@crosslane/dev/expo/expo-cli.ts';
import express from 'express';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

export interface PreviewServer {
  url: string;
  stop: () => void;
}

/** Uses the running preview at `PREVIEW_URL`. Without that variable, builds the preview and serves it on loopback. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => {} };

  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
  const server = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'dist'), { maxAge: '1h' }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}

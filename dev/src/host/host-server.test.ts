import { INBOX_ROOT } from '@crosslane/core';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { connectToHost, getFileUrl } from '../forwarding/host-connection.ts';
import { startTestDevice } from './testing/test-device.ts';

const LOCATION = { root: INBOX_ROOT, path: '海 #1 100%.html' };

async function startDeviceWithFile() {
  const device = await startTestDevice();
  writeFileSync(device.getFilePath(LOCATION), '0123456789');
  return device;
}

function replaceToken(hostUrl: string) {
  return new URL('/wrong-token', hostUrl).href;
}

test('serves a byte range of a file', async () => {
  const { hostUrl } = await startDeviceWithFile();

  const response = await fetch(getFileUrl(hostUrl, LOCATION), { headers: { Range: 'bytes=2-4' } });

  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('serves HTML as an attachment', async () => {
  const { hostUrl } = await startDeviceWithFile();

  const response = await fetch(getFileUrl(hostUrl, LOCATION));

  expect(response.headers.get('Content-Disposition')).toMatch(/^attachment/);
});

test('answers 404 for a missing file', async () => {
  const { hostUrl } = await startTestDevice();

  expect((await fetch(getFileUrl(hostUrl, LOCATION))).status).toBe(404);
});

test('serves no file for a wrong token', async () => {
  const { hostUrl } = await startDeviceWithFile();

  expect((await fetch(getFileUrl(replaceToken(hostUrl), LOCATION))).status).toBe(404);
});

test('refuses RPC with a wrong token', async () => {
  const { hostUrl } = await startTestDevice();

  await expect(connectToHost(replaceToken(hostUrl))).rejects.toThrow('refused the token');
});

test('refuses RPC from a page that is not on loopback', async () => {
  const { hostUrl } = await startTestDevice();

  const socket = new WebSocket(hostUrl, { origin: 'https://example.test' });

  await expect(once(socket, 'open')).rejects.toThrow('401');
});

import type { Page } from 'playwright-core';
import type { TestApp } from './test-app.ts';
import { choosePath, pressControl, pressControls, waitForText } from './user-actions.ts';

/** Goes from Nearby to the Picker, with the named devices as targets. */
export async function openPicker(page: Page, ...peerNames: string[]): Promise<void> {
  await pressControls(page, ...peerNames.map((name) => `Select ${name}`), 'Send to ');
}

async function sendChosenPath({ page, peer }: TestApp, chooserLabel: string, chosenPath: string): Promise<void> {
  await openPicker(page, peer.name);
  await pressControl(page, 'Files');
  await choosePath(page, chooserLabel, chosenPath);
  await waitForText(page, '1 selected');
  await pressControl(page, 'Send');
}

/** Sends a file to the peer, starting on Nearby and ending on Transfer Detail. */
export function sendFile(app: TestApp, filePath: string): Promise<void> {
  return sendChosenPath(app, 'Choose files', filePath);
}

/** Like `sendFile`, for a directory. */
export function sendDirectory(app: TestApp, directory: string): Promise<void> {
  return sendChosenPath(app, 'Choose a folder', directory);
}

/** Trusts the peer in its device sheet, starting and ending on Nearby. */
export async function trustPeer({ page, peer }: TestApp): Promise<void> {
  await pressControls(page, peer.name, 'Trust this device', 'Close');
}

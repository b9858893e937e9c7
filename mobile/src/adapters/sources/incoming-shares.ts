import type { SourceFile } from '@crosslane/core';
import { applicationId } from 'expo-application';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import type { IncomingShare } from '../../platform/system.ts';
import { isContentUri } from '../files/file-uris.ts';
import type { SourceStore } from './source-store.ts';

/** expo-sharing opens this URL when another app has shared something. */
const SHARE_URL = 'crosslane://expo-sharing';

/** Reads the raw payloads, because resolving them would send an HTTP request to a shared link. */
export function subscribeToShares(
  sourceStore: SourceStore,
  listener: (share: IncomingShare) => void,
  onError: (error: unknown) => void,
): () => void {
  const runSerially = pLimit(1);

  async function deliverShare(): Promise<void> {
    const share = await (Platform.OS === 'ios' ? takeIosShare(sourceStore) : takeAndroidShare(sourceStore));
    if (share.files.length > 0 || share.text !== null) listener(share);
  }

  function checkForShare(): void {
    runSerially(deliverShare).catch(onError);
  }

  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => url.startsWith(SHARE_URL) && checkForShare()),
    AppState.addEventListener('change', (state) => state === 'active' && checkForShare()),
  ];
  checkForShare();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Clearing the payloads deletes the share extension's copies, so they are moved first. */
async function takeIosShare(sourceStore: SourceStore): Promise<IncomingShare> {
  const payloads = getSharedPayloads();
  const isText = ({ shareType }: SharePayload): boolean => shareType === 'text' || shareType === 'url';
  const files: SourceFile[] = [];
  try {
    for (const payload of payloads) {
      if (!isText(payload)) files.push(await sourceStore.adoptFile(payload.value));
    }
  } finally {
    // Without payloads, the extension may be in the middle of copying the next share.
    if (payloads.length > 0) clearSharedPayloads();
  }
  return { files, text: joinTexts(payloads.filter(isText)) };
}

/** The sender's grant ends with the activity, so the files are copied. */
async function takeAndroidShare(sourceStore: SourceStore): Promise<IncomingShare> {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  // expo-sharing labels a text file as text, and drops it when it is the only file.
  const isText = ({ shareType, value }: SharePayload): boolean =>
    shareType === 'url' || (shareType === 'text' && !isContentUri(value));
  const uris = new Set(payloads.filter((payload) => !isText(payload)).map(({ value }) => value));
  const singleFileUri = FileAttributes.takeSharedFileUri();
  if (singleFileUri !== null) uris.add(singleFileUri);
  const files: SourceFile[] = [];
  for (const uri of uris) {
    // The app would read any other URI with its own permissions, which cover its private data.
    if (!isForeignContentUri(uri)) throw new Error(`the shared URI ${uri} does not name another app's content`);
    files.push(await sourceStore.copyContent(uri));
  }
  return { files, text: joinTexts(payloads.filter(isText)) };
}

function isForeignContentUri(uri: string): boolean {
  return isContentUri(uri) && !decodeURIComponent(uri.split('/')[2] ?? '').includes(`${applicationId}.`);
}

function joinTexts(payloads: SharePayload[]): string | null {
  return payloads.map(({ value }) => value).join('\n') || null;
}

import { mapInBatches } from '../../concurrency/batches.ts';
import { getMimeType } from '../../storage/media-types.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import type { IncomingPrompt } from '../types.ts';

/** Summarizes an offer for its prompt. A Live Photo pair counts as one photo. */
export async function describeOffer(
  { record, items }: OpenTransfer,
  isFirstContact: boolean,
): Promise<Omit<IncomingPrompt, 'expiresAt'>> {
  let photoCount = 0;
  let videoCount = 0;
  await mapInBatches(items, ({ offered }) => {
    const mime = getMimeType(offered.name, offered.mime);
    if (mime.startsWith('image/')) photoCount++;
    if (mime.startsWith('video/') && offered.pairKey === null) videoCount++;
  });
  const { id: transferId, peer: sender, fileCount, totalBytes, text } = record;
  return { transferId, sender, isFirstContact, fileCount, photoCount, videoCount, totalBytes, isText: text !== null };
}

import dayjs from 'dayjs';
import { INBOX_ROOT, PRIVATE_ROOT } from '../adapters/file-system.ts';
import type { EngineContext } from '../engine/context.ts';
import type { Settings } from '../settings/types.ts';
import { toDisplayText } from '../text/display-text.ts';
import type { Transfer } from '../transfer/types.ts';
import type { BaseDirectory } from './output-planner.ts';

/** Files go to the default root while the directory that the user picked is deleted or not accessible. */
export async function resolveOutputRoot(context: EngineContext): Promise<string> {
  const root = context.getSettings().outputDirectory?.uri;
  if (root === undefined) return INBOX_ROOT;
  const info = await context.adapters.fileSystem.getInfo({ root, path: '' }).catch(() => null);
  return info?.isDirectory ? root : INBOX_ROOT;
}

/** A file needs room both as partial data and at its final location. */
export async function getWritableBytes(context: EngineContext): Promise<number> {
  const roots = [PRIVATE_ROOT, await resolveOutputRoot(context)];
  return Math.min(...(await Promise.all(roots.map((root) => context.adapters.fileSystem.getFreeBytes(root)))));
}

/** A leading dot would hide the directory, and a name of dots would denote another one. */
export function toDirectoryName(title: string): string {
  return toDisplayText(title).replace(/^\./, '_');
}

export function getBaseDirectory(
  layout: Settings['downloadLayout'],
  { id, peer, createdAt }: Pick<Transfer, 'id' | 'peer' | 'createdAt'>,
): BaseDirectory | null {
  const senderName = toDirectoryName(peer.name);
  switch (layout) {
    case 'per_transfer':
      return { key: id, name: `${senderName} ${dayjs(createdAt).format('YYYY-MM-DD HH.mm')}` };
    case 'per_sender':
      return { key: 'sender', name: senderName };
    case 'single':
      return null;
  }
}

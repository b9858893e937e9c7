import type { ArchiveNode, DirectoryNode, RejectedEntry } from '@crosslane/core/archive';

const MAX_INITIAL_ROWS = 24;

export type ListRow =
  | { type: 'rejected'; id: string; rejectedEntry: RejectedEntry }
  | { type: 'heading'; id: string }
  | { type: 'node'; id: string; node: ArchiveNode; depth: number };

/** Flattens the expanded part of the tree. */
export function listNodeRows(directory: DirectoryNode, expandedIds: ReadonlySet<string>, depth = 0): ListRow[] {
  return directory.children.flatMap((node): ListRow[] => [
    { type: 'node', id: node.id, node, depth },
    ...(node.type === 'directory' && expandedIds.has(node.id) ? listNodeRows(node, expandedIds, depth + 1) : []),
  ]);
}

export function listRejectedRows(rejectedEntries: readonly RejectedEntry[]): ListRow[] {
  return rejectedEntries.map((rejectedEntry) => ({
    type: 'rejected',
    id: `rejected:${rejectedEntry.entry.index}`,
    rejectedEntry,
  }));
}

/** Expands the directories that wrap all of the content, and the level below them when it is short. */
export function listInitiallyExpandedIds({ children }: DirectoryNode): string[] {
  const directories = children.filter((node) => node.type === 'directory');
  const [wrapper] = directories;
  if (wrapper && children.length === 1) return [wrapper.id, ...listInitiallyExpandedIds(wrapper)];
  const rowCount = directories.reduce((count, directory) => count + directory.children.length, children.length);
  return rowCount <= MAX_INITIAL_ROWS ? directories.map((directory) => directory.id) : [];
}

import type { ArchiveNode, DirectoryNode, RejectedEntry } from '@crosslane/core/archive';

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

/** Returns the directories that wrap all of the content. They start expanded, so the list is never one closed row. */
export function listWrapperIds({ children }: DirectoryNode): string[] {
  const [child] = children;
  return children.length === 1 && child?.type === 'directory' ? [child.id, ...listWrapperIds(child)] : [];
}

import { listLeaves, type ArchiveNode } from './entry-tree.ts';

/** Holds leaves only. The state of a directory follows from the leaves below it. */
export type ArchiveSelection = ReadonlySet<ArchiveNode>;

export type SelectionState = 'none' | 'partial' | 'all';

export function getSelectionState(selection: ArchiveSelection, node: ArchiveNode): SelectionState {
  const leaves = listLeaves([node]);
  const selectedCount = leaves.filter((leaf) => selection.has(leaf)).length;
  if (selectedCount === 0) return 'none';
  return selectedCount === leaves.length ? 'all' : 'partial';
}

/** Deselects `node` when all of it is selected, and otherwise selects all of it. */
export function toggleSelection(selection: ArchiveSelection, node: ArchiveNode): ArchiveSelection {
  const isDeselecting = getSelectionState(selection, node) === 'all';
  const nextSelection = new Set(selection);
  for (const leaf of listLeaves([node])) {
    if (isDeselecting) nextSelection.delete(leaf);
    else nextSelection.add(leaf);
  }
  return nextSelection;
}

import { splitPath } from '../storage/file-names.ts';
import type { ArchiveEntry } from './archive-reader.ts';
import { assertEntryCount } from './entry-limit.ts';
import { classifyEntry, type RejectionReason } from './entry-rules.ts';

interface NodeBase {
  /** Unique in the tree. Paths are not: an archive can hold two files with one name. */
  id: string;
  name: string;
  /** Validated and `/`-separated. */
  path: string;
}

export interface FileNode extends NodeBase {
  type: 'file';
  entry: ArchiveEntry;
}

export interface DirectoryNode extends NodeBase {
  type: 'directory';
  /** Directories first, then by name. */
  children: ArchiveNode[];
}

export type ArchiveNode = FileNode | DirectoryNode;

export interface RejectedEntry {
  entry: ArchiveEntry;
  reason: RejectionReason;
}

export interface ArchiveTree {
  root: DirectoryNode;
  rejectedEntries: RejectedEntry[];
}

export interface FileTotals {
  fileCount: number;
  totalBytes: number;
}

export function buildTree(entries: readonly ArchiveEntry[]): ArchiveTree {
  assertEntryCount(entries.length);
  const root: DirectoryNode = { type: 'directory', id: 'directory:', name: '', path: '', children: [] };
  const directories = new Map([['', root]]);
  const rejectedEntries: RejectedEntry[] = [];

  function ensureDirectory(path: string): DirectoryNode {
    const existingDirectory = directories.get(path);
    if (existingDirectory) return existingDirectory;
    // Deep paths can imply far more directories than the archive has entries.
    assertEntryCount(directories.size);
    const { directoryPath, name } = splitPath(path);
    const directory: DirectoryNode = { type: 'directory', id: `directory:${path}`, name, path, children: [] };
    directories.set(path, directory);
    ensureDirectory(directoryPath).children.push(directory);
    return directory;
  }

  for (const entry of entries) {
    const verdict = classifyEntry(entry);
    if (verdict.status === 'rejected') rejectedEntries.push({ entry, reason: verdict.reason });
    if (verdict.status !== 'accepted') continue;
    const { path } = verdict;
    if (entry.type === 'directory') {
      ensureDirectory(path);
    } else {
      const { directoryPath, name } = splitPath(path);
      ensureDirectory(directoryPath).children.push({ type: 'file', id: `file:${entry.index}`, name, path, entry });
    }
  }

  const collator = new Intl.Collator(undefined, { numeric: true });
  for (const { children } of directories.values()) {
    children.sort((left, right) => {
      if (left.type === right.type) return collator.compare(left.name, right.name);
      return left.type === 'directory' ? -1 : 1;
    });
  }
  return { root, rejectedEntries };
}

/** Returns the files and empty directories in or below `nodes`: the units of selection and extraction. */
export function listLeaves(nodes: readonly ArchiveNode[]): ArchiveNode[] {
  return nodes.flatMap((node) =>
    node.type === 'directory' && node.children.length > 0 ? listLeaves(node.children) : node,
  );
}

export function getFileTotals(nodes: readonly ArchiveNode[]): FileTotals {
  const files = listLeaves(nodes).filter((leaf) => leaf.type === 'file');
  return { fileCount: files.length, totalBytes: files.reduce((sum, file) => sum + file.entry.size, 0) };
}

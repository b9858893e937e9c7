import type { FileLocation } from '../adapters/file-system.ts';
import { splitPath } from './file-names.ts';

/** Returns each distinct directory that directly contains one of `locations`. A root has none. */
export function listParentDirectories(locations: readonly FileLocation[]): FileLocation[] {
  const parents = locations
    .filter(({ path }) => path !== '')
    .map(({ root, path }) => ({ root, path: splitPath(path).directoryPath }));
  return removeDuplicates(parents);
}

/** Returns each distinct directory above `locations`, up to and including the root. Children precede their parents. */
export function listAncestorDirectories(locations: readonly FileLocation[]): FileLocation[] {
  const levels: FileLocation[][] = [];
  for (let level = listParentDirectories(locations); level.length > 0; level = listParentDirectories(level)) {
    levels.push(level);
  }
  return removeDuplicates(levels.flat()).sort((left, right) => right.path.length - left.path.length);
}

function removeDuplicates(locations: readonly FileLocation[]): FileLocation[] {
  return [...new Map(locations.map((location) => [`${location.root}\0${location.path}`, location])).values()];
}

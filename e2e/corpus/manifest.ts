import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Reads the list `listKey` of `NAME/manifest.json` under `CORPUS_DIRECTORY`. */
export function readManifest<File>(name: string, listKey = 'files'): { directory: string; files: File[] } {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) {
    throw new Error(`CORPUS_DIRECTORY is not set; set it to the directory that holds ${name}/manifest.json`);
  }
  const directory = resolve(corpusDirectory, name);
  const manifest = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')) as Record<string, File[]>;
  const files = manifest[listKey];
  if (files === undefined) throw new Error(`${name}/manifest.json has no list ${listKey}`);
  return { directory, files };
}

import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Reads `NAME/manifest.json` under `CORPUS_DIRECTORY`. */
export function readManifest<File>(name: string): { directory: string; files: File[] } {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) {
    throw new Error(`CORPUS_DIRECTORY is not set; set it to the directory that holds ${name}/manifest.json`);
  }
  const directory = resolve(corpusDirectory, name);
  const { files } = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')) as { files: File[] };
  return { directory, files };
}

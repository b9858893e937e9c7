import path from 'node:path';

export const SAMPLE_MEDIA_DIRECTORY = path.join(import.meta.dirname, 'files');

export function getSampleMediaPath({ fileName }: { fileName: string }): string {
  return path.join(SAMPLE_MEDIA_DIRECTORY, fileName);
}

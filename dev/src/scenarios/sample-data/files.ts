import type { SourceFile } from '@crosslane/core';
import { getMediaType } from '@crosslane/core/motion-photo';
import mime from 'mime';
import { SAMPLE_PHOTOS, SAMPLE_VIDEOS, type SampleMedia } from '../../sample-media/manifest.ts';
import { getCyclicElement } from './cycle.ts';
import { MB } from './units.ts';

export const DEFAULT_FILE_SIZE = 2.4 * MB;

export function getMimeType(name: string): string {
  return mime.getType(name) ?? 'application/octet-stream';
}

/** Returns the sample media file of that name, or else the one that the number in `name` selects. */
export function getSampleFileName(name: string): string {
  const samples: readonly SampleMedia[] = getMediaType({ name }) === 'video' ? SAMPLE_VIDEOS : SAMPLE_PHOTOS;
  const index = Number(/\d+/.exec(name)?.[0] ?? name.length);
  return (samples.find((sample) => sample.name === name) ?? getCyclicElement(samples, index)).fileName;
}

/** A fake source URI is a sample media file name, and a fragment that makes it unique. */
export function createSourceFile(overrides: Pick<SourceFile, 'name'> & Partial<SourceFile>): SourceFile {
  const uri = `${getSampleFileName(overrides.name)}#${overrides.name}`;
  return { uri, size: DEFAULT_FILE_SIZE, modifiedAt: null, ...overrides };
}

/** Returns the sample photo that shows the source, which is the poster for a video. */
export function getPreviewFileName(sourceUri: string): string {
  const [fileName = ''] = sourceUri.split('#');
  return SAMPLE_VIDEOS.find((video) => video.fileName === fileName)?.posterFileName ?? fileName;
}

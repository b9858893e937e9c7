import type { SourceFile } from '@crosslane/core';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeSampleArchives } from '../archives/sample-archives.ts';
import type { SampleKind } from '../forwarding/host-api.ts';
import { describeFile, describeSample, describeSampleLivePhoto } from '../host/source-files.ts';
import { SAMPLE_MOTION_PHOTO, SAMPLE_PHOTOS, SAMPLE_VIDEOS } from '../sample-media/manifest.ts';

export const SAMPLE_TEXT = 'The ferry leaves at 9:15. Tickets: https://example.com/ferry';

const LARGE_FILE_MEGABYTES = 300;

/** Returns the files of a sample. Those that are generated are written to the existing `outputDirectory`. */
export async function createSampleFiles(
  kind: Exclude<SampleKind, 'text'>,
  outputDirectory: string,
): Promise<SourceFile[]> {
  switch (kind) {
    case 'photos':
      return [...SAMPLE_PHOTOS.slice(3, 8), SAMPLE_VIDEOS[0]].map(describeSample);
    case 'live_photo':
      return describeSampleLivePhoto();
    case 'motion_photo':
      return [{ ...describeSample(SAMPLE_MOTION_PHOTO), kind: 'motion_photo' }];
    case 'archives':
      return (await writeSampleArchives(outputDirectory)).map(describeFile);
    case 'large_file': {
      const filePath = path.join(outputDirectory, 'Studio backup.img');
      await writeFile(filePath, new Array<Buffer>(LARGE_FILE_MEGABYTES).fill(randomBytes(1_000_000)));
      return [describeFile(filePath)];
    }
  }
}

import type { SourceFile } from '@crosslane/core';
import { statSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_LIVE_PHOTO, type SampleMedia } from '../sample-media/manifest.ts';
import { getSampleMediaPath } from '../sample-media/paths.ts';

export function describeFile(filePath: string): SourceFile {
  const { size, mtimeMs } = statSync(filePath);
  return { uri: filePath, name: path.basename(filePath), size, modifiedAt: Math.round(mtimeMs) };
}

export function describeSample(media: SampleMedia): SourceFile {
  return { ...describeFile(getSampleMediaPath(media)), name: media.name };
}

export function pairFiles(files: SourceFile[], pairKey: string): SourceFile[] {
  return files.map((file) => ({ ...file, kind: 'live_photo', pairKey }));
}

export function describeSampleLivePhoto(): SourceFile[] {
  const { still, video } = SAMPLE_LIVE_PHOTO;
  return pairFiles([still, video].map(describeSample), still.name);
}

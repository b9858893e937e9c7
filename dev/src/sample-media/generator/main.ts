import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { createLivePhoto, createMemorySource, createMotionPhoto } from '@crosslane/core/motion-photo';
import type { ByteSource, StillAndVideo } from '@crosslane/core/motion-photo';
import { SAMPLE_LIVE_PHOTO, SAMPLE_MOTION_PHOTO, SAMPLE_PHOTOS, SAMPLE_TITLES, SAMPLE_VIDEOS } from '../manifest.ts';
import { getSampleMediaPath } from '../paths.ts';
import { createFrameRenderer } from './render-scene.ts';
import type { ImageSize, Scene } from './render-scene.ts';
import { SCENES } from './scenes.ts';

const PHOTO_SIZE = { width: 780, height: 1040 };
const VIDEO_SIZE = { width: 480, height: 640 };
const FRAME_RATE = 20;
const CONTENT_IDENTIFIER = '7C1B52E4-6D0A-4B8F-9A35-2F4E8D61C0B7';

function encodeFrames(frames: Uint8Array[], { width, height }: ImageSize, outputArguments: string[]): void {
  const inputArguments = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${width}x${height} -r ${FRAME_RATE} -i -`;
  execFileSync('ffmpeg', [...inputArguments.split(' '), '-bitexact', ...outputArguments], {
    input: Buffer.concat(frames),
  });
}

function writePhoto(scene: Scene, outputPath: string): void {
  const frame = createFrameRenderer(scene, PHOTO_SIZE)(0);
  encodeFrames([frame], PHOTO_SIZE, ['-vf', 'gblur=sigma=0.5', '-pix_fmt', 'yuvj420p', '-q:v', '5', outputPath]);
}

function writeVideo(scene: Scene, durationMs: number, outputPath: string): void {
  const renderFrame = createFrameRenderer(scene, VIDEO_SIZE);
  const frameCount = (durationMs / 1000) * FRAME_RATE;
  const frames = Array.from({ length: frameCount }, (_, index) => renderFrame(index / FRAME_RATE));
  const codecArguments = '-c:v libx264 -crf 30 -pix_fmt yuv420p -colorspace smpte170m -movflags +faststart -f mp4';
  encodeFrames(frames, VIDEO_SIZE, [...codecArguments.split(' '), outputPath]);
}

function findScene(photoFileName: string): Scene {
  const title = SAMPLE_TITLES[SAMPLE_PHOTOS.findIndex((photo) => photo.fileName === photoFileName)];
  if (title === undefined) throw new Error(`photoFileName ${photoFileName} is not in SAMPLE_PHOTOS`);
  return SCENES[title];
}

async function writeSource(source: ByteSource, outputPath: string): Promise<void> {
  await writeFile(outputPath, await source.read(0, source.size));
}

/** Returns a generated photo and a short video of its scene, which is written to `videoPath`. */
async function renderStillAndVideo(photoFileName: string, videoPath: string): Promise<StillAndVideo> {
  writeVideo(findScene(photoFileName), SAMPLE_LIVE_PHOTO.video.durationMs, videoPath);
  return {
    still: createMemorySource(await readFile(getSampleMediaPath({ fileName: photoFileName }))),
    video: createMemorySource(await readFile(videoPath)),
  };
}

async function writeLivePhoto(): Promise<void> {
  const videoPath = getSampleMediaPath(SAMPLE_LIVE_PHOTO.video);
  const parts = await renderStillAndVideo(SAMPLE_LIVE_PHOTO.video.posterFileName, videoPath);
  const { still, video } = await createLivePhoto(parts, CONTENT_IDENTIFIER);
  await writeSource(still, getSampleMediaPath(SAMPLE_LIVE_PHOTO.still));
  await writeSource(video, videoPath);
}

async function writeMotionPhoto(): Promise<void> {
  const outputPath = getSampleMediaPath(SAMPLE_MOTION_PHOTO);
  const { file } = await createMotionPhoto(await renderStillAndVideo('lake-at-dusk.jpg', outputPath));
  await writeSource(file, outputPath);
}

for (const photo of SAMPLE_PHOTOS) writePhoto(findScene(photo.fileName), getSampleMediaPath(photo));
for (const video of SAMPLE_VIDEOS)
  writeVideo(findScene(video.posterFileName), video.durationMs, getSampleMediaPath(video));
await writeLivePhoto();
await writeMotionPhoto();

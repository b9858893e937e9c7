const FRAME_TIME_SECONDS = 0.1;

/** Returns an early frame as a data URL, at most `maxSize` pixels on each side. */
export async function captureVideoFrame(uri: string, maxSize: number): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.addEventListener('seeked', resolve);
    video.addEventListener('error', () => reject(new Error(`video cannot be decoded: ${video.error?.message}`)));
    Object.assign(video, { crossOrigin: 'anonymous', src: uri, currentTime: FRAME_TIME_SECONDS });
  });
  const scale = Math.min(1, maxSize / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

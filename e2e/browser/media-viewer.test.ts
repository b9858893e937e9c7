import { SAMPLE_MOTION_PHOTO, SAMPLE_PHOTOS, SAMPLE_VIDEOS } from '@crosslane/dev/sample-media/manifest.ts';
import { getSampleMediaPath } from '@crosslane/dev/sample-media/paths.ts';
import { expect, test } from 'vitest';
import { receiveFiles, waitForAssertion } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { findControl, pressControl, waitForText } from './support/user-actions.ts';

async function openReceivedMedia(media) {
  const app = await openApp({ platform: 'ios' });
  await receiveFiles(app, [getSampleMediaPath(media)]);
  await pressControl(app.page, media.fileName);
  return { ...app, surface: app.page.getByRole('img', { name: media.fileName }) };
}

function readVideoState(page) {
  return page.locator('video').evaluate((video) => ({
    isPaused: video.paused,
    isVisible: video.checkVisibility({ opacityProperty: true }),
    currentTime: video.currentTime,
  }));
}

test('Acceptance check 7, Motion photo: it plays while pressed and is saved as a Live Photo', async () => {
  const { page, host, surface } = await openReceivedMedia(SAMPLE_MOTION_PHOTO);
  // At this rate the clip outlasts any delay of a slow machine.
  await page.locator('video').evaluate((video) => (video.defaultPlaybackRate = video.playbackRate = 0.1));

  await surface.hover();
  await page.mouse.down();
  await waitForAssertion(async () => expect((await readVideoState(page)).currentTime).toBeGreaterThan(0.05));
  expect(await readVideoState(page)).toMatchObject({ isPaused: false, isVisible: true });

  await page.mouse.up();
  await waitForAssertion(async () =>
    expect(await readVideoState(page)).toMatchObject({ isPaused: true, isVisible: false }),
  );
  expect(await page.locator('video').evaluate((video) => video.ended)).toBe(false);

  await pressControl(page, 'Save to gallery');
  await waitForText(page, 'Saved to gallery');
  expect((await host.device.gallery.listAssets())[0]).toMatchObject({ albumTitle: 'Saved', type: 'live_photo' });
});

test('the scrubber seeks a received video', async () => {
  const { page } = await openReceivedMedia(SAMPLE_VIDEOS[0]);
  await waitForText(page, '0:06');

  await page.getByRole('slider').click();

  await waitForAssertion(async () => expect((await readVideoState(page)).currentTime).toBeCloseTo(3, 0));
});

test('a double tap zooms a photo', async () => {
  const { page, surface } = await openReceivedMedia(SAMPLE_PHOTOS[0]);

  await surface.dblclick();

  await findControl(page, 'Zoom out');
  await waitForAssertion(async () => {
    const { width } = await surface.locator('img').first().boundingBox();
    expect(width).toBeGreaterThan(2 * page.viewportSize().width);
  });
});

test('a downward swipe closes the viewer', async () => {
  const { page, surface } = await openReceivedMedia(SAMPLE_PHOTOS[0]);
  const { width, height } = page.viewportSize();

  await surface.hover();
  await page.mouse.down();
  await page.mouse.move(width / 2, height / 2 + 200, { steps: 10 });
  await page.mouse.up();

  await waitForAssertion(async () => expect(await surface.count()).toBe(0));
});

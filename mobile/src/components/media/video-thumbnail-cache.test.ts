import { VideoThumbnailCache } from './video-thumbnail-cache.ts';

function createCache() {
  const createThumbnail = jest.fn(async (uri) => ({ uri: `${uri}.jpg` }));
  const cache = new VideoThumbnailCache({ createThumbnail });
  const controller = new AbortController();
  return { createThumbnail, controller, loadThumbnail: (uri) => cache.loadThumbnail(uri, controller.signal) };
}

test('decodes a video once', async () => {
  const { createThumbnail, loadThumbnail } = createCache();

  await loadThumbnail('a');
  await loadThumbnail('a');

  expect(createThumbnail).toHaveBeenCalledTimes(1);
});

test('evicts the least recently used thumbnail', async () => {
  const { createThumbnail, loadThumbnail } = createCache();
  for (let index = 0; index < 100; index++) await loadThumbnail(String(index));

  await loadThumbnail('0');

  expect(createThumbnail).toHaveBeenCalledTimes(101);
});

test('skips a video that scrolled out of view before its turn', async () => {
  const { createThumbnail, controller, loadThumbnail } = createCache();

  const thumbnail = loadThumbnail('a');
  controller.abort();
  await thumbnail;

  expect(createThumbnail).not.toHaveBeenCalled();
});

test('resolves with null for a video that cannot be decoded', async () => {
  const { createThumbnail, loadThumbnail } = createCache();
  createThumbnail.mockRejectedValue(new Error('unsupported codec'));

  expect(await loadThumbnail('a')).toBeNull();
});

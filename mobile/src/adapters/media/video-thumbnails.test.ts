import '../testing/native-mocks.ts';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { createVideoThumbnails } from './video-thumbnails.ts';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

/** Like expo-video on iOS, it applies a source only after `replaceAsync` has resolved. */
function createPlayer({ isDecodable }) {
  let currentUri;
  const player = {
    addListener: jest.fn(),
    release: jest.fn(),
    generateThumbnailsAsync: async () => (currentUri && isDecodable ? [{ videoUri: currentUri }] : []),
    replaceAsync: async (uri) => (Platform.OS === 'ios' ? void setTimeout(applySource, 0, uri) : applySource(uri)),
  };

  function applySource(uri) {
    currentUri = uri;
    const [, handleSourceChange] = player.addListener.mock.lastCall;
    handleSourceChange({ source: uri });
  }

  jest.mocked(createVideoPlayer).mockReturnValue(player);
  return player;
}

test('extracts a frame from a URI that the platform can open', async () => {
  createPlayer({ isDecodable: true });

  const thumbnail = await createVideoThumbnails().createThumbnail('file:///My%20video.mp4', 100);

  const videoUri = Platform.OS === 'ios' ? 'file:///My%20video.mp4' : 'content://app.provider/My%20video.mp4';
  expect(thumbnail).toEqual({ videoUri });
});

test('releases the player when the video cannot be decoded', async () => {
  const player = createPlayer({ isDecodable: false });

  await expect(createVideoThumbnails().createThumbnail('file:///a.mkv', 100)).rejects.toThrow('no decodable frame');
  expect(player.release).toHaveBeenCalled();
});

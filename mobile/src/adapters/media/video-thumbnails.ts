import { File } from 'expo-file-system';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { VideoThumbnails } from '../../platform/video-thumbnails.ts';
import { isContentUri } from '../files/file-uris.ts';

/** Each thumbnail needs a player, and a phone has few hardware decoders. */
const MAX_PLAYER_COUNT = 2;

export function createVideoThumbnails(): VideoThumbnails {
  const limitPlayers = pLimit(MAX_PLAYER_COUNT);
  return {
    // expo-image renders the library's own thumbnail of an iOS asset, without downloading the video.
    createThumbnail: async (uri, maxSize) =>
      uri.startsWith('ph://') ? { uri } : limitPlayers(() => extractFirstFrame(uri, maxSize)),
  };
}

async function extractFirstFrame(uri: string, maxSize: number): Promise<VideoThumbnail> {
  // On Android, expo-video's thumbnail generator does not percent-decode a file URI.
  const videoUri = Platform.OS === 'android' && !isContentUri(uri) ? new File(uri).contentUri : uri;
  const player = createVideoPlayer(null);
  try {
    const sourceChanged = new Promise((resolve) =>
      player.addListener('sourceChange', ({ source }) => source && resolve(source)),
    );
    await player.replaceAsync(videoUri);
    // On iOS, replaceAsync resolves before the player has the new item.
    if (Platform.OS === 'ios') await sourceChanged;
    const [thumbnail] = await player.generateThumbnailsAsync([0], { maxWidth: maxSize, maxHeight: maxSize });
    if (!thumbnail) throw new Error(`the video at ${uri} has no decodable frame`);
    return thumbnail;
  } finally {
    player.release();
  }
}

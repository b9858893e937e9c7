import type { MediaType } from '@crosslane/core/motion-photo';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/index.ts';
import { Icon } from '../ui/index.ts';
import { useVideoThumbnail } from './use-video-thumbnail.ts';

interface MediaThumbnailProps {
  uri: string | null;
  /** The type of the content at `uri`. */
  type: MediaType;
  iconSize?: number;
  /** Sets the size, to which the image is downsampled while it is decoded. */
  style?: StyleProp<ViewStyle>;
}

/** A decorative thumbnail. It shows an icon when `uri` is null or cannot be decoded. */
export function MediaThumbnail({ uri, type, iconSize = 24, style }: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const videoFrame = useVideoThumbnail(type === 'video' ? uri : null);
  const source = type === 'video' ? videoFrame : uri;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source === null || uri === failedUri ? (
        <Icon name={type} size={iconSize} color="textSecondary" />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={uri}
          contentFit="cover"
          // A disk cache would keep copies of photos that the user has deleted.
          cachePolicy="memory"
          enforceEarlyResizing
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.fill },
}));

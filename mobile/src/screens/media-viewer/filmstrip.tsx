import { toDisplayText } from '@crosslane/core';
import type { MediaItem } from '@crosslane/core/gallery';
import { getMediaType } from '@crosslane/core/motion-photo';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAdapters } from '../../app-context.tsx';
import { MediaThumbnail } from '../../components/media/media-thumbnail.tsx';
import { Touchable } from '../../components/ui/index.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { FILMSTRIP_HEIGHT } from './viewer-layout.ts';

const FALLBACK_ICON_SIZE = 18;

interface FilmstripProps {
  items: MediaItem[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** The thumbnails of the neighbouring items: the button equivalent of swiping between pages. */
export function Filmstrip({ items, index, onIndexChange }: FilmstripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const cellWidth = useTheme().sizes.minTouchTarget;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<MediaItem>>(null);
  const { width } = useWindowDimensions();
  const centeredOffset = Math.max(Math.min((index + 0.5) * cellWidth - width / 2, items.length * cellWidth - width), 0);
  const [initialIndex] = useState(Math.floor(centeredOffset / cellWidth));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: centeredOffset, animated: !isMotionReduced });
  }, [centeredOffset, isMotionReduced]);

  function selectIndex(nextIndex: number): void {
    haptics.playFeedback('selection');
    onIndexChange(nextIndex);
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      horizontal
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      windowSize={3}
      keyExtractor={({ file }) => file.id}
      getItemLayout={(_, itemIndex) => ({ index: itemIndex, length: cellWidth, offset: itemIndex * cellWidth })}
      contentContainerStyle={styles.content}
      renderItem={({ item: { file }, index: itemIndex }) => (
        <Touchable
          aria-label={t('media.showItem', {
            name: toDisplayText(file.name),
            position: itemIndex + 1,
            total: items.length,
          })}
          onPress={() => selectIndex(itemIndex)}
          style={styles.cell}
        >
          <View style={itemIndex === index ? styles.currentFrame : styles.frame}>
            <MediaThumbnail
              uri={file.uri}
              type={getMediaType(file) ?? 'photo'}
              iconSize={FALLBACK_ICON_SIZE}
              style={styles.thumbnail}
            />
          </View>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  cell: { width: sizes.minTouchTarget, height: FILMSTRIP_HEIGHT },
  frame: { flex: 1, paddingHorizontal: spacing.xxs, paddingVertical: spacing.inline },
  currentFrame: {
    flex: 1,
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderColor: colors.onMedia,
    borderRadius: radii.thumbnail + spacing.xs,
  },
  thumbnail: { flex: 1, borderRadius: radii.thumbnail },
}));

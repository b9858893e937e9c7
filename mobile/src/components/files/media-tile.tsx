import type { MediaType } from '@crosslane/core/motion-photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { joinLabels } from '../../format/details.ts';
import { formatClockDuration } from '../../format/durations.ts';
import { createStyles } from '../../theme/index.ts';
import { MediaBadges } from '../media/media-badges.tsx';
import { MediaThumbnail } from '../media/media-thumbnail.tsx';
import { CheckboxMark, Touchable } from '../ui/index.ts';

const TARGET_TILE_WIDTH = 120;
const MIN_COLUMN_COUNT = 3;
/** 20%, as the alpha digits of a hex colour. It keeps an empty checkbox visible on a bright photo. */
const UNCHECKED_FILL_ALPHA = '33';

export function getGridColumnCount(gridWidth: number): number {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / TARGET_TILE_WIDTH));
}

interface MediaTileProps {
  label: string;
  uri: string;
  /** The type of the content at `uri`. */
  type: MediaType;
  isLive: boolean;
  durationMs: number | null;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
}

export function MediaTile({
  label,
  uri,
  type,
  isLive,
  durationMs,
  isSelected,
  ...touchableProps
}: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      testID="media-tile"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={joinLabels(label, isLive && t('media.live'), durationMs !== null && formatClockDuration(durationMs))}
      aria-checked={isSelected}
      {...touchableProps}
    >
      <MediaThumbnail uri={uri} type={type} style={styles.thumbnail} />
      <MediaBadges isLive={isLive} durationMs={durationMs} />
      {isSelected !== undefined && (
        <CheckboxMark value={isSelected} isOnMedia style={[styles.checkbox, !isSelected && styles.unchecked]} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  thumbnail: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  checkbox: { position: 'absolute', top: spacing.inline, right: spacing.inline },
  unchecked: { backgroundColor: colors.mediaBackground + UNCHECKED_FILL_ALPHA },
}));

import { toDisplayText, type InboxEntry } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { SlideInUp, SlideOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, MAX_BAR_FONT_SCALE, Text } from '../../components/ui/index.ts';
import { formatDateTime } from '../../format/dates.ts';
import { joinDetails } from '../../format/details.ts';
import { createStyles } from '../../theme/index.ts';

const LINE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  ellipsizeMode: 'middle',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface ViewerTopBarProps {
  entry: InboxEntry;
  senderName: string;
  isZoomed: boolean;
  /** Null hides the zoom button. */
  onZoomChange: ((isZoomed: boolean) => void) | null;
  onClose: () => void;
}

export function ViewerTopBar({ entry, senderName, isZoomed, onZoomChange, onClose }: ViewerTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const zoomAction = isZoomed ? 'zoomOut' : 'zoomIn';
  return (
    <Animated.View
      entering={SlideInUp}
      exiting={SlideOutUp}
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.row}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.titles}>
          <Text {...LINE_PROPS} role="heading" variant="bodyStrong" color="onMedia">
            {toDisplayText(entry.name)}
          </Text>
          <Text {...LINE_PROPS} variant="caption" color={isZoomed ? 'onMedia' : 'textSecondary'}>
            {joinDetails(t('media.from', { name: toDisplayText(senderName) }), formatDateTime(entry.receivedAt))}
          </Text>
        </View>
        <View style={styles.trailing}>
          {onZoomChange && (
            <IconButton icon={zoomAction} label={t(`media.${zoomAction}`)} onPress={() => onZoomChange(!isZoomed)} />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.mediaScrim },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.minTouchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.pageGutter,
  },
  titles: { flex: 1 },
  trailing: { width: sizes.minTouchTarget },
}));

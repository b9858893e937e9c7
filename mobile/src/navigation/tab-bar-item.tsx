import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable, type IconName } from '../components/ui/index.ts';
import { createStyles, useTheme } from '../theme/index.ts';

const BADGE_SIZE = 16;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  /** 0 hides the badge. */
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, badgeCount, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAndroid } = useTheme();
  const selectedColor = isAndroid ? 'onAccentContainer' : 'accent';
  const color = isSelected ? selectedColor : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabs.labelWithBadge', { label, badgeCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.item, isSelected && !isAndroid && styles.selected]}
    >
      <View style={[styles.indicator, isSelected && isAndroid && styles.selected]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <Text
        variant={isAndroid ? 'captionMedium' : 'badge'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isAndroid, radii, sizes, spacing }) => ({
  item: {
    flex: 1,
    maxWidth: 160,
    height: isAndroid ? sizes.tabBarHeight : '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.full,
  },
  indicator: {
    width: 64,
    height: isAndroid ? 32 : 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.large,
  },
  selected: { backgroundColor: colors.accentContainer },
  badge: {
    position: 'absolute',
    top: isAndroid ? spacing.inline : spacing.xs,
    left: '50%',
    marginLeft: spacing.sm,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));

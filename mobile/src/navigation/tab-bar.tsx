import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { GlassView } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTabBarInset, type IconName } from '../components/ui/index.ts';
import { useOngoingTransferCount } from '../stores/hooks.ts';
import { createStyles, useTheme } from '../theme/index.ts';
import type { TabParamList } from './routes.ts';
import { TabBarBackdrop } from './tab-bar-backdrop.tsx';
import { TabBarItem } from './tab-bar-item.tsx';

const TAB_ICONS: Record<keyof TabParamList, { default: IconName; selected: IconName }> = {
  NearbyTab: { default: 'nearby', selected: 'nearbyFilled' },
  TransfersTab: { default: 'transfers', selected: 'transfers' },
  InboxTab: { default: 'inbox', selected: 'inboxFilled' },
  SettingsTab: { default: 'settings', selected: 'settingsFilled' },
};

/** A floating capsule on iOS, and Material 3's navigation bar on Android. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAndroid, isGlass, sizes, spacing } = useTheme();
  const ongoingTransferCount = useOngoingTransferCount();
  const bottom = useTabBarInset() - sizes.tabBarHeight;
  const width = Math.min(useWindowDimensions().width - 2 * spacing.pageGutter, sizes.maxContentWidth);

  const items = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;

    function selectTab(): void {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
    }

    return (
      <TabBarItem
        key={route.key}
        label={t(`tabs.${name}`)}
        icon={TAB_ICONS[name][isSelected ? 'selected' : 'default']}
        isSelected={isSelected}
        badgeCount={name === 'TransfersTab' ? ongoingTransferCount : 0}
        onPress={selectTab}
      />
    );
  });

  if (isAndroid) {
    return (
      <View role="tablist" style={[styles.navigationBar, { paddingBottom: bottom }]}>
        {items}
      </View>
    );
  }
  const Capsule = isGlass ? GlassView : View;
  return (
    <>
      <TabBarBackdrop />
      <Capsule role="tablist" style={[styles.capsule, !isGlass && styles.opaque, { bottom, width }]}>
        {items}
      </Capsule>
    </>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, sizes, spacing }) => ({
  navigationBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: sizes.tabBarHeight,
    padding: spacing.xs,
    borderRadius: radii.full,
  },
  opaque: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
    backgroundColor: isDark ? colors.surface : colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));

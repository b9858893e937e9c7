import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/index.ts';
import { MAX_BAR_FONT_SCALE, Text } from './text.tsx';

interface ScreenHeaderProps {
  /** Default: the route's title. */
  title?: string;
  subtitle?: string;
  /** A `HeaderButton` or `MenuButton`. */
  right?: ReactNode;
}

/** Sets the content of the route's native header. It renders nothing itself. */
export function ScreenHeader({ title, subtitle, right }: ScreenHeaderProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (title === undefined) return;
    const options: NativeStackNavigationOptions = {
      title,
      headerTitle: subtitle ? () => <TwoLineTitle title={title} subtitle={subtitle} /> : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, title, subtitle]);

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = { headerRight: right ? () => right : undefined };
    navigation.setOptions(options);
  }, [navigation, right]);

  return null;
}

function TwoLineTitle({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { isAndroid, sizes, spacing } = useTheme();
  // The native header does not constrain a custom title, so it must leave room for a button on each side.
  const maxWidth = useWindowDimensions().width - 2 * (sizes.minTouchTarget + spacing.pageGutter + spacing.sm);
  const lineProps = {
    align: isAndroid ? 'left' : 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <View style={{ maxWidth }}>
      <Text {...lineProps} role="heading" variant="bodyStrong" ellipsizeMode="middle">
        {title}
      </Text>
      <Text {...lineProps} variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  );
}

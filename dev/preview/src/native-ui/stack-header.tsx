import { getHeaderTitle } from '@react-navigation/elements';
import { useTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

export const HEADER_HEIGHT = 56;

interface StackHeaderProps {
  options: NativeStackNavigationOptions;
  routeName: string;
  topInset: number;
  /** True collapses a large title. */
  isScrolled: boolean;
  onBack: (() => void) | null;
}

function BackButton({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <button className="header-back" aria-label="Back" onClick={onBack}>
      <svg width={24} height={24}>
        <path className="ios-icon" d="m14.5 5.5-6.5 6.5 6.5 6.5" />
        <path className="android-icon" d="M19 12H5m6-6-6 6 6 6" />
      </svg>
    </button>
  );
}

export function StackHeader({ options, routeName, topInset, isScrolled, onBack }: StackHeaderProps): ReactElement {
  const { colors, fonts } = useTheme();
  const { headerLeft, headerRight, headerTitle, headerLargeTitleEnabled = false, headerTransparent } = options;
  const { headerBackVisible = !headerLeft, headerTintColor: tintColor = colors.text } = options;
  const title = getHeaderTitle(options, routeName);
  const isLarge = headerLargeTitleEnabled && !isScrolled;
  const itemProps = { tintColor, canGoBack: onBack !== null };
  const titleStyle = isLarge
    ? [styles.largeTitle, options.headerLargeTitleStyle]
    : [styles.title, options.headerTitleStyle];
  const defaultBackground = headerTransparent ? 'transparent' : colors.card;
  const backgroundColor = StyleSheet.flatten(options.headerStyle)?.backgroundColor ?? defaultBackground;

  return (
    <div
      className="header"
      data-large={isLarge}
      // iOS insets the scroll view under a large title. A browser does not, so that header stays in the flow.
      data-floating={headerTransparent && !headerLargeTitleEnabled}
      style={{ gridTemplateRows: HEADER_HEIGHT, paddingTop: topInset, backgroundColor }}
    >
      <div className="header-left">
        {onBack && headerBackVisible && <BackButton onBack={onBack} />}
        {headerLeft?.(itemProps)}
      </div>
      <div className="header-title">
        {typeof headerTitle === 'function' && !isLarge ? (
          headerTitle({ children: title, tintColor })
        ) : (
          <Text
            role="heading"
            numberOfLines={1}
            allowFontScaling={false}
            style={[{ color: tintColor, fontFamily: fonts.bold.fontFamily }, titleStyle]}
          >
            {title}
          </Text>
        )}
      </div>
      <div className="header-right">{headerRight?.(itemProps)}</div>
    </div>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 17, letterSpacing: -0.3 },
  largeTitle: { fontSize: 32, letterSpacing: -0.8 },
});

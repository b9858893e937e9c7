import { HeaderHeightContext } from '@react-navigation/elements';
import { NavigationProvider, useTheme } from '@react-navigation/native';
import type { NativeStackHeaderProps, NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode, type UIEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from './sheet.tsx';
import { HEADER_HEIGHT, StackHeader } from './stack-header.tsx';

const TITLE_COLLAPSE_OFFSET = 24;

interface StackSceneProps extends Omit<NativeStackHeaderProps, 'back'> {
  canGoBack: boolean;
  children: ReactNode;
}

function isSheet({ presentation }: NativeStackNavigationOptions): boolean {
  return presentation === 'formSheet' || presentation === 'pageSheet' || presentation === 'modal';
}

/** Returns true when the scene hides the scenes below it. */
export function isOpaque(options: NativeStackNavigationOptions): boolean {
  return !isSheet(options) && options.presentation !== 'transparentModal';
}

/** Draws one route: its header and content, as a page or in a sheet. */
export function StackScene({ options, route, navigation, canGoBack, children }: StackSceneProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const { headerShown = true, header, contentStyle, sheetAllowedDetents } = options;
  const topInset = isSheet(options) ? 0 : insets.top;

  function handleScroll({ target }: UIEvent): void {
    const isVertical = target instanceof Element && target.scrollHeight > target.clientHeight;
    if (isVertical) setIsScrolled(target.scrollTop > TITLE_COLLAPSE_OFFSET);
  }

  const headerElement = header ? (
    header({ options, route, navigation, back: canGoBack ? { title: undefined, href: undefined } : undefined })
  ) : (
    <StackHeader
      options={options}
      routeName={route.name}
      topInset={topInset}
      isScrolled={isScrolled}
      onBack={canGoBack && !isSheet(options) ? () => navigation.goBack() : null}
    />
  );
  const page = (
    <div style={{ display: 'contents' }} onScrollCapture={handleScroll}>
      <NavigationProvider route={route} navigation={navigation}>
        {headerShown && headerElement}
      </NavigationProvider>
      <HeaderHeightContext value={headerShown ? topInset + HEADER_HEIGHT : 0}>
        <View
          style={[
            sheetAllowedDetents === 'fitToContents' ? styles.fitted : styles.filled,
            { backgroundColor: colors.background },
            contentStyle,
          ]}
        >
          {children}
        </View>
      </HeaderHeightContext>
    </div>
  );

  if (!isSheet(options)) return page;
  return (
    <Sheet options={options} onDismiss={() => navigation.goBack()}>
      {page}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
  fitted: { flexShrink: 1 },
});

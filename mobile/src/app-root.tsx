import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { GalleryProvider } from './gallery/gallery-provider.tsx';
import { createNavigationTheme } from './navigation/navigation-theme.ts';
import { RootNavigator } from './navigation/root-navigator.tsx';
import { useTheme } from './theme/index.ts';

/** Everything that needs a loaded engine. */
export function AppRoot({ appVersion }: { appVersion: string }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <GalleryProvider>
      <NavigationContainer theme={navigationTheme}>
        <RootNavigator appVersion={appVersion} />
      </NavigationContainer>
    </GalleryProvider>
  );
}

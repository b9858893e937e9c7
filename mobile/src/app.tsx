import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProvider } from './app-context.tsx';
import { AppRoot } from './app-root.tsx';
import { ToastHost } from './components/ui/index.ts';
import { useEngineLifecycle } from './hooks/use-engine-lifecycle.ts';
import type { AppProps } from './platform/app-adapters.ts';
import { FailureScreen } from './screens/welcome/failure-screen.tsx';
import { i18n } from './strings/index.ts';
import { FONT_ASSETS } from './theme/fonts.ts';
import { ThemeProvider, useTheme } from './theme/index.ts';

void SplashScreen.preventAutoHideAsync();

export function App(props: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider variant={props.themeVariant} isDark={isDark}>
              <StatusBar style="auto" />
              <AppLoader {...props} />
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen visible until the fonts and the engine have loaded or failed. */
function AppLoader({ adapters, loadEngine, appVersion }: AppProps): ReactElement | null {
  const { logError } = adapters;
  const { colors } = useTheme();
  const { engine, hasFailed, isLoading, retryStartup } = useEngineLifecycle(loadEngine, logError);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After `fontError` the app remains usable in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && (engine !== null || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(logError);
  }, [colors.background, logError]);

  if (!isReady) return null;
  if (engine === null) return <FailureScreen reason="startup" isRetrying={isLoading} onRetry={retryStartup} />;
  return (
    <AppProvider engine={engine} adapters={adapters}>
      <ErrorBoundary
        onError={(error) => logError(error)}
        fallbackRender={({ resetErrorBoundary }) => <FailureScreen reason="render" onRetry={resetErrorBoundary} />}
      >
        <AppRoot appVersion={appVersion} />
      </ErrorBoundary>
    </AppProvider>
  );
}

import type { PageHost } from '@crosslane/core/archive/reader';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

/** WebKit suspends a view that is outside the window, so each page runs in a transparent 1x1 view on the screen. */
export function createWebViewPageHost(): { pageHost: PageHost; PageHostView: ComponentType } {
  const pageStore = createStore<{ urls: string[] }>(() => ({ urls: [] }));

  const pageHost: PageHost = {
    async openPage(url) {
      pageStore.setState(({ urls }) => ({ urls: [...urls, url] }));
      return async () => pageStore.setState(({ urls }) => ({ urls: urls.filter((openUrl) => openUrl !== url) }));
    },
  };

  function PageHostView(): ReactElement {
    const urls = useStore(pageStore, (state) => state.urls);
    return (
      <View aria-hidden style={styles.container}>
        {urls.map((url) => (
          <WebView
            key={url}
            source={{ uri: url }}
            // The library opens a URL outside the whitelist in the system browser, so all go to the callback.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={(request) => request.url === url}
            domStorageEnabled={false}
          />
        ))}
      </View>
    );
  }

  return { pageHost, PageHostView };
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
});

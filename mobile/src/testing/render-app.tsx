import { createFakes } from '@crosslane/dev/scenarios/create-fakes.ts';
import type { Fakes, ScenarioSetup } from '@crosslane/dev/scenarios/scenario.ts';
import { render } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { App } from '../app.tsx';
import { createNativeUiStandIn } from './native-ui-stand-in.tsx';
import { findControl } from './queries.ts';

/** Renders the whole app on a fake engine for the platform of the Jest project, and waits for its first screen. */
export async function renderApp(setup: ScenarioSetup = {}): Promise<Fakes> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const { nativeUi, PopupHost } = createNativeUiStandIn();
  const fakes = createFakes(setup, {
    platform,
    nativeUi,
    ScannerView: () => null,
    getSampleMediaUri: (fileName) => `file:///sample-media/${fileName}`,
  });
  await render(
    <View>
      <App
        adapters={fakes.adapters}
        loadEngine={fakes.loadEngine}
        themeVariant={platform === 'ios' ? 'ios-glass' : 'android'}
        appVersion="1.2.3"
      />
      <PopupHost />
    </View>,
  );
  // The empty prefix matches any control.
  await findControl('');
  return fakes;
}

import { App } from '@crosslane/mobile/src/app.tsx';
import { registerRootComponent } from 'expo';
import { version } from './package.json';
import { emulateDevice } from './src/device/emulate-device.tsx';
import { parsePreviewOptions } from './src/preview-options.ts';
import { createScenarioProps } from './src/scenarios/create-scenario-props.ts';

const options = parsePreviewOptions(location.search);
emulateDevice(options);
const props = createScenarioProps(options.scenarioName ?? '', options.platform);
registerRootComponent(() => <App {...props} themeVariant={options.platform} appVersion={version} />);

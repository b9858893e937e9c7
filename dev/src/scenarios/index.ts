import type { Scenario } from './scenario.ts';
import { archiveViewerScenarios } from './screens/archive-viewer.ts';
import { welcomeScenarios } from './screens/welcome.ts';
import { nearbyScenarios } from './screens/nearby.ts';
import { deviceScenarios } from './screens/device.ts';
import { pairingScenarios } from './screens/pairing.ts';
import { settingsScenarios } from './screens/settings.ts';
import { accountScenarios } from './screens/account.ts';

export const scenarios: Scenario[] = [
  ...welcomeScenarios,
  ...nearbyScenarios,
  ...deviceScenarios,
  ...pairingScenarios,
  ...settingsScenarios,
  ...accountScenarios,
  ...archiveViewerScenarios,
];

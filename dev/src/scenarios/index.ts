import type { Scenario } from './scenario.ts';
import { archiveViewerScenarios } from './screens/archive-viewer.ts';
import { welcomeScenarios } from './screens/welcome.ts';
import { nearbyScenarios } from './screens/nearby.ts';
import { deviceScenarios } from './screens/device.ts';
import { pairingScenarios } from './screens/pairing.ts';
import { settingsScenarios } from './screens/settings.ts';
import { accountScenarios } from './screens/account.ts';
import { pickerScenarios } from './screens/picker.ts';
import { textScenarios } from './screens/text.ts';
import { shareScenarios } from './screens/share.ts';
import { incomingScenarios } from './screens/incoming.ts';
import { transfersScenarios } from './screens/transfers.ts';
import { transferDetailScenarios } from './screens/transfer-detail.ts';
import { inboxScenarios } from './screens/inbox.ts';
import { mediaViewerScenarios } from './screens/media-viewer.ts';

export const scenarios: Scenario[] = [
  ...welcomeScenarios,
  ...nearbyScenarios,
  ...deviceScenarios,
  ...pairingScenarios,
  ...pickerScenarios,
  ...textScenarios,
  ...shareScenarios,
  ...incomingScenarios,
  ...transfersScenarios,
  ...transferDetailScenarios,
  ...inboxScenarios,
  ...mediaViewerScenarios,
  ...settingsScenarios,
  ...accountScenarios,
  ...archiveViewerScenarios,
];

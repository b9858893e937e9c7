import type { NativeUi } from '@crosslane/mobile/src/platform/native-ui.ts';
import { requestConfirmation } from './confirmation-dialog.tsx';
import { Menu } from './menu.tsx';
import { createStackNavigator } from './stack-navigator.tsx';

export const nativeUi: NativeUi = { createStackNavigator, Menu, requestConfirmation };

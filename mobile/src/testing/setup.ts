import { jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-video', () => jest.requireActual('../screens/media-viewer/testing/fake-expo-video.tsx'));
// The module installs native bindings at import, and the library's own Jest setup does not mock it.
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

setUpTests();
// sonner-native passes dependency lists to Reanimated's hooks, which logs a warning for each toast.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

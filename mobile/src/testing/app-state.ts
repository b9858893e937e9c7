import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that the current test's app has passed to React Native's mock of `AppState`. */
export async function emitAppState(status: AppStateStatus): Promise<void> {
  const calls = jest.mocked(AppState).addEventListener.mock.calls as [string, (status: AppStateStatus) => void][];
  await act(async () => {
    for (const [eventName, listener] of calls) {
      if (eventName === 'change') listener(status);
    }
  });
}

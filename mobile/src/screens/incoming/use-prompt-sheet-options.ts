import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useFittedSheetOptions } from '../../navigation/use-fitted-sheet-options.ts';

const PROMPT_HEIGHT = 600;

/** Returns the options of a sheet that fits the prompt, and that only an answer closes. */
export function usePromptSheetOptions(): NativeStackNavigationOptions {
  return { ...useFittedSheetOptions(PROMPT_HEIGHT), sheetGrabberVisible: false, gestureEnabled: false };
}

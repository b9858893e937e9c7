import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
export const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../preview');
export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile');

/** Keeps the Expo CLI from contacting Expo's servers and from opening desktop tools. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

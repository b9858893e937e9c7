import { createRequire } from 'node:module';
import path from 'node:path';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
export const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../preview');
export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile');

/** Keeps the Expo CLI from contacting Expo's servers and from opening desktop tools. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

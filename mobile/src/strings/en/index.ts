import { commonStrings } from './common.ts';
import { deviceStrings } from './device.ts';
import { errorStrings } from './errors.ts';
import { tabStrings } from './tabs.ts';

export const englishStrings = {
  common: commonStrings,
  device: deviceStrings,
  errors: errorStrings,
  tabs: tabStrings,
} as const;

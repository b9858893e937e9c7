import { z } from 'zod';
import { deviceNameSchema } from '../identity/device.ts';

export const settingsSchema = z.object({
  deviceName: deviceNameSchema,
  hasCompletedOnboarding: z.boolean().default(false),
  downloadLayout: z.enum(['per_transfer', 'per_sender', 'single']).default('per_transfer'),
  /** A directory that the user picked, or null for `INBOX_ROOT`. */
  outputDirectory: z.object({ uri: z.string(), name: z.string() }).nullable().default(null),
  autoSaveToGallery: z.boolean().default(false),
  /** Deletes the Inbox copy once the gallery has confirmed an automatic save. */
  deleteAfterAutoSave: z.boolean().default(false),
  visibility: z.enum(['everyone', 'trusted']).default('everyone'),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsService {
  getSettings(): Settings;
  /** Rejects with `invalid_input` and changes nothing when a value is invalid. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

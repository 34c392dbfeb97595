import { z } from 'zod';
import { create } from 'zustand';
import { languageSchema } from '@/domain/users/settings';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';

const preferencesSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };
const SAVED_PREFERENCES = { name: 'preferences', version: 1, schema: preferencesSchema };

const storage = createDeviceStorage('device');

/** These belong to the device, so they also apply before a sign-in and after a sign-out. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export async function loadPreferences(): Promise<void> {
  usePreferences.setState((await storage.read(SAVED_PREFERENCES)) ?? DEFAULT_PREFERENCES);
}

export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  return storage.write(SAVED_PREFERENCES, usePreferences.getState());
}

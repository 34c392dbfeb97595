import { getLocales, type Locale } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { languageSchema } from '@/domain/users/settings';
import { i18n, selectLanguage } from '@/shared/i18n/i18n';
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
export const usePreferences = create(() => ({ ...DEFAULT_PREFERENCES, isLoaded: false }));

export async function loadPreferences(): Promise<void> {
  const preferences = (await storage.read(SAVED_PREFERENCES)) ?? DEFAULT_PREFERENCES;
  applyLanguage(preferences.language, getLocales());
  usePreferences.setState({ ...preferences, isLoaded: true });
}

export function applyLanguage(preference: Preferences['language'], locales: Locale[]): void {
  const language = preference === 'system' ? selectLanguage(locales) : preference;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  const { language, appearance } = usePreferences.getState();
  return storage.write(SAVED_PREFERENCES, { language, appearance });
}

import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useServices } from '@/shared/services/appServices';
import { applyLanguage, usePreferences } from './preferences';

/** Applies each change of the preferences. Returns whether they have been loaded. */
export function useAppliedPreferences(): boolean {
  const { setNativeColorScheme } = useServices();
  const { language, appearance, isLoaded } = usePreferences();
  // Android can change the system's language without restarting the app.
  const locales = useLocales();

  useEffect(() => applyLanguage(language, locales), [language, locales]);

  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  return isLoaded;
}

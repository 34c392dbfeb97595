import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { i18n, selectLanguage } from '@/shared/i18n/i18n';
import { useServices } from '@/shared/services/appServices';
import { loadPreferences, usePreferences } from './preferences';

/** Loads the preferences and applies each change. Returns whether loading has finished. */
export function useAppliedPreferences(): boolean {
  const { setNativeColorScheme } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const { language, appearance } = usePreferences();
  // Android can change the system's language without restarting the app.
  const systemLanguage = selectLanguage(useLocales());

  useEffect(() => {
    void loadPreferences().finally(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    void i18n.changeLanguage(language === 'system' ? systemLanguage : language);
  }, [language, systemLanguage]);

  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  return isLoaded;
}

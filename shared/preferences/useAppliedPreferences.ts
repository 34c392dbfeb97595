import { useEffect, useState } from 'react';
import { getSystemLanguage, i18n } from '@/shared/i18n/i18n';
import { useServices } from '@/shared/services/appServices';
import { loadPreferences, usePreferences } from './preferences';

/** Loads the preferences and applies each change. Returns whether loading has finished. */
export function useAppliedPreferences(): boolean {
  const { setNativeColorScheme } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const unsubscribe = usePreferences.subscribe(({ language, appearance }) => {
      void i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
      setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    });
    void loadPreferences().finally(() => setIsLoaded(true));
    return unsubscribe;
  }, [setNativeColorScheme]);

  return isLoaded;
}

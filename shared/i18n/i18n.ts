// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import type { Language } from '@/domain/users/settings';
import { I18N_OPTIONS } from './options';

export const i18n = createInstance();

void i18n.init({ ...I18N_OPTIONS, lng: selectLanguage(getLocales()) });

export function selectLanguage([preferredLocale]: Locale[]): Language {
  return preferredLocale?.languageCode === 'ja' ? 'ja' : 'en';
}

export function getAppLanguage(): Language {
  return i18n.language === 'ja' ? 'ja' : 'en';
}

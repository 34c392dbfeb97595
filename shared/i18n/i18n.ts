// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales, type Locale } from 'expo-localization';
import type { Language } from '@/domain/users/settings';
import { createI18n } from './createI18n';

export const i18n = createI18n(selectLanguage(getLocales()));

export function selectLanguage([preferredLocale]: Locale[]): Language {
  return preferredLocale?.languageCode === 'ja' ? 'ja' : 'en';
}

export function getAppLanguage(): Language {
  return i18n.language === 'ja' ? 'ja' : 'en';
}

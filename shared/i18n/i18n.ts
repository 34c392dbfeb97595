// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import type { Language } from '@/domain/users/settings';
import { I18N_OPTIONS } from './options';

export const i18n = createInstance();

void i18n.init({ ...I18N_OPTIONS, lng: getSystemLanguage() });

export function getSystemLanguage(): Language {
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

export function getAppLanguage(): Language {
  return i18n.language === 'ja' ? 'ja' : 'en';
}

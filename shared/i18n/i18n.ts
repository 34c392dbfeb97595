// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { I18N_OPTIONS } from './options';

export const i18n = createInstance();

void i18n.init({ ...I18N_OPTIONS, lng: getLocales()[0].languageCode === 'ja' ? 'ja' : 'en' });

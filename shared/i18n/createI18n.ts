import { createInstance, type i18n as I18n } from 'i18next';
import { formatPersonName } from '@/domain/users/personName';
import type { Language } from '@/domain/users/settings';
import * as messageGroups from './messages';

type MessageGroups = typeof messageGroups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof MessageGroups]: MessageGroups[Name]['en'] } };
  }
}

function getResources(language: Language): { translation: Record<string, object> } {
  const entries = Object.entries(messageGroups).map(
    ([name, group]) => [name, group[language]] as const,
  );
  return { translation: Object.fromEntries(entries) };
}

/** A message formats a member's name inside a sentence with `{{name, person}}`. */
export function createI18n(initialLanguage: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: initialLanguage,
    resources: { en: getResources('en'), ja: getResources('ja') },
    // React Native renders every string as text, so escaping would only corrupt it.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('person', (name: string, language) =>
    formatPersonName(name, language === 'ja' ? 'ja' : 'en'),
  );
  return instance;
}

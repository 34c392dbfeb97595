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

/** Each group is a getter, so that its module loads with the first screen that uses it. */
function getResources(language: Language): { translation: object } {
  const groups: Record<string, Record<Language, object>> = messageGroups;
  const translation = {};
  for (const name of Object.keys(groups)) {
    Object.defineProperty(translation, name, {
      enumerable: true,
      get: () => groups[name]?.[language],
    });
  }
  return { translation };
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

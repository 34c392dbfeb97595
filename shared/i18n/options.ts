import type { InitOptions } from 'i18next';
import * as messageGroups from './messages';

type MessageGroups = typeof messageGroups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof MessageGroups]: MessageGroups[Name]['en'] } };
  }
}

function getResources(language: 'en' | 'ja'): { translation: Record<string, object> } {
  const entries = Object.entries(messageGroups).map(
    ([name, group]) => [name, group[language]] as const,
  );
  return { translation: Object.fromEntries(entries) };
}

export const I18N_OPTIONS: InitOptions = {
  resources: { en: getResources('en'), ja: getResources('ja') },
  // React Native renders every string as text, so escaping would only corrupt it.
  interpolation: { escapeValue: false },
};

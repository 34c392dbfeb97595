import { languageSchema, type Language } from '@/domain/users/settings';

const MACHINE_LANGUAGE = Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ja')
  ? 'ja'
  : 'en';

export const SEED_LANGUAGE = languageSchema.parse(process.env.SEED_LANGUAGE ?? MACHINE_LANGUAGE);

export function selectSeedText<Text>(translations: Record<Language, Text>): Text {
  return translations[SEED_LANGUAGE];
}

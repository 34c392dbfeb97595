import { selectSeedText } from './language';

const BIOS: Record<string, { en: string; ja: string }> = {
  haruka: {
    en: 'Flag duty on weekdays, the river on Sundays.',
    ja: '平日は旗当番、日曜は川のごみ拾い。',
  },
  takeshi: {
    en: 'Retired bus driver. I know every street in town, so I may as well keep them clean. Spare tongs are always in my bag.',
    ja: '元バス運転手です。知り尽くした道なので、ついでにきれいにしています。予備のトング、いつも持っています。',
  },
  mei: {
    en: 'Evening patrols with my dog, and tea with the neighbours afterwards.',
    ja: '犬と一緒に夕方の見回り。そのあとはご近所さんとお茶です。',
  },
  shonan: {
    en: 'We meet on the beach every Sunday at 7. Come empty-handed.',
    ja: '毎週日曜の朝7時、浜に集合です。手ぶらでどうぞ。',
  },
};

export function getSeedBio(personId: string): string {
  const translations = BIOS[personId];
  return translations ? selectSeedText(translations) : '';
}

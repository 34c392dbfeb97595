import { defineMessages } from '../defineMessages';

export const ranks = defineMessages({
  en: {
    label: 'Rank {{rank}}',
    summary_one: 'Rank {{rank}}, {{count, number}} point',
    summary_other: 'Rank {{rank}}, {{count, number}} points',
    titles: { S: 'Legendary hero', A: 'Trusted hero', B: 'Steady hero', C: 'New hero' },
  },
  ja: {
    label: 'ランク{{rank}}',
    summary_other: 'ランク{{rank}}、{{count, number}}ポイント',
    titles: {
      S: '伝説のヒーロー',
      A: '頼れるヒーロー',
      B: 'こつこつヒーロー',
      C: 'かけだしヒーロー',
    },
  },
});

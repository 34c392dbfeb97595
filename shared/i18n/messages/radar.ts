import { defineMessages } from '../defineMessages';

export const radar = defineMessages({
  en: {
    beginnerHint: 'Just a bud. It opens with each good deed.',
    explanationTitle: 'How strengths are scored',
    score: '{{name}}, {{score}} out of {{maxScore}}',
    axes: {
      contribution: {
        name: 'Contribution',
        description: 'One for each hour given in the last {{dayCount}} days.',
      },
      continuity: {
        name: 'Continuity',
        description: 'The share of the last {{weekCount}} weeks that had an activity.',
      },
      popularity: {
        name: 'Popularity',
        description:
          'The share of other active members with fewer likes in the last {{dayCount}} days.',
      },
      speed: {
        name: 'Speed',
        description:
          'The share of activities in the last {{dayCount}} days that were posted by the next day.',
      },
    },
    footnote: 'Scores run from 0 to 100 and do not affect rank.',
  },
  ja: {
    beginnerHint: 'いまはつぼみ。活動のたびに広がります。',
    explanationTitle: '強みの計算方法',
    score: '{{name}}、{{maxScore}}点中{{score}}点',
    axes: {
      contribution: {
        name: '貢献度',
        description: '直近{{dayCount}}日間の活動時間。1時間ごとに1点です。',
      },
      continuity: {
        name: '継続力',
        description: '直近{{weekCount}}週のうち、活動した週の割合です。',
      },
      popularity: {
        name: '人気',
        description:
          '直近{{dayCount}}日間のいいねの数で、活動中のユーザーの何%を上回ったかを表します。',
      },
      speed: {
        name: 'スピード',
        description: '直近{{dayCount}}日間の活動のうち、翌日までに投稿したものの割合です。',
      },
    },
    footnote: '各100点満点です。ランクには影響しません。',
  },
});

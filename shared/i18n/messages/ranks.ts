import { defineMessages } from '../defineMessages';

export const ranks = defineMessages({
  en: {
    label: 'Rank {{rank}}',
    summary_one: 'Rank {{rank}}, {{count, number}} point',
    summary_other: 'Rank {{rank}}, {{count, number}} points',
    titles: { S: 'Legendary hero', A: 'Trusted hero', B: 'Steady hero', C: 'New hero' },
    descriptions: {
      S: 'Outstanding, ongoing contribution',
      A: 'Someone the town relies on',
      B: 'Helping out week after week',
      C: 'Where everyone starts',
    },
    points_one: '{{count, number}} pt',
    points_other: '{{count, number}} pts',
    threshold: '{{count, number}}+',
    progress: 'Progress to the next rank',
    remaining_one: '{{count, number}} point to rank {{rank}}',
    remaining_other: '{{count, number}} points to rank {{rank}}',
    topRank: 'Top rank reached',
    postActivity: 'Post an activity',
    sheetTitle: 'Points and ranks',
    earningTitle: 'How to earn points',
    ranksTitle: 'The four ranks',
    rules: {
      post: {
        title: 'Each activity',
        description: 'Your first {{postLimit}} posts of the day earn points',
      },
      duration: {
        title: 'Every {{minutes}} minutes',
        description: 'Up to {{maxPoints}} extra points an activity',
      },
      like: { title: 'Each like received', description: 'With no daily limit' },
    },
    footnote: 'Deleting a post takes its points back. Tips never count toward rank.',
  },
  ja: {
    label: 'ランク{{rank}}',
    summary_other: 'ランク{{rank}}、{{count, number}} pt',
    titles: {
      S: '伝説のヒーロー',
      A: '頼れるヒーロー',
      B: 'こつこつヒーロー',
      C: 'かけだしヒーロー',
    },
    descriptions: {
      S: '圧倒的な貢献を続けている人',
      A: '地域で頼りにされている人',
      B: '着実に活動を続けている人',
      C: 'みんな、ここからスタート',
    },
    points_other: '{{count, number}} pt',
    threshold: '{{count, number}}〜',
    progress: '次のランクまでの進み具合',
    remaining_other: 'ランク{{rank}}まであと{{count, number}} pt',
    topRank: '最高ランクに到達',
    postActivity: '活動を投稿する',
    sheetTitle: 'ポイントとランク',
    earningTitle: 'ポイントのため方',
    ranksTitle: '4つのランク',
    rules: {
      post: { title: '活動1件につき', description: '1日{{postLimit}}件までが対象です' },
      duration: {
        title: '活動{{minutes}}分ごとに',
        description: '1件につき最大{{maxPoints}} pt',
      },
      like: { title: 'いいね1件につき', description: '1日の上限はありません' },
    },
    footnote:
      '投稿を削除すると、そのポイントは取り消されます。応援ポイントはランクに影響しません。',
  },
});

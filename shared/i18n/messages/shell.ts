import { defineMessages } from '../defineMessages';

export const shell = defineMessages({
  en: {
    tabs: { index: 'Timeline', ranking: 'Ranking', history: 'History', profile: 'Profile' },
    newPost: 'New activity',
    notFoundTitle: 'This page does not exist',
    notFoundMessage: 'The link may be old or mistyped.',
    goHome: 'Back to Ichizen',
    configurationTitle: 'This build is not configured',
    configurationMessage: 'Set these variables in .env, then build the app again.',
  },
  ja: {
    tabs: {
      index: 'タイムライン',
      ranking: 'ランキング',
      history: '履歴',
      profile: 'プロフィール',
    },
    newPost: '活動を投稿',
    notFoundTitle: 'ページが見つかりません',
    notFoundMessage: 'リンクが古いか、\n間違っている可能性があります。',
    goHome: 'ホームに戻る',
    configurationTitle: 'ビルドの設定が不足しています',
    configurationMessage: '.env に次の変数を設定して、もう一度ビルドしてください。',
  },
});

import { defineMessages } from '../defineMessages';

export const shell = defineMessages({
  en: {
    tabs: { index: 'Timeline', ranking: 'Ranking', history: 'History', profile: 'Profile' },
    notFoundTitle: 'This page does not exist',
    notFoundMessage: 'The link may be old or mistyped.',
    goHome: 'Back to Ichizen',
    update: {
      title: 'Update Ichizen',
      message:
        'This version is no longer supported. Get version {{version}} or later to keep going.',
      dataKept:
        'Your points, drafts and unsent posts are safe. Update without deleting the app to keep them.',
      openStore: 'Open {{store}}',
      openFailed: '{{store}} did not open. Open it yourself and search for Ichizen.',
    },
    configurationTitle: 'This build is not configured',
    configurationMessage: 'Set these variables in .env, then build the app again.',
  },
  ja: {
    tabs: {
      index: 'タイムライン',
      ranking: 'ランキング',
      history: '記録',
      profile: 'プロフィール',
    },
    notFoundTitle: 'ページが見つかりません',
    notFoundMessage: 'リンクが古いか、\n間違っている可能性があります。',
    goHome: 'ホームに戻る',
    update: {
      title: 'Ichizenをアップデート',
      message: '引き続きご利用いただくには、\nバージョン{{version}}以降が必要です。',
      dataKept:
        'ポイント、下書き、未送信の投稿は引き継がれます。アプリは削除せずに更新してください。',
      openStore: '{{store}}を開く',
      openFailed: '{{store}}を開けませんでした。ストアで「Ichizen」を検索してください。',
    },
    configurationTitle: 'ビルドの設定が不足しています',
    configurationMessage: '.env に次の変数を設定して、もう一度ビルドしてください。',
  },
});

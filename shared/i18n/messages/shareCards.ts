import { defineMessages } from '../defineMessages';

export const shareCards = defineMessages({
  en: {
    activityTitle: 'Share as an image',
    rankTitle: 'Share your rank',
    monthTitle: 'Share this month',
    publicOnly: 'Only your public posts are counted.',
    includesPrivate: 'These figures include activities that are not public.',
    share: 'Share',
    shareImage: 'Share image',
    shareFailed: 'The image could not be created. Please try again.',
  },
  ja: {
    activityTitle: '画像でシェア',
    rankTitle: 'ランクをシェア',
    monthTitle: 'この月のまとめをシェア',
    publicOnly: '公開している投稿だけを数えています。',
    includesPrivate: '公開していない活動も含まれています。',
    share: 'シェアする',
    shareImage: '画像をシェア',
    shareFailed: '画像を作成できませんでした。もう一度お試しください。',
  },
});

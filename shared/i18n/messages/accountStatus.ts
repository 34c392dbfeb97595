import { defineMessages } from '../defineMessages';

export const accountStatus = defineMessages({
  en: {
    reviewTitle: 'Under review',
    reviewMessage: 'Others cannot see your profile, posts or comments for now.',
    hiddenTitle: 'Hidden by a moderator',
    hiddenMessage:
      'Others cannot see your profile, posts or comments. If you think this is a mistake, contact us from About Ichizen in Settings.',

    suspendedTitle: 'Your account is suspended',
    suspendedMessage:
      'A moderator found a breach of the community guidelines. If you think this is a mistake, please contact us.',
    effects: {
      content: 'Your profile, posts and comments are hidden from others.',
      writes: 'You cannot post, like, comment or tip.',
      balances: 'Your points and balances are kept, but frozen.',
    },
    contact: 'Guidelines and contact',
  },
  ja: {
    reviewTitle: '確認中',
    reviewMessage: '現在、プロフィール・投稿・コメントはほかの人に表示されません。',
    hiddenTitle: '運営が非表示にしました',
    hiddenMessage:
      'プロフィール・投稿・コメントはほかの人に表示されません。お問い合わせは、設定の「Ichizenについて」からお願いします。',

    suspendedTitle: '利用停止中です',
    suspendedMessage:
      'コミュニティガイドラインへの違反が確認されたため、アカウントの利用を停止しました。お心当たりがない場合はお問い合わせください。',
    effects: {
      content: 'プロフィール・投稿・コメントはほかの人に表示されません。',
      writes: '投稿・いいね・コメント・応援はできません。',
      balances: 'ポイントと残高は残りますが、利用停止中は使えません。',
    },
    contact: 'ガイドラインと連絡先',
  },
});

import type { Language } from '@/domain/users/settings';

const ENGLISH_TEXTS = {
  like: 'Liked your activity',
  comment: (excerpt: string): string => `Commented: “${excerpt}”`,
  reply: (excerpt: string): string => `Replied: “${excerpt}”`,
  tip: (amount: number): string =>
    `Sent you ${amount.toLocaleString('en')} ${amount === 1 ? 'point' : 'points'}`,
  rankUpTitle: (rank: string): string => `You reached rank ${rank}`,
  rankUpBody: 'Thank you for showing up.',
  // A lock screen is public, so the decision itself shows only in the app.
  moderationTitle: 'A notice from the Ichizen team',
  moderationBody: {
    post: 'There is an update about your post.',
    comment: 'There is an update about your comment.',
    user: 'There is an update about your account.',
  },
};

export const PUSH_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ja: {
    like: 'あなたの活動にいいねしました',
    comment: (excerpt) => `コメント「${excerpt}」`,
    reply: (excerpt) => `返信「${excerpt}」`,
    tip: (amount) => `${amount.toLocaleString('ja')}ポイントの応援が届きました`,
    rankUpTitle: (rank) => `ランク${rank}になりました`,
    rankUpBody: 'いつもありがとうございます。',
    moderationTitle: '運営からのお知らせ',
    moderationBody: {
      post: 'あなたの活動についてお知らせがあります。',
      comment: 'あなたのコメントについてお知らせがあります。',
      user: 'あなたのアカウントについてお知らせがあります。',
    },
  },
};

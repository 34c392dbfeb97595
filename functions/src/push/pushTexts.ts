import type { Language } from '@/domain/users/settings';

const ENGLISH_TEXTS = {
  like: 'Liked your activity',
  comment: (excerpt: string): string => `Commented: “${excerpt}”`,
  reply: (excerpt: string): string => `Replied: “${excerpt}”`,
  tip: (amount: number): string =>
    `Sent you ${amount.toLocaleString('en')} ${amount === 1 ? 'point' : 'points'}`,
  rankUpTitle: (rank: string): string => `You reached rank ${rank}`,
  rankUpBody: 'Thank you for showing up.',
  event: {
    changed: 'The time or place has changed.',
    cancelled: 'This event is cancelled.',
    reminder: 'It is tomorrow. See you there!',
    confirmed: 'The host confirmed your time. Thank you for coming!',
    removed: 'You are no longer on the list for this event.',
  },
  announcement: (excerpt: string): string => `From the host: “${excerpt}”`,
  // A lock screen is public, so the decision itself shows only in the app.
  moderationTitle: 'A notice from the Ichizen team',
  moderationBody: {
    post: 'There is an update about your post.',
    comment: 'There is an update about your comment.',
    event: 'There is an update about your event.',
    user: 'There is an update about your account.',
  },
};

export const PUSH_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ja: {
    like: 'あなたの活動にいいねしました',
    comment: (excerpt) => `コメント「${excerpt}」`,
    reply: (excerpt) => `返信「${excerpt}」`,
    tip: (amount) => `${amount.toLocaleString('ja')}応援ポイントを贈ってくれました`,
    rankUpTitle: (rank) => `ランク${rank}になりました`,
    rankUpBody: 'いつもありがとうございます。',
    event: {
      changed: '日時または場所が変更されました。',
      cancelled: 'このイベントは中止になりました。',
      reminder: '明日開催です。お気をつけてお越しください。',
      confirmed: '主催者が活動時間を確認しました。おつかれさまでした！',
      removed: 'このイベントへの参加が取り消されました。',
    },
    announcement: (excerpt) => `主催者より「${excerpt}」`,
    moderationTitle: '運営からのお知らせ',
    moderationBody: {
      post: 'あなたの活動についてお知らせがあります。',
      comment: 'あなたのコメントについてお知らせがあります。',
      event: 'あなたのイベントについてお知らせがあります。',
      user: 'あなたのアカウントについてお知らせがあります。',
    },
  },
};

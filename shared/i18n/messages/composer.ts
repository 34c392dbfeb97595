import { defineMessages } from '../defineMessages';

export const composer = defineMessages({
  en: {
    title: 'New activity',
    category: 'What did you do?',
    description: 'Description',
    descriptionPlaceholder: 'Tell your neighbours about it…',
    minutes: 'Minutes spent',
    otherMinutes: 'Other',
    customMinutes: 'Minutes (5–720)',
    date: 'Date of the activity',
    today: 'Today, {{date}}',
    yesterday: 'Yesterday, {{date}}',
    dailyProgress: 'Post {{position}} of {{limit}} today',
    dailyCapReached: 'Daily limit of {{limit}} reached',
    submit: 'Post',
    cappedToast:
      'Posted. It earned 0 points: only your first {{limit}} posts each day earn points.',
  },
  ja: {
    title: '活動を投稿',
    category: 'どんな活動をしましたか？',
    description: '活動の内容',
    descriptionPlaceholder: '活動の様子を教えてください',
    minutes: '活動時間（分）',
    otherMinutes: 'その他',
    customMinutes: '活動時間（5〜720分）',
    date: '活動した日',
    today: '今日・{{date}}',
    yesterday: '昨日・{{date}}',
    dailyProgress: '今日の投稿 {{position}}/{{limit}}件目',
    dailyCapReached: '本日の上限（{{limit}}件）に到達',
    submit: '投稿する',
    cappedToast: '投稿しました。ポイントは1日{{limit}}件までのため、今回は0ポイントです。',
  },
});

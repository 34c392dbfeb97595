import { defineMessages } from '../defineMessages';

export const reminder = defineMessages({
  en: {
    title: 'Daily reminder',
    off: 'Off',
    introTitle: 'One idea a day',
    introMessage: 'You choose the time. It skips days when you have posted.',
    toggle: 'Remind me',
    time: 'Time',
    weekdays: 'Days',
    footnote: 'Only on this phone. It pauses when you have not opened Ichizen for {{count}} days.',
    permissionMissing: 'Notifications are off for Ichizen, so the reminder cannot appear.',
    allow: 'Allow notifications',
    openSettings: 'Open settings',
  },
  ja: {
    title: 'リマインダー',
    off: 'オフ',
    introTitle: '好きな時間に\nヒントをお届け',
    introMessage: 'すでに活動した日には通知しません。',
    toggle: '通知する',
    time: '時刻',
    weekdays: '曜日',
    footnote: 'この端末だけの設定です。{{count}}日間アプリを開かないと、通知はお休みします。',
    permissionMissing: '通知がオフになっているため、リマインダーを表示できません。',
    allow: '通知を許可',
    openSettings: '設定を開く',
  },
});
